const path = require('node:path');

/**
 * Lists the skipped tests under their outermost suite, whose name has the reason. With CI=true, any skip fails the run.
 * This file is JavaScript because Jest does not transform reporters.
 *
 * @param {{ filePath: string, titles: string[] }[]} skippedTests
 */
function reportSkippedTests(skippedTests) {
    if (skippedTests.length === 0) {
        return;
    }
    const lines = [`\nSkipped tests: ${skippedTests.length}`];
    let previousHeading;
    for (const { filePath, titles } of skippedTests) {
        const heading = `\n${path.relative(process.cwd(), filePath)} > ${titles[0]}`;
        if (heading !== previousHeading) {
            lines.push(heading);
        }
        lines.push(`  - ${titles.slice(1).join(' > ') || titles[0]}`);
        previousHeading = heading;
    }
    if (process.env.CI === 'true') {
        lines.push('\nA skip is a failure with CI=true');
        process.exitCode = 1;
    }
    console.log(lines.join('\n'));
}

module.exports = { reportSkippedTests };
