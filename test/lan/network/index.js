import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Duplex } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { PASSWORD } from '../../support/loopback.js';
import { macNumber } from '../../support/machines.js';
import { startDesktop } from '../../support/program.js';
import { sh } from './shell.js';

const HOST_SCRIPT = fileURLToPath(new URL('host.js', import.meta.url));
const OWN_NAMESPACES = ['--net', '--mount', '--pid', '--uts', '--fork', '--mount-proc', '--kill-child'];
const PIPE_TO_PORT =
    "process.stdin.pipe(net.connect(process.argv[1], '127.0.0.1')).on('error', () => {}).on('close', () => process.exit()).pipe(process.stdout)";

export const HOME_SEGMENT = { eth0: '192.168.77.2/24' };

let cableCount = 0;

/** Just after other namespaces have ended, the kernel has been seen to refuse a free name as taken. */
async function plugIn(segment, adapter, pid, triesLeft = 5) {
    cableCount += 1;
    try {
        sh(`ip link add cable${cableCount} master ${segment} up type veth peer name ${adapter} netns ${pid}`);
    } catch (error) {
        if (triesLeft === 0) throw error;
        sh(`nsenter --net=/proc/${pid}/ns/net ip link delete ${adapter} 2>/dev/null || true`);
        await sleep(1000);
        await plugIn(segment, adapter, pid, triesLeft - 1);
    }
}

async function startHost({ number, ...description }, stops) {
    const ssh = description.ssh && { user: 'owner', password: PASSWORD, ...description.ssh };
    const usual = {
        name: `host${number}`,
        mac: macNumber(number),
        legs: [['eth0', `192.168.77.${number}/24`]],
        ports: {},
        bootMs: 300,
        haltMs: 200,
    };
    const spec = { ...usual, ...description, ssh };
    const child = spawn('unshare', [...OWN_NAMESPACES, process.execPath, HOST_SCRIPT, JSON.stringify(spec)], {
        stdio: ['ignore', 'inherit', 'inherit', 'ipc'],
    });
    const events = [];
    const ended = once(child, 'close');
    stops.push(() => child.kill('SIGKILL') && ended);
    child.on('message', (message) =>
        message.id ? child.emit(message.id, message.reply) : events.push(message),
    );

    const ask = (request) => async (argument) => {
        const id = crypto.randomUUID();
        child.send({ id, request, argument });
        return (
            await Promise.race([once(child, id), ended.then(() => assert.fail(`${spec.name} has died`))])
        )[0];
    };

    await once(child, 'message');
    for (const [index, [segment]] of spec.legs.entries()) await plugIn(segment, `eth${index}`, child.pid);
    await ask('start')();

    const prefix = ['nsenter', `--net=/proc/${child.pid}/ns/net`];
    return {
        ...Object.fromEntries(
            ['open', 'powerOn', 'powerOff', 'run'].map((request) => [request, ask(request)]),
        ),
        events,
        seen: (field) => events.flatMap((event) => event[field] ?? []),
        machine: {
            name: spec.name,
            kind: 'Server',
            mac: spec.mac,
            host: spec.legs[0][1].split('/')[0],
            sshUser: ssh?.user,
        },
        prefix,
        createConnection({ port }) {
            const pipe = spawn(prefix[0], [prefix[1], process.execPath, '-e', PIPE_TO_PORT, port]);
            return Duplex.from({ readable: pipe.stdout, writable: pipe.stdin });
        },
    };
}

/**
 * Builds a network and starts the desktop app on it. `t.after` takes it all down again.
 * `segments` are switches by the name of this device's adapter on each, with its address there or null.
 * Each host has a `number`, and may have `legs`, `isOn`, `ports`, `ssh`, `without` and `setup`.
 */
export async function buildLan(t, descriptions, { segments = HOME_SEGMENT, setup = ':', env } = {}) {
    const stops = [];
    t.after(async () => {
        // Before the hosts end, since the kernel would otherwise remove their cables in its own time.
        const links = JSON.parse(sh('ip -d -j link')).filter(({ linkinfo }) =>
            ['veth', 'bridge'].includes(linkinfo?.info_kind),
        );
        sh(links.map(({ ifname }) => `ip link delete ${ifname}`).join('\n'));
        await Promise.all(stops.map((stop) => stop()));
    });
    const keep = (started) => stops.push(started.stop) && started;

    Object.entries(segments).forEach(([name, cidr], index) => {
        sh(`ip link add ${name} address 02:00:00:00:ff:0${index} up type bridge`);
        if (cidr) sh(`ip address add ${cidr} brd + dev ${name}`);
    });
    sh(setup);
    const hosts = await Promise.all(descriptions.map((description) => startHost(description, stops)));
    const startApp = (options) => startDesktop({ env, ...options }).then(keep);
    return { hosts, host: hosts[0], app: await startApp(), startApp };
}

/** Records all traffic but loopback's. The function that it gives ends that, and gives tcpdump's text. */
export async function capture(t, ...options) {
    const tcpdump = spawn('tcpdump', [
        '-i',
        'any',
        '-nl',
        '--immediate-mode',
        '-B',
        '32768',
        '-s',
        '2000',
        ...options,
        'ip and not net 127.0.0.0/8',
    ]);
    t.after(() => tcpdump.kill());
    let text = '';
    tcpdump.stdout.on('data', (chunk) => (text += chunk));
    while (!/listening on/.test(await once(tcpdump.stderr, 'data')));
    return () => tcpdump.kill() && once(tcpdump, 'close').then(() => text);
}
