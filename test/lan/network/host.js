import { spawn } from 'node:child_process';
import dgram from 'node:dgram';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import net from 'node:net';
import { formatMac } from '../../../utils/mac.js';
import { installSsh, isolateSystem } from './hostSystem.js';
import { sh } from './shell.js';

/** Process 1 of one computer on the test network. It reports events to its parent, and takes `REQUESTS` from it. */

const spec = JSON.parse(process.argv[2]);
const report = (event) => process.send({ at: performance.timeOrigin + performance.now(), ...event });
const magic = Buffer.from('FF'.repeat(6) + spec.mac.repeat(16), 'hex');

// While it is off, only the adapter listens: nothing is answered, not even ARP.
const DARK = `table inet dark {
    chain in { type filter hook input priority -10; policy drop; udp dport 9 accept; }
    chain out { type filter hook output priority -10; policy drop; }
}`;
const ARP_IGNORE = '/proc/sys/net/ipv4/conf/all/arp_ignore';

let isOn = true;
let listeners = [];

async function open(port) {
    listeners.push(net.createServer((socket) => socket.on('error', () => {}).resume()).listen(port));
    await once(listeners.at(-1), 'listening');
    report({ opened: port });
}

function powerOff() {
    isOn = false;
    sh(`nft -f -; echo 8 > ${ARP_IGNORE}`, DARK);
    report({ isDark: true });
    listeners.forEach((listener) => listener.close());
    listeners = [];
}

function powerOn() {
    if (isOn) return;
    isOn = true;
    setTimeout(() => sh(`nft delete table inet dark; echo 0 > ${ARP_IGNORE}`), spec.bootMs);
    for (const [port, delayMs] of Object.entries(spec.ports))
        setTimeout(open, spec.bootMs + delayMs, Number(port));
}

async function startSsh() {
    const [program, ...args] = installSsh(spec.ssh);
    const { stderr } = spawn(program, args, { env: { PATH: '/usr/sbin:/usr/bin' } });
    stderr.on('data', (text) => report({ sshLog: String(text) }));
    await once(stderr, 'data');
}

async function start() {
    isolateSystem(spec);
    sh(`ip link set lo up; ip link set eth0 address ${formatMac(spec.mac)}`);
    spec.legs.forEach(([, cidr], index) =>
        sh(`ip address add ${cidr} brd + dev eth${index}; ip link set eth${index} up`),
    );
    if (spec.ssh) await startSsh();
    sh(spec.setup ?? ':');

    dgram
        .createSocket('udp4')
        .bind(9)
        .on('message', (packet, { address }) => {
            report({ packet: packet.toString('hex'), from: address });
            if (packet.includes(magic)) powerOn();
        });
    if (spec.isOn) await Promise.all(Object.keys(spec.ports).map(Number).map(open));
    else powerOff();
}

const REQUESTS = { start, open, powerOn, powerOff, run: sh };

process.on('SIGUSR2', () => {
    report({ ran: readFileSync('/run/power', 'utf8').trim() });
    if (spec.haltMs !== null) setTimeout(powerOff, spec.haltMs);
});
process.on('message', async ({ id, request, argument }) =>
    process.send({ id, reply: await REQUESTS[request](argument) }),
);
report({ isWaiting: true });
