import { foldText } from '../../utils/text.js';

/** The machines as `{group, machines}`, in the order of each group's first. Those with no group come last. */
export function groupsOf(machines) {
    const groups = new Map();
    for (const machine of machines) {
        const key = foldText(machine.group);
        if (!groups.has(key)) groups.set(key, { group: machine.group, machines: [] });
        groups.get(key).machines.push(machine);
    }
    return [...groups.values()].sort((a, b) => Number(a.group === '') - Number(b.group === ''));
}
