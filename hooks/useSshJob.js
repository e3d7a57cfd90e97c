import { useRef, useState } from 'react';
import { useCommands } from './useCommands.js';
import { useToast } from './useToast.js';

const IDLE = { phase: 'idle' };

/**
 * Runs a command that logs in, and again with each answer that it turns out to need. `SshJobView` shows it.
 * `start(attempt)` takes a function from the answers so far to the command's result. `onDone` gets that result.
 */
export function useSshJob(id, onDone) {
    const commands = useCommands();
    const toast = useToast();
    const [state, setState] = useState(IDLE);
    const current = useRef(null);

    async function run(attempt, answers) {
        const thisRun = { attempt, answers };
        current.current = thisRun;
        setState({ phase: 'running' });
        const result = await attempt(answers);
        toast.complain(result.secretProblem);
        if (current.current !== thisRun) return;
        setState(result.ok ? { phase: 'done' } : { phase: 'stuck', problem: result.problem });
        if (!result.ok) return;
        current.current = null;
        onDone?.(result);
    }

    function cancel() {
        if (state.phase === 'running') commands.cancelSsh({ id });
        current.current = null;
        setState(IDLE);
    }

    return {
        ...state,
        id,
        isActive: state.phase === 'running' || state.phase === 'stuck',
        start: (attempt, answers = {}) => run(attempt, answers),
        answer: (more) => run(current.current.attempt, { ...current.current.answers, ...more }),
        cancel,
    };
}
