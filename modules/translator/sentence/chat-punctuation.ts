import type { Language } from '~/modules/language';
import { joinAlternatives, replaceInContext } from '~/modules/translator/patterns';

/** Pattern sources, in which an underscore stands for a space. */
interface ChatGrammar {
    /** Phrases that are a clause without a subject or a verb. */
    setPhrase: string;
    /** Words of which every other clause has at least one. */
    clauseWord: string;
    /** The first words of a main clause. */
    clauseStart: string;
    /** Words that tie the next words to their own clause. */
    linkingWord: string;
}

type ClausePatterns = Record<'spaceBeforeClause' | 'onlySetPhrases' | 'clauseWord' | 'endsWithLinkingWord', RegExp>;

function compileClausePatterns({ setPhrase, clauseWord, clauseStart, linkingWord }: ChatGrammar): ClausePatterns {
    const compilePattern = (source: string, flags = 'i'): RegExp => new RegExp(source.replaceAll('_', ' '), flags);
    return {
        spaceBeforeClause: compilePattern(` (?=${clauseStart}\\b|${setPhrase}[?!]*$)`, 'gi'),
        onlySetPhrases: compilePattern(`^(?:${setPhrase} ?){1,2}$`),
        clauseWord: compilePattern(`\\b${clauseWord}\\b`),
        endsWithLinkingWord: compilePattern(`\\b${linkingWord}$`),
    };
}

const DUTCH_FINITE_VERB = joinAlternatives(`
    ben bent is zijn was waren heb hebt heeft hebben had kan kun kunt kunnen wil wilt willen moet moeten mag mogen zal zullen zou ga gaat
    gaan kom komt weet denk hoop laat bel sta zit zie hoor stuur neem red vind`);

const CLAUSE_PATTERNS: Record<Language, ClausePatterns> = {
    en: compileClausePatterns({
        setPhrase: joinAlternatives(`
            ^(?:hey|hi|hello|ok|okay|yes|yeah) sorry thanks thx no_worries ^no_idea sounds_good what'?s_up
            see_(?:you|u)_(?:then|there|soon|later|tomorrow|tmrw|tonight)`),
        clauseWord: joinAlternatives("i im ive we you u its it's is are was were can'?t don'?t"),
        clauseStart: joinAlternatives(`
            i'?m i'll we'll let'?s_(?:go|meet|do) (?:can|could|do|did|are|would)_(?:you|u)
            (?:what|where|when|how)_(?:do|did|are|can)_(?:you|u|we) see_(?:you|u)_(?:at|in|on) ill_(?:ask|be|call|let|see|text)`),
        linkingWord: joinAlternatives(`
            and or but so because if when that what where why how which who while until before after since as like than then now maybe time
            think thought know knew guess hope say said says mean sure glad afraid promise him her them me all one thing place way many
            i'?m am is was it'?s that'?s be very really feel to will i'?ll we'll i we it can should no not
            whether knows thinks believe admit suppose something everything tell_\\w+ \\w+ly`),
    }),
    nl: compileClausePatterns({
        setPhrase: joinAlternatives(`
            ^(?:hoi|hey|hee|hallo|ok|oke|oké) ^(?:ja|nee)(?:_joh|_hoor)? sorry (?:alvast_)?bedankt dankjewel gefeliciteerd doei groetjes
            ^is_goed ^geen_idee ^kan_niet tot_(?:zo|straks)`),
        clauseWord: joinAlternatives(`${DUTCH_FINITE_VERB} regent ik(?=_\\w) we(?=_\\w)`),
        clauseStart: joinAlternatives(`
            (?:ik|we|wij|hij|jij)_${DUTCH_FINITE_VERB} (?:zullen|kunnen|moeten|gaan)_we (?:kun|kan|wil|heb|ben|kom|ga)_(?:je|jij)
            (?:zal|mag)_ik hoe_(?:is|gaat)_het waar_ben_je maakt_niet_uit is_goed(?=_ik) mijn_\\w+_(?:is|heeft)(?=_\\w) begin_maar`),
        linkingWord: joinAlternatives(`
            ${DUTCH_FINITE_VERB} en of maar want dus dat die als omdat toen zodra totdat tot voordat nadat terwijl zoals wat wanneer
            waar\\w* (?:hoe|hoeveel|welke?)(?:_\\w+)? voor sinds zolang zoveel alsof ik
            wie dan daar hier nu zo lang vaak anders daarna het dit zeg zei erg hartelijk alvast alles`),
    }),
};

/** Puts commas between the clauses of a message that has no punctuation, which the model would read as one clause. */
export function insertClauseCommas(sentence: string, language: Language): string {
    if (/[.,;:"]/.test(sentence)) {
        return sentence;
    }
    const { spaceBeforeClause, onlySetPhrases, clauseWord, endsWithLinkingWord } = CLAUSE_PATTERNS[language];
    return replaceInContext(sentence, spaceBeforeClause, ({ before }) => {
        const followsClause = onlySetPhrases.test(before) || (clauseWord.test(before) && !endsWithLinkingWord.test(before));
        return followsClause ? ', ' : undefined;
    });
}
