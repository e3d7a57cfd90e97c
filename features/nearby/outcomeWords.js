import { describeProblem } from '../../utils/describeProblem.js';

const MOST_NAMES = 4;

function lineOf(verb, names) {
    const more = names.length > MOST_NAMES ? ` and ${names.length - MOST_NAMES} more` : '';
    return names.length > 0 && `${verb} ${names.length}: ${names.slice(0, MOST_NAMES).join(', ')}${more}`;
}

/** How an exchange ended, as a banner's `tone`, `title` and `advice`. */
export function outcomeWords({ problem, isExpired, summary, isConfirmed = true }) {
    if (problem) return { tone: 'failed', ...describeProblem(problem) };
    if (isExpired)
        return {
            tone: 'waking',
            title: 'This code has expired',
            advice: 'A code lasts 5 minutes, and only while it is on screen.',
        };

    const lines = [
        lineOf('Added', summary.added),
        lineOf('Changed', summary.changed),
        lineOf('Removed', summary.removed),
    ];
    const advice = lines.filter(Boolean).join('\n') || 'Nothing changed on this device.';
    return isConfirmed
        ? { tone: 'online', title: 'Synced', advice }
        : {
              tone: 'waking',
              title: 'The connection was cut',
              advice: `${advice}\nThe other device may not have this list yet. Sync again to be sure.`,
          };
}
