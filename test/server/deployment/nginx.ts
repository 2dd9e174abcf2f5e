import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { onTestFinished, vi } from 'vitest';
import { findFreePort } from '~/test/support/server-process';
import { createTemporaryDirectory } from '~/test/support/temporary-directory';
import { PROJECT_DIRECTORY } from '~/test/support/test-paths';

export const NEEDS_NGINX = spawnSync('nginx', ['-v']).error ? 'nginx is not on PATH' : undefined;

/**
 * Runs docs/nginx.conf on loopback in front of two replicas until the test ends. Its temporary paths lead to a regular file, so a request
 * that nginx tries to buffer on disk fails.
 */
export async function startNginx(replicaUrls: string[]) {
    const directory = await createTemporaryDirectory();
    const host = `127.0.0.1:${await findFreePort()}`;
    const site = (await readFile(path.join(PROJECT_DIRECTORY, 'docs/nginx.conf'), 'utf8'))
        .replace('127.0.0.1:8787', new URL(replicaUrls[0]).host)
        .replace('127.0.0.1:8788', new URL(replicaUrls[1]).host)
        .replace('listen 8080', `listen ${host}`)
        .replaceAll('/var/log/nginx', directory);
    const temporaryPaths = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map(name => `${name}_temp_path nginx.conf;`).join(' ');
    await writeFile(path.join(directory, 'nginx.conf'), `daemon off; pid nginx.pid; events {} http { ${temporaryPaths}\n${site} }`);

    const child = spawn('nginx', ['-p', directory, '-c', 'nginx.conf', '-e', 'main-error.log'], { stdio: 'inherit' });
    const exited = once(child, 'exit');
    onTestFinished(async () => {
        child.kill();
        await exited;
    });
    await vi.waitFor(() => fetch(`http://${host}/health`), 30_000);
    return { url: `http://${host}`, directory };
}
