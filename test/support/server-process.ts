import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';
import type { CapabilityName, Health } from '~/modules/api/schemas/health';
import { TYPESCRIPT_EXEC_ARGV } from '~/server/typescript-loader';
import { PROJECT_DIRECTORY, RESOURCE_MIRROR } from './test-paths';

export interface ServerProcess {
    url: string;
    pid: number;
    /** Returns everything that the server has written to standard output and standard error. */
    getOutput(): string;
    /** Resolves once the capability, or every capability, is no longer `preparing`. */
    waitUntilPrepared(name?: CapabilityName): Promise<Health>;
    /** Resolves to the exit code. */
    stop(signal?: NodeJS.Signals): Promise<number | null>;
}

export async function findFreePort(): Promise<number> {
    const server = createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const { port } = server.address() as AddressInfo;
    await once(server.close(), 'close');
    return port;
}

/** Starts the backend as `npm start` does, on a free loopback port and with the local RESOURCE_MIRROR as its only source. */
export async function startServerProcess(environment: Record<string, string>): Promise<ServerProcess> {
    const port = await findFreePort();
    const url = `http://127.0.0.1:${port}`;
    const child = spawn(process.execPath, [...TYPESCRIPT_EXEC_ARGV, 'server/server.ts'], {
        cwd: PROJECT_DIRECTORY,
        env: { ...process.env, RESOURCE_MIRROR, ...environment, HOST: '127.0.0.1', PORT: String(port) },
    });
    const exited = once(child, 'exit');
    let output = '';
    child.stdout.on('data', chunk => (output += chunk));
    child.stderr.on('data', chunk => (output += chunk));

    async function waitUntilPrepared(name?: CapabilityName): Promise<Health> {
        while (child.exitCode === null && child.signalCode === null) {
            const response = await fetch(`${url}/health`).catch(() => undefined);
            const health: Health | undefined = await response?.json();
            if (health && !(name ? [health.capabilities[name]] : Object.values(health.capabilities)).includes('preparing')) {
                return health;
            }
            await sleep(50);
        }
        throw new Error(`The server exited:\n${output}`);
    }

    async function stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
        child.kill(signal);
        await exited;
        return child.exitCode;
    }

    return { url, pid: child.pid!, getOutput: () => output, waitUntilPrepared, stop };
}
