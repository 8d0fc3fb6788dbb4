import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Axe's serious and critical findings, a line each. */
export async function seriousFindings(page, runOnly = undefined) {
  // Left to itself, the builder loads axe twice for every look, which takes longer than the look.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    // The page has no frames, so axe needs no second page to join their results in.
    .setLegacyMode()
    .options({ resultTypes: ['violations'], runOnly })
    .analyze();
  return violations
    .filter(({ impact }) => /serious|critical/.test(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
}

/** The page hears of it in its next frame, and has rendered by the one after. */
export async function setScheme(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await page.evaluate(
    () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
  );
}

export const expectAccessible = async (page) => expect(await seriousFindings(page)).toEqual([]);
