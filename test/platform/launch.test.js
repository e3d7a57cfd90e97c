import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { selectNetwork } from '../../services/network/slice.js';
import { createDevice } from './device/index.js';
import { addMachine, eventually } from './support.js';

const ROOTS = {
    iPhone: './AppRouter.jsx',
    iPad: './AppRouter.jsx',
    'Android phone': './AppRouter.jsx',
    'Apple TV': './app/tv.jsx',
    'Android TV': './app/tv.jsx',
    'Wear OS': './features/watch/WatchList.jsx',
};

for (const [kind, root] of Object.entries(ROOTS)) {
    test(`${kind} starts with the modules that it links, and loads only its own screens`, async (t) => {
        const device = await createDevice(kind).launch(t);
        assert.equal(device.root, root);
        assert.deepEqual(
            [...device.loaded].filter((name) => /\.jsx$|crypto/.test(name)),
            ['./components/mountApp.jsx', root],
        );
    });
}

test("the core follows the app's state, and a permission prompt isn't the background", async (t) => {
    const device = await createDevice('iPhone', { appState: 'background' }).launch(t);
    const isForeground = () => selectNetwork(device.core.store.getState()).foreground;
    const seen = [isForeground()];
    for (const state of ['active', 'inactive', 'background']) {
        device.setAppState(state);
        await nextTurn();
        seen.push(isForeground());
    }
    assert.deepEqual(seen, [false, true, true, false]);
});

test('a link outlives the launch, and is forgotten once the user leaves', async (t) => {
    const device = await createDevice('iPhone', {
        appState: 'inactive',
        launchLink: 'rouse://wake/a',
    }).launch(t);
    ['background', 'active'].forEach(device.setAppState);
    assert.equal(device.launchLink, 'rouse://wake/a');
    ['inactive', 'background'].forEach(device.setAppState);
    assert.equal(device.launchLink, null);
});

test('quick actions link to the four machines woken last, and drop a deleted one', async (t) => {
    const { core, quickActions } = await createDevice('iPhone').launch(t);
    const ids = {};
    for (const name of 'ABCDE') {
        ids[name] = (await addMachine(t, core, name)).id;
        await core.commands.wake({ id: ids[name] });
    }
    const offered = () => quickActions.at(-1).map(({ title, params }) => [title, params.link]);
    const actionsFor = (names) => [...names].map((name) => [`Wake ${name}`, `rouse://wake/${ids[name]}`]);
    assert.deepEqual(offered(), actionsFor('EDCB'));

    await core.commands.deleteMachine({ id: ids.D });
    assert.deepEqual(offered(), actionsFor('ECBA'));

    const count = quickActions.length;
    await core.commands.wake({ id: ids.E });
    assert.equal(quickActions.length, count);
});

test('a wake in the background reaches the quick actions when the app next opens', async (t) => {
    const device = await createDevice('Android phone', { appState: 'background' }).launch(t);
    await device.core.commands.wake({ id: (await addMachine(t, device.core)).id });
    assert.deepEqual(device.quickActions, []);
    device.setAppState('active');
    assert.equal((await eventually(() => device.quickActions[0]))[0].title, 'Wake Gaming PC');
});

test('a phone installs WebCrypto when SSH asks for it, and a TV says that it has no SSH', async () => {
    const phone = createDevice('iPhone');
    await phone.platform().prepareCrypto();
    assert.equal(phone.hasCrypto, true);
    await assert.rejects(createDevice('Apple TV').platform().prepareCrypto(), { code: 'sshUnavailable' });
});

test('Android TV offers the streaming apps that are installed, and opens one', async (t) => {
    const tv = await createDevice('Android TV', { installedApps: ['com.limelight'] }).launch(t);
    const { listStreamingApps, openStreamingApp } = tv.core.commands;
    assert.deepEqual((await listStreamingApps()).apps, [{ appId: 'com.limelight', name: 'Moonlight' }]);
    await openStreamingApp({ appId: 'com.limelight' });
    assert.equal(tv.openedApp, 'com.limelight');
    assert.equal(
        (await openStreamingApp({ appId: 'com.valvesoftware.steamlink' })).problem.code,
        'appWontOpen',
    );
});
