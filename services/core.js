import mitt from 'mitt';
import { problemOf } from '../utils/Problem.js';
import { createCheckupCommands } from './checkup/index.js';
import { deviceDescribed, deviceSlice } from './device/slice.js';
import { createStreamingAppCommands } from './device/streamingApps.js';
import { createDiscoveryCommands } from './discovery/index.js';
import { discoverySlice } from './discovery/slice.js';
import { createMachineCommands } from './machines/commands.js';
import { createLedger } from './machines/ledger.js';
import { machinesSlice } from './machines/slice.js';
import { memorySlice } from './memory/slice.js';
import { createNearbyCommands } from './nearby/index.js';
import { nearbySlice } from './nearby/slice.js';
import { createNet } from './net/index.js';
import { createNetwork } from './network/index.js';
import { networkSlice, selectNetwork } from './network/slice.js';
import { createPowerCommands } from './power/index.js';
import { powerSlice } from './power/slice.js';
import { createSecrets } from './secrets/index.js';
import { createSettingsCommands } from './settings/commands.js';
import { settingsSlice } from './settings/slice.js';
import { createSsh } from './ssh/index.js';
import { sshSlice } from './ssh/slice.js';
import { createStatus } from './status/index.js';
import { createLimiter } from './status/limiter.js';
import { statusSlice } from './status/slice.js';
import { createStoredState } from './storage/index.js';
import { selectStorage, storageChanged, storageSlice } from './storage/slice.js';
import { createSyncCommands } from './sync/index.js';
import { syncMetaSlice, syncSlice } from './sync/slice.js';
import { createTransferCommands } from './transfer/index.js';
import { createWakeCommands } from './wake/index.js';
import { serveWatch } from './watch/phoneHalf.js';

const SLICES = [
    deviceSlice,
    discoverySlice,
    machinesSlice,
    memorySlice,
    nearbySlice,
    networkSlice,
    powerSlice,
    settingsSlice,
    sshSlice,
    statusSlice,
    storageSlice,
    syncMetaSlice,
    syncSlice,
];

/** A command takes one JSON object and never rejects: it gives `{ok: true, …}` or `{ok: false, problem}`. */
function asCommands(handlers, before) {
    const wrap = (handler) => async (input) => {
        try {
            await before?.();
            return { ok: true, ...(await handler(input ?? {})) };
        } catch (error) {
            return { ok: false, problem: problemOf(error) };
        }
    };
    return Object.fromEntries(Object.entries(handlers).map(([name, handler]) => [name, wrap(handler)]));
}

/**
 * One device's Rouse, with no screen. Screens read `store` and call `commands`. Whoever builds the platform
 * calls `setForeground` and `stop`. docs/architecture.md describes a platform.
 */
export function createCore(platform) {
    const { store, persistence } = createStoredState(SLICES, platform.storage);
    const context = { platform, store, persistence, events: mitt(), whenLoaded: () => loading };
    store.dispatch(
        deviceDescribed({
            hasSshAgent: Boolean(platform.sshAgent),
            commandLine: platform.commandLine ?? null,
        }),
    );

    context.net = createNet(platform, () => selectNetwork(store.getState()).local);
    context.limiter = createLimiter(platform.tcp.socketLimit, platform.clock);
    context.ledger = createLedger(context);
    context.secrets = createSecrets(context);
    context.network = createNetwork(context);
    context.status = createStatus(context);
    context.ssh = createSsh(context);

    const wakeCommands = createWakeCommands(context);
    if (platform.watchLink) serveWatch({ ...context, wake: wakeCommands.wake });

    async function load() {
        await Promise.all([persistence.load(), context.network.refresh()]);
        context.events.emit('loaded');
    }

    function retryLoad() {
        if (selectStorage(store.getState()).phase === 'failed') loading = load();
        return loading;
    }

    const commands = {
        ...asCommands(
            {
                ...createMachineCommands(context),
                ...createSettingsCommands(context),
                ...wakeCommands,
                ...createPowerCommands(context),
                ...createCheckupCommands(context),
                ...createSyncCommands(context),
                ...createNearbyCommands(context),
                ...createDiscoveryCommands(context),
                ...createTransferCommands(context),
                ...createStreamingAppCommands(context),
                ...context.secrets.commands,
                ...context.network.commands,
                ...context.status.commands,
                ...context.ssh.commands,
                dismissRecovery: () => void store.dispatch(storageChanged({ recovery: null })),
            },
            context.whenLoaded,
        ),
        ...asCommands({ retryLoad }),
    };

    let loading = load();

    async function stop() {
        context.network.setForeground(false);
        context.events.emit('stop');
        await persistence.close();
    }

    // A failed load is in the state, where the screens offer Retry.
    return {
        store,
        commands,
        loaded: loading.catch(() => {}),
        setForeground: context.network.setForeground,
        stop,
    };
}
