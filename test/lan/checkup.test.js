import assert from 'node:assert/strict';
import { test } from 'node:test';
import { keychain } from '../../desktop/platform/keychain.js';
import { findingsOf } from '../../services/checkup/findings.js';
import { PASSWORD } from '../support/loopback.js';
import { scratchFolder } from '../support/program.js';
import { until } from '../support/until.js';
import { buildLan } from './network/index.js';
import { sh } from './network/shell.js';

const KEYS_ONLY = {
    number: 40,
    isOn: true,
    ssh: { sudo: 'nopasswd', config: ['AuthenticationMethods publickey'] },
};
const KEY_FILE = '/home/owner/.ssh/authorized_keys';

const authorize = (host, text) =>
    host.run(
        `install -d -o owner /home/owner/.ssh; printf %s '${text}' | install -m 600 -o owner /dev/stdin ${KEY_FILE}`,
    );

async function shutDownWithKey(app, host) {
    const id = await app.add(host.machine);
    await app.commands.setKeyLogin({ id, enabled: true });
    assert.equal((await app.commands.powerMachine({ id, action: 'shutdown' })).problem, undefined);
    assert.equal(await until(() => host.seen('ran')[0]), 'shutdown -h now');
}

test('a wrong saved MAC is found with one login and mended, and then the host wakes', async (t) => {
    const { app, host } = await buildLan(t, [
        { number: 40, isOn: true, ports: { 445: 0 }, ssh: { shell: '/bin/tcsh' } },
    ]);
    const id = await app.add({ ...host.machine, mac: '020000000099' }, { sshPassword: PASSWORD });
    assert.equal((await app.commands.checkWakeSetup({ id })).problem, undefined);
    const findings = findingsOf(app.machines()[0], app.memory(id).checkup.facts, app.state().network.local);
    // A virtual cable has no wake modes, and the real ethtool says so.
    assert.deepEqual(
        findings.map(({ result }) => result),
        ['failed', 'failed', 'failed', 'unknown', 'passed', 'passed'],
    );
    assert.deepEqual(
        [
            host
                .seen('sshLog')
                .join()
                .match(/Accepted/g).length,
            host.seen('ran'),
        ],
        [1, []],
    );

    await app.commands.saveMachine({ id, changes: findings[0].changes });
    await host.powerOff();
    await app.setForeground(true);
    await app.commands.wake({ id });
    await until(() => app.status(id).state === 'online');
});

test("a key-only server is shut down with the device's key", async (t) => {
    const { app, host } = await buildLan(t, [KEYS_ONLY]);
    await authorize(host, (await app.commands.readPublicKey()).publicKey);
    await shutDownWithKey(app, host);
});

for (const kind of ['ed25519', 'ecdsa', 'rsa']) {
    test(`a key-only server is shut down with an ${kind} key in a real ssh-agent`, async (t) => {
        const folder = scratchFolder();
        const env = { SSH_AUTH_SOCK: `${folder}/agent` };
        const { app, host } = await buildLan(t, [KEYS_ONLY], { env });
        const publicKey = sh(`cd ${folder}; eval $(ssh-agent -s -a ${env.SSH_AUTH_SOCK}) >/dev/null
            for key in other right; do ssh-keygen -q -t ${kind} -N '' -f $key; ssh-add -q $key; done; cat right.pub`);
        await authorize(host, publicKey);
        await shutDownWithKey(app, host);
    });
}

test('installing the key twice adds one line, and harms none that was there', async (t) => {
    const { app, host } = await buildLan(t, [{ number: 40, isOn: true, ssh: { shell: '/usr/bin/fish' } }]);
    await authorize(host, '# with no newline at the end');
    const id = await app.add(host.machine);
    for (const answers of [{ password: PASSWORD }, {}])
        assert.equal((await app.commands.installKey({ id, answers })).problem, undefined);
    assert.equal(
        await host.run(`cat ${KEY_FILE}`),
        `# with no newline at the end\n${(await app.commands.readPublicKey()).publicKey}\n`,
    );
    assert.equal((await app.commands.powerMachine({ id, action: 'shutdown' })).problem.reason, 'sudo');
});

test('the password lives in the system keychain until its machine is deleted, and without one nowhere', async (t) => {
    const { app, startApp } = await buildLan(t, [{ number: 40 }]);
    const id = await app.add({}, { sshPassword: PASSWORD });
    assert.equal(await keychain.get(`ssh.${id}`), PASSWORD);
    await app.commands.deleteMachine({ id });
    assert.equal(await keychain.get(`ssh.${id}`), null);

    const bare = await startApp({ env: { DBUS_SESSION_BUS_ADDRESS: 'unix:path=/run/none' } });
    const { secretProblem } = await bare.commands.saveMachine({
        id: await bare.add(),
        sshPassword: PASSWORD,
    });
    await until(() => bare.printed.stdout.includes('No system keychain'));
    assert.deepEqual(
        [secretProblem.code, sh(`grep -rl s3cret ${app.folder} ${bare.folder} || true`)],
        ['keychainFailed', ''],
    );
});
