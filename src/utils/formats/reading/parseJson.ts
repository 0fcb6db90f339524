import { DecodeUTF8 } from 'fflate';
import { parse, printParseErrorCode, visit } from 'jsonc-parser';
import type { Job } from '../../job';
import { MAX_NAME } from '../../pattern/limits';
import { Refusal } from '../../refusal';

const CHUNK_BYTES = 16_384;
const MAX_DEPTH = 64;
/** More than the densest real file of the largest size has. Parsed, a value takes many times its bytes. */
const MAX_VALUES = 3_000_000;
const TOLERANT = { allowTrailingComma: true };
const OPENS = 'Thrum opens its own JSON, AHAP, .haptic, sound and MIDI files.';

const PROBLEMS: Partial<Record<ReturnType<typeof printParseErrorCode>, string>> = {
  PropertyNameExpected: 'a name in double quotes is missing',
  ValueExpected: 'a value is missing',
  ColonExpected: 'a colon is missing',
  CommaExpected: 'a comma is missing',
  CloseBraceExpected: 'a closing } is missing',
  CloseBracketExpected: 'a closing ] is missing',
  EndOfFileExpected: 'there is more text after the end',
  UnexpectedEndOfComment: 'a comment is never closed',
  UnexpectedEndOfString: 'a closing quote is missing',
};

function* decode(bytes: Uint8Array): Job<string> {
  const chunks: string[] = [];
  let values = 0;
  const decoder = new DecodeUTF8(chunk => {
    chunks.push(chunk);
    values += chunk.match(/[[{,]/g)?.length ?? 0;
  });
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    decoder.push(bytes.subarray(start, start + CHUNK_BYTES));
    if (values > MAX_VALUES)
      throw new Refusal('This file holds more than 3 million values, too many to open.');
    yield start / bytes.length;
  }
  return chunks.join('').replace(/^\uFEFF/, '');
}

/** The tolerant parser would guess its way past a mistake, and could misread what follows it. */
function refuseFirstMistake(text: string): void {
  let depth = 0;
  const enter = (): void => {
    if (++depth > MAX_DEPTH) throw new Refusal('This file is nested too deeply to be a pattern.');
  };
  const leave = (): void => void depth--;
  visit(
    text,
    {
      onObjectBegin: enter,
      onArrayBegin: enter,
      onObjectEnd: leave,
      onArrayEnd: leave,
      onError(code, offset, length, line) {
        const found = text.slice(offset, offset + Math.min(length, 20));
        const problem = found
          ? (PROBLEMS[printParseErrorCode(code)] ?? `${JSON.stringify(found)} doesn't belong`)
          : 'the file ends too early';
        const cause = `This file isn't valid JSON: on line ${line + 1}, ${problem}.`;
        throw new Refusal(/^\s*[[{/]/.test(text) ? cause : `${cause} ${OPENS}`);
      },
    },
    TOLERANT,
  );
}

/** Reads JSON as people save it: a byte order mark, comments and trailing commas are fine. */
export function* parseJson(bytes: Uint8Array): Job<unknown> {
  const text = yield* decode(bytes);
  if (!text.trim()) throw new Refusal('This file is empty.');
  if (text.includes('\0'))
    throw new Refusal(`This file isn't UTF-8 text. If it is a pattern, save it as UTF-8. ${OPENS}`);
  try {
    // Large files come from programs and are strict JSON, which the engine reads without a visible pause.
    return JSON.parse(text);
  } catch {
    // The tolerant parser spends dozens of bytes on each blank of a run, and no name is this long.
    const compact = text.replace(/[ \t]+/g, blanks => blanks.slice(0, MAX_NAME));
    refuseFirstMistake(compact);
    yield 1;
    return parse(compact, [], TOLERANT);
  }
}
