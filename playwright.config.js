import { defineConfig } from '@playwright/test';
import { browserOptions } from './test/support/browser.js';

export default defineConfig({
    outputDir: '.output/playwright',
    globalSetup: './test/screens/buildOnce.js',
    fullyParallel: true,
    workers: 3,
    reporter: 'dot',
    timeout: 60_000,
    expect: { timeout: 15_000 },
    use: { launchOptions: browserOptions, viewport: { width: 390, height: 844 }, actionTimeout: 15_000 },
    projects: [
        { name: 'screens', testDir: 'test/screens' },
        { name: 'gallery', testDir: 'test/gallery', timeout: 300_000 },
    ],
});
