import { findBrowser } from '../../scripts/browser.mjs';

export const phone = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  // Each fresh context would store the whole app. Tests that are about that allow it.
  serviceWorkers: 'block',
};

export const launchOptions = {
  executablePath: findBrowser(),
  args: [
    '--disable-quic',
    '--disable-sync',
    '--enable-unsafe-swiftshader',
    // The headless shell would otherwise snap letters to whole pixels.
    '--font-render-hinting=none',
  ],
};
