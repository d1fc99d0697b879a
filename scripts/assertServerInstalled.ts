import {existsSync} from 'node:fs';
import {exitWithError} from './exitWithError';
import {SERVER_EXECUTABLE} from './projectPaths';

export function assertServerInstalled(): void {
    if (!existsSync(SERVER_EXECUTABLE)) {
        exitWithError("The server's Python packages are not installed. Run: poetry -C server install");
    }
}
