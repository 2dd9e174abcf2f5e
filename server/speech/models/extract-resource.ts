import { existsSync } from 'node:fs';
import path from 'node:path';
import { fetchResource, type Resource } from '~/server/resources/fetch-resource';
import { runBuildScript } from '~/server/resources/run-build-script';
import type { ServerContext } from '~/server/server-context';

/** Throws unless `directory` has all of `relativePaths`. `sourceName` tells the operator where they were expected. */
export function assertFilesExist(directory: string, relativePaths: string[], sourceName: string): void {
    const missingPaths = relativePaths.filter(relativePath => !existsSync(path.join(directory, relativePath)));
    if (missingPaths.length > 0) {
        throw new Error(`${sourceName} does not contain ${missingPaths.join(', ')}`);
    }
}

/** Downloads the tar archive `resource` and extracts `memberPaths` in a child process. */
export async function extractResource(
    resource: Resource,
    memberPaths: string[],
    outputDirectory: string,
    context: ServerContext,
): Promise<void> {
    const archivePath = await fetchResource(resource, context);
    await runBuildScript(path.join(__dirname, 'extract-archive-script.ts'), [archivePath, outputDirectory, ...memberPaths], context);
    assertFilesExist(outputDirectory, memberPaths, resource.file);
}
