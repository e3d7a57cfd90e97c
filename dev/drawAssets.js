import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { chromium } from '@playwright/test';
import { LOGO } from '../constants/logo.js';
import { accentGradient, colors } from '../constants/theme.js';
import { browserOptions } from '../test/support/browser.js';

const font = readFileSync(
    createRequire(import.meta.url).resolve(
        '@expo-google-fonts/space-grotesk/700Bold/SpaceGrotesk_700Bold.ttf',
    ),
    'base64',
);

const GLOW = `radial-gradient(110% 110% at 50% 0, ${colors.accent}, ${accentGradient[0]} 38%, ${colors.background} 115%)`;

/** `logo` is its share of the picture's height. */
const PICTURES = {
    'assets/icon.png': { width: 1024, height: 1024, logo: 0.68 },
    'public/favicon.png': { width: 96, height: 96, logo: 0.84 },
    'assets/adaptive-icon.png': { width: 1024, height: 1024, logo: 0.48, isBare: true },
    'assets/splash.png': { width: 600, height: 600, logo: 0.66, isBare: true },
    'assets/tv/banner-320x180.png': { width: 320, height: 180, logo: 0.46, isNamed: true },
    'assets/tv/icon-400x240.png': { width: 400, height: 240, logo: 0.42, isNamed: true },
    'assets/tv/icon-800x480.png': { width: 800, height: 480, logo: 0.42, isNamed: true },
    'assets/tv/icon-1280x768.png': { width: 1280, height: 768, logo: 0.42, isNamed: true },
    ...Object.fromEntries(
        [
            [1920, 720],
            [3840, 1440],
            [2320, 720],
            [4640, 1440],
        ].map(([width, height]) => [
            `assets/tv/shelf-${width}x${height}.png`,
            { width, height, logo: 0.4, isNamed: true, background: colors.card },
        ]),
    ),
};

const pageFor = ({ height, logo, isBare, isNamed, background = GLOW }) => `
<style>@font-face { font-family: Display; src: url(data:font/ttf;base64,${font}) }</style>
<body style="margin:0; height:100vh; display:flex; align-items:center; justify-content:center; gap:.2em;
    color:${colors.onAccent}; font:${height * logo * 0.68}px Display; letter-spacing:-.03em; background:${isBare ? 'none' : background}">
<svg viewBox="0 0 100 100" height="${height * logo}" fill="none" stroke-linecap="round">
    <path d="${LOGO.symbol}" stroke="${colors.onAccent}" stroke-width="${LOGO.strokeWidth}"/>
    <path d="${LOGO.rays}" stroke="${colors.waking}" stroke-width="${LOGO.rayWidth}"/>
</svg>${isNamed ? 'Rouse' : ''}`;

const browser = await chromium.launch(browserOptions);
for (const [file, picture] of Object.entries(PICTURES)) {
    const page = await browser.newPage({ viewport: { width: picture.width, height: picture.height } });
    await page.setContent(pageFor(picture));
    await page.screenshot({ path: file, omitBackground: picture.isBare });
}
await browser.close();
