// `npm run server -- ARGUMENTS`: runs forkflip-server with the development settings.
import {spawnSync} from 'node:child_process';
import path from 'node:path';
import {assertServerInstalled} from './assertServerInstalled';
import {SERVER_BIN_DIRECTORY} from './projectPaths';

assertServerInstalled();

// The interpreter is explicit because `poetry -C server install` gives the script a relative shebang.
const pythonPath = path.join(SERVER_BIN_DIRECTORY, 'python');
const args = [path.join(SERVER_BIN_DIRECTORY, 'forkflip-server'), ...process.argv.slice(2)];

// npm runs scripts in the project root. INIT_CWD is the directory that relative file arguments refer to.
const {error, status} = spawnSync(pythonPath, args, {cwd: process.env.INIT_CWD, stdio: 'inherit'});
if (error) {
    throw error;
}
process.exitCode = status ?? 1;
