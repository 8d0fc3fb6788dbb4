<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Feed Planner</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: light-dark(#eae8e3, #000);
        -webkit-tap-highlight-color: transparent;
      }
      /* A phone's width, centred on a wide screen. */
      #root {
        display: flex;
        max-width: 430px;
        margin: 0 auto;
        overflow: clip;
        background: light-dark(#fffcf5, #171615);
      }
    </style>
  </head>
  <body>
    <noscript>Feed Planner needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
