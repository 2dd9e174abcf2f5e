/**
 * Distributes sentences over workers, longest first, each to the worker with the fewest characters so far.
 * Returns the indices into `sentenceLengths` for each entry of `workerLoads`.
 */
export function assignSentences(sentenceLengths: number[], workerLoads: number[]): number[][] {
    const loads = [...workerLoads];
    const assignments = workerLoads.map((): number[] => []);
    for (const sentenceIndex of [...sentenceLengths.keys()].sort((a, b) => sentenceLengths[b] - sentenceLengths[a])) {
        const workerIndex = loads.indexOf(Math.min(...loads));
        assignments[workerIndex].push(sentenceIndex);
        loads[workerIndex] += sentenceLengths[sentenceIndex];
    }
    return assignments;
}
