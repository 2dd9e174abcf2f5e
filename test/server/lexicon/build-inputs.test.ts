import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { expect, test } from 'vitest';
import { LEXICON_BUILD_INPUTS } from '~/server/lexicon/prepare-lexicon';
import { TYPESCRIPT_EXEC_ARGV } from '~/server/typescript-loader';
import { PROJECT_DIRECTORY } from '~/test/support/test-paths';

test('the cache key covers every project module that the lexicon build loads', () => {
    const script = "require('./server/lexicon/build/write-lexicon'); console.log(JSON.stringify(Object.keys(require.cache)))";
    const output = execFileSync(process.execPath, [...TYPESCRIPT_EXEC_ARGV, '--eval', script], {
        cwd: PROJECT_DIRECTORY,
        encoding: 'utf8',
    });
    const files: string[] = JSON.parse(output);
    const modules = files.filter(file => !file.includes('node_modules')).map(file => path.relative(PROJECT_DIRECTORY, file));

    expect(modules).toContain('utils/fold-text.ts');
    expect(modules.filter(file => !LEXICON_BUILD_INPUTS.some(input => file.startsWith(input)))).toEqual([]);
});
