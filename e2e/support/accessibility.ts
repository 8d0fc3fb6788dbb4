import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Axe's serious and critical findings, a line each. */
export async function seriousFindings(page) {
  // Left to itself, the builder loads axe twice for every look, which takes longer than the look.
  const axeSource = (await page.evaluate(() => 'axe' in window)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    // The page has no frames, so axe needs no second page to join their results in.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => /serious|critical/.test(impact))
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
    );
}

export const expectAccessible = async (page) => expect(await seriousFindings(page)).toEqual([]);
