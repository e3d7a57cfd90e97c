import { findMacs, hexDigitsOf } from '../../utils/mac.js';
import { foldText } from '../../utils/text.js';

/** The machines that a search for `query` shows: by part of a name, group, host or MAC. */
export function searchMachines(machines, query) {
    const words = foldText(query.trim());
    const digits = /^[0-9a-f:.-]{4,}$/.test(words) && hexDigitsOf(words);
    return machines.filter(
        ({ name, group, host, mac }) =>
            foldText(`${name}\n${group}\n${host}`).includes(words) || (digits && mac.includes(digits)),
    );
}

/**
 * Each thing that `subject` names exactly, as a list of machines: one by its id, name or MAC, or a group.
 * Anything but one meaning is unknown or ambiguous.
 */
export function meaningsOf(machines, subject) {
    const words = foldText(subject.trim());
    const mac = findMacs(subject)[0]?.mac;
    const named = machines.filter(
        (machine) => machine.id === words || foldText(machine.name) === words || machine.mac === mac,
    );
    const group = machines.filter((machine) => machine.group && foldText(machine.group) === words);
    const isNewMeaning = group.length > 1 || (group.length === 1 && !named.includes(group[0]));
    return [...named.map((machine) => [machine]), ...(isNewMeaning ? [group] : [])];
}
