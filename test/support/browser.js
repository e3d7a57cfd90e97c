import { findChromium } from '../../desktop/window.js';

const executablePath = findChromium();
if (!executablePath) throw new Error('Install Chrome or Chromium, or set CHROME_PATH to where it is.');

// This list replaces Playwright's own.
const UNWANTED_FEATURES = [
    // These search the local network for screens to cast to, or call home.
    ...['MediaRouter', 'DialMediaRouteProvider', 'OptimizationHints', 'NetworkTimeServiceQuerying'],
    // These get in the way of automation.
    ...['PaintHolding', 'SuppressFullscreenFromUnfocusedView', 'DestroyProfileOnBrowserClose'],
    // These draw the browser's own toolbar, which costs as much as a test does.
    ...[
        'WebUIOmniboxPopup',
        'WebUIOmniboxAimPopup',
        'WebUIOmniboxFullPopup',
        'InitialWebUI',
        'WebUIReloadButton',
    ],
    ...['PreloadTopChromeWebUI', 'SpareRendererForSitePerProcess'],
];

export const browserOptions = {
    executablePath,
    args: [
        '--disable-gpu',
        `--disable-features=${UNWANTED_FEATURES}`,
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
    ],
};
