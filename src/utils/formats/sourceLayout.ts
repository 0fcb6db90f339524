import { patternLength } from '../pattern/measure';
import type { Design } from '../pattern/types';
import { decimals } from '../words';
import { commentText } from './codeText';

/** A pattern's name and length, for a comment. */
export function titleText({ name, events }: Design): string {
  return `"${commentText(name)}", ${decimals(patternLength(events))} s`;
}

/** What goes between the brackets of a list that opens on a line indented by `margin`. */
export function listText(
  items: readonly (string | number)[],
  margin: string,
  indent: string,
  perLine: number = 16,
): string {
  if (items.length <= perLine) return items.join(', ');
  const lines: string[] = [];
  for (let i = 0; i < items.length; i += perLine) {
    lines.push(margin + indent + items.slice(i, i + perLine).join(', '));
  }
  return `\n${lines.join(',\n')}\n${margin}`;
}
