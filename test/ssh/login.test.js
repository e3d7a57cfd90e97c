import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startDevice } from '../support/device.js';
import { PASSWORD } from '../support/loopback.js';
import { until } from '../support/until.js';
import { setUp } from './setUp.js';

const staysOn = { answer: () => ({}) };

test('a wrong password is tried once', async (t) => {
    const { power, logins, ran } = await setUp(t, { saved: 'wrong' });
    assert.deepEqual([(await power()).problem.code, logins(), ran()], ['loginRefused', ['password'], []]);
});

test('a prompted password is saved only on request, and only after it has worked', async (t) => {
    const { power, keychain, id } = await setUp(t, { saved: '', ...staysOn });
    assert.equal((await power()).problem.code, 'passwordNeeded');
    await power('shutdown', { password: 'wrong', savePassword: true });
    await power('shutdown', { password: PASSWORD });
    assert.deepEqual(keychain.secrets, {});
    await power('shutdown', { password: PASSWORD, savePassword: true });
    assert.deepEqual(keychain.secrets, { [`ssh.${id}`]: PASSWORD });
});

test('a keychain that cannot be read means that the password is asked for', async (t) => {
    const { power, keychain } = await setUp(t);
    keychain.get = () => Promise.reject(new Error('Locked'));
    assert.equal((await power()).problem.code, 'passwordNeeded');
});

test('a changed host key stops the login before any password, until that very key is trusted', async (t) => {
    const { power, target, logins, memory, id } = await setUp(t, staysOn);
    await power();
    target.setup.hostKeySeed = 'reinstalled';
    const { problem } = await power();
    assert.deepEqual(
        [problem.code, problem.pinned, logins().length],
        ['hostKeyChanged', memory(id).hostKey, 1],
    );

    const trust = { trustedFingerprint: problem.offered.fingerprint };
    target.setup.hostKeySeed = 'yet another';
    assert.equal((await power('shutdown', trust)).problem.code, 'hostKeyChanged');
    target.setup.hostKeySeed = 'reinstalled';
    assert.deepEqual([(await power('shutdown', trust)).ok, memory(id).hostKey], [true, problem.offered]);
});

test('away from home, a first host key needs confirming', async (t) => {
    const { power, networks, status, id, logins } = await setUp(t);
    await until(() => status(id).state === 'online');
    await networks.override({ local: [{ address: '198.51.100.7', prefix: 24 }] });
    const { problem } = await power();
    assert.deepEqual([problem.code, logins()], ['hostKeyUnconfirmed', []]);
    assert.equal((await power('shutdown', { trustedFingerprint: problem.offered.fingerprint })).ok, true);
});

test('when sync changes the host before a key is pinned, the password is asked for again', async (t) => {
    const { power, id, commands, logins, udp, tcp, networks, clock } = await setUp(t);
    await commands.saveMachine({ id, changes: { host: '192.0.2.99' } });
    const other = await startDevice({ udp, tcp, networks, clock, isOnScreen: false });
    const syncBoth = async () => other.commands.syncWithNearby(await commands.showSyncCode());
    await syncBoth();
    await other.commands.saveMachine({ id, changes: { host: '192.0.2.40' } });
    await syncBoth();
    assert.deepEqual([(await power()).problem.reason, logins()], ['hostChanged', []]);
});

test('with its key installed, a password is asked for only when sudo needs one', async (t) => {
    const { power, id, commands, logins, target, keychain, storage } = await setUp(t, { saved: '' });
    await commands.installKey({ id, answers: { password: PASSWORD } });
    target.setup.answer = () => ({ stderr: 'sudo: no password was provided', status: 1 });
    assert.equal((await power()).problem.reason, 'sudo');
    target.setup.answer = () => ({});
    assert.equal((await power()).ok, true);
    assert.deepEqual(
        [logins(), Object.keys(keychain.secrets)],
        [['password', 'publickey', 'publickey'], ['device.sshKey']],
    );
    assert.ok(!storage.text.includes(keychain.secrets['device.sshKey']));
});

test('the password is in no state, action, result, stored text, export or log', async (t) => {
    const { power, store, storage, commands, id } = await setUp(t, staysOn);
    const spies = [
        t.mock.method(store, 'dispatch'),
        ...['log', 'warn', 'error', 'info', 'debug'].map((name) => t.mock.method(console, name)),
    ];
    const seen = [];
    store.subscribe(() => seen.push(store.getState()));
    const answers = { password: PASSWORD, savePassword: true };
    seen.push(
        await commands.saveMachine({ id, sshPassword: PASSWORD }),
        await power('shutdown', { password: `${PASSWORD}!` }),
        await power('shutdown', answers),
        await commands.checkWakeSetup({ id, answers }),
        await commands.exportMachines({ format: 'json' }),
    );
    assert.ok(spies[0].mock.callCount() > 10);
    assert.doesNotMatch(
        JSON.stringify([seen, storage, spies.map(({ mock }) => mock.calls.map((call) => call.arguments))]),
        /s3cret/,
    );
});

test('a password that outlived a reinstall is not sent without its pinned key', async (t) => {
    const { power, keychain, id, logins } = await setUp(t, { saved: '' });
    await keychain.set(`ssh.${id}`, PASSWORD);
    assert.deepEqual([(await power()).problem.code, logins()], ['passwordNeeded', []]);
});

test('after a key login, sudo asks in any language, and a password that it refuses is asked for again', async (t) => {
    const { power, id, commands, target, keychain } = await setUp(t, { saved: '' });
    await commands.installKey({ id, answers: { password: PASSWORD } });
    target.setup.answer = () => ({ stderr: 'sudo: Ein Passwort ist notwendig', status: 1 });
    assert.equal((await power()).problem.reason, 'sudo');
    target.setup.answer = () => ({ stderr: 'sudo: 1 incorrect password attempt', status: 1 });
    const { problem } = await power('shutdown', { password: 'typo', savePassword: true });
    assert.deepEqual([problem.reason, keychain.secrets[`ssh.${id}`]], ['sudoRefused', undefined]);
});

test("a host that is only typed in the editor gets neither the saved password nor the machine's pin", async (t) => {
    const { add, commands, target, memory } = await setUp(t);
    const id = await add({ host: '192.0.2.99' }, { sshPassword: PASSWORD });
    const fetchMac = (answers) => commands.fetchMac({ id, draft: target.setup.machine, answers });
    assert.equal((await fetchMac()).problem.code, 'passwordNeeded');
    assert.deepEqual([(await fetchMac({ password: PASSWORD })).ok, memory(id).hostKey], [true, undefined]);
});
