import { expect, test } from 'vitest';
import { soak } from '../../../dev/soak/run';

test('three devices under faults lose nothing and end up alike', async () => {
  const { faults, work } = await soak(20, Number(process.env.SEED ?? 1));
  expect(faults).toEqual({ lost: 0, spurious: 0, duplicate: 0, resurrected: 0, dangling: 0, diverged: 0 });
  expect(work.copies).toBeGreaterThan(10);
  expect(work.deletes).toBeGreaterThan(50);
});
