import {mkdirSync, readFileSync, statSync} from 'node:fs';
import path from 'node:path';
import {PROJECT_DIRECTORY} from '../projectPaths';
import {runCommand} from './runCommand';

export const PLATFORMS = ['ios', 'android'] as const;

export interface BundleOptions {
    platform: (typeof PLATFORMS)[number];
    outputDirectory: string;
    entryFile?: string;
    environment?: NodeJS.ProcessEnv;
}

export interface Bundle {
    filePath: string;
    sizeBytes: number;
    /** The bundled source files, relative to the project root. */
    modulePaths: string[];
}

/** Writes a minified release bundle and its source map to outputDirectory. */
export function buildBundle({platform, outputDirectory, entryFile = 'index.js', environment}: BundleOptions): Bundle {
    const filePath = path.join(outputDirectory, `${platform}.jsbundle`);
    const sourceMapPath = `${filePath}.map`;
    const args = [
        'bundle',
        `--platform=${platform}`,
        '--dev=false',
        `--entry-file=${entryFile}`,
        `--bundle-output=${filePath}`,
        `--sourcemap-output=${sourceMapPath}`,
    ];
    mkdirSync(outputDirectory, {recursive: true});
    runCommand('react-native', args, environment);

    const sourceMap: {sources: string[]} = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
    const modulePaths = sourceMap.sources.map(sourcePath => path.relative(PROJECT_DIRECTORY, sourcePath));
    return {filePath, sizeBytes: statSync(filePath).size, modulePaths};
}
