import send from '@fastify/send';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import { copyBrowserRuntime } from '~/scripts/copy-browser-runtime';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '~/scripts/expo-cli';
import { PROJECT_DIRECTORY } from './test-paths';

const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');
const OUTPUT_DIRECTORY = path.join(PREVIEW_DIRECTORY, 'dist', `test-${process.pid}`);

async function exportPreview() {
    copyBrowserRuntime();
    await promisify(execFile)(
        process.execPath,
        [EXPO_CLI_PATH, 'export', '--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY],
        {
            // NativeWind evaluates the app config of the working directory, and the root's requires EXPO_PUBLIC_API_URL for an export.
            cwd: PREVIEW_DIRECTORY,
            env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
        },
    );
}

/**
 * Returns PREVIEW_URL when that is set. Otherwise it serves an export of dev/, which the first request starts, so a run without a
 * browser test exports nothing.
 */
export async function servePreview(): Promise<{ url: string; close(): Promise<void> }> {
    if (process.env.PREVIEW_URL) {
        return { url: process.env.PREVIEW_URL, close: async () => undefined };
    }
    let previewExport: Promise<void> | undefined;

    async function sendFile(request: IncomingMessage, response: ServerResponse) {
        await (previewExport ??= exportPreview());
        const [pathname] = request.url!.split('?');
        const { statusCode, headers, stream } = await send(request, path.extname(pathname) ? pathname : '/index.html', {
            root: OUTPUT_DIRECTORY,
        });
        stream.pipe(response.writeHead(statusCode, headers));
    }

    const server = createServer((request, response) =>
        sendFile(request, response).catch(error => response.writeHead(500).end(String(error))),
    );
    await once(server.listen(0, '127.0.0.1'), 'listening');

    return {
        url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
        async close() {
            server.close().closeAllConnections();
            await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
        },
    };
}
