import { html } from 'hono/html';

import type { Figure } from './figures';

export const formatCount = (count: number) => count.toLocaleString('en-GB');

const highest = (figures: Figure[]) => Math.max(1, ...figures.map(({ value }) => value));

/** A row for each figure, with its number written out. */
export function barChart(figures: Figure[], labels: Record<string, string> = {}) {
  const top = highest(figures);
  return html`<dl class="bars">
    ${figures.map(
      ({ label, value }) =>
        html`<dt>${labels[label] ?? label}</dt>
          <dd><i style="--share: ${value / top}"></i><b>${formatCount(value)}</b></dd>`,
    )}
  </dl>`;
}

/** A column for each figure, over the given labels of its axis. */
export function columnChart(figures: Figure[], axis: string[]) {
  const top = highest(figures);
  return html`<div class="columns">
    <p class="scale">${formatCount(top)}</p>
    <div class="plot">
      ${figures.map(({ label, value }) => {
        const name = `${label}: ${formatCount(value)}`;
        return html`<i role="img" title="${name}" style="--share: ${value / top}"></i>`;
      })}
    </div>
    <p class="axis ${axis.length === figures.length ? 'centred' : ''}" aria-hidden="true">
      ${axis.map((label) => html`<span>${label}</span>`)}
    </p>
  </div>`;
}
