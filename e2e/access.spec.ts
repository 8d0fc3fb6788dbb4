import { seriousFindings } from './support/accessibility';
import { enlargeText } from './support/largeText';
import { layoutFaults } from './support/layoutFaults';
import { expect, test } from './support/test';
import { TOUR } from './support/tour';

const PHONES = [
  { width: 320, height: 640, colorScheme: 'light', textScale: 1.5 },
  { width: 430, height: 932, colorScheme: 'dark', textScale: 1 },
] as const;

for (const { width, height, colorScheme, textScale } of PHONES) {
  test(`every screen is whole and usable ${width} pt wide, ${colorScheme}, with text at ${textScale}x`, async ({
    page,
  }, info) => {
    test.slow();
    await page.setViewportSize({ width, height });
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await enlargeText(page, textScale);
    for (const { name, visit } of TOUR) {
      await visit(page);
      const faults = [...(await seriousFindings(page)), ...(await layoutFaults(page))];
      expect.soft(faults, name).toEqual([]);
      if (faults.length > 0) await page.screenshot({ path: info.outputPath(`${name}.png`) });
    }
    await expect(page.getByRole('heading').first()).toHaveCSS('font-size', `${18 * textScale}px`);
  });
}

test('the layout check finds a small target, what is cut off, and a broken word', async ({
  page,
}) => {
  await page.setContent(`<button style="height: 30px">Tiny</button>
    <div style="width: 20px; overflow: hidden"><div dir="auto">Clipped</div></div>
    <div style="width: 20px; overflow: hidden"><input aria-label="Hex" style="height: 44px"></div>
    <div dir="auto" style="width: 20px; overflow-wrap: anywhere">Frame</div>`);
  expect(await layoutFaults(page)).toEqual([
    'too small: Tiny',
    'cut off: Clipped',
    'cut off: Hex',
    'broken: Frame',
  ]);
});
