// A user's name, written into source code, stays text: it cannot end a comment or break an identifier.

type Language = 'swift' | 'kotlin' | 'javascript';

const wordSet = (words: string): Set<string> => new Set(words.split(/\s+/));

const RESERVED: Record<Language, Set<string>> = {
  swift: wordSet(`any as associatedtype async await break case catch class continue default defer deinit do
    each else enum extension fallthrough false fileprivate for func guard if import in init inout internal is
    let nil open operator precedencegroup private protocol public repeat rethrows return self some static
    struct subscript super switch throw throws true try typealias var where while Any Protocol Self Type`),
  kotlin: wordSet(`as break class constructor continue do else false for fun if in init interface is null
    object package return super this throw true try typealias typeof val var when while`),
  javascript: wordSet(`arguments await break case catch class const continue debugger default delete do else
    enum eval export extends false finally for function if implements import in instanceof interface let new
    null package private protected public return static super switch this throw true try typeof undefined var
    void while with yield`),
};

/** Control characters, line breaks, marks that reorder the code around them, and half characters. */
const UNPRINTABLE = /[\p{Cc}\p{Cs}\u2028-\u202e\u2066-\u2069\ufeff]/gu;

/** One line for a line or block comment. Swift and Kotlin nest block comments, so neither mark may stay. */
export function commentText(text: string): string {
  return text
    .replace(UNPRINTABLE, ' ')
    .replace(/[*<](?=\/)|\/(?=\*)|<(?=!)/g, '$& ')
    .trim();
}

/** The runs of letters and digits that all three languages accept. Latin letters lose their accents. */
function wordsOf(name: string): string[] {
  const plain = name
    .normalize('NFKD')
    .replace(/([a-z])[\u0300-\u036f]+/gi, '$1')
    .normalize('NFC')
    .replace(/[\p{M}'’]/gu, '')
    .replace(/[\ud800-\udfff\u2e2f]/g, ' ')
    .replace(/([a-z])([A-Z])/g, '$1 $2');
  // A name of emoji or symbols alone is spelt by number, so that two such exports still differ.
  const byNumber = (symbol: string): string => `u${symbol.codePointAt(0)?.toString(16)}`;
  return plain.match(/[\p{L}0-9]+/gu) ?? ['pattern', ...Array.from(name.trim(), byNumber).slice(0, 4)];
}

const capitalised = (word: string): string => word[0].toUpperCase() + word.slice(1).toLowerCase();

const STYLES = {
  camel: ([first, ...rest]: string[]) => first.toLowerCase() + rest.map(capitalised).join(''),
  pascal: (words: string[]) => words.map(capitalised).join(''),
  constant: (words: string[]) => words.join('_').toUpperCase(),
};

type Style = keyof typeof STYLES;

/** "Soft tap" is `softTap`, `SoftTap` or `SOFT_TAP`; "3 taps" is `pattern3Taps`; "class" is `classPattern`. */
export function identifier(name: string, style: Style, language: Language): string {
  // A change of case can split a letter into a letter and a mark, which Kotlin refuses.
  const join = (words: string[]): string => STYLES[style](words).replace(/\p{M}/gu, '');
  const words = wordsOf(name);
  if (/^\d/.test(words[0])) return join(['pattern', ...words]);
  return join(RESERVED[language].has(join(words)) ? [...words, 'pattern'] : words);
}

/** An identifier for each name, numbered where it would repeat another or one of those `taken`. */
export function uniqueIdentifiers(
  names: readonly string[],
  style: Style,
  language: Language,
  taken: readonly string[] = [],
): string[] {
  const used = new Set(taken);
  const lastNumber = new Map<string, number>();
  return names.map(name => {
    const base = identifier(name, style, language);
    const joint = style === 'constant' || /\d$/.test(base) ? '_' : '';
    let number = lastNumber.get(base) ?? 1;
    let unique = base;
    while (used.has(unique)) unique = `${base}${joint}${++number}`;
    lastNumber.set(base, number);
    used.add(unique);
    return unique;
  });
}
