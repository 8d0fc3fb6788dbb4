<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Desktop · Feed Planner</title>
    <link rel="stylesheet" href="/pages/desktop.css" />
    <script type="module" src="/pages/desktop.js"></script>
  </head>
  <body>
    <header class="masthead">
      <h1>Feed Planner <span class="badge">Beta</span></h1>
      <p id="session" hidden>
        <span id="paired-as" class="note"></span>
        <button id="disconnect" class="link">Disconnect</button>
      </p>
    </header>

    <main>
      <noscript>This page needs JavaScript.</noscript>
      <p id="notice" role="status"></p>

      <form id="pairing" class="panel" hidden novalidate>
        <h2>Pair with your phone</h2>
        <p class="lead">In the app, open Settings, then Desktop dashboard.</p>
        <label for="code">Pairing code</label>
        <input
          id="code"
          autocomplete="off"
          autocapitalize="characters"
          spellcheck="false"
          aria-describedby="code-error"
        />
        <p id="code-error" class="error" role="alert"></p>
        <label for="device-label">Name this computer</label>
        <input id="device-label" placeholder="Desktop" autocomplete="off" />
        <button id="pair" class="button">Pair</button>
      </form>

      <section id="phone-away" class="panel" hidden>
        <h2>Open the app on your phone</h2>
        <p class="lead">
          It hasn’t been in touch for a week, so the server deleted its copy of what you shared.
          Your plan is safe, and comes back here when you open the app.
        </p>
      </section>

      <section id="nothing-shared" class="panel" hidden>
        <h2>Paired. Now choose a profile.</h2>
        <p class="lead">Share one on your phone, under Desktop dashboard, and it appears here.</p>
      </section>

      <div id="dashboard" hidden>
        <div class="side">
          <nav id="profiles" class="chips" aria-label="Profiles"></nav>
          <button id="add-photos">
            <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M12 4v16M4 12h16" /></svg>
            <strong>Add photos</strong>
            <span id="add-hint"></span>
          </button>
          <input id="picker" type="file" accept="image/*,.heic,.heif" multiple hidden />
          <ul id="uploads" class="files" aria-label="Uploads" aria-live="polite"></ul>
          <section id="waiting" hidden>
            <h2>Waiting for your phone</h2>
            <p class="note">Open the app, and these become planned posts.</p>
            <ul id="waiting-files" class="files"></ul>
          </section>
          <section id="collected" hidden>
            <h2>Sent</h2>
            <ul id="collected-files" class="files"></ul>
          </section>
        </div>
        <section aria-labelledby="handle">
          <div class="profile">
            <h2 id="handle"></h2>
            <p id="post-count" class="note"></p>
          </div>
          <div id="grid"></div>
        </section>
      </div>
    </main>

    <dialog id="viewer" aria-labelledby="viewer-title">
      <form method="dialog">
        <h2 id="viewer-title"></h2>
        <button class="link">Close</button>
      </form>
      <div id="slides" role="group" aria-label="Slides" tabindex="0" autofocus></div>
      <div class="steps">
        <button id="previous" class="button quiet">Previous</button>
        <p id="viewer-place" class="note" aria-live="polite"></p>
        <button id="next" class="button quiet">Next</button>
      </div>
    </dialog>

    <dialog id="confirm-disconnect" class="panel" aria-labelledby="confirm-title">
      <h2 id="confirm-title">Disconnect this computer?</h2>
      <p class="lead">Its pictures leave the server, with any that your phone hasn’t collected.</p>
      <form method="dialog">
        <button class="button quiet">Cancel</button>
        <button id="really-disconnect" class="button">Disconnect</button>
      </form>
    </dialog>
  </body>
</html>
