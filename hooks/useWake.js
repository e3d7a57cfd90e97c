import { useSelector, useStore } from 'react-redux';
import { selectNetworkBlock } from '../services/network/slice.js';
import { selectStatus } from '../services/status/slice.js';
import { describeProblem } from '../utils/describeProblem.js';
import { useCommands } from './useCommands.js';
import { useToast } from './useToast.js';

/** `blockedBecause` is why this device can't reach the machine at all, in words. */
export function useWake(machine) {
    const commands = useCommands();
    const toast = useToast();
    const store = useStore();
    const block = useSelector((state) => selectNetworkBlock(state, machine));

    async function wake() {
        const { problem } = await commands.wake({ id: machine.id });
        if (problem) toast.complain(problem);
        // A row that has turned to waking says so itself.
        else if (selectStatus(store.getState(), machine.id).state !== 'waking')
            toast.say(`Wake sent to ${machine.name}`);
    }

    return { wake, blockedBecause: block && describeProblem({ code: block }).title };
}
