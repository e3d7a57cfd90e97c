import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';

/** "14:02", with the day in front when it isn't today. */
export function formatMoment(time, now, pattern = 'HH:mm') {
    const clockTime = lightFormat(time, pattern);
    const daysAgo = differenceInCalendarDays(now, time);
    if (daysAgo <= 0) return clockTime;
    const day =
        daysAgo === 1
            ? 'yesterday'
            : new Date(time).toLocaleDateString('en-GB', { day: 'numeric', month: 'short' });
    return `${day} ${clockTime}`;
}

export const formatSeconds = (ms) => `${Math.max(Math.round(ms / 1000), 1)} s`;
