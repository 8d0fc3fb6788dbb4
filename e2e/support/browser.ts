import { findBrowser } from '../../scripts/browser.mjs';

export const phone = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true };

export const launchOptions = {
  executablePath: findBrowser(),
  args: [
    '--disable-quic',
    '--disable-sync',
    '--enable-unsafe-swiftshader',
    // Text then has the widths that it has on a phone.
    '--font-render-hinting=none',
  ],
};
