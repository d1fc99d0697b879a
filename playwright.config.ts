import {defineConfig} from '@playwright/test';
import {createPlaywrightSettings} from './dev/preview/playwrightSettings';

export default defineConfig({
    ...createPlaywrightSettings({apiPort: 8100, previewPort: 8102, isSampleForced: true}),
    testDir: 'test/e2e',
});
