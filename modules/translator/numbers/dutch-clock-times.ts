import { joinAlternatives, replaceInContext, type MatchInContext } from '~/modules/translator/patterns';
import { createSpelledTime, type ClockTime, type ReplaceClockTime } from './clock-time';
import { NUMBER_VOCABULARY, parseCardinal } from './number-words';

/** The forms in "tegen half zessen", by hour. */
const INFLECTED_HOURS = 'enen tweeën drieën vieren vijven zessen zevenen achten negenen tienen elven twaalven'.split(' ');
const { smallNumbers } = NUMBER_VOCABULARY.nl;
const HOUR = [...INFLECTED_HOURS, ...smallNumbers.slice(1, 13), 'één', '1[0-2]', '0?[1-9]'].join('|');
const MINUTES = [...smallNumbers.slice(2), '(?:een|één)(?= minuut)', '(?:[a-zë]+n)?twintig', '[12]?\\d', 'kwart', '(?:een )?kwartier'].join(
    '|',
);
const WORD_END = '(?![a-zà-ÿ\\d%]|[.,:]\\d)';

/** Groups: minutes, their unit, the relation, "half" after the relation, the hour, its unit. A bare "half negen" has no relation. */
const SPELLED_TIME = new RegExp(
    `(?<![a-zà-ÿ\\d€]|\\d[.,:]|€ )(?:(${MINUTES})( min(?:uten|uut|\\.)?)? ?(voor|vóór|over|na) (half[ -]?)?|half[ -]?)(${HOUR})( ?u(?:ur)?)?${WORD_END}`,
    'gi',
);
const SPELLED_TIME_HINT = new RegExp(`half|(?:voor|vóór|over|na) (?:${HOUR})\\b`, 'i');
/** Groups: hour, separator, minutes, unit. */
const NUMERIC_TIME = new RegExp(
    `(?<![\\w€$£]|\\d[.,:]|[€$£] )([01]?\\d|2[0-4])(?:([:.uh]| uur )([0-5]\\d))?( ?u(?:ur)?)?${WORD_END}`,
    'gi',
);

const TIME_PREPOSITION = joinAlternatives('om rond omstreeks tegen vanaf sinds tot van tussen na voor vóór');
const FOLLOWS_TIME_PREPOSITION = new RegExp(`\\b${TIME_PREPOSITION} (?:ongeveer |precies |ca\\. )?$`, 'i');
const FOLLOWS_OM = /(?<!\b(?:gaat|ging|vraagt|vroeg) )\b(?:om|omstreeks) (?:ongeveer |precies |ca\. )?$/i;
/** In "half 9 uur", the "9 uur" belongs to the spelled time. */
const FOLLOWS_SPELLED_OFFSET = /(?:half|(?:kwart|vijf|tien|twintig|\d|minuten) (?:voor|over|na)) $/i;
const FOLLOWS_COPULA = /^$|\b(?:is|was|wordt|het|al|nu|pas|bijna|precies|ongeveer|uiterlijk) $/i;
const FOLLOWS_DAY = /\b(?:\w+dag|morgen|vanavond|ma|di|wo|do|vr|za|zo|aanvang|vertrek|aankomst|open|geopend|tijd)[.:,]* $/i;
const DAY_PART = joinAlternatives(
    "'?s.?(?:ochtends|morgens|middags|avonds|nachts) van(?:ochtend|morgen|middag|avond|nacht) in.de.(?:ochtend|middag|avond|nacht)",
);
const ENDS_PHRASE = new RegExp(`^(?:$|[.,;:!?)"]| ${DAY_PART}| (?:en|of|maar|dus|want|tot|naar|open|geweest)\\b)`, 'i');
const COUNTED_NOUN = new RegExp(
    `^ ?${joinAlternatives(`
        euro cent dollar procent miljoen miljard duizend honderd jaar jaren maanden weken dagen nachten uren minuten seconden keer maal
        personen mensen man kinderen stuks kilo kg gram liter meter km cm graden punten`)}\\b`,
    'i',
);
const STARTS_TIME_RANGE = /^ ?(?:[-–]|tot|en|t\/m|of) ?[012]?\d(?:[.:u][0-5]\d)? ?u(?:ur)?\b/i;
const STARTS_AFTERNOON_RANGE = /^ ?(?:[-–]|tot|en) ?(?:(?:1[3-9]|2[0-3]) ?u(?:ur)?\b(?! per | lang)|[012]?\d[.:][0-5]\d ?u|[012]?\du)/i;
const ENDS_TIME_RANGE = /(?:\b(?:van|tussen|open|\w+dag|ma|di|wo|do|vr|za|zo):? [012]?\d(?:[.:]\d\d)?|\du\d*) ?(?:[-–]|en) ?$/i;
const FOLLOWS_DURATION_CUE = /\b(?:duurt|duurde|duren|binnen|elke|iedere|maximaal|minimaal) (?:\S+ ){0,3}$/i;
const PRECEDES_DURATION_CUE =
    /^ (?:per|lang|later|eerder|geleden|van tevoren|voor (?:vertrek|aanvang)|rijden|vliegen|reizen|wachten|slaap)\b/i;
