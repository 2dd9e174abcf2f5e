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

const NOMINAL_PARTS_OF_SPEECH: PartOfSpeech[] = ['noun', 'adjective', 'numeral'];

function findGloss(unit: Unit, partsOfSpeech: PartOfSpeech[]): Gloss | undefined {
    return unit.glosses.find(([, partOfSpeech]) => partsOfSpeech.includes(partOfSpeech));
}

function startsNounPhrase(unit: Unit | undefined): boolean {
    return unit?.separator === ' ' && unit.glosses.length > 0 && findGloss(unit, NOMINAL_PARTS_OF_SPEECH) === unit.glosses[0];
}

function chooseByContext(unit: Unit, previous: GlossedUnit | undefined, next: Unit | undefined, lang: Language): Gloss | undefined {
    const neighbor = unit.separator === ' ' ? previous : undefined;
    const context = neighbor?.gloss?.[1] === 'determiner' ? 'nominal' : detectWordContext(neighbor?.spelling ?? '', lang);
    return (
        (context === 'verbal' ? findGloss(unit, ['verb', 'adverb']) : undefined) ??
        (startsNounPhrase(next) ? findGloss(unit, ['determiner']) : undefined) ??
        (context === 'nominal' ? findGloss(unit, [...NOMINAL_PARTS_OF_SPEECH, 'pronoun', 'determiner']) : undefined) ??
        unit.glosses.find(([, partOfSpeech]) => partOfSpeech !== 'name') ??
        unit.glosses[0]
    );
}

/** Chooses each unit's part of speech from its neighbors. A capitalized word inside a sentence is a name, and gets only a name's gloss. */
export function chooseGlosses(units: Unit[], lang: Language): GlossedUnit[] {
    const isHeading = units.every(unit => getInitialCase(unit.source) !== 'lower');
    const glossedUnits: GlossedUnit[] = [];
    for (const [index, unit] of units.entries()) {
        const isCapitalized = getInitialCase(unit.source) === 'upper';
        const isName = isCapitalized && (unit.glosses[0]?.[1] === 'name' || (index > 0 && !isHeading && !unit.hasCapital));
        const gloss = isName ? findGloss(unit, ['name']) : chooseByContext(unit, glossedUnits[index - 1], units[index + 1], lang);
        glossedUnits.push({ ...unit, spelling: normalizeSpelling(unit.source), gloss });
    }
    return glossedUnits;
}
