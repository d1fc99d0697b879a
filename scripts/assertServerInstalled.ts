import {existsSync} from 'node:fs';
import path from 'node:path';
import {exitWithError} from './exitWithError';
import {SERVER_BIN_DIRECTORY} from './projectPaths';

export function assertServerInstalled(): void {
    // Poetry writes this file last, after every dependency.
    if (!existsSync(path.join(SERVER_BIN_DIRECTORY, 'forkflip-server'))) {
        exitWithError("The server's Python packages are not installed. Run: (cd server && poetry install)");
    }
}
