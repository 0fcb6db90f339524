/** "1 event", "3 events". */
export function countOf(count: number, one: string, many: string = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`;
}

/** Two decimals, or three where two would change the value. */
export function decimals(value: number): string {
  const short = value.toFixed(2);
  return Number(short) === value ? short : value.toFixed(3);
}

function secondsLabel(seconds: number): string {
  return `${seconds.toFixed(2)} s`;
}

/** Reads a typed number with either decimal mark. Null if the text is not one. */
export function parseTypedNumber(text: string): number | null {
  const plain = text.trim().replace(',', '.').replace('−', '-');
  return /^[-+]?(\d+(\.\d*)?|\.\d+)$/.test(plain) ? Number(plain) : null;
}

/** "1.13 s · 6 events". */
export function sizeLabel(seconds: number, eventCount: number): string {
  return `${secondsLabel(seconds)} · ${countOf(eventCount, 'event')}`;
}
