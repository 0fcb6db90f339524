/** Returns a function that says yes `limit` times in a period. A period starts at its first call. */
export function allowance(limit: number, periodMs: number): (now: number) => boolean {
  let periodEnd = -Infinity;
  let used = 0;
  return now => {
    if (now >= periodEnd) {
      periodEnd = now + periodMs;
      used = 0;
    }
    used += 1;
    return used <= limit;
  };
}
