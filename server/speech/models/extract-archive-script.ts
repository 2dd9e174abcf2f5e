// Usage: extract-archive-script.ts ARCHIVE_PATH OUTPUT_DIRECTORY MEMBER_PATH...
import { createReadStream } from 'node:fs';
import { constants, setPriority } from 'node:os';
import path from 'node:path';
import { extract } from 'tar';
import createBunzip2 from 'unbzip2-stream';

const [archivePath, outputDirectory, ...memberPaths] = process.argv.slice(2);

setPriority(constants.priority.PRIORITY_LOW);
const archive = createReadStream(archivePath);
// tar decompresses gzip itself. A stream error is unhandled, and so exits with status 1.
const tarStream = archivePath.endsWith('.bz2') ? archive.pipe(createBunzip2()) : archive;
tarStream.pipe(
    extract({
        cwd: outputDirectory,
        strict: true,
        preserveOwner: false,
        filter: memberPath => memberPaths.includes(path.posix.normalize(memberPath)),
    }),
);
