import type { Language } from '~/modules/language';
import { DUTCH_DATA } from './data/dutch-data';
import { ENGLISH_DATA } from './data/english-data';
import type { GlossaryData } from './glossary-data';
import { createGlossaryFactory, type Glossary } from './glossary-factory';

export type { Glossary, GlossaryPiece } from './glossary-factory';

export const GLOSSARY_DATA: Record<Language, GlossaryData> = { en: ENGLISH_DATA, nl: DUTCH_DATA };

const factories: Partial<Record<Language, (wholeText: string) => Glossary>> = {};

/** The glossary for the sentences of `wholeText`. The first call for a `source` language builds its index. */
export function createGlossary(wholeText: string, source: Language): Glossary {
    const factory = (factories[source] ??= createGlossaryFactory(GLOSSARY_DATA[source], source));
    return factory(wholeText);
}

/** Returns whether the glossary translates the whole of `text` without the model. */
export function isGlossaryPhrase(text: string, source: Language): boolean {
    return createGlossary(text, source).findTranslation(text) !== undefined;
}
