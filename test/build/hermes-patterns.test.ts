import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { expect, test, vi } from 'vitest';
import { getOtherLanguage } from '~/modules/language';
import { readEverydayRows } from '~/test/support/everyday-rows';
import { PROJECT_DIRECTORY } from '~/test/support/test-paths';

const COMPILER_FILES = { 'linux-x64': 'linux64-bin/hermesc', 'darwin-x64': 'osx-bin/hermesc', 'darwin-arm64': 'osx-bin/hermesc' };
const compilerFile = COMPILER_FILES[`${process.platform}-${process.arch}`];

/** Returns, as literals, the patterns that the pipeline and the lexicon construct while they load and translate. */
async function collectConstructedPatterns() {
    const literals = new Set<string>();
    const construct = (target: RegExpConstructor, [source, flags]: string[]) => {
        const pattern = new target(source, flags);
        literals.add(String(pattern));
        return pattern;
    };
    vi.stubGlobal('RegExp', new Proxy(RegExp, { construct }));
    await import('~/modules/lexicon/lexicon');
    const { translateText } = await import('~/modules/translator/translate-text');
    for (const { text, source } of [...readEverydayRows(), ...readEverydayRows('everyday-second-set.jsonl')]) {
        await translateText({ text, source, target: getOtherLanguage(source) }, async input => input.text);
    }
    vi.unstubAllGlobals();
    return [...literals];
}

function compileWithHermes(literals: string[]) {
    const compilerPath = path.join(PROJECT_DIRECTORY, 'node_modules', 'hermes-compiler', 'hermesc', compilerFile);
    const input = `globalThis.patterns = [${literals.join(',\n')}];`;
    const { status, stderr } = spawnSync(compilerPath, ['-dump-bytecode', '-'], {
        input,
        encoding: 'utf8',
        stdio: ['pipe', 'ignore', 'pipe'],
    });
    return { status, stderr };
}

// Bundling checks only literals. A constructed pattern that Hermes rejects throws on the phone, mostly while the app starts.
test('Hermes accepts the patterns that are constructed at run time', async ({ skip }) => {
    skip(!compilerFile, 'The Hermes compiler has no build for this platform');
    const literals = await collectConstructedPatterns();

    expect(literals.length).toBeGreaterThan(50);
    expect(compileWithHermes(literals)).toEqual({ status: 0, stderr: '' });
});
