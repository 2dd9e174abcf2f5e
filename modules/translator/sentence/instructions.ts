import { joinAlternatives } from '~/modules/translator/patterns';

const INSTRUCTION_VERB = `(?:aan|af|dicht|door|in|mee|op|over|terug|toe|uit|vrij|weg|achter|schoon)?${joinAlternatives(`
    houden sluiten bewaren plaatsen gebruiken wassen laten melden trekken zetten doen nemen schudden scannen tonen dragen leggen
    hangen vegen spoelen ruimen leveren vullen voegen drukken wachten bellen kloppen gooien brengen schakelen
    slikken kauwen lossen smeren roeren verwarmen verwijderen steken geven`)}`;
const INFINITIVE_INSTRUCTION = new RegExp(`^(?:Innemen|Oplossen|Verwarmen) |^(?:\\S+ ){1,7}${INSTRUCTION_VERB}(?:,? alstublieft)?[.!]?$`);
const FINITE_CLAUSE = /\b(?:is|zijn|was|kan|kunnen|moet|moeten|mag|mogen|heeft|hebben|wordt|worden|te|kost|duurt|helpt|we|wij|ze|zij)\b/i;
const NEGATED_INFINITIVE = /^Niet (?:\S+ ){0,4}(?!\w*ge)\w+en\b/;
const NEGATED_REQUEST = /^(?:Wilt u|Wil je) .*\b(?:niet|geen) .*(?:zetten|plaatsen|roken|parkeren|gooien|storen|aanraken|blokkeren)\?$/;
const STARTS_WITH_GERUND = /^(?!Bring|During|Nothing)[A-Z][a-z]{2,}ing /;

/**
 * Returns the words that force an instruction when `output` has misread one: "Deur gesloten houden" is not "Keeping the door closed", and
 * "Wilt u hier niet roken?" is not "Don't you want to smoke here?".
 */
export function findImperativePrefix(dutchText: string, output: string): string | undefined {
    if (output.startsWith("Don't you want to ") && NEGATED_REQUEST.test(dutchText)) {
        return 'Could you please not';
    }
    if (FINITE_CLAUSE.test(dutchText)) {
        return undefined;
    }
    if (/^Not \w+ing\b/.test(output) && NEGATED_INFINITIVE.test(dutchText)) {
        return 'Do not';
    }
    const isMisreadInfinitive = STARTS_WITH_GERUND.test(output) && INFINITIVE_INSTRUCTION.test(dutchText);
    const isMisreadRequest = dutchText.startsWith('Graag ') && output.startsWith('Like ');
    return isMisreadInfinitive || isMisreadRequest ? 'Please' : undefined;
}
