import { formatMoment, formatSeconds } from '../../utils/formatTime.js';
import { selectMachine } from '../machines/slice.js';
import { selectMemory, selectUsualWakeMs } from '../memory/slice.js';
import { selectWhyUnprobed } from './selectors.js';
import { selectStatus } from './slice.js';

const WHY_UNKNOWN = { noHost: 'add its address', probingOff: 'probing is off' };

export const sinceText = ({ since, sinceOrEarlier }, now, pattern) =>
    `${formatMoment(since, now, pattern)}${sinceOrEarlier ? ' or earlier' : ''}`;

/** A machine's status in a few words, the same on every screen and on the command line. */
export function selectStatusLine(state, id, now) {
    const machine = selectMachine(state, id);
    const status = selectStatus(state, id);
    if (!machine) return 'deleted';
    if (status.since !== null) return `${status.state} since ${sinceText(status, now)}`;

    if (status.state === 'waking') {
        const usualMs = selectUsualWakeMs(state, id);
        const details = [
            status.symptom === 'refused' && 'Starting up',
            usualMs !== null && `usually ${formatSeconds(usualMs)}`,
        ];
        return ['waking', ...details].filter(Boolean).join(' · ');
    }
    const why = selectWhyUnprobed(state, machine);
    if (why === 'asleep') return `put to sleep ${formatMoment(selectMemory(state, id).sleptAt, now)}`;
    return ['unknown', WHY_UNKNOWN[why]].filter(Boolean).join(' · ');
}
