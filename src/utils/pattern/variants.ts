import { withSuffix } from './names';

/** "Tap 3" is the third variant of "Tap", which is itself the first. "Error 404" is just a name. */
function parse(name: string): { stem: string; number: number } {
  const match = /^(.+) (\d{1,2})$/.exec(name);
  return match ? { stem: match[1], number: Number(match[2]) } : { stem: name, number: 1 };
}

export function nextVariantName(name: string, taken: readonly string[]): string {
  const { stem, number } = parse(name);
  const names = new Set(taken);
  let next = number + 1;
  while (names.has(withSuffix(stem, ` ${next}`))) next++;
  return withSuffix(stem, ` ${next}`);
}

/** A pattern and the latest of its other variants, in order, `limit` in all. */
export function variantsOf<Item extends { id: string; name: string }>(
  own: Item,
  library: readonly Item[],
  limit: number,
): Item[] {
  const byNumber = (a: Item, b: Item): number => parse(a.name).number - parse(b.name).number;
  // A long stem is cut to make room for its number, so stems are compared as they would be cut.
  const family = (item: Item): string => withSuffix(parse(item.name).stem, ' 999');
  const others = library.filter(item => item.id !== own.id && family(item) === family(own));
  return [own, ...others.sort(byNumber).slice(1 - limit)].sort(byNumber);
}
