import { test as base, expect } from '@playwright/test';
import { pageAddress, startAppServer } from '../../desktop/appServer.js';
import { createBridge } from '../../desktop/bridge.js';
import { startDevice } from '../support/device.js';
import { startLoopbackHome } from '../support/loopback.js';
import { screenOf } from '../support/screen.js';

export { expect };

/**
 * `setUp(roster)` starts practice computers. Its `device(parts)` is a core on their network, served as the
 * desktop app serves one, and `open(path)` is a window on that. Any error or warning in a console fails the test.
 */
export const test = base.extend({
    async setUp({ context }, provide) {
        const endings = [];
        const complaints = [];
        context.on(
            'console',
            (message) => ['error', 'warning'].includes(message.type()) && complaints.push(message.text()),
        );
        context.on('weberror', (error) => complaints.push(error.error().message));

        async function device(home, { listsAll = true, ...parts } = {}) {
            const started = await startDevice({ ...home.platformParts(), isOnScreen: false, ...parts });
            const ids = [];
            for (const { setup } of listsAll ? home.computers : [])
                ids.push(await started.add(setup.machine, { sshPassword: setup.password }));
            const bridge = createBridge(started);
            const server = await startAppServer({ bridge, bundleFolder: process.env.ROUSE_TEST_BUNDLE });
            endings.push(bridge.close, server.close, started.stop);

            async function open(path) {
                const page = await context.newPage();
                const replies = [];
                page.on('websocket', (socket) =>
                    socket.on('framereceived', ({ payload }) => replies.push(payload)),
                );
                await page.goto(pageAddress(server, path));
                return { ...screenOf(page), replies };
            }
            return { ...started, ids, bridge, open };
        }

        await provide(async (...roster) => {
            const home = await startLoopbackHome(roster);
            endings.push(home.stop);
            return { ...home, device: (parts) => device(home, parts) };
        });

        await Promise.all(context.pages().map((page) => page.close()));
        for (const end of endings.reverse()) await end();
        expect(complaints).toEqual([]);
    },

    /** `launch(roster, path)` is the usual case: one device that lists the roster, in one window. ID stands for its first id. */
    async launch({ setUp }, provide) {
        await provide(async (roster = [], path = '/', parts) => {
            const home = await setUp(...roster);
            const device = await home.device(parts);
            const [id] = device.ids;
            return {
                ...(await device.open(path.replace('ID', id))),
                home,
                device,
                id,
                target: home.computers[0],
            };
        });
    },
});
