import type { TranslatedSegment, TranslateRequest } from '~/modules/api/schemas/translate';
import type { Language } from '~/modules/language';
import type { TranslateSentence } from '~/modules/translator/neural/model-input';
import { translateText } from '~/modules/translator/translate-text';
import { findSentencePair } from '../sentence-pairs';
import type { ShardReader } from '../shard-reader';
import { adjustSyntax } from './adjust-syntax';
import { applyAgreement } from './apply-agreement';
import { applyImperative } from './apply-imperative';
import { chooseGlosses } from './choose-glosses';
import { matchUnits } from './match-units';

/** The period of "Mr." and the apostrophe of "'s avonds" belong to their word, and must not stay behind as punctuation. */
const WORD_INTERNAL_MARKS: Record<Language, RegExp> = { en: /\b(Mrs?|Ms)\./g, nl: /(^| )['’](?=s (?:ochtend|middag|avond|nacht)s\b)/gi };

async function glossSentence(reader: ShardReader, request: TranslateRequest): Promise<string> {
    const storedTranslation = await findSentencePair(reader, request);
    if (storedTranslation) {
        return storedTranslation;
    }
    const { text, source } = request;
    const { units, trailing } = await matchUnits(reader, text.replace(WORD_INTERNAL_MARKS[source], '$1'), source);
    const chosenUnits = chooseGlosses(units, source);
    const glossedUnits = adjustSyntax(
        source === 'en' ? applyImperative(chosenUnits, trailing) : chosenUnits,
        source,
        trailing.includes('?'),
    );
    const parts = glossedUnits.map((unit, index) => {
        const translation = applyAgreement(glossedUnits, index, source) ?? unit.source;
        return translation ? unit.separator + translation : unit.separator.trimEnd();
    });
    return parts.join('').trimStart() + trailing;
}

/**
 * Translates approximately, in the source's word order. The dictionary takes the model's place in the text pipeline, which takes care
 * of layout, letter case, names, addresses, numbers, clock times, glossary terms and the form of address.
 */
export function translateWordByWord(
    reader: ShardReader,
    request: TranslateRequest,
    onSegment?: (segment: TranslatedSegment) => void,
): Promise<string> {
    let lastTranslation = Promise.resolve('');
    const translateSentence: TranslateSentence = async ({ text, targetPrefix }) => {
        // Only a model can continue a prefix. After an empty answer, the pipeline asks again without it.
        if (targetPrefix) {
            return '';
        }
        // Concurrent sentences would evict each other's shards from the cache.
        lastTranslation = lastTranslation.then(() => glossSentence(reader, { ...request, text }));
        return lastTranslation;
    };
    return translateText(request, translateSentence, onSegment);
}
