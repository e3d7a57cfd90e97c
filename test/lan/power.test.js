import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD } from '../support/loopback.js';
import { until } from '../support/until.js';
import { buildLan } from './network/index.js';

const CUT_LINKS = 'pkill -9 -f "^sshd: owner"';

// Every password here holds $ ' " \, a space and é.
const SUCCEEDS = {
    'sudo with a password': {},
    'sudo without one, for shutdown alone': { ssh: { sudo: 'nopasswd' } },
    'root with no sudo': { ssh: { user: 'root' }, without: ['sudo'] },
    'only poweroff': { without: ['shutdown'], runs: 'poweroff' },
    'a fish login': { ssh: { shell: '/usr/bin/fish' }, without: ['shutdown'], runs: 'poweroff' },
    'a csh login': { ssh: { shell: '/bin/tcsh' }, without: ['shutdown'], runs: 'poweroff' },
    FreeBSD: {
        ssh: { config: ['VersionAddendum FreeBSD-2024'] },
        without: ['uname'],
        setup: 'printf "#!/bin/sh\\necho FreeBSD" | install /dev/stdin /usr/bin/uname',
        runs: 'shutdown -p now',
    },
    'keyboard-interactive only, with a banner': {
        ssh: { config: ['PasswordAuthentication no', 'Banner /etc/issue'] },
    },
    'an ed25519 key and Curve25519 only': {
        ssh: { keys: ['ed25519'], config: ['KexAlgorithms curve25519-sha256'] },
    },
    'an RSA key, plain Diffie-Hellman and CTR only': {
        ssh: { keys: ['rsa'], config: ['KexAlgorithms diffie-hellman-group14-sha256', 'Ciphers aes256-ctr'] },
    },
    Dropbear: {
        ssh: { isDropbear: true, user: 'root', keys: ['ed25519'] },
        without: ['sudo', 'shutdown'],
        runs: 'poweroff',
    },
    'a warning on standard error': { afterPowerCommand: 'echo "Failed to set wall message, ignoring" >&2' },
    'a link cut just after the command': { afterPowerCommand: CUT_LINKS },
    'a link that goes dead and never closes': { afterPowerCommand: 'sleep 60' },
};

const FAILS = {
    'not in sudoers': { ssh: { sudo: 'denied' }, code: 'sudoDenied' },
    requiretty: { ssh: { sudo: 'requiretty' }, code: 'sudoNeedsTerminal' },
    'sudo with another password': { ssh: { sudo: 'rootpw' }, code: 'sudoPassword' },
    'a wrong password': { saved: 'wrong', code: 'loginRefused', refusals: 1 },
    'a wrong password, keyboard-interactive': {
        ssh: { config: ['PasswordAuthentication no'] },
        saved: 'wrong',
        code: 'loginRefused',
        refusals: 1,
    },
    'keys only': { ssh: { config: ['AuthenticationMethods publickey'] }, code: 'sshKeysOnly' },
    'a server that accepts and says nothing': { machine: { sshPort: 445 }, code: 'sshSilent' },
    'a closed port': { machine: { sshPort: 2222 }, code: 'sshUnreachable' },
    'a link cut before the command': {
        setup: `printf '#!/bin/sh\\n${CUT_LINKS}' | install /dev/stdin /run/cut; sed -i '1i account required pam_exec.so /run/cut' /etc/pam.d/sshd`,
        code: 'sshDropped',
    },
};

const CIPHER_SOURCES = {
    "Node's ciphers": {},
    'WebCrypto, as on a phone': { NODE_OPTIONS: '--import=data:text/javascript,globalThis.self=globalThis' },
};

for (const [source, env] of Object.entries(CIPHER_SOURCES)) {
    test(`shutting down real servers with ${source}`, { concurrency: 4 }, async (t) => {
        const cases = Object.entries({ ...SUCCEEDS, ...FAILS });
        const descriptions = cases.map(([, each], index) => ({
            number: 10 + index,
            isOn: true,
            ports: { 3389: 0, 445: 0 },
            ssh: {},
            ...each,
        }));
        const { app, hosts } = await buildLan(t, descriptions, { env });
        await app.setForeground(true);

        async function shutDown(
            host,
            { saved = PASSWORD, machine, runs = 'shutdown -h now', code, refusals = 0 },
        ) {
            const id = await app.add({ ...host.machine, ...machine }, { sshPassword: saved });
            await until(() => app.status(id).state === 'online');
            const { since } = app.status(id);
            const { problem } = await app.commands.powerMachine({ id, action: 'shutdown' });
            assert.equal(problem?.code, code, JSON.stringify(problem));
            if (code) assert.deepEqual([app.status(id).since, app.state().power[id]], [since, undefined]);
            else await until(() => app.state().power[id].outcome === 'offline');
            assert.deepEqual(host.seen('ran'), code ? [] : [runs]);
            assert.equal(
                host
                    .seen('sshLog')
                    .join()
                    .match(/Failed password|PAM: Authentication failure/g)?.length ?? 0,
                refusals,
            );
        }

        await Promise.all(
            cases.map(([name, each], index) => t.test(name, () => shutDown(hosts[index], each))),
        );
    });
}

test("a changed host key gets no password, and the fingerprint is OpenSSH's own", async (t) => {
    const { app, host } = await buildLan(t, [{ number: 40, isOn: true, ssh: {}, haltMs: null }]);
    const id = await app.add(host.machine, { sshPassword: PASSWORD });
    await app.commands.powerMachine({ id, action: 'restart' });
    const printed = await host.run(
        "rm /run/key-ecdsa*; ssh-keygen -q -t ecdsa -N '' -f /run/key-ecdsa; ssh-keygen -lf /run/key-ecdsa",
    );
    const { problem } = await app.commands.powerMachine({ id, action: 'shutdown' });
    assert.deepEqual([problem.code, problem.offered.fingerprint], ['hostKeyChanged', printed.split(' ')[1]]);
    assert.deepEqual(
        [
            host.seen('ran'),
            host
                .seen('sshLog')
                .join()
                .match(/password for/g).length,
        ],
        [['shutdown -r now'], 1],
    );
});
