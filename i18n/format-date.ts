import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { nl } from 'date-fns/locale/nl';
import { getCalendars } from 'expo-localization';
import { i18n } from './i18n';

/** Follows the phone's choice of a 12-hour or 24-hour clock. It is read once, because the native call is too slow for each row. */
const TIME_PATTERN = getCalendars()[0].uses24hourClock === false ? 'h:mm a' : 'HH:mm';

function formatDate(timestamp: string, pattern: string): string {
    return format(timestamp, pattern, { locale: i18n.language === 'nl' ? nl : enUS });
}

/** Returns "Today", "Yesterday", "Friday 8 January", or "8 January 2025" for another year. */
export function formatDay(timestamp: string, now: Date): string {
    const dayCount = differenceInCalendarDays(now, timestamp);
    if (dayCount === 0 || dayCount === 1) {
        return i18n.t(dayCount === 0 ? 'today' : 'yesterday');
    }
    const day = formatDate(timestamp, isSameYear(now, timestamp) ? 'EEEE d MMMM' : 'd MMMM yyyy');
    return day[0].toUpperCase() + day.slice(1);
}

export function formatTime(timestamp: string): string {
    return formatDate(timestamp, TIME_PATTERN);
}
