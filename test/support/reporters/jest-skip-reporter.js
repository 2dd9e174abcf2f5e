const { reportSkippedTests } = require('./report-skipped-tests');

module.exports = class JestSkipReporter {
    constructor({ testNamePattern }) {
        // A name filter marks every other test as skipped.
        this.hasNameFilter = Boolean(testNamePattern);
    }

    onRunComplete(_contexts, { testResults: files }) {
        if (this.hasNameFilter) {
            return;
        }
        reportSkippedTests(
            files.flatMap(file =>
                file.testResults
                    .filter(test => test.status === 'pending')
                    .map(test => ({ filePath: file.testFilePath, titles: [...test.ancestorTitles, test.title] })),
            ),
        );
    }
};
