import assert from 'node:assert/strict';
import { test } from 'node:test';
import { listRequest, wakeRequest } from '../../services/watch/protocol.js';
import { selectWatch } from '../../services/watch/slice.js';
import { WIFI, createDevice } from './device/index.js';
import { addMachine, assertWoken, eventually } from './support.js';

test("an iPhone in the background relays the Apple Watch's wake, and stays awake until it has", async (t) => {
    const phone = await createDevice('iPhone', { appState: 'background' }).launch(t);
    const machine = await addMachine(t, phone.core);
    const begun = t.mock.method(phone.backgroundTasks, 'add');

    const request = wakeRequest({ requestId: 'first', machineId: machine.id, sentAt: Date.now() });
    phone.emit('WatchReceiveMessage', { ...request, id: 'message' });

    assert.deepEqual(await eventually(() => phone.replies.get('message')), { outcome: 'sent' });
    await assertWoken(machine);
    assert.deepEqual([begun.mock.callCount(), phone.backgroundTasks.size], [1, 0]);
});

test('an iPhone publishes its list, and gives it when asked', async (t) => {
    const phone = await createDevice('iPhone').launch(t);
    const { id } = await addMachine(t, phone.core);
    phone.emit('WatchReceiveMessage', { ...listRequest(), id: 'message' });
    for (const look of [() => phone.replies.get('message'), () => phone.watchContext])
        assert.equal((await eventually(() => look()?.machines[0])).machineId, id);
});

test('an iPad has no watch', () => {
    assert.equal(createDevice('iPad').platform().watchLink, null);
});

async function pairedWatch(t, setup) {
    const phone = await createDevice('Android phone', { appState: 'background' }).launch(t);
    const watch = await createDevice('Wear OS', { appState: 'background', paired: phone, ...setup }).launch(
        t,
    );
    phone.paired = watch;
    const machine = await addMachine(t, phone.core);
    await eventually(() => selectWatch(watch.core.store.getState()).machines.length === 1);
    async function wake() {
        await watch.core.commands.wake({ id: machine.id });
        return selectWatch(watch.core.store.getState()).notes[machine.id];
    }
    return { phone, watch, machine, wake };
}

test('a Wear OS watch', { concurrency: true }, (parent) =>
    Promise.all([
        parent.test('turns Wi-Fi on, sends the packets itself, and lets Wi-Fi go', async (t) => {
            const wifiInRange = { ...WIFI, isDefault: false };
            const { watch, machine, wake } = await pairedWatch(t, { interfaces: [], wifiInRange });
            watch.paired = null;
            assert.equal(await wake(), 'sent');
            await assertWoken(machine);
            assert.deepEqual([watch.holdsWifi, watch.boundTo], [false, null]);
        }),

        parent.test('relays through the phone when there is no Wi-Fi', async (t) => {
            const { watch, machine, wake } = await pairedWatch(t, { interfaces: [] });
            assert.equal(await wake(), 'sent');
            await assertWoken(machine);
            assert.equal(watch.holdsWifi, false);
        }),

        parent.test('says so when it has neither', async (t) => {
            const { watch, machine, wake } = await pairedWatch(t, { interfaces: [] });
            watch.paired = null;
            assert.equal(await wake(), 'unreachable');
            assert.deepEqual(machine.packets, []);
        }),
    ]),
);

test("an Android phone fails a request that it can't read, at once", async (t) => {
    const phone = await createDevice('Android phone').launch(t);
    await phone.headlessTasks.get('WearRequest')()({ ticket: 'ticket', request: '{' });
    assert.equal(phone.replies.get('ticket'), null);
});
