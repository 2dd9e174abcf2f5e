import { joinAlternatives, replaceInContext, type MatchInContext } from '~/modules/translator/patterns';
import { createSpelledTime, type ClockTime, type ReplaceClockTime } from './clock-time';
import { NUMBER_VOCABULARY, parseCardinal } from './number-words';

const { smallNumbers } = NUMBER_VOCABULARY.en;
const UNIT_WORD = `(?:${smallNumbers.slice(1, 10).join('|')})`;
const HOUR_WORD = smallNumbers.slice(1, 13).join('|');
const HOUR = `${HOUR_WORD}|1[0-2]|0?[1-9]`;
const OFFSET = `half|(?:a )?quarter|twenty(?:[ -]${UNIT_WORD})?|${smallNumbers.slice(1).join('|')}|[12]?\\d`;
const MINUTE_WORDS = `(?:twenty|thirty|forty|fifty)(?:[ -]${UNIT_WORD})?|oh?[ -]${UNIT_WORD}|${smallNumbers.slice(10).join('|')}`;
/** The period of "p.m." at the end of the text is also the sentence's. */
const MERIDIEM = ' ?([ap])(?:m|\\.m(?:\\.(?!["\')]*$))?)';
const WORD_START = '(?<![\\w$£€]|\\d[.,:])';
const WORD_END = "(?![\\w%']|[.,:]\\d)";

const TIME_HINT = new RegExp(`\\d|\\b(?:${HOUR_WORD}|noon|midnight)\\b`, 'i');
/** Groups: offset, its unit, relation, hour, meridiem. The British "half eight" has neither offset nor relation. */
const RELATIVE_TIME = new RegExp(
    `${WORD_START}(?:(${OFFSET})( minutes?| mins?)?[ -](past|after|to|till?|before)|half)[ -](${HOUR}|noon|midnight)(?: o'clock)?(?:${MERIDIEM})?${WORD_END}`,
    'gi',
);
const SPOKEN_DIGITAL_TIME = new RegExp(`\\b(${HOUR_WORD})(?:[ -](${MINUTE_WORDS}))?(?:${MERIDIEM})?${WORD_END}`, 'gi');
const NUMERIC_TIME = new RegExp(`${WORD_START}([01]?\\d|2[0-4])(?:([:.])([0-5]\\d))?(?:${MERIDIEM})?${WORD_END}`, 'gi');

const FOLLOWS_TIME_CUE = new RegExp(
    `^$|\\b${joinAlternatives("at by until till since before after it's it.is it.was is.it time.is now say tomorrow today \\w+day")},? (?:(?:about|around|almost|nearly|already|exactly|only|just) )?$`,
    'i',
);
const FOLLOWS_TIME_PREPOSITION = /\b(?:at|until|till|since|before|after) (?:about |around )?$/i;
const PRECEDES_UNIT = /^[ -](?:hundred|thousand|million|times|percent|of|each|a piece|dollars?|euros?|pounds?|years?|miles|degrees)\b/i;
const FOLLOWS_WEAK_TIME_CUE = /\b(?:around|about|from|to|for|between|and|or|the) $/i;
/** British English writes 8:30 as "8.30", which is also a decimal number. */
const FOLLOWS_DOTTED_TIME_CUE =
    /\b(?:at|until|till|before|after|departure|arrival|\w+day):? $|(?<![$£€\d])[012]?\d\.(?:00|15|30|45) ?(?:[-–]|to) ?$/i;
const PRECEDES_DOTTED_TIME_CUE =
    /^ ?(?:[-–]|to) ?[012]?\d\.(?:00|15|30|45)\b|^ (?:train|bus|ferry|flight|tonight|in the (?:morning|afternoon|evening))/;
const FOLLOWS_DETERMINER = /\b(?:the|an?|first|second|other|one|in|each|last|top|bottom) $/i;
/** A time is followed by punctuation or a function word. A range of counts ("five to ten people") is followed by its noun. */
const ENDS_PHRASE = new RegExp(
    `^(?:$|[.,;:!?)"]| [-–]| ${joinAlternatives(`
        in at on and or but so then if when unless although as while once because to till until for from with outside near is was would will works suits sharp already
        now here there today tomorrow tonight yesterday this that next last every each the a i we you he she they it please ok okay instead
        train bus ferry flight \\w+day`)}\\b)`,
    'i',
);
/** The rest of a range whose end has the meridiem of both: "2-4 pm". */
const RANGE_END = new RegExp(`^ ?(?:[-–]|to|and|or|until|till) ?(1[0-2]|0?[1-9])(?:[:.][0-5]\\d)?${MERIDIEM}\\b`, 'i');

function isInTimePosition(before: string, after: string): boolean {
    return FOLLOWS_TIME_PREPOSITION.test(before) && !PRECEDES_UNIT.test(after);
}

