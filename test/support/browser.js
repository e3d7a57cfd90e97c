import { findChromium } from '../../desktop/window.js';

const executablePath = findChromium();
if (!executablePath) throw new Error('Install Chrome or Chromium, or set CHROME_PATH to where it is.');

export const browserOptions = { executablePath, args: ['--disable-gpu', '--disable-quic'] };
