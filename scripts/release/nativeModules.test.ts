import assert from 'node:assert/strict';
import {mkdtempSync, readdirSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {describe, it} from 'node:test';
import {PLATFORMS} from './buildBundle';
import {runCommand} from './runCommand';

// A library that is added here also needs its installation guide applied to ios/ and android/.
const NATIVE_LIBRARIES = [
    '@react-native-async-storage/async-storage',
    '@react-native-community/geolocation',
    '@react-native-community/netinfo',
    '@react-native-vector-icons/material-design-icons',
    'react-native-gesture-handler',
    'react-native-get-random-values',
    'react-native-maps',
    'react-native-navigation',
    'react-native-reanimated',
    'react-native-safe-area-context',
    'react-native-svg',
    'react-native-worklets',
];

interface AutolinkingConfig {
    dependencies: Record<string, {name: string; platforms: Record<string, object | null>}>;
}

for (const platform of PLATFORMS) {
    describe(`the ${platform} project`, () => {
        it('autolinks exactly the expected libraries', () => {
            const config: AutolinkingConfig = JSON.parse(runCommand('react-native', ['config']));

            const linkedLibraries = Object.values(config.dependencies)
                .filter(dependency => dependency.platforms[platform])
                .map(dependency => dependency.name);

            assert.deepEqual(linkedLibraries.sort(), NATIVE_LIBRARIES);
        });

        it('passes codegen', context => {
            const outputDirectory = mkdtempSync(path.join(tmpdir(), 'forkflip-codegen-'));
            context.after(() => rmSync(outputDirectory, {recursive: true}));

            runCommand('react-native', ['codegen', '--platform', platform, '--outputPath', outputDirectory]);

            const generatedPaths = readdirSync(outputDirectory, {encoding: 'utf8', recursive: true});
            assert.ok(generatedPaths.some(generatedPath => path.basename(generatedPath) === 'rnnavigation.h'));
        });
    });
}
