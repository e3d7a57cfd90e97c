import jsonPatch from 'fast-json-patch';
import { WebSocketServer } from 'ws';
import { MAX_IMPORT_BYTES } from '../constants/transfer.js';
import { HEARTBEAT_MS } from './remoteCore.js';

const BATCH_MS = 50;

/** What a window starts with the first command must end with the second when that window goes. */
const ENDED_BY = { showSyncCode: 'hideSyncCode', findComputers: 'cancelFind' };

/** Serves one core to any number of windows. Each gets a copy of the state and can call commands. */
export function createBridge(core) {
    const server = new WebSocketServer({ noServer: true, maxPayload: MAX_IMPORT_BYTES * 7 });
    const visible = new Set();
    const lastCallers = new Map();
    let sentState = core.store.getState();
    let sentAt = 0;
    let scheduled = null;

    const broadcast = (message) => {
        const text = JSON.stringify(message);
        server.clients.forEach((socket) => socket.send(text));
    };

    function sendChanges() {
        clearTimeout(scheduled);
        scheduled = null;
        const state = core.store.getState();
        const patch = server.clients.size > 0 ? jsonPatch.compare(sentState, state) : [];
        sentState = state;
        if (patch.length === 0) return;
        sentAt = performance.now();
        broadcast({ patch });
    }

    function setVisible(socket, isVisible) {
        if (isVisible) visible.add(socket);
        else visible.delete(socket);
        return core.setForeground(visible.size > 0);
    }

    async function answer(socket, { id, command, input, isVisible }) {
        if (Object.hasOwn(ENDED_BY, command)) lastCallers.set(command, socket);
        if (command && !Object.hasOwn(core.commands, command)) throw new Error('No such command');
        const result = await (command ? core.commands[command](input) : setVisible(socket, isVisible));
        // The state goes first, so that a caller sees the effects of its command.
        sendChanges();
        socket.send(JSON.stringify({ id, result }));
    }

    function welcome(socket) {
        socket.send(JSON.stringify({ state: sentState }));
        socket.on('error', () => socket.terminate());
        socket.on('message', async (data) => {
            try {
                await answer(socket, JSON.parse(data));
            } catch {
                socket.close(1008);
            }
        });
        socket.on('close', () => {
            setVisible(socket, false);
            for (const [command, caller] of lastCallers) {
                if (caller === socket && lastCallers.delete(command)) core.commands[ENDED_BY[command]]();
            }
        });
    }

    // A lone change goes at once. A stream of them goes in batches, which leaves a window time to draw.
    const unsubscribe = core.store.subscribe(() => {
        scheduled ??= setTimeout(sendChanges, Math.max(sentAt + BATCH_MS - performance.now(), 0));
    });
    const heartbeat = setInterval(broadcast, HEARTBEAT_MS, {});

    return {
        accept: (request, socket, head) => server.handleUpgrade(request, socket, head, welcome),
        close() {
            unsubscribe();
            clearInterval(heartbeat);
            server.clients.forEach((socket) => socket.terminate());
        },
    };
}
