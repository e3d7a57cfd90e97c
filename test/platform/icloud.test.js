import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectMachine } from '../../services/machines/slice.js';
import { createDevice } from './device/index.js';
import { addMachine, eventually } from './support.js';

const accountWith = (icloud) => createDevice('iPhone', { icloud }).platform().syncStore.account();

test('a machine saved on the iPhone appears on the Apple TV', async (t) => {
    const { core, icloud } = await createDevice('iPhone').launch(t);
    const tv = await createDevice('Apple TV', { icloud }).launch(t);
    const { id } = await addMachine(t, core);
    await eventually(() => icloud.values[`machine.${id}`]);

    tv.emit('ICloudKeyValues.onChange', { reason: 'server' });

    assert.equal((await eventually(() => selectMachine(tv.core.store.getState(), id))).name, 'Gaming PC');
});

test('removing takes only the keys that are named', async () => {
    const icloud = { values: { 'machine.a': '', 'machine.b': '' } };
    await createDevice('iPhone', { icloud }).platform().syncStore.remove(['a']);
    assert.deepEqual(icloud.values, { 'machine.b': '' });
});

test('all four change reasons get through, until the listener leaves', () => {
    const device = createDevice('iPhone');
    const announce = (reason) => device.events.emit('ICloudKeyValues.onChange', { reason });
    const heard = [];
    const stop = device.platform().syncStore.onChange((reason) => heard.push(reason));
    ['server', 'initial', 'quota', 'account'].forEach(announce);
    stop();
    announce('server');
    assert.deepEqual(heard, ['server', 'initial', 'quota', 'account']);
});

test('the account is signed in, signed out, unnamed while offline, or an error when iCloud is unsure', async () => {
    assert.deepEqual(await accountWith({ status: 'signedIn', token: '_a' }), { signedIn: true, token: '_a' });
    assert.deepEqual(await accountWith({ status: 'signedOut' }), { signedIn: false, token: null });
    assert.deepEqual(await accountWith({ status: 'signedIn' }), { signedIn: true, token: null });
    await assert.rejects(accountWith({ status: 'unknown' }), /didn't say/);
});

test('Android has no sync store', () => {
    for (const kind of ['Android phone', 'Android TV'])
        assert.equal(createDevice(kind).platform().syncStore, null);
});
