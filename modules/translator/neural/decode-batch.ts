import { Tensor } from 'onnxruntime-common';
import { Hypothesis } from './hypothesis';
import type { ModelInput } from './model-input';
import { STATE_SIZE, type ModelSession, type NeuralModel } from './neural-model';
import { getRow, removeRow, type RowTensor, type TensorBuffers } from './tensor-rows';
import { END_TOKEN_ID } from './tokenizer';

export interface SentenceJob {
    input: ModelInput;
    isCancelled(): boolean;
    resolve(translation: string): void;
    reject(error: unknown): void;
}

interface Row {
    job: SentenceJob;
    hypothesis: Hypothesis;
}

/** Row `i` of every tensor belongs to `rows[i]`. */
interface Batch {
    rows: Row[];
    tensors: Record<string, RowTensor>;
}

/**
 * Sources are padded to a multiple of the widest SIMD register, in floats. Sums over the source then add the same terms in the same order
 * for any padded length, so a sentence translates identically in any batch.
 */
const PADDING_MULTIPLE = 16;
/** Cancellation and priority take effect between two runs. */
const MAX_STEPS_PER_RUN = 8;

export class TranslationCancelledError extends Error {
    name = 'AbortError';
    message = 'The translation was cancelled';
}

function createIntegerTensor(values: number[]): Tensor {
    return new Tensor('int32', Int32Array.from(values));
}

/** Settles the row's job if it is cancelled or finished, and returns whether it did. */
function settleRow({ job, hypothesis }: Row): boolean {
    if (job.isCancelled()) {
        job.reject(new TranslationCancelledError());
        return true;
    }
    if (hypothesis.isFinished) {
        job.resolve(hypothesis.getTranslation());
        return true;
    }
    return false;
}

async function encodeRows(encoder: ModelSession, rows: Row[], buffers: TensorBuffers): Promise<Batch> {
    const maxLength = Math.max(...rows.map(row => row.hypothesis.sourceIds.length));
    const paddedLength = Math.ceil(maxLength / PADDING_MULTIPLE) * PADDING_MULTIPLE;
    const tensors: Batch['tensors'] = { state: buffers.createTensor('state', [rows.length, STATE_SIZE]) };
    tensors.state.data.fill(0);
    for (const [rowIndex, { hypothesis }] of rows.entries()) {
        const context = await encoder.run({
            token_ids: createIntegerTensor(hypothesis.sourceIds),
            positions: createIntegerTensor([...hypothesis.sourceIds.keys()]),
            padding: createIntegerTensor([paddedLength - hypothesis.sourceIds.length]),
        });
        for (const [name, { dims, data }] of Object.entries(context)) {
            tensors[name] ??= buffers.createTensor(name, [rows.length, ...dims]);
            getRow(tensors[name], rowIndex).set(data as Float32Array);
        }
    }
    return { rows, tensors };
}

/** Watched tokens are also candidates, so a row gets only its own, padded with END_TOKEN_ID. */
function createWatchedIdTensor(rows: Row[]): Tensor {
    const idsByRow = rows.map(row => row.hypothesis.watchedIds);
    const columnCount = Math.max(...idsByRow.map(ids => ids.length));
    const paddedIds = idsByRow.flatMap(ids => Array.from({ length: columnCount }, (_, index) => ids[index] ?? END_TOKEN_ID));
    return createIntegerTensor(paddedIds).reshape([rows.length, columnCount]);
}

async function runDecoder(decoder: ModelSession, { rows, tensors }: Batch): Promise<void> {
    const outputs = await decoder.run({
        ...tensors,
        token_ids: createIntegerTensor(rows.map(row => row.hypothesis.outputIds.at(-1) ?? END_TOKEN_ID)),
        positions: createIntegerTensor(rows.map(row => row.hypothesis.outputIds.length)),
        watched_ids: createWatchedIdTensor(rows),
        max_steps: createIntegerTensor([rows.some(row => row.hypothesis.isConstrained) ? 1 : MAX_STEPS_PER_RUN]),
    });
    const bestIds = outputs.best_ids.data as Int32Array;
    const scores = outputs.scores.data as Float32Array;
    const candidateCount = scores.length / bestIds.length;
    const nextState = outputs.next_state as RowTensor;
    bestIds.forEach((bestId, index) => {
        const rowIndex = index % rows.length;
        const { hypothesis } = rows[rowIndex];
        const getScore = (tokenId: number): number => scores[index * candidateCount + hypothesis.watchedIds.indexOf(tokenId)];
        if (!hypothesis.isFinished && hypothesis.advance(bestId, getScore) === 'repeat') {
            getRow(nextState, rowIndex).set(getRow(tensors.state, rowIndex));
        }
    });
    tensors.state = nextState;
}

function removeSettledRows({ rows, tensors }: Batch): void {
    for (let rowIndex = rows.length - 1; rowIndex >= 0; rowIndex--) {
        if (settleRow(rows[rowIndex])) {
            rows[rowIndex] = rows[rows.length - 1];
            rows.pop();
            for (const [name, tensor] of Object.entries(tensors)) {
                tensors[name] = removeRow(tensor, rowIndex);
            }
        }
    }
}

/** Translates the jobs together with greedy decoding, and settles each one as soon as its sentence ends. */
export async function decodeBatch(model: NeuralModel, jobs: SentenceJob[], buffers: TensorBuffers): Promise<void> {
    const rows = jobs.map(job => ({ job, hypothesis: new Hypothesis(job.input, model.tokenizer) })).filter(row => !settleRow(row));
    const batch = await encodeRows(model.encoder, rows, buffers);
    while (batch.rows.length > 0) {
        await runDecoder(model.decoder, batch);
        removeSettledRows(batch);
    }
}
