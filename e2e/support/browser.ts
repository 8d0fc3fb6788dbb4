import { findBrowser } from '../../scripts/browser.mjs';

export const phone = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };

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