const STARTS_DOTTED_RANGE = /^ ?(?:[-–]|tot) ?[012]?\d\.(?:00|15|30|45)\b/;
const ENDS_DOTTED_RANGE = /(?<![€\d]|€ )[012]?\d\.(?:00|15|30|45) ?(?:[-–]|tot) ?$/;

function parseSpelledTime({ groups, before, after }: MatchInContext): ClockTime | undefined {
    const [minuteText, minuteUnit, relation, half, hourText = '', hourUnit] = groups.map(group => group?.toLowerCase());
    const isQuarter = minuteText?.includes('kwart') ?? false;
    const isFromHalfHour = relation === undefined || half !== undefined;
    const hasTimeContext =
        FOLLOWS_OM.test(before) || ((FOLLOWS_TIME_PREPOSITION.test(before) || FOLLOWS_COPULA.test(before)) && ENDS_PHRASE.test(after));
    const minutes = isQuarter ? 15 : (parseCardinal(minuteText ?? '0', 'nl') ?? 0);

    // "een" is also the article ("half een appel"), and "drie voor twee" is an offer.
    const isUnambiguous =
        (isFromHalfHour || isQuarter || !!minuteUnit) &&
        (hourText !== 'een' || ENDS_PHRASE.test(after) || FOLLOWS_TIME_PREPOSITION.test(before));
    const isRound = minutes % 5 === 0 || FOLLOWS_OM.test(before) || /\bhet (?:is|was) /i.test(before);
    if (!(isUnambiguous || (hasTimeContext && isRound)) || (!hourUnit && COUNTED_NOUN.test(after))) {
        return undefined;
    }
    const hour = parseCardinal(hourText, 'nl') ?? INFLECTED_HOURS.indexOf(hourText) + 1;
    return createSpelledTime(hour, (isFromHalfHour ? -30 : 0) + (relation === 'over' || relation === 'na' ? minutes : -minutes));
}

/** "18 uur" may be a duration, and so may "2 tot 4 uur". */
function isWholeHour(hour: number, unit: string | undefined, before: string, after: string): boolean {
    if (FOLLOWS_DURATION_CUE.test(before) || PRECEDES_DURATION_CUE.test(after)) {
        return false;
    }
    const startsRange = STARTS_AFTERNOON_RANGE.test(after) && (FOLLOWS_TIME_PREPOSITION.test(before) || FOLLOWS_DAY.test(before));
    if (unit === undefined || startsRange) {
        return startsRange;
    }
    const isInTimePosition = FOLLOWS_TIME_PREPOSITION.test(before) || ENDS_TIME_RANGE.test(before);
    const isAbbreviated = unit.toLowerCase() === 'u';
    return (
        FOLLOWS_OM.test(before) ||
        (hour < 24 && (hour > 12 || isAbbreviated) && isInTimePosition) ||
        (isAbbreviated && STARTS_TIME_RANGE.test(after))
    );
}

/** "8.30" may be a price or a date. Only the context makes it a time. */
function isNumericTime({ groups: [hourText = '', separator, , unit], before, after }: MatchInContext): boolean {
    if (separator === undefined) {
        return isWholeHour(Number(hourText), unit, before, after);
    }
    if (separator !== '.') {
        return !COUNTED_NOUN.test(after) && !/schaal $/i.test(before);
    }
    const isInRange = STARTS_TIME_RANGE.test(after) || STARTS_DOTTED_RANGE.test(after) || ENDS_DOTTED_RANGE.test(before);
    return unit !== undefined || (!COUNTED_NOUN.test(after) && (isInRange || FOLLOWS_OM.test(before) || FOLLOWS_DAY.test(before)));
}

/** Replaces each clock time of Dutch `text`: "tien voor half vier", "halfnegen", "kwart na 8", "14.30 uur", "8u30". */
export function replaceDutchClockTimes(text: string, replaceTime: ReplaceClockTime): string {
    const withNumericTimes = replaceInContext(text, NUMERIC_TIME, match => {
        const [hour = '', , minute = '0'] = match.groups;
        const time = { hour: Number(hour), minute: Number(minute), isSpelled: false, hasLeadingZero: /^0\d/.test(hour) };
        return isNumericTime(match) && !FOLLOWS_SPELLED_OFFSET.test(match.before) ? replaceTime(time) : undefined;
    });
    if (!SPELLED_TIME_HINT.test(withNumericTimes)) {
        return withNumericTimes;
    }
    return replaceInContext(withNumericTimes, SPELLED_TIME, match => {
        const time = parseSpelledTime(match);
        return time && replaceTime(time);
    });
}
