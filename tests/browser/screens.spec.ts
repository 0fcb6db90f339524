import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/test';
import { tour } from './support/tour';

const SIZES = { small: [320, 568], phone: [390, 844], tablet: [1024, 1366] };

/** `SCREENSHOTS=folder` goes through every look, and keeps a picture of each stop. */
const folder = process.env.SCREENSHOTS;
const LOOKS = folder
  ? Object.keys(SIZES).flatMap(size => [
      [size, 'dark', 1],
      [size, 'light', 1],
      [size, 'light', 1.4],
    ])
  : [
      ['small', 'light', 1.4],
      ['phone', 'dark', 1],
    ];

/** Runs in the page: controls that are too small, or that stick out of the screen where nothing scrolls. */
function findLayoutFaults() {
  const front = document.querySelector('[role=dialog]') ?? document.body;
  const scrolls = (element, axis) =>
    element && (/auto|scroll/.test(getComputedStyle(element)[axis]) || scrolls(element.parentElement, axis));
  return [
    ...front.querySelectorAll(
      'button, input, [role=button], [role=radio], [role=switch], [role=slider], [role=checkbox]',
    ),
  ]
    .filter(control => control.checkVisibility())
    .flatMap(control => {
      const { width, height, left, right, top, bottom } = control.getBoundingClientRect();
      const faults = [
        Math.min(width, height) < 43.5 && 'is under 44 pt',
        (left < 0 || right > innerWidth + 1) && !scrolls(control, 'overflowX') && 'is off the side',
        (top < 0 || bottom > innerHeight + 1) && !scrolls(control, 'overflowY') && 'is out of reach',
      ];
      return faults.filter(Boolean).map(fault => `${control.ariaLabel} ${fault}`);
    });
}

for (const [size, colorScheme, textScale] of LOOKS) {
  test(`every screen is within reach and accessible: ${size}, ${colorScheme}, text at ${textScale}`, async ({
    app,
    page,
  }) => {
    test.slow();
    await page.setViewportSize({ width: SIZES[size][0], height: SIZES[size][1] });
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await page.addInitScript(zoom => {
      const sheet = new CSSStyleSheet();
      sheet.replaceSync(`div[dir=auto], h1[dir=auto] { zoom: ${zoom} }`);
      document.adoptedStyleSheets.push(sheet);
    }, textScale);

    await tour(app, async name => {
      await page.evaluate(async () => {
        for (let frame = 0; frame < 6; frame++) await new Promise(requestAnimationFrame);
      });
      if (folder)
        await page.screenshot({ path: `${folder}/${size}-${colorScheme}-${textScale}/${name}.png` });
      expect.soft(await page.evaluate(findLayoutFaults), name).toEqual([]);
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ resultTypes: ['violations'] })
        .analyze();
      const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          name,
        )
        .toEqual([]);
    });
  });
}