function applyMeridiem(time: ClockTime, meridiem: string | undefined): ClockTime {
    if (meridiem === undefined || time.hour > 12) {
        return time;
    }
    return { ...time, hour: (time.hour % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0), isSpelled: false };
}

function parseRelativeTime({ groups, before, after }: MatchInContext): ClockTime | undefined {
    const [offsetText = 'half', minuteUnit, relation, hourText = '', meridiem] = groups.map(group => group?.toLowerCase());
    const isQuarter = offsetText.endsWith('quarter');
    const minutes = parseCardinal(offsetText, 'en') ?? (isQuarter ? 15 : 30);
    const hour = parseCardinal(hourText, 'en');
    const endsPhrase = ENDS_PHRASE.test(after);

    let isTime: boolean;
    if (relation === undefined) {
        isTime = isInTimePosition(before, after) || (endsPhrase && !FOLLOWS_DETERMINER.test(before));
    } else if (relation === 'past' || isQuarter || minuteUnit) {
        isTime = endsPhrase || offsetText === 'half' || isInTimePosition(before, after);
    } else {
        const isBareRange = before === '' && /\d/.test(offsetText);
        isTime = offsetText !== 'half' && minutes % 5 === 0 && endsPhrase && FOLLOWS_TIME_CUE.test(before) && !isBareRange;
    }
    if (!isTime && !(meridiem && (isQuarter || offsetText === 'half'))) {
        return undefined;
    }
    const offset = relation === undefined || relation === 'past' || relation === 'after' ? minutes : -minutes;
    if (meridiem === undefined) {
        return createSpelledTime(hour ?? 12, offset);
    }
    const minuteOfDay = (applyMeridiem(createSpelledTime(hour ?? 12, 0), meridiem).hour * 60 + offset + 24 * 60) % (24 * 60);
    return { hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60, isSpelled: false };
}

function parseSpokenDigitalTime({ groups: [hourText = '', minuteText, meridiem], before, after }: MatchInContext): ClockTime | undefined {
    const followsCue = FOLLOWS_TIME_CUE.test(before) || FOLLOWS_WEAK_TIME_CUE.test(before);
    const hasTimeContext = isInTimePosition(before, after) || (followsCue && ENDS_PHRASE.test(after));
    // In "which one am I", "am" is the verb.
    const hasMeridiem = meridiem !== undefined && !/^ I\b/i.test(after);
    if (!hasMeridiem && !(minuteText && hasTimeContext)) {
        return undefined;
    }
    const minute = parseCardinal(minuteText?.replace(/^oh?[ -]/i, '') ?? '0', 'en') ?? 0;
    return applyMeridiem(createSpelledTime(parseCardinal(hourText, 'en') ?? 0, minute), meridiem);
}

/** Returns the meridiem of the start of a range, which is the end's unless the range crosses 12 o'clock. */
function inferMeridiem(hour: number, after: string): string | undefined {
    const [, endHour, endMeridiem] = RANGE_END.exec(after) ?? [];
    if (endMeridiem === undefined || hour > 12) {
        return undefined;
    }
    const crossesTwelve = hour % 12 > Number(endHour) % 12;
    return crossesTwelve === (endMeridiem.toLowerCase() === 'p') ? 'a' : 'p';
}

function parseNumericTime({
    groups: [hourText = '', separator, minuteText, ownMeridiem],
    before,
    after,
}: MatchInContext): ClockTime | undefined {
    const meridiem = ownMeridiem ?? inferMeridiem(Number(hourText), after);
    const isDottedTime =
        separator === '.' && (FOLLOWS_DOTTED_TIME_CUE.test(before) || PRECEDES_DOTTED_TIME_CUE.test(after)) && ENDS_PHRASE.test(after);
    if (meridiem === undefined && separator !== ':' && !isDottedTime) {
        return undefined;
    }
    const time = { hour: Number(hourText), minute: Number(minuteText ?? 0), isSpelled: false, hasLeadingZero: /^0\d/.test(hourText) };
    return applyMeridiem(time, meridiem);
}

const TIME_FORMATS = [
    { pattern: RELATIVE_TIME, parseTime: parseRelativeTime },
    { pattern: SPOKEN_DIGITAL_TIME, parseTime: parseSpokenDigitalTime },
    { pattern: NUMERIC_TIME, parseTime: parseNumericTime },
];

/** Replaces each clock time of English `text`: "twenty to four", the British "half eight", "eight thirty", "3:30 pm". */
export function replaceEnglishClockTimes(text: string, replaceTime: ReplaceClockTime): string {
    if (!TIME_HINT.test(text)) {
        return text;
    }
    let replacedText = text;
    for (const { pattern, parseTime } of TIME_FORMATS) {
        replacedText = replaceInContext(replacedText, pattern, match => {
            const time = parseTime(match);
            return time && replaceTime(time);
        });
    }
    return replacedText;
}
