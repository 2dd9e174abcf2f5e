import type { Language } from '~/modules/language';
import type { ProtectedSpan, ProtectSpan } from '~/modules/translator/spans/span-table';
import { formatClockTime, type ClockTime } from './clock-time';
import { replaceDutchClockTimes } from './dutch-clock-times';
import { replaceEnglishClockTimes } from './english-clock-times';
import { spellNumber } from './number-words';

const CLOCK_TIME_REPLACERS = { en: replaceEnglishClockTimes, nl: replaceDutchClockTimes };
const PAST_TENSE = /\b(?:was|were|had|won|lost|led|beat)\b/i;

/** Says a time as Dutch does, counting from the nearest whole or half hour: 3:20 is "tien voor half vier". */
function spellDutchTime({ hour, minute }: ClockTime): string {
    const anchorMinute = minute <= 15 ? 0 : minute < 45 ? 30 : 60;
    const namedHour = anchorMinute === 0 ? hour : (hour % 12) + 1;
    const anchor = (anchorMinute === 30 ? 'half ' : '') + (namedHour === 1 ? 'één' : spellNumber(namedHour, 'nl'));
    const distance = Math.abs(minute - anchorMinute);
    if (distance === 0) {
        return anchor;
    }
    return `${distance === 15 ? 'kwart' : spellNumber(distance, 'nl')} ${minute > anchorMinute ? 'over' : 'voor'} ${anchor}`;
}

/** Matches the model's renderings of `time`, with the "a.m." or "p.m." that it tends to guess, and with `unitWords`. */
function getOutputPattern({ hour, minute }: ClockTime, unitWords: string): string {
    const hours = `0?(?:${(hour % 12) + 12}|${hour}|${hour % 12})`;
    const minutes = `(?:[:.uh]${String(minute).padStart(2, '0')})${minute === 0 ? `|(?= ?(?:[ap]\\.?m|uur|o'clock)\\b)` : ''}`;
    return String.raw`${hours}(?:${minutes})(?: ?(?:[ap]\.m(?:\.(?!["')]*$))?|[ap]m|${unitWords})(?![a-z]))?`;
}

function createTimeSpan(time: ClockTime, source: Language): ProtectedSpan {
    const inlineText = formatClockTime(time);
    if (source === 'nl') {
        return { translation: inlineText, inlineText, outputPattern: getOutputPattern(time, "hours|hrs|h|o'clock") };
    }
    // Dutch puts "uur" after a time in digits, never after one in words.
    return time.isSpelled && time.minute > 0 && time.minute % 5 === 0
        ? { translation: spellDutchTime(time), inlineText, outputPattern: getOutputPattern(time, 'uur|u') }
        : { translation: inlineText, inlineText, outputPattern: getOutputPattern(time, 'u') };
}

/** The model translates "by 5 pm" as "om 17:00 uur". That is right in a report of the past, and otherwise loses the deadline. */
function rewriteDeadlines(maskedSentence: string, timePlaceholders: string[]): string {
    if (PAST_TENSE.test(maskedSentence)) {
        return maskedSentence;
    }
    return maskedSentence.replace(/\bby (\w+)/g, (match, word: string) =>
        timePlaceholders.includes(word) ? `no later than ${word}` : match,
    );
}

/** Writes every clock time of `text` as digits that mean the same in both languages: "half negen" becomes "8:30". */
export function rewriteClockTimes(text: string, language: Language): string {
    return CLOCK_TIME_REPLACERS[language](text, formatClockTime);
}

/** Masks the clock times of `sentence`. The model gets digits, and the output gets the target language's own form. */
export function protectClockTimes(sentence: string, source: Language, protectSpan: ProtectSpan): string {
    const placeholders: string[] = [];
    const maskedSentence = CLOCK_TIME_REPLACERS[source](sentence, time => {
        const placeholder = protectSpan(createTimeSpan(time, source));
        placeholders.push(placeholder);
        return placeholder;
    });
    return source === 'en' && placeholders.length > 0 ? rewriteDeadlines(maskedSentence, placeholders) : maskedSentence;
}
