import { availableParallelism } from 'node:os';
import { createScheduler, createWorker, OEM, PSM, type Worker } from 'tesseract.js';
import type { Language } from '~/modules/language';
import type { GrayImage } from './gray-image';
import { TESSERACT_LANGUAGES } from './language-data';

export interface Word {
    text: string;
    /** From 0 to 100. */
    confidence: number;
}

const MAX_THREAD_COUNT = 2;
/** Leaves a core for translation. */
const THREAD_COUNT = Math.max(1, Math.min(MAX_THREAD_COUNT, availableParallelism() - 1));
const PARAMETERS = { tessedit_pageseg_mode: PSM.SINGLE_LINE, tessedit_do_invert: '0', user_defined_dpi: '300' };

function encodePgm({ pixels, width, height }: GrayImage): Buffer {
    return Buffer.concat([Buffer.from(`P5\n${width} ${height}\n255\n`), pixels]);
}

/** Reads single lines on Tesseract's worker threads. */
export class WordReader {
    private readonly scheduler = createScheduler();
    private readonly workers: Promise<Worker[]>;
    private language: Language = 'nl';

    constructor(languageDirectory: string) {
        this.workers = Promise.all(Array.from({ length: THREAD_COUNT }, () => this.startWorker(languageDirectory)));
    }

    private async startWorker(langPath: string): Promise<Worker> {
        // Without these options tesseract.js downloads the language data and writes it to the working directory.
        const worker = await createWorker(TESSERACT_LANGUAGES[this.language], OEM.LSTM_ONLY, {
            langPath,
            gzip: false,
            cacheMethod: 'none',
        });
        await worker.setParameters(PARAMETERS);
        this.scheduler.addWorker(worker);
        return worker;
    }

    /** Must not be called while a line is being read. */
    async selectLanguage(language: Language): Promise<void> {
        if (language === this.language) {
            return;
        }
        this.language = language;
        const workers = await this.workers;
        await Promise.all(workers.map(worker => worker.reinitialize(TESSERACT_LANGUAGES[language])));
        await Promise.all(workers.map(worker => worker.setParameters(PARAMETERS)));
    }

    async readWords(line: GrayImage): Promise<Word[]> {
        await this.workers;
        const { data } = await this.scheduler.addJob('recognize', encodePgm(line), {}, { text: false, blocks: true });
        return (data.blocks ?? [])
            .flatMap(block => block.paragraphs)
            .flatMap(paragraph => paragraph.lines)
            .flatMap(({ words }) => words)
            .map(({ text, confidence }) => ({ text, confidence }));
    }
}
