import { createRequire } from 'node:module';
import type { Reporter, TestModule } from 'vitest/node';

const { reportSkippedTests } = createRequire(import.meta.url)('./report-skipped-tests');

export default class VitestSkipReporter implements Reporter {
    onTestRunEnd(testModules: readonly TestModule[]) {
        // A name filter marks every other test as skipped.
        const tests = testModules
            .filter(({ project }) => !project.globalConfig.testNamePattern)
            .flatMap(({ children }) => [...children.allTests('skipped')]);
        reportSkippedTests(tests.map(test => ({ filePath: test.module.moduleId, titles: test.fullName.split(' > ') })));
    }
}
