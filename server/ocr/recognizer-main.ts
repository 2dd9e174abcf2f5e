import { getPriority, setPriority } from 'node:os';
import sharp from 'sharp';
import { exitWithParent } from '../exit-with-parent';
import { decodePyramid } from './gray-image';
import { recognizeImage } from './recognize-image';
import type { RecognitionResult, RecognitionTask } from './recognizer-process';
import { WordReader } from './word-reader';

/** A recognition thread gets about a quarter of a core that it shares with a translation thread. */
const NICENESS_INCREMENT = 5;
const MAX_NICENESS = 19;

// Threads inherit the priority, so it is set before they start.
setPriority(Math.min(MAX_NICENESS, getPriority() + NICENESS_INCREMENT));
sharp.cache(false);
const reader = new WordReader(process.argv[2]);

async function runTask({ file, language }: RecognitionTask): Promise<RecognitionResult> {
    const pyramid = await decodePyramid(file).catch(() => undefined);
    return pyramid ? recognizeImage(pyramid, language, reader) : 'invalid_image';
}

process.on('message', async (task: RecognitionTask) => process.send?.(await runTask(task).catch((error: Error) => error)));
exitWithParent();
