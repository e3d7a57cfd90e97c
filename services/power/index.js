import { POWER_OFF_TIMEOUT_MS } from '../../constants/timing.js';
import { Problem } from '../../utils/Problem.js';
import { observe, waitForState } from '../../utils/observe.js';
import { ignoreCancelled, withDeadline } from '../../utils/waiting.js';
import { selectMachine } from '../machines/slice.js';
import { failureOf } from '../ssh/failure.js';
import { selectWhyUnprobed } from '../status/selectors.js';
import { selectStatus } from '../status/slice.js';
import { actionsOf, planOf } from './plans.js';
import { powerCleared, powerNoted } from './slice.js';

async function runPlan(machine, action, { run, runWithPassword, software }) {
    let failure;
    for (const { command, withPassword } of planOf(machine, action, software)) {
        const result = await (withPassword ? runWithPassword : run)(command);
        // With no status, the command had started when the machine took the link down.
        if (result.status === 0 || result.status === null) return;
        failure = failureOf(result);
        if (failure.code !== 'commandNotFound') break;
    }
    throw failure;
}

export function createPowerCommands({ platform: { clock }, store, events, ledger, ssh, status }) {
    const following = new Map();
    const stateOf = (id) => selectStatus(store.getState(), id).state;

    function stopFollowing(id) {
        following.get(id)?.abort();
        following.delete(id);
        if (store.getState().power[id]) store.dispatch(powerCleared(id));
    }

    async function follow(id, action, signal) {
        const note = (outcome) => store.dispatch(powerNoted({ id, action, outcome }));
        // It has just taken a login, so probes that call it offline can't see it.
        const isUnseen = stateOf(id) === 'offline';
        const wait = waitForState(store, (state) => {
            const machine = selectMachine(state, id);
            if (!machine || isUnseen || selectWhyUnprobed(state, machine)) return 'unwatched';
            return stateOf(id) === 'offline' && 'offline';
        });
        note('waiting');
        const onTimeout = () => (stateOf(id) === 'online' ? 'stillOnline' : 'unwatched');
        const outcome = await withDeadline(wait.reached, {
            clock,
            ms: POWER_OFF_TIMEOUT_MS,
            signal,
            onTimeout,
        }).finally(wait.stop);
        note(outcome);
        if (outcome === 'offline' && action === 'restart') status.expectBoot(id, { isRestart: true });
    }

    /** Resolves once the machine has taken the command. The state then tells whether it went offline. */
    async function powerMachine({ id, action, answers }) {
        const machine = ledger.get(id);
        if (!actionsOf(machine.os).includes(action)) throw new Problem('actionUnsupported');
        const result = await ssh.runJob(machine, answers, (login) => runPlan(machine, action, login));

        stopFollowing(id);
        if (action === 'sleep') status.letSleep(id);
        status.expectSilence(id);
        following.set(id, new AbortController());
        follow(id, action, following.get(id).signal).catch(ignoreCancelled);
        return result;
    }

    // A note ends when what it says is no longer so.
    observe(
        store,
        (state) => state.status.byId,
        (statuses, previous) => {
            for (const [id, { outcome }] of Object.entries(store.getState().power)) {
                const endingState = outcome === 'stillOnline' ? 'offline' : 'online';
                const hasEnded = statuses[id]?.state === endingState && previous[id]?.state !== endingState;
                if (!selectMachine(store.getState(), id) || (outcome !== 'waiting' && hasEnded))
                    stopFollowing(id);
            }
        },
    );
    events.on('wakeSent', stopFollowing);
    events.on('stop', () => following.forEach((each) => each.abort()));

    return { powerMachine };
}
