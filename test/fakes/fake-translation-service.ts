import type { DictionaryEntry } from '~/modules/api/schemas/dictionary';
import type { OcrResponse } from '~/modules/api/schemas/ocr';
import type { PackManifest } from '~/modules/api/schemas/offline-pack';
import type { ServerEngine } from '~/modules/api/schemas/translate';
import { ServiceError } from '~/modules/api/service-error';
import type { TranslationService } from '~/modules/api/translation-service';
import type { Language } from '~/modules/language';
import { segmentText } from '~/modules/translator/segmentation/segment-text';

const TIMEOUT_MS = 15_000;

const SENTENCE_PAIRS = [
    { en: 'Where is the station?', nl: 'Waar is het station?' },
    { en: 'good morning', nl: 'goedemorgen' },
    { en: 'Thank you.', nl: 'Dank je.' },
    { en: 'house', nl: 'huis' },
    { en: 'No entry', nl: 'Verboden toegang' },
];

const HOUSE_ENTRY: DictionaryEntry = {
    headword: 'house',
    lang: 'en',
    ipa: 'haʊs',
    senses: [
        {
            id: 'house-1',
            translation: 'huis',
            partOfSpeech: 'noun',
            article: 'het',
            forms: { plural: 'huizen' },
            examples: [{ src: 'This is my house.', tgt: 'Dit is mijn huis.' }],
        },
        { id: 'house-2', translation: 'woning', partOfSpeech: 'noun', article: 'de', forms: { plural: 'woningen' }, examples: [] },
    ],
};

type MethodName = keyof TranslationService;

/** `fail` is a 500. `hang` answers nothing, and so times out after 15 s. */
export type Behavior = 'succeed' | 'fail' | 'hang' | ServiceError;

export interface FakeTranslationService extends TranslationService {
    behaviors: Partial<Record<MethodName, Behavior>>;
    engine: ServerEngine;
    entries: DictionaryEntry[];
    transcript: string;
    recognition: OcrResponse;
    /** Without one, the pack is unavailable. */
    pack?: { manifest: PackManifest; archive: Uint8Array };
}

/** A sentence without a fixed translation is returned with the target language in front: "[nl] Hello." */
function translateSentence(text: string, source: Language, target: Language) {
    return SENTENCE_PAIRS.find(pair => pair[source] === text)?.[target] ?? `[${target}] ${text}`;
}

function waitForTimeout(signal?: AbortSignal) {
    return new Promise<never>((_, reject) => {
        const timer = setTimeout(() => reject(new ServiceError('timeout', 'The fake did not answer')), TIMEOUT_MS);
        signal?.addEventListener('abort', () => {
            clearTimeout(timer);
            reject(new ServiceError('cancelled', 'The request was cancelled'));
        });
    });
}

export function createFakeTranslationService(): FakeTranslationService {
    async function applyBehavior(methodName: MethodName, signal?: AbortSignal) {
        const behavior = service.behaviors[methodName];
        if (signal?.aborted) {
            throw new ServiceError('cancelled', 'The request was cancelled');
        }
        if (behavior === 'fail') {
            throw new ServiceError('internal', 'Internal server error', 500);
        }
        if (behavior instanceof ServiceError) {
            throw behavior;
        }
        if (behavior === 'hang') {
            await waitForTimeout(signal);
        }
    }

    function getPack() {
        if (!service.pack) {
            throw new ServiceError('unavailable', 'offlinePack is unavailable', 503);
        }
        return service.pack;
    }

    const service: FakeTranslationService = {
        behaviors: {},
        engine: 'neural',
        entries: [HOUSE_ENTRY],
        transcript: 'good morning',
        recognition: { text: 'Verboden toegang', blocks: [{ text: 'Verboden toegang', box: { x: 0.1, y: 0.4, width: 0.8, height: 0.2 } }] },

        async checkHealth() {
            await applyBehavior('checkHealth');
            return {
                capabilities: {
                    translation: 'ready',
                    llm: 'ready',
                    dictionary: 'ready',
                    offlinePack: 'ready',
                    ocr: 'ready',
                    transcription: 'ready',
                    synthesis: 'ready',
                },
                reasons: {},
            };
        },

        async translate({ text, source, target }, { signal, onSegment } = {}) {
            await applyBehavior('translate', signal);
            const { gaps, sentences } = segmentText(text, source);
            const segments = sentences.map((sentence, index) => ({
                index,
                count: sentences.length,
                result:
                    gaps[index] +
                    translateSentence(sentence.text, source, target) +
                    (index === sentences.length - 1 ? gaps[index + 1] : ''),
                sourceStart: sentence.start,
                sourceEnd: sentence.end,
            }));
            if (segments.length === 0) {
                segments.push({ index: 0, count: 1, result: text, sourceStart: 0, sourceEnd: text.length });
            }
            segments.forEach(segment => onSegment?.(segment));
            return { result: segments.map(segment => segment.result).join(''), engine: service.engine };
        },

        async lookup(word, lang, signal) {
            await applyBehavior('lookup', signal);
            return (
                service.entries.find(entry => entry.lang === lang && entry.headword === word.toLowerCase()) ?? {
                    headword: word,
                    lang,
                    senses: [],
                }
            );
        },

        async suggestWords(prefix, lang, signal) {
            await applyBehavior('suggestWords', signal);
            return service.entries
                .filter(entry => entry.lang === lang && entry.headword.startsWith(prefix.toLowerCase()))
                .map(entry => ({ word: entry.headword, translation: entry.senses[0].translation }));
        },

        async transcribe(_wav, _lang, signal) {
            await applyBehavior('transcribe', signal);
            return service.transcript;
        },

        /** Returns the text in UTF-8, so that a test can read what was played. */
        async speak({ text }, signal) {
            await applyBehavior('speak', signal);
            return new TextEncoder().encode(text);
        },

        async recognize(_image, _lang, signal) {
            await applyBehavior('recognize', signal);
            return service.recognition;
        },

        async fetchPackManifest(signal) {
            await applyBehavior('fetchPackManifest', signal);
            return getPack().manifest;
        },

        async fetchPack({ version, chunkBytes }, chunkIndex, signal) {
            await applyBehavior('fetchPack', signal);
            if (version !== getPack().manifest.version) {
                throw new ServiceError('pack_changed', `Version ${version} is no longer served`, 409);
            }
            return getPack().archive.slice(chunkIndex * chunkBytes, (chunkIndex + 1) * chunkBytes);
        },
    };
    return service;
}
