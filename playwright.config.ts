import { defineConfig } from '@playwright/test';
import { findChromium } from './test/browser/support/chromium';

export default defineConfig({
    testDir: 'test/browser',
    projects: [
        { name: 'desktop build', testMatch: 'desktop/build.setup.ts' },
        { name: 'desktop', testMatch: 'desktop/*.spec.ts', dependencies: ['desktop build'] },
        { name: 'phone', testMatch: '*.spec.ts', testIgnore: 'desktop/*' },
    ],
    globalSetup: './test/browser/support/serveApp.ts',
    fullyParallel: true,
    forbidOnly: !!process.env.CI,
    workers: 2,
    timeout: 180_000,
    expect: { timeout: 30_000 },
    reporter: 'list',
    use: {
        viewport: { width: 390, height: 844 },
        deviceScaleFactor: process.env.SCREENS ? 2 : 1,
        locale: 'en-GB',
        timezoneId: 'Europe/London',
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
        launchOptions: {
            executablePath: findChromium(),
            args: ['--disable-quic', '--disable-gpu'],
        },
    },
});
