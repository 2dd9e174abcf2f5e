import type { Language } from '~/modules/language';
import { GLOSSARY_DATA, type GlossaryPiece } from '~/modules/translator/glossary/glossary';
import type { GlossaryEntry } from '~/modules/translator/glossary/glossary-data';
import { createGlossaryFactory } from '~/modules/translator/glossary/glossary-factory';

/** A glossary of `entries` alone, with the real grammar and topics. */
export function createSampleGlossary(entries: GlossaryEntry[], wholeText: string, language: Language = 'nl') {
    return createGlossaryFactory({ ...GLOSSARY_DATA[language], entriesByDomain: { sample: entries } }, language)(wholeText);
}

/** Joins `pieces`, with each fixed translation in braces. */
export function formatPieces(pieces: GlossaryPiece[]) {
    return pieces.map(({ text, translation }) => (translation === undefined ? text : `{${translation}}`)).join('');
}

export function rewriteSample(entries: GlossaryEntry[], sentence: string, language: Language = 'nl') {
    return formatPieces(createSampleGlossary(entries, sentence, language).rewriteSentence(sentence));
}
