/** The fixed cost of a decoder step, in rows. */
const STEP_COST = 1;

/** Returns a batch's cost in characters. It takes as many decoder steps as its longest sentence. */
export function estimateBatchCost(sentenceLengths: number[]): number {
    return sentenceLengths.reduce((sum, length) => sum + length, 0) + STEP_COST * Math.max(0, ...sentenceLengths);
}

/** Returns how many of `sortedLengths` each worker takes in turn, without its load exceeding `maxLoad`. */
function countFittingSentences(sortedLengths: number[], workerLoads: number[], maxLoad: number): number[] {
    let end = 0;
    return workerLoads.map(workerLoad => {
        const start = end;
        let load = workerLoad + STEP_COST * (sortedLengths[start] ?? 0);
        while (end < sortedLengths.length && load + sortedLengths[end] <= maxLoad) {
            load += sortedLengths[end];
            end += 1;
        }
        return end - start;
    });
}

/**
 * Returns the indices into `sentenceLengths` for each worker. A worker gets sentences of similar length, which need few decoder steps and
 * little padding. A binary search finds the lowest load at which all sentences fit.
 */
export function assignSentences(sentenceLengths: number[], workerLoads: number[]): number[][] {
    const sortedIndices = [...sentenceLengths.keys()].sort((a, b) => sentenceLengths[b] - sentenceLengths[a]);
    const sortedLengths = sortedIndices.map(index => sentenceLengths[index]);
    let insufficientLoad = 0;
    let sufficientLoad = Math.min(...workerLoads) + estimateBatchCost(sortedLengths);
    while (sufficientLoad - insufficientLoad > 1) {
        const load = (insufficientLoad + sufficientLoad) / 2;
        const fittingCount = countFittingSentences(sortedLengths, workerLoads, load).reduce((sum, count) => sum + count);
        if (fittingCount === sortedLengths.length) {
            sufficientLoad = load;
        } else {
            insufficientLoad = load;
        }
    }
    return countFittingSentences(sortedLengths, workerLoads, sufficientLoad).map(count => sortedIndices.splice(0, count));
}
