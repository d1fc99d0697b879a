// `npm run dev`: runs the API, Metro and the browser preview until one of them exits or Ctrl-C is pressed.
import concurrently from 'concurrently';
import waitOn from 'wait-on';
import {assertServerInstalled} from './assertServerInstalled';
import {SERVER_DIRECTORY} from './projectPaths';
import {readFreePort} from './readFreePort';

interface Ports {
    api: number;
    metro: number;
    preview: number;
}

function startProcesses(ports: Ports): Promise<unknown> {
    // The bundlers wait for the API, so that their output cannot hide a database error.
    const waitForApi = `wait-on tcp:127.0.0.1:${ports.api}`;
    const commands = [
        {
            name: 'api',
            command: `.venv/bin/python -m dev --host 127.0.0.1 --port ${ports.api}`,
            cwd: SERVER_DIRECTORY,
            env: {PYTHONUNBUFFERED: '1'},
        },
        {
            name: 'metro',
            command: `${waitForApi} && react-native start --config dev/metro.config.js --port ${ports.metro} --no-interactive`,
        },
        {
            name: 'preview',
            command: `${waitForApi} && metro serve --config dev/preview/metro.config.js --port ${ports.preview}`,
        },
    ];
    return concurrently(commands, {killOthersOn: ['success', 'failure'], padPrefix: true, prefixColors: ['auto']})
        .result;
}

async function printAddressesWhenReady(ports: Ports): Promise<void> {
    await waitOn({resources: Object.values(ports).map(port => `tcp:localhost:${port}`)});
    console.log(`
Forkflip is running. Ctrl-C stops it.

  Browser preview  http://localhost:${ports.preview}
  API              http://127.0.0.1:${ports.api}
  Metro            http://localhost:${ports.metro} (for npm run ios and npm run android)
`);
}

async function main(): Promise<void> {
    assertServerInstalled();
    const ports = {
        api: await readFreePort('API_PORT'),
        metro: await readFreePort('METRO_PORT'),
        preview: await readFreePort('PREVIEW_PORT'),
    };

    printAddressesWhenReady(ports);
    // A process that fails prints its own error. Exiting explicitly also ends a pending waitOn.
    startProcesses(ports).then(
        () => process.exit(0),
        () => process.exit(1),
    );
}

main();
