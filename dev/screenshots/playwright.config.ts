import {defineConfig} from '@playwright/test';
import {createPlaywrightSettings} from '../preview/playwrightSettings';
import type {CaptureOptions} from './fixtures';

export default defineConfig<CaptureOptions>({
    ...createPlaywrightSettings({apiPort: 8200, previewPort: 8202, isSampleForced: false}),
    testMatch: '*.capture.ts',
    outputDir: '../../test-results/screenshots',
    projects: [
        {name: 'light', use: {colorScheme: 'light', deviceScaleFactor: 2}},
        {name: 'dark', use: {colorScheme: 'dark', deviceScaleFactor: 2}},
        {name: 'small-light', use: {colorScheme: 'light', previewSettings: {phone: '320x568'}}},
        {name: 'small-dark', use: {colorScheme: 'dark', previewSettings: {phone: '320x568'}}},
        {name: 'large-text', use: {previewSettings: {text: '200'}}},
        {name: 'small-large-text', use: {previewSettings: {phone: '320x568', text: '200'}}},
    ],
});
