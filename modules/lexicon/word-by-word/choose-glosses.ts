import type { PartOfSpeech } from '~/modules/api/schemas/dictionary';
import type { Language } from '~/modules/language';
import { getInitialCase } from '~/modules/translator/letter-case';
import type { Gloss } from '../lexicon-format';
import { normalizeSpelling } from '../lookup-keys';
import { detectWordContext } from '../word-context';
import type { Unit } from './match-units';

export interface GlossedUnit extends Unit {
    spelling: string;
    gloss?: Gloss;
}

/** The pronouns that cannot also be an object. */
export const DUTCH_SUBJECT_PRONOUN = /^(?:ik|jij|hij|we|wij)$/;

const NOMINAL_PARTS_OF_SPEECH: PartOfSpeech[] = ['noun', 'adjective', 'numeral'];

/** After these, "to" is a preposition: "go to work". */
const MOTION_VERB = /^(?:go|goes|went|gone|c[oa]mes?|walk(?:s|ed)?|dr[io]ves?|get|way|back|welcome)$/;

function findGloss(unit: Unit, partsOfSpeech: PartOfSpeech[]): Gloss | undefined {
    return unit.glosses.find(([, partOfSpeech]) => partsOfSpeech.includes(partOfSpeech));
}

function startsNounPhrase(unit: Unit | undefined): boolean {
    return unit?.separator === ' ' && unit.glosses.length > 0 && findGloss(unit, NOMINAL_PARTS_OF_SPEECH) === unit.glosses[0];
}

function startsWithDeterminer(unit: Unit | undefined): boolean {
    return unit?.separator === ' ' && ['determiner', 'numeral'].includes(unit.glosses[0]?.[1]);
}

function followsInfinitiveMarker(unit: Unit, preceding: GlossedUnit[], lang: Language): boolean {
    const marker = preceding.at(-1)?.spelling;
    return lang === 'en'
        ? marker === 'to' && !MOTION_VERB.test(preceding.at(-2)?.spelling ?? '')
        : marker === 'te' && unit.source.endsWith('n');
}

function chooseByContext(unit: Unit, preceding: GlossedUnit[], next: Unit | undefined, lang: Language): Gloss | undefined {
    const neighbor = unit.separator === ' ' ? preceding.at(-1) : undefined;
    const context = neighbor?.gloss?.[1] === 'determiner' ? 'nominal' : detectWordContext(neighbor?.spelling ?? '', lang);
    const precedesDutchSubject = lang === 'nl' && next?.separator === ' ' && DUTCH_SUBJECT_PRONOUN.test(next.source);
    // The first applicable preference that the word has a gloss for decides.
    const preferences: [isApplicable: boolean, partsOfSpeech: PartOfSpeech[]][] = [
        [context === 'verbal', ['verb', 'adverb']],
        [precedesDutchSubject, ['verb', 'adverb', 'conjunction', 'pronoun']],
        [neighbor !== undefined && followsInfinitiveMarker(unit, preceding, lang), ['verb', 'determiner', 'pronoun']],
        [startsNounPhrase(next) && neighbor?.gloss?.[1] !== 'noun', ['determiner']],
        [context === 'nominal', [...NOMINAL_PARTS_OF_SPEECH, 'pronoun', 'determiner']],
        [startsWithDeterminer(next), ['preposition', 'verb', 'conjunction', 'pronoun']],
    ];
    const preferredGlosses = preferences.map(([isApplicable, partsOfSpeech]) =>
        isApplicable ? findGloss(unit, partsOfSpeech) : undefined,
    );
    return preferredGlosses.find(Boolean) ?? unit.glosses.find(([, partOfSpeech]) => partOfSpeech !== 'name') ?? unit.glosses[0];
}

/** Chooses each unit's part of speech from its neighbors. A capitalized word inside a sentence is a name, and gets only a name's gloss. */
export function chooseGlosses(units: Unit[], lang: Language): GlossedUnit[] {
    const isHeading = units.every(unit => getInitialCase(unit.source) !== 'lower');
    const glossedUnits: GlossedUnit[] = [];
    for (const [index, unit] of units.entries()) {
        const isCapitalized = getInitialCase(unit.source) === 'upper';
        const isName = isCapitalized && (unit.glosses[0]?.[1] === 'name' || (index > 0 && !isHeading && !unit.hasCapital));
        const gloss = isName ? findGloss(unit, ['name']) : chooseByContext(unit, glossedUnits, units[index + 1], lang);
        glossedUnits.push({ ...unit, spelling: normalizeSpelling(unit.source), gloss });
    }
    return glossedUnits;
}
