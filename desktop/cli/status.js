import { selectMachine, selectMachines } from '../../services/machines/slice.js';
import { selectStatusLine } from '../../services/status/line.js';
import { selectWhyUnprobed } from '../../services/status/selectors.js';
import { selectLastProbeAt, selectStatus } from '../../services/status/slice.js';
import { waitForState } from '../../utils/observe.js';
import { EXIT, Failure } from './Failure.js';
import { machinesNamed } from './subject.js';

/** Waits until `isSettled(status, state, id)` holds for each machine that still exists and is probed. */
export async function untilEach(core, machines, isSettled) {
    const isDone = (state, { id }) => {
        const machine = selectMachine(state, id);
        return !machine || selectWhyUnprobed(state, machine) || isSettled(selectStatus(state, id), state, id);
    };
    await waitForState(core.store, (state) => machines.every((machine) => isDone(state, machine))).reached;
}

export function printStatuses(state, machines, { json }) {
    const width = Math.max(0, ...machines.map(({ name }) => name.length));
    const asJson = ({ id, name, mac, host }) => {
        const { state: seen, since, sinceOrEarlier, detectedPort, streamReady } = selectStatus(state, id);
        return {
            id,
            name,
            mac,
            host,
            state: seen,
            since: since && new Date(since),
            sinceOrEarlier,
            detectedPort,
            streamReady,
        };
    };
    const asText = ({ id, name }) =>
        `${name.padEnd(width)}  ${selectStatusLine(state, id, Date.now())}${selectStatus(state, id).streamReady ? ' · Streaming ready' : ''}`;
    console.log(
        json
            ? JSON.stringify(machines.map(asJson), null, 2)
            : machines.map(asText).join('\n') || 'No computers yet',
    );
}

export async function run(core, subject, options) {
    const machines = subject ? machinesNamed(core, subject) : selectMachines(core.store.getState());
    const startedAt = Date.now();
    await core.setForeground(true);
    // Beside an open window, the status may be a whole probe interval old.
    await Promise.all(
        subject ? machines.map(({ id }) => core.commands.refresh({ id })) : [core.commands.probeAll()],
    );
    await untilEach(
        core,
        machines,
        (status, state, id) => status.state !== 'unknown' || selectLastProbeAt(state, id) >= startedAt,
    );

    const state = core.store.getState();
    printStatuses(state, machines, options);
    const down = machines.filter(({ id }) => selectStatus(state, id).state !== 'online');
    if (subject && down.length > 0)
        throw new Failure(`Not online: ${down.map(({ name }) => name).join(', ')}`, EXIT.notUp);
}
