import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD } from '../support/loopback.js';
import { until } from '../support/until.js';
import { setUp } from './setUp.js';

const PIPED = `${PASSWORD}\n`;

for (const [os, action, command, input] of [
    ['linux', 'shutdown', 'sudo -S shutdown -h now', PIPED],
    ['linux', 'sleep', 'sudo -S systemctl suspend', PIPED],
    ['linux', 'restart', 'sudo -S shutdown -r now', PIPED],
    ['linux', 'hibernate', 'sudo -S systemctl hibernate', PIPED],
    ['macos', 'shutdown', 'sudo -S shutdown -h now', PIPED],
    ['macos', 'sleep', 'sudo -S pmset sleepnow', PIPED],
    ['windows', 'shutdown', 'shutdown /s /t 0', ''],
    ['windows', 'restart', 'shutdown /r /t 0', ''],
    ['windows', 'hibernate', 'shutdown /h', ''],
]) {
    test(`${action} on ${os} sends exactly "${command}"`, async (t) => {
        const { power, ran } = await setUp(t, { machine: { os } });
        assert.equal((await power(action)).problem, undefined);
        assert.deepEqual(ran(), [[command, input]]);
    });
}

test('a Mac has no hibernate', async (t) => {
    const { power, logins } = await setUp(t, { machine: { os: 'macos' } });
    assert.deepEqual([(await power('hibernate')).problem.code, logins()], ['actionUnsupported', []]);
});

test('a replaced command gets the password only if it starts with sudo -S', async (t) => {
    const customCommands = { shutdown: 'sudo -S halt -p', restart: 'echo; sudo -S reboot' };
    const { power, ran } = await setUp(t, { machine: { customCommands }, answer: () => ({}) });
    await power('shutdown');
    await power('restart');
    assert.deepEqual(ran(), [
        [customCommands.shutdown, PIPED],
        [customCommands.restart, ''],
    ]);
});

for (const [stderr, status, code] of [
    ['[sudo] password for owner: owner is not in the sudoers file.', 1, 'sudoDenied'],
    ["sudo-rs: I'm sorry owner. I'm afraid I can't do that", 1, 'sudoDenied'],
    ['sudo: 1 incorrect password attempt', 1, 'sudoPassword'],
    ['sudo: sorry, you must have a tty to run sudo', 1, 'sudoNeedsTerminal'],
    ['sudo: shutdown: Befehl nicht gefunden', 1, 'commandNotFound'],
    ['Zugriff verweigert(5)', 5, 'accessDenied'],
    ['Failed to talk to init daemon.', 1, 'commandFailed'],
]) {
    test(`"${stderr}" is a failure named ${code}, and changes no state`, async (t) => {
        const { power, state } = await setUp(t, { answer: () => ({ stderr, status }) });
        const { problem } = await power();
        assert.deepEqual([problem.code, stderr.endsWith(problem.output), state().power], [code, true, {}]);
    });
}

test('remote output is capped, and loses its control characters', async (t) => {
    const { power } = await setUp(t, {
        answer: () => ({ stdout: `\u001b[2J${'x'.repeat(1_500_000)}`, status: 1 }),
    });
    assert.equal((await power()).problem.output, `[2J${'x'.repeat(597)}`);
});

test('a command that hangs can be cancelled', async (t) => {
    const { power, commands, id, ran, state } = await setUp(t, { answer: () => new Promise(() => {}) });
    const result = power();
    await until(() => ran().length > 0);
    await commands.cancelSsh({ id });
    assert.deepEqual([(await result).problem.code, state().ssh, state().power], ['cancelled', {}, {}]);
});

test('after Sleep the machine is left alone until it is refreshed', async (t) => {
    const { power, commands, id, line, status } = await setUp(t, { answer: () => ({}) });
    await power('sleep');
    assert.match(line(id), /^put to sleep \d\d:\d\d$/);
    await commands.refresh({ id });
    assert.equal(status(id).state, 'online');
});

test('a machine that is still online after 60 s is said to be', async (t) => {
    const { power, id, state, clock } = await setUp(t, { answer: () => ({}) });
    clock.setTimeout = (callback, ms) => setTimeout(callback, ms === 60_000 ? 100 : ms);
    await power();
    await until(() => state().power[id].outcome !== 'waiting');
    assert.deepEqual(state().power[id], { action: 'shutdown', outcome: 'stillOnline' });
});

test('a helper that cannot pass a wake on is an error that names the cause', async (t) => {
    const {
        add,
        id: helperId,
        commands,
        target,
        status,
        ran,
    } = await setUp(t, { answer: () => ({ status: 69 }) });
    const id = await add(
        { host: '192.0.2.50', helperId, secureOn: true },
        { secureOnPassword: 'c0ffeec0ffee' },
    );
    const failure = async () => (await commands.wake({ id })).problem.code;
    assert.equal(await failure(), 'helperNoTool');
    assert.deepEqual(
        ran()[0].map((text) => /c0ffee/i.test(text)),
        [false, true],
    );
    target.realPortOf = () => undefined;
    assert.equal(await failure(), 'helperOffline');
    await commands.saveMachine({ id: helperId, sshPassword: '' });
    assert.equal(await failure(), 'helperNoLogin');
    await commands.deleteMachine({ id: helperId });
    assert.equal(await failure(), 'helperGone');
    assert.notEqual(status(id).state, 'waking');
});

test('"Wake all" through one helper is one login', async (t) => {
    const { add, id: helperId, commands, logins, ran } = await setUp(t, { answer: () => ({}) });
    const ids = [await add({ host: '', helperId }), await add({ host: '', helperId })];
    assert.deepEqual(
        [(await commands.wakeAll({ ids })).failures, logins(), ran().length],
        [[], ['password'], 2],
    );
});

test('a password that a command prints is not shown', async (t) => {
    const { power } = await setUp(t, { answer: () => ({ stdout: `read: ${PIPED}`, status: 1 }) });
    assert.equal((await power()).problem.output, 'read:');
});

test("a machine that probes can't see is not said to have gone offline", async (t) => {
    const { power, id, state, status } = await setUp(t, {
        machine: { probeMode: 'manual', probePort: 81 },
        answer: () => ({}),
    });
    await until(() => status(id).state === 'offline');
    await power();
    assert.equal(await until(() => state().power[id].outcome.replace('waiting', '')), 'unwatched');
});
