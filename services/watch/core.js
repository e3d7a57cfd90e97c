import { combineSlices, configureStore } from '@reduxjs/toolkit';
import { subnetOf } from '../../utils/ipv4.js';
import { failWith, ignoreCancelled, sleep, withDeadline } from '../../utils/waiting.js';
import { createNet } from '../net/index.js';
import { sendRounds } from '../wake/rounds.js';
import { WAKE_OUTCOMES, WATCH_TIMING, listRequest, wakeRequest, watchList } from './protocol.js';
import { rowNoted, selectWatch, watchChanged, watchSlice } from './slice.js';

const NOTE_LIFE_MS = 4000;
const NOTES = { [WAKE_OUTCOMES.sent]: 'sent', [WAKE_OUTCOMES.failed]: 'failed' };

/** The core of a watch, which keeps a copy of the phone's list and wakes by the shortest route. */
export function createWatchCore(platform) {
    const { phoneLink, networks, storage, clock, random } = platform;
    const store = configureStore({
        reducer: combineSlices(watchSlice),
        middleware: () => [],
        devTools: false,
    });
    const watch = () => selectWatch(store.getState());
    const timers = new Map();
    let polling = null;

    function later(key, ms, action) {
        clock.clearTimeout(timers.get(key));
        timers.set(
            key,
            clock.setTimeout(() => store.dispatch(action), ms),
        );
    }

    function showList(list) {
        const lifeLeftMs = WATCH_TIMING.statusLifeMs - Math.abs(clock.now() - list.statusAt);
        store.dispatch(watchChanged({ ...watchList(list), isStatusFresh: lifeLeftMs > 0 }));
        later('status', Math.max(lifeLeftMs, 0), watchChanged({ isStatusFresh: false }));
    }

    function takeList(list) {
        if (!Array.isArray(list?.machines)) return;
        showList(list);
        // Only a copy: the phone sends it again.
        storage.write(JSON.stringify(watchList(list))).catch(() => {});
    }

    const askPhone = (request) =>
        withDeadline(phoneLink.request(request), {
            clock,
            ms: WATCH_TIMING.replyDeadlineMs,
            onTimeout: failWith('noReply'),
        });

    const refreshList = () => askPhone(listRequest()).then(takeList, () => {});

    async function sendDirectly(row) {
        const { subnets } = watch();
        return networks.withWifi(async () => {
            const { local } = await networks.read();
            const home = local.filter(
                (network) => subnets.length === 0 || subnets.includes(subnetOf(network)),
            );
            if (home.length > 0)
                await sendRounds(
                    createNet(platform, () => home),
                    clock,
                    row,
                );
            return home.length > 0;
        });
    }

    async function route(row) {
        if (!row.needsPhone && (await sendDirectly(row).catch(() => false))) return 'sent';
        const request = wakeRequest({
            requestId: random.uuid(),
            machineId: row.machineId,
            sentAt: clock.now(),
        });
        const reply = await askPhone(request).catch(() => null);
        return NOTES[reply?.outcome] ?? 'unreachable';
    }

    async function wake({ id: machineId }) {
        const row = watch().machines.find((machine) => machine.machineId === machineId);
        store.dispatch(rowNoted({ machineId, note: 'sending' }));
        clock.clearTimeout(timers.get(machineId));
        const note = row ? await route(row) : 'failed';
        store.dispatch(rowNoted({ machineId, note }));
        later(machineId, NOTE_LIFE_MS, rowNoted({ machineId, note: null }));
        if (note === 'sent') refreshList();
        return { ok: note === 'sent' };
    }

    async function poll(signal) {
        await loaded;
        for (;;) {
            await refreshList();
            await sleep(clock, WATCH_TIMING.listIntervalMs, signal);
        }
    }

    function setForeground(isForeground) {
        polling?.abort();
        polling = new AbortController();
        if (isForeground) poll(polling.signal).catch(ignoreCancelled);
    }

    const loaded = storage
        .read()
        .then((text) => text && watch().statusAt === 0 && showList(JSON.parse(text)))
        .catch(() => {})
        .then(() => void store.dispatch(watchChanged({ isLoaded: true })));
    const stopListening = phoneLink.onList(takeList);

    function stop() {
        polling?.abort();
        timers.forEach((timer) => clock.clearTimeout(timer));
        stopListening();
    }

    return { store, commands: { wake }, loaded, setForeground, stop };
}
