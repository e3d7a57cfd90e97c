import { createBatch } from '../../utils/batch.js';
import { observe } from '../../utils/observe.js';
import { withDeadline } from '../../utils/waiting.js';
import { selectMachine, selectMachines } from '../machines/slice.js';
import { remembered, selectMemory, selectWakes, wakeTimed } from '../memory/slice.js';
import { selectNetwork } from '../network/slice.js';
import { selectSettings } from '../settings/slice.js';
import { selectIsAwayFrom, selectWhyUnprobed, whyNeverProbed } from './selectors.js';
import { probesNoted, statusesPut, statusesRemoved } from './slice.js';
import { createSshPace, sshTarget } from './sshPace.js';
import { createWatcher } from './watcher.js';

const BOOKKEEPING_DELAY_MS = 250;
const LONGEST_REFRESH_MS = 4000;

/** Keeps one watcher on each machine, and carries what they find into the state. */
export function createStatus({ platform: { clock }, store, events, net, limiter, network }) {
    const sshPace = createSshPace(clock);
    const watchers = new Map();
    const select = (selector, ...args) => selector(store.getState(), ...args);

    const batchOf = (schedule, action) =>
        createBatch(schedule, (byId) => {
            const current = Object.entries(byId).filter(([id]) => watchers.has(id));
            store.dispatch(action(Object.fromEntries(current)));
        });
    const atOnce = (flush) => Promise.resolve().then(flush);
    const shortly = (flush) => clock.setTimeout(flush, BOOKKEEPING_DELAY_MS);
    const statuses = batchOf(atOnce, statusesPut);
    const probeTimes = batchOf(shortly, probesNoted);
    const servingPorts = batchOf(shortly, remembered);

    function watcherFor(id) {
        // Remembered so that, at the next launch, machines that were up don't queue behind those that weren't.
        let servingPort = select(selectMemory, id).servingPort ?? null;
        function rememberPort(port) {
            if (port !== servingPort) servingPorts.add(id, { servingPort: port });
            servingPort = port;
        }
        const surroundings = {
            intervalMs: () => select(selectSettings).probeIntervalSec * 1000,
            timeoutMs: () => select(selectSettings).probeTimeoutMs,
            knownPort: () => servingPort,
            isAway: (machine) => select(selectIsAwayFrom, machine),
        };
        const report = {
            status: (status) => statuses.add(id, status),
            round: () => probeTimes.add(id, clock.now()),
            silence: () => rememberPort(null),
            answer(machine, address, port) {
                rememberPort(port);
                network.learnFromAnswer(machine, address);
            },
            wakeTime(timing) {
                const isOfSeenBoot =
                    'onlineMs' in timing || select(selectWakes, id).some(({ at }) => at === timing.at);
                if (isOfSeenBoot) store.dispatch(wakeTimed({ id, ...timing }));
            },
        };
        return createWatcher({ net, limiter, sshPace, clock }, { surroundings, report });
    }

    function aim(machine) {
        if (!watchers.has(machine.id)) watchers.set(machine.id, watcherFor(machine.id));
        const watcher = watchers.get(machine.id);
        watcher.aim(select(selectWhyUnprobed, machine) ? null : machine);
        return watcher;
    }

    const stopAll = () => watchers.forEach((watcher) => watcher.aim(null));

    function followList() {
        const goneIds = [...watchers.keys()].filter((id) => !select(selectMachine, id));
        for (const id of goneIds) {
            watchers.get(id).aim(null);
            watchers.delete(id);
        }
        if (goneIds.length > 0) store.dispatch(statusesRemoved(goneIds));
        sshPace.forgetIdle();
        select(selectMachines).forEach(aim);
    }

    events.on('loaded', followList);
    // Only once a change has landed, so that its write doesn't queue behind the new machines' first probes.
    events.on('committed', followList);
    observe(store, selectNetwork, (next, previous) => {
        // What was seen from one network says nothing on the next.
        if (next.local !== previous.local) stopAll();
        followList();
    });
    observe(
        store,
        (state) => selectSettings(state).probeIntervalSec,
        () => watchers.forEach((watcher) => watcher.restart()),
    );
    events.on('stop', stopAll);

    function setSleptAt(id, sleptAt) {
        const machine = select(selectMachine, id);
        if (!machine || (select(selectMemory, id).sleptAt ?? null) === sleptAt) return;
        store.dispatch(remembered({ [id]: { sleptAt } }));
        aim(machine);
    }

    function expectBoot(id, options) {
        const machine = select(selectMachine, id);
        setSleptAt(id, null);
        if (machine && !whyNeverProbed(machine)) aim(machine).expectBoot(options);
        statuses.flushNow();
    }

    async function probe(ids) {
        const verdicts = Promise.all(ids.map((id) => watchers.get(id).refresh()));
        await withDeadline(verdicts, { clock, ms: LONGEST_REFRESH_MS });
        statuses.flushNow();
    }

    const probeAll = () => probe([...watchers.keys()]);

    /** The user's refresh of one machine, or with no `id` of all. It probes those put to sleep too. */
    async function refresh({ id }) {
        await network.refresh();
        const ids = [...watchers.keys()].filter((each) => !id || each === id);
        ids.forEach((each) => setSleptAt(each, null));
        await probe(ids);
    }

    /** A login counts against the same limits as a probe of that port. */
    function sshConnected({ host, sshPort }) {
        sshPace.started(sshTarget(host, sshPort));
        sshPace.ended(sshTarget(host, sshPort), { outcome: 'open', address: host });
    }

    return {
        expectBoot,
        expectSilence: (id) => watchers.get(id)?.expectSilence(),
        /** A probe can wake a sleeping computer, so none is sent until the user wakes or refreshes it. */
        letSleep: (id) => setSleptAt(id, clock.now()),
        sshConnected,
        probeAll,
        commands: { refresh, probeAll },
    };
}
