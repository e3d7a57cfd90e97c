import assert from 'node:assert/strict';
import { appendFileSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { sh } from './shell.js';

const PROGRAM_FOLDERS = ['/bin', '/sbin', '/usr/bin', '/usr/sbin', '/usr/local/bin', '/usr/local/sbin'];
const POWER_PROGRAMS = ['shutdown', 'poweroff', 'halt', 'reboot', 'systemctl'];

const SUDOERS = {
    password: 'owner ALL=(ALL) ALL',
    nopasswd: 'owner ALL=(root) NOPASSWD: /usr/sbin/shutdown',
    requiretty: 'Defaults requiretty\nowner ALL=(ALL) ALL',
    rootpw: 'Defaults rootpw\nowner ALL=(ALL) ALL',
};

/** Gives this host private system folders, in which the power commands only tell process 1 that they ran. */
export function isolateSystem({ name, without = [], afterPowerCommand = '' }) {
    assert.equal(process.pid, 1, 'A host runs only in namespaces of its own.');
    sh(
        `hostname ${name}; mount -t sysfs none /sys; for d in /run /home /root /var/lib /var/log /var/cache; do mount -t tmpfs -o mode=755 none $d; done`,
    );
    [...new Set(['/etc', ...PROGRAM_FOLDERS].map((folder) => realpathSync(folder)))].forEach(
        (folder, index) =>
            sh(
                `mkdir -p /run/o/${index}/up /run/o/${index}/work; mount -t overlay none -o lowerdir=${folder},upperdir=/run/o/${index}/up,workdir=/run/o/${index}/work ${folder}`,
            ),
    );
    appendFileSync('/etc/hosts', `\n127.0.1.1 ${name}\n`);

    for (const program of [...POWER_PROGRAMS, ...without]) {
        for (const folder of PROGRAM_FOLDERS) rmSync(`${folder}/${program}`, { force: true });
    }
    const standIn = `#!/bin/sh
[ "$(id -u)" = 0 ] || { echo "Must be root." >&2; exit 1; }
echo "\${0##*/} $*" > /run/power; kill -USR2 1
${afterPowerCommand}
`;
    for (const program of POWER_PROGRAMS.filter((each) => !without.includes(each)))
        writeFileSync(`/usr/sbin/${program}`, standIn, { mode: 0o755 });
}

/** Sets up the login, and gives the command that starts the SSH server. */
export function installSsh({
    user,
    password,
    sudo = 'password',
    shell = '/bin/bash',
    keys = ['ecdsa', 'ed25519'],
    config = [],
    isDropbear,
}) {
    sh(`mkdir -p /run/sshd; useradd -m -s ${shell} owner; chpasswd`, `${user}:${password}\n`);
    writeFileSync('/etc/sudoers.d/owner', `${SUDOERS[sudo] ?? ''}\n`, { mode: 0o440 });
    if (isDropbear) {
        sh(keys.map((kind) => `dropbearkey -t ${kind} -f /run/key-${kind} 2>&1`).join('\n'));
        return ['dropbear', '-F', '-E', ...keys.flatMap((kind) => ['-r', `/run/key-${kind}`])];
    }
    sh(keys.map((kind) => `ssh-keygen -q -t ${kind} -N '' -f /run/key-${kind}`).join('\n'));
    const usual = ['UsePAM yes', 'PermitRootLogin yes', ...keys.map((kind) => `HostKey /run/key-${kind}`)];
    writeFileSync('/run/sshd_config', [...config, ...usual, ''].join('\n'));
    return ['/usr/sbin/sshd', '-D', '-e', '-f', '/run/sshd_config'];
}
