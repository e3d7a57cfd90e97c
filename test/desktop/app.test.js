import assert from 'node:assert/strict';
import { once } from 'node:events';
import { readFileSync, readdirSync } from 'node:fs';
import http from 'node:http';
import { Session } from 'node:inspector';
import path from 'node:path';
import { test } from 'node:test';
import { WebSocket } from 'ws';
import { ensureBundle } from '../../desktop/bundle.js';
import { classifyInterfaces } from '../../desktop/platform/networks.js';
import { startDevice } from '../support/device.js';
import { startDesktop, startProgram } from '../support/program.js';

test("only the app's own page, with the secret, gets through, and a second start leads to the first", async (t) => {
    const { address, folder, stop } = await startDesktop();
    t.after(() => stop());
    const { host, origin, search, port } = address;

    const opens = (query, options) => {
        const socket = new WebSocket(`ws://${host}/core${query}`, options);
        return once(socket, 'open').then(
            () => !socket.close(),
            () => false,
        );
    };
    const rebound = `rebound.example:${port}`;
    const attempts = [
        opens(search, { origin }),
        opens('', { origin }),
        opens('?secret=guess', { origin }),
        opens(search, {}),
        opens(search, { origin: 'http://127.0.0.1:1' }),
        opens(search, { origin: `http://${rebound}`, headers: { host: rebound } }),
    ];
    assert.deepEqual(await Promise.all(attempts), [true, false, false, false, false, false]);
    const [response] = await once(http.get(origin, { headers: { host: rebound } }), 'response');
    assert.equal(response.resume().statusCode, 403);

    const second = await startProgram(['desktop/start.js'], { ROUSE_DATA_DIR: folder }).ended;
    assert.deepEqual([second.status, second.stdout], [0, `Rouse is already running at ${address}\n`]);
});

test('tunnels and container bridges are not local networks, on any system', () => {
    const adapter = (cidr, mac = '02:00:00:00:00:01') => [
        { family: 'IPv4', address: cidr.split('/')[0], cidr, mac },
    ];
    const kindOf = (name, ...more) => {
        const { local, tunnel } = classifyInterfaces({ [name]: adapter('192.168.1.5/24', ...more) });
        return local.length > 0 ? 'local' : tunnel ? 'tunnel' : 'neither';
    };
    for (const name of ['eth0', 'wlp3s0', 'en0', 'br0', 'Wi-Fi', 'vEthernet (External)'])
        assert.equal(kindOf(name), 'local', name);
    for (const name of ['tun0', 'wg0', 'utun4', 'Tailscale', 'OpenVPN TAP-Windows6'])
        assert.equal(kindOf(name), 'tunnel', name);
    for (const name of ['docker0', 'br-3f2a9c1d4e5b', 'virbr0', 'bridge100', 'vEthernet (WSL)'])
        assert.equal(kindOf(name), 'neither', name);
    assert.equal(kindOf('home', '00:00:00:00:00:00'), 'tunnel');
});

test('SSH, import and discovery code is not loaded until it is used', async () => {
    const { add, wake, commands } = await startDevice();
    await wake(await add());
    const loaded = [];
    const session = new Session();
    session.connect();
    session.on('Debugger.scriptParsed', ({ params }) => loaded.push(params.url));
    session.post('Debugger.enable');
    assert.deepEqual(
        loaded.filter((url) =>
            /dev-tunnels|@noble|papaparse|js-yaml|xml-parser|@exodus|dns-packet/.test(url),
        ),
        [],
    );
    await commands.prepareSsh();
    assert.match(loaded.join(), /dev-tunnels-ssh/);
    session.disconnect();
});

test('the web bundle holds no SSH code, and nothing from dev/', async () => {
    const scripts = path.join(await ensureBundle(), '_expo/static/js/web');
    const code = readdirSync(scripts)
        .map((name) => readFileSync(path.join(scripts, name), 'utf8'))
        .join();
    assert.deepEqual(
        ['No computers yet', 'ssh-userauth', 'curve25519', 'practice-'].map((words) => code.includes(words)),
        [true, false, false, false],
    );
});
