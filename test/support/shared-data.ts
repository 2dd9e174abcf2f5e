import { existsSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { EVALUATION_DIRECTORY, RESOURCE_MIRROR } from './test-paths';

export * from './test-paths';

/** A requirement is undefined when it is met, and otherwise the reason why tests cannot run. */
export const NEEDS_RESOURCES = existsSync(path.join(RESOURCE_MIRROR, 'vocab.nlen.spm.gz'))
    ? undefined
    : `RESOURCE_MIRROR (${RESOURCE_MIRROR}) does not have the model files`;
export const NEEDS_EVALUATION_DATA = existsSync(EVALUATION_DIRECTORY)
    ? undefined
    : `EVALUATION_DIRECTORY (${EVALUATION_DIRECTORY}) does not exist`;

function defineSkippedTests(defineSuite: () => void) {
    try {
        defineSuite();
    } catch {
        test('the tests that are defined from the missing data', () => undefined);
    }
}

/** Defines a suite that is skipped, with the reason in its name, when a requirement is not met. With CI=true it fails instead. */
export function describeRequiring(requirements: (string | undefined)[], name: string, defineSuite: () => void) {
    const reason = requirements.filter(Boolean).join('; ');
    if (!reason) {
        describe(name, defineSuite);
    } else if (process.env.CI === 'true') {
        test(name, () => expect.fail(`A skip is a failure with CI=true: ${reason}`));
    } else {
        describe.skip(`${name} [${reason}]`, () => defineSkippedTests(defineSuite));
    }
}
