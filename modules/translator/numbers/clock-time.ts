export interface ClockTime {
    /** 0 to 24. A time in words has no half of the day, and runs from 1 to 12. */
    hour: number;
    minute: number;
    /** Whether the source says the time in words, as in "half past three". */
    isSpelled: boolean;
    /** Whether the source pads the hour, as in "07:15". */
    hasLeadingZero?: boolean;
}

/** Returns the text that replaces `time` in the source. */
export type ReplaceClockTime = (time: ClockTime) => string;

/** Returns the spelled time `offsetMinutes` (-60 to 59) from `hour`. */
export function createSpelledTime(hour: number, offsetMinutes: number): ClockTime {
    if (offsetMinutes >= 0) {
        return { hour, minute: offsetMinutes, isSpelled: true };
    }
    return { hour: hour === 1 ? 12 : hour - 1, minute: 60 + offsetMinutes, isSpelled: true };
}

export function formatClockTime({ hour, minute, hasLeadingZero }: ClockTime): string {
    return `${String(hour).padStart(hasLeadingZero ? 2 : 1, '0')}:${String(minute).padStart(2, '0')}`;
}
