import path from 'node:path';
import {test as baseTest} from '@playwright/test';
import {PROJECT_DIRECTORY} from '../../scripts/projectPaths';
import {PreviewDriver} from '../preview/PreviewDriver';
import type {PreviewSettings} from '../preview/previewSettings';
import {NOW} from './sampleRecords';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/screenshots');
const ANIMATION_DURATION_MS = 900;

export interface CaptureOptions {
    previewSettings: Partial<PreviewSettings>;
}

interface CaptureFixtures {
    app: PreviewDriver;
    /** Saves the phone's screen under `name`, once its animations have ended. */
    captureScreen: (name: string) => Promise<void>;
    /** Sets the storage that the app finds at its first launch. */
    seedStorage: (entries: Record<string, string>) => Promise<void>;
}

export const test = baseTest.extend<CaptureOptions & CaptureFixtures>({
    previewSettings: [{}, {option: true}],
    app: async ({page, previewSettings}, provide) => {
        await page.clock.setSystemTime(NOW);
        await provide(new PreviewDriver(page, previewSettings));
    },
    captureScreen: async ({page}, provide, {project}) => {
        await provide(async name => {
            await page.waitForTimeout(ANIMATION_DURATION_MS);
            await page.getByTestId('phone').screenshot({
                path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`),
                style: 'main {border-radius: 0}',
            });
        });
    },
    seedStorage: async ({page}, provide) => {
        await provide(async entries => {
            await page.addInitScript(initialEntries => {
                if (localStorage.length === 0) {
                    Object.entries(initialEntries).forEach(([key, value]) => localStorage.setItem(key, value));
                }
            }, entries);
        });
    },
});
