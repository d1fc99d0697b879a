import {once} from 'node:events';
import {createServer} from 'node:net';
import {exitWithError} from './exitWithError';

const MAX_PORT = 65535;

/** Returns the port in the environment variable variableName, and exits if it is invalid or cannot be bound. */
export async function readFreePort(variableName: string): Promise<number> {
    const value = process.env[variableName];
    const port = Number(value);
    if (!Number.isInteger(port) || port < 1 || port > MAX_PORT) {
        exitWithError(`${variableName} must be an integer from 1 to ${MAX_PORT}, but it is "${value}".`);
    }

    const server = createServer().listen(port);
    try {
        await once(server, 'listening');
    } catch (error) {
        const {code} = error as NodeJS.ErrnoException;
        exitWithError(
            `Port ${port} is unavailable (${code}). Stop the process that uses it, or set ${variableName} in .env.`,
        );
    }
    await once(server.close(), 'close');
    return port;
}
