import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { ServerContext } from '../server-context';
import { TYPESCRIPT_EXEC_ARGV } from '../typescript-loader';

/** Runs a TypeScript file in a child process, so that a build neither blocks the event loop nor stays in the server's memory. */
export async function runBuildScript(scriptPath: string, scriptArguments: string[], { shutdownSignal }: ServerContext): Promise<void> {
    await promisify(execFile)(process.execPath, [...TYPESCRIPT_EXEC_ARGV, scriptPath, ...scriptArguments], { signal: shutdownSignal });
}
