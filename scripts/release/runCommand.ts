import {execFileSync} from 'node:child_process';
import {PROJECT_DIRECTORY} from '../projectPaths';

/** Runs a command in the project root and returns its stdout. On failure, the error's message includes its stderr. */
export function runCommand(command: string, args: string[], environment: NodeJS.ProcessEnv = process.env): string {
    return execFileSync(command, args, {cwd: PROJECT_DIRECTORY, encoding: 'utf8', env: environment, stdio: 'pipe'});
}
