import type { TranslateRequest } from '~/modules/api/schemas/translate';
import { createGlossary, type GlossaryPiece } from '~/modules/translator/glossary/glossary';
import { matchLetterCase } from '~/modules/translator/letter-case';
import { segmentText } from '~/modules/translator/segmentation/segment-text';
import { findSentencePair } from '../sentence-pairs';
import type { ShardReader } from '../shard-reader';
import { applyAgreement } from './apply-agreement';
import { chooseGlosses } from './choose-glosses';
import { matchUnits } from './match-units';

async function translatePieces(reader: ShardReader, pieces: GlossaryPiece[], { text, source }: TranslateRequest): Promise<string> {
    const { units, trailing } = await matchUnits(reader, pieces, source);
    const glossedUnits = chooseGlosses(units, source);
    const parts = glossedUnits.map(
        (unit, index) => unit.separator + (unit.fixedTranslation ?? applyAgreement(glossedUnits, index, source) ?? unit.source),
    );
    return matchLetterCase(text, parts.join('') + trailing);
}

/** Translates approximately, in the source's word order. Layout, punctuation and unknown words are kept. */
export async function translateWordByWord(reader: ShardReader, request: TranslateRequest): Promise<string> {
    const { gaps, sentences } = segmentText(request.text, request.source);
    const glossary = createGlossary(request.text, request.source);
    let result = gaps[0];
    for (const [index, { text }] of sentences.entries()) {
        const sentenceRequest = { ...request, text };
        const translation =
            glossary.findTranslation(text) ??
            (await findSentencePair(reader, sentenceRequest)) ??
            (await translatePieces(reader, glossary.rewriteSentence(text), sentenceRequest));
        result += translation + gaps[index + 1];
    }
    return result;
}
