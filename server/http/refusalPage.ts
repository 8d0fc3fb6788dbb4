import type { Context } from 'hono';
import { html } from 'hono/html';

/** True of an address opened in a browser, and of no call to the API. */
export const wantsPage = ({ req }: Context) => req.header('Accept')?.startsWith('text/html');

export const refusalPage = (status: number, message: string) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Error ${status} · Feed Planner</title>
        <link rel="stylesheet" href="/pages/desktop.css" />
      </head>
      <body>
        <header class="masthead"><h1>Feed Planner</h1></header>
        <main class="panel">
          <h2>This page can’t be shown</h2>
          <p class="lead">${message}</p>
          <a class="button" href="/desktop">Open the desktop dashboard</a>
        </main>
      </body>
    </html>`;
