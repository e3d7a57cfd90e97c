import { selectStatusLine } from '../../services/status/line.js';
import { whyNeverProbed } from '../../services/status/selectors.js';
import { selectStatus } from '../../services/status/slice.js';
import { EXIT, Failure, sentenceFor } from './Failure.js';
import { printStatuses, untilEach } from './status.js';

const GOALS = { online: (status) => status.state === 'online', stream: (status) => status.streamReady };
const REDRAW_MS = 250;

/** Redraws one line on a terminal, and prints nothing into a pipe. Gives the function that ends it. */
function showProgress(describe) {
    const { stderr } = process;
    if (!stderr.isTTY) return () => {};
    const draw = (text) =>
        stderr.cursorTo(0) && stderr.write(text.slice(0, (stderr.columns || 80) - 1)) && stderr.clearLine(1);
    const startedAt = performance.now();
    const timer = setInterval(
        () => draw(`${Math.round((performance.now() - startedAt) / 1000)} s  ${describe()}`),
        REDRAW_MS,
    );
    return () => {
        clearInterval(timer);
        draw('');
    };
}

/** Refuses a wait that could never end, before anything is sent. */
export async function prepareToWait(core, machines, { wait }) {
    for (const machine of machines) {
        const refuse = (reason) =>
            new Failure(`Can't wait for ${machine.name}: ${reason}. Nothing was sent.`, EXIT.misuse);
        if (whyNeverProbed(machine))
            throw refuse(machine.host ? 'its probing is off' : 'Rouse has no address for it');
        if (wait === 'stream' && !machine.streamCheck) throw refuse('its streaming check is off');
    }
    await core.setForeground(true);
}

export async function waitFor(core, machines, options) {
    const isThere = GOALS[options.wait];
    const statusOf = ({ id }) => selectStatus(core.store.getState(), id);
    const stragglers = () => machines.filter((machine) => !isThere(statusOf(machine)));
    const progressOf = (machine) =>
        statusOf(machine).awaitingStream
            ? 'waiting for streaming'
            : selectStatusLine(core.store.getState(), machine.id, Date.now());

    // Beside an open window, "online" may be a whole probe interval old.
    await Promise.all(
        machines
            .filter((machine) => isThere(statusOf(machine)))
            .map(({ id }) => core.commands.refresh({ id })),
    );

    const endProgress = showProgress(() =>
        stragglers()
            .map((machine) => `${machine.name}: ${progressOf(machine)}`)
            .join(', '),
    );
    await untilEach(
        core,
        machines,
        (status) => isThere(status) || status.wakeFailure || status.state === 'offline',
    ).finally(endProgress);

    printStatuses(core.store.getState(), machines, options);
    const reasons = stragglers().map(async (machine) => {
        const code = statusOf(machine).wakeFailure;
        return `${machine.name}: ${code ? await sentenceFor({ code }) : progressOf(machine)}`;
    });
    if (reasons.length > 0) throw new Failure((await Promise.all(reasons)).join('\n'), EXIT.notUp);
}
