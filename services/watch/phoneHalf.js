import { createBatch } from '../../utils/batch.js';
import { observe } from '../../utils/observe.js';
import { selectMachine, selectMachines } from '../machines/slice.js';
import { selectNetworkBlock } from '../network/slice.js';
import { selectIsAwayFrom } from '../status/selectors.js';
import { selectStatus } from '../status/slice.js';
import { REQUEST_TYPES, WAKE_OUTCOMES, WATCH_TIMING, wakeReply, watchList, watchRow } from './protocol.js';

// Messages to a watch may hold about 64 KB.
const MOST_ROWS = 100;
const PUBLISH_DELAY_MS = 500;

/** Answers a watch, and keeps its list current, with or without a screen. */
export function serveWatch({
    platform: { watchLink, clock },
    store,
    events,
    network,
    status,
    wake,
    whenLoaded,
}) {
    const answers = new Map();

    function listIn(state) {
        return watchList({
            machines: selectMachines(state)
                .slice(0, MOST_ROWS)
                .map((machine) => watchRow(machine, selectStatus(state, machine.id).state)),
            subnets: Object.keys(state.memory.subnets),
            statusAt: clock.now(),
        });
    }

    async function relayWake({ machineId, sentAt }) {
        await network.refresh();
        if (!(Math.abs(clock.now() - sentAt) <= WATCH_TIMING.requestLifeMs)) return WAKE_OUTCOMES.late;
        const state = store.getState();
        const machine = selectMachine(state, machineId);
        if (!machine) return WAKE_OUTCOMES.failed;
        if (selectNetworkBlock(state, machine) || selectIsAwayFrom(state, machine)) return WAKE_OUTCOMES.away;
        return wake({ id: machineId }).then(
            () => WAKE_OUTCOMES.sent,
            () => WAKE_OUTCOMES.failed,
        );
    }

    /** A repeated request gets the first one's answer, until it is old enough to be refused as late. */
    function wakeOnce(request) {
        for (const [requestId, { at }] of answers) {
            if (clock.uptime() - at > 2 * WATCH_TIMING.requestLifeMs) answers.delete(requestId);
        }
        if (!answers.has(request.requestId))
            answers.set(request.requestId, { at: clock.uptime(), outcome: relayWake(request) });
        return answers.get(request.requestId).outcome;
    }

    async function answer(request) {
        await whenLoaded();
        if (request.type === REQUEST_TYPES.wake) return wakeReply(await wakeOnce(request));
        return network.whileWatched(() => status.probeAll().then(() => listIn(store.getState())));
    }

    const publishing = createBatch(
        (flush) => clock.setTimeout(flush, PUBLISH_DELAY_MS),
        ({ state }) => watchLink.publish(listIn(state)),
    );
    const publishSoon = () => publishing.add('state', store.getState());
    observe(store, selectMachines, publishSoon);
    // In the background every state is unknown, which is no news to the watch.
    observe(
        store,
        (state) => state.status.byId,
        () => store.getState().network.foreground && publishSoon(),
    );
    events.on('stop', watchLink.onRequest(answer));
}
