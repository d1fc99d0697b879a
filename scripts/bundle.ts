// `npm run bundle`: writes the iOS and Android release bundles to build/.
import path from 'node:path';
import {exitWithError} from './exitWithError';
import {PROJECT_DIRECTORY} from './projectPaths';
import {buildBundle, PLATFORMS} from './release/buildBundle';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build');

for (const platform of PLATFORMS) {
    console.log(`Bundling for ${platform}...`);
    try {
        const {filePath, sizeBytes} = buildBundle({platform, outputDirectory: OUTPUT_DIRECTORY});
        console.log(`${path.relative(PROJECT_DIRECTORY, filePath)}: ${(sizeBytes / 1e6).toFixed(2)} MB`);
    } catch (error) {
        exitWithError((error as {stderr: string}).stderr);
    }
}
