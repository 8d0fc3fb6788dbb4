/* The colour variables come from the app's palette; the build puts them in. */
@font-face {
  font-family: Pretendard;
  font-weight: 400;
  font-display: swap;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Regular.woff2');
}
@font-face {
  font-family: Pretendard;
  font-weight: 600;
  font-display: swap;
  src: url('pretendard/dist/web/static/woff2/Pretendard-SemiBold.woff2');
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
html {
  color-scheme: light dark;
  background: var(--page);
  color: var(--text);
  font-family: Pretendard, system-ui, sans-serif;
}
body {
  max-width: 1120px;
  margin: 0 auto;
  padding: 0 20px 48px;
  font-size: 0.9375rem;
  line-height: 1.45;
}
h1,
h2,
b {
  color: var(--ink);
  font-weight: 600;
}
h1 {
  font-size: 1.125rem;
}
h2 {
  font-size: 1rem;
}
button,
input {
  border: 0;
  padding: 0;
  background: none;
  color: inherit;
  font: inherit;
}
button {
  cursor: pointer;
  user-select: none;
}
a {
  color: inherit;
  text-decoration: none;
}
:is(a, button):active,
button:disabled,
[aria-disabled='true'] {
  opacity: 0.6;
}

.note {
  color: var(--secondary);
  font-size: 0.8125rem;
}
.masthead {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px 20px;
  min-height: 84px;
  padding: 12px 0;
}
.button {
  display: inline-grid;
  place-items: center;
  min-height: 52px;
  padding: 0 24px;
  border-radius: 12px;
  background: var(--accent);
  color: var(--onAccent);
  font-weight: 600;
}
.button.quiet {
  background: var(--stone);
  color: var(--ink);
}
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
.chips > * {
  display: grid;
  place-items: center;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--rule);
  border-radius: 22px;
  font-size: 0.875rem;
  font-weight: 600;
  overflow-wrap: anywhere;
}
.chips > [aria-current='true'] {
  border-color: var(--ink);
  background: var(--ink);
  color: var(--page);
}
