import { html } from 'hono/html';

import { EVENT_RETENTION_DAYS } from '@/protocol/events';

import { barChart, columnChart, formatCount } from './charts';
import type { Figures } from './figures';

const PERIODS = [7, 30, 90, 365];

const POST_TYPES = {
  single: 'Single photo',
  carousel: 'Carousel',
  gridPost: 'Grid post',
  framed: 'Framed',
};

const LAYOUTS = {
  '2h': '2 side by side',
  '2v': '2 stacked',
  '3': '3 columns',
  '4': '2 × 2',
  '6': '3 × 2',
  '9': '3 × 3',
};

const card = (title: string, note: string, chart: unknown, width = '') =>
  html`<section class="card ${width}">
    <h2>${title}</h2>
    <p class="note">${note}</p>
    ${chart}
  </section>`;

const headline = (label: string, value = 0) =>
  html`<div>
    <dt>${label}</dt>
    <dd>${formatCount(value)}</dd>
  </div>`;

export function reportPage(figures: Figures) {
  const { dayCount, activeInstalls, postTypes, slideCounts, layouts, funnel } = figures;
  const period = `Last ${dayCount} days`;
  const posts = postTypes.reduce((sum, { value }) => sum + value, 0);
  const days = activeInstalls.map(({ label }) => label);

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Usage report · Feed Planner</title>
        <link rel="stylesheet" href="/pages/report.css" />
      </head>
      <body>
        <header class="masthead">
          <h1>Usage report</h1>
          <nav class="chips" aria-label="Period">
            ${PERIODS.map(
              (count) =>
                html`<a href="?days=${count}" aria-current="${String(count === dayCount)}">
                  ${count} days
                </a>`,
            )}
          </nav>
        </header>
        <main>
          <dl class="headlines wide">
            ${headline('Active today', activeInstalls.at(-1)?.value)}
            ${headline('App opens', figures.opens)} ${headline('Posts made', posts)}
            ${headline('Pro purchases', figures.purchases)}
          </dl>
          ${card(
            'Active installs a day',
            'Installs that sent any event, by UTC day',
            columnChart(activeInstalls, [...days.slice(0, 1), ...days.slice(-1)]),
            'wide',
          )}
          ${card('From open to pairing', `Installs that took each step, last ${Math.min(dayCount, EVENT_RETENTION_DAYS)} days`, barChart(funnel))}
          ${card('Posts by type', period, barChart(postTypes, POST_TYPES))}
          ${card(
            'Slides in a sliced carousel',
            period,
            columnChart(
              slideCounts,
              slideCounts.map(({ label }) => label),
            ),
          )}
          ${card('Grid post layouts', period, barChart(layouts, LAYOUTS))}
          <p class="downloads wide">
            <a class="button" href="/report/daily.csv">Daily totals (CSV)</a>
            <a class="button quiet" href="/report/funnel.csv?days=${dayCount}"
              >Open to pairing (CSV)</a
            >
          </p>
        </main>
      </body>
    </html>`;
}
