import { readFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { createProxyServer } from 'httpxy';
import { PROJECT_ROOT, startExpo } from '../desktop/expo.js';
import { listenOnLoopback } from '../desktop/loopbackServer.js';
import { createDevices } from './devices.js';
import { startPracticeNetwork } from './practice/network.js';
import { ROSTER } from './practice/roster.js';

const PORT = Number(process.env.PORT || 4909);
const DATA_FOLDER = process.env.ROUSE_DEV_DATA_DIR || path.join(PROJECT_ROOT, '.dev-data');
const ENTRY = '/dev/index.bundle?platform=web&dev=true&hot=false&transform.routerRoot=app';

const page = readFileSync(path.join(PROJECT_ROOT, 'public', 'index.html'), 'utf8').replace(
    '</body>',
    `<script src="${ENTRY}" defer></script></body>`,
);

function fail(message) {
    console.error(message);
    process.exit(1);
}

/** Starts Metro on a free loopback port, and gives its address once it has built the entry point. */
async function startMetro() {
    const spare = await listenOnLoopback({});
    spare.close();
    // With CI set, Metro would stop watching for changes.
    const { child, finished } = startExpo(['start', '--localhost', '--port', spare.port], {
        env: { CI: undefined },
    });
    finished.catch((error) => fail(error.message));
    process.on('exit', () => child.kill());

    const address = `http://127.0.0.1:${spare.port}`;
    while (
        !(await fetch(address + ENTRY).then(
            (response) => response.arrayBuffer(),
            () => null,
        ))
    )
        await sleep(250);
    // Not before, where Expo warns of what only a phone build needs.
    child.stderr.pipe(process.stderr);
    return address;
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit(0));

const server = await listenOnLoopback({
    port: PORT,
    async onRequest(request, response) {
        if (!/^\/(?:assets|symbolicate)|^[^?]*\.\w+(?:\?|$)/.test(request.url))
            return response.setHeader('Content-Type', 'text/html').end(page);
        (await metro).web(request, response).catch(() => response.destroy());
    },
    async onUpgrade(request, socket, head) {
        const [route, query] = request.url.split('?');
        if (route !== '/core')
            return (await metro).ws(request, socket, {}, head).catch(() => socket.destroy());
        const bridge = await (await devices).bridgeFor(Object.fromEntries(new URLSearchParams(query)));
        bridge.accept(request, socket, head);
    },
}).catch((error) =>
    fail(error.code === 'EADDRINUSE' ? `Port ${PORT} is taken. Set PORT to another.` : error.message),
);

console.log('Building the screens…');
const devices = startPracticeNetwork(ROSTER).then((practice) => createDevices(DATA_FOLDER, practice));
const metro = startMetro().then((target) => createProxyServer({ target }));
await Promise.all([devices, metro]);

const address = `http://127.0.0.1:${server.port}`;
console.log(`
Rouse is running at ${address}

  TV launcher      ${address}/tv
  Watch            ${address}/watch
  Another device   ${address}/?device=tablet
  An empty device  ${address}/?device=fresh&icloud=none

SSH logins of the practice computers:`);
for (const { machine, password } of ROSTER)
    console.log(`  ${machine.name.padEnd(16)} ${machine.sshUser} / ${password}`);
