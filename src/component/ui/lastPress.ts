const DOUBLE_TAP_MS = 450;
const SAME_SPOT = 20;

let last = { x: 0, y: 0, at: 0 };

export function notePress(x: number, y: number): void {
  last = { x, y, at: Date.now() };
}

/** Whether a tap here is the second half of a double tap on the button that opened this screen. */
export function repeatsPress(x: number, y: number): boolean {
  return Date.now() - last.at < DOUBLE_TAP_MS && Math.hypot(x - last.x, y - last.y) < SAME_SPOT;
}
