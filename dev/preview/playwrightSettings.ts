import type {PlaywrightTestConfig} from '@playwright/test';
import which from 'which';
import {PROJECT_DIRECTORY, SERVER_DIRECTORY} from '../../scripts/projectPaths';

// The first build of the preview bundle takes a minute or two.
const START_TIMEOUT_MS = 600_000;

interface PlaywrightOptions {
    apiPort: number;
    previewPort: number;
    /** Serves the sample venues even when the database holds imported ones. */
    isSampleForced: boolean;
}

/** Starts the real server and the preview, and drives them in the system's Chromium. */
export function createPlaywrightSettings({
    apiPort,
    previewPort,
    isSampleForced,
}: PlaywrightOptions): PlaywrightTestConfig {
    const baseURL = `http://localhost:${previewPort}`;
    return {
        fullyParallel: true,
        forbidOnly: true,
        timeout: 120_000,
        expect: {timeout: 20_000},
        reporter: 'list',
        use: {
            baseURL,
            viewport: {width: 900, height: 980},
            locale: 'en-GB',
            timezoneId: 'Europe/London',
            launchOptions: {executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium')},
        },
        webServer: [
            {
                command: `.venv/bin/python -m dev --port ${apiPort}${isSampleForced ? ' --sample' : ''}`,
                cwd: SERVER_DIRECTORY,
                url: `http://127.0.0.1:${apiPort}/health`,
                timeout: START_TIMEOUT_MS,
            },
            {
                command: `npx metro serve --config dev/preview/metro.config.js --port ${previewPort}`,
                cwd: PROJECT_DIRECTORY,
                env: {API_PORT: String(apiPort)},
                url: `${baseURL}/dev/preview/index.bundle?platform=web&dev=true&lazy=false`,
                timeout: START_TIMEOUT_MS,
            },
        ],
    };
}
