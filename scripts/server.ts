// `npm run server -- ARGUMENTS`: runs forkflip-server with the development settings.
import {spawnSync} from 'node:child_process';
import {assertServerInstalled} from './assertServerInstalled';
import {SERVER_EXECUTABLE} from './projectPaths';

assertServerInstalled();

// npm runs scripts in the project root. INIT_CWD is the directory that relative file arguments refer to.
const {status} = spawnSync(SERVER_EXECUTABLE, process.argv.slice(2), {cwd: process.env.INIT_CWD, stdio: 'inherit'});
process.exitCode = status ?? 1;
