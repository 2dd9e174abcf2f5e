import send from '@fastify/send';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';
import { promisify } from 'node:util';
import type { TestProject } from 'vitest/node';
import { copyBrowserRuntime } from '~/scripts/copy-browser-runtime';
import { EXPO_CLI_PATH, EXPO_ENVIRONMENT } from '~/scripts/expo-cli';
import { PROJECT_DIRECTORY } from './test-paths';

declare module 'vitest' {
    interface ProvidedContext {
        previewUrl: string;
    }
}

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev', 'dist', `test-${process.pid}`);

async function exportPreview() {
    copyBrowserRuntime();
    await promisify(execFile)(
        process.execPath,
        [EXPO_CLI_PATH, 'export', '--platform', 'web', '--no-minify', '--output-dir', OUTPUT_DIRECTORY, 'dev'],
        {
            cwd: PROJECT_DIRECTORY,
            env: { ...process.env, ...EXPO_ENVIRONMENT, NODE_ENV: 'production' },
        },
    );
}

/**
 * The global setup of vitest. It provides PREVIEW_URL when that is set. Otherwise it serves an export of dev/, which the first request
 * starts, so a run without a browser test exports nothing.
 */
export default async function startPreviewServer(project: TestProject) {
    if (process.env.PREVIEW_URL) {
        project.provide('previewUrl', process.env.PREVIEW_URL);
        return undefined;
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
    project.provide('previewUrl', `http://127.0.0.1:${(server.address() as AddressInfo).port}`);

    return async () => {
        server.close().closeAllConnections();
        await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
    };
}
