import assert from 'node:assert/strict';
import {readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {before, describe, it} from 'node:test';
import {PROJECT_DIRECTORY} from '../projectPaths';
import {buildBundle, PLATFORMS, type Bundle} from './buildBundle';
import {runCommand} from './runCommand';

const API_URL = 'https://api.forkflip.example';
const MAX_BUNDLE_SIZE_BYTES = 3_300_000;
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/release-checks');
const HERMES_COMPILER_PATH = path.join(
    PROJECT_DIRECTORY,
    'node_modules/hermes-compiler/hermesc',
    process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
    'hermesc',
);

const environment = {...process.env, API_URL};

function findDevelopmentModules(bundle: Bundle): string[] {
    return bundle.modulePaths.filter(modulePath => /^(dev|test|node_modules\/react-native-web)\//.test(modulePath));
}

for (const platform of PLATFORMS) {
    describe(`the ${platform} release bundle`, () => {
        let bundle: Bundle;

        before(() => {
            bundle = buildBundle({platform, outputDirectory: OUTPUT_DIRECTORY, environment});
        });

        it('is at most 3.3 MB', context => {
            context.diagnostic(`${bundle.sizeBytes} bytes`);

            assert.ok(bundle.sizeBytes <= MAX_BUNDLE_SIZE_BYTES, `The bundle is ${bundle.sizeBytes} bytes.`);
        });

        it('contains nothing from dev/, test/ or react-native-web', () => {
            assert.deepEqual(findDevelopmentModules(bundle), []);
        });

        it('contains API_URL', () => {
            assert.ok(readFileSync(bundle.filePath, 'utf8').includes(API_URL), `${API_URL} is not in the bundle.`);
        });

        it('compiles to Hermes bytecode', () => {
            const bytecodePath = `${bundle.filePath}.hbc`;

            runCommand(HERMES_COMPILER_PATH, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundle.filePath]);

            assert.ok(statSync(bytecodePath).size > 0);
        });
    });
}

describe('the check for development modules', () => {
    it('finds FakeBilling in a bundle of the debug entry point', () => {
        const outputDirectory = path.join(OUTPUT_DIRECTORY, 'debug-entry');

        const bundle = buildBundle({platform: 'ios', entryFile: 'dev/index.js', outputDirectory, environment});

        assert.ok(findDevelopmentModules(bundle).includes('dev/FakeBilling.ts'));
    });
});

describe('a release build', () => {
    for (const apiUrl of ['', 'http://api.forkflip.example', 'https://']) {
        it(`refuses API_URL="${apiUrl}"`, () => {
            const invalidEnvironment = {...process.env, API_URL: apiUrl};

            assert.throws(
                () =>
                    buildBundle({platform: 'ios', outputDirectory: OUTPUT_DIRECTORY, environment: invalidEnvironment}),
                /requires API_URL to be the HTTPS URL/,
            );
        });
    }
});
