import { expect, test } from 'vitest';
import { allowance } from '../../../functions/src/allowance';

test('allows the limit in each period, counted from its first call', () => {
  const mayWrite = allowance(2, 100);
  expect([50, 60, 70, 149, 150, 151, 152].filter(now => mayWrite(now))).toEqual([50, 60, 150, 151]);
});
