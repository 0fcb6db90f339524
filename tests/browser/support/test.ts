import { test as base, expect } from '@playwright/test';
import { drive } from './driver';

export { expect };
export { bar, file, patternFile, tap } from './driver';

/** Gives each test the app, and fails it on any error that the app did not handle. */
export const test = base.extend({
  async app({ page }, run) {
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack));
    await run({ ...(await drive(page)), errors });
    expect(errors).toEqual([]);
  },
});
