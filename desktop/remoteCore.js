import { createNextState } from '@reduxjs/toolkit';
import jsonPatch from 'fast-json-patch';

export const HEARTBEAT_MS = 2000;

const SILENCE_LIMIT_MS = HEARTBEAT_MS * 4;

/**
 * A core that runs in another process, as `{store, commands, loaded, setForeground}`. The store is a read-only
 * copy. `socket` is a WebSocket to that core's bridge, from a page or from Node.
 */
export function createRemoteCore(socket) {
    const listeners = new Set();
    const calls = new Map();
    let callCount = 0;
    let mirrored = null;
    let state = { storage: { phase: 'loading' } };
    let markLoaded;
    const loaded = new Promise((resolve) => (markLoaded = resolve));

    function show(next) {
        if (next === state) return;
        state = next;
        listeners.forEach((listener) => listener());
        if (state.storage?.phase !== 'loading') markLoaded();
    }

    const lossProblem = () => ({ code: mirrored ? 'coreStopped' : 'coreRefused' });
    // Shown as a list that can't be opened, which hides every status that is no longer live.
    const showLoss = () => show({ ...mirrored, storage: { phase: 'lost', loadProblem: lossProblem() } });

    let watchdog = setTimeout(showLoss, SILENCE_LIMIT_MS);

    socket.addEventListener('message', ({ data }) => {
        const message = JSON.parse(data);
        clearTimeout(watchdog);
        watchdog = setTimeout(showLoss, SILENCE_LIMIT_MS);
        if (message.state) mirrored = message.state;
        if (message.patch)
            mirrored = createNextState(mirrored, (draft) => void jsonPatch.applyPatch(draft, message.patch));
        show(mirrored);
        calls.get(message.id)?.(message.result);
        calls.delete(message.id);
    });
    socket.addEventListener('error', () => {});
    socket.addEventListener('close', () => {
        clearTimeout(watchdog);
        showLoss();
        calls.forEach((resolve) => resolve({ ok: false, problem: lossProblem() }));
        calls.clear();
    });

    async function call(message) {
        if (!mirrored) await loaded;
        if (socket.readyState !== socket.OPEN) return { ok: false, problem: lossProblem() };
        callCount += 1;
        socket.send(JSON.stringify({ id: callCount, ...message }));
        return new Promise((resolve) => calls.set(callCount, resolve));
    }

    const store = {
        getState: () => state,
        subscribe(listener) {
            listeners.add(listener);
            return () => listeners.delete(listener);
        },
    };
    const commands = new Proxy(
        {},
        { get: (made, command) => (made[command] ??= (input) => call({ command, input })) },
    );

    return {
        store,
        commands,
        loaded,
        setForeground: (isVisible) => call({ isVisible }),
        stop: async () => socket.close(),
    };
}
