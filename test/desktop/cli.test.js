import assert from 'node:assert/strict';
import dgram from 'node:dgram';
import { once } from 'node:events';
import { existsSync, readdirSync, writeFileSync } from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { test } from 'node:test';
import { fixturePath } from '../support/fixtures.js';
import { asExport, macNumber } from '../support/machines.js';
import { runCli, scratchFolder, startDesktop } from '../support/program.js';

process.env.NODE_OPTIONS = `--import=${new URL('../support/loopbackAsLan.js', import.meta.url)}`;

function fileWith(text) {
    const file = path.join(scratchFolder(), 'list');
    writeFileSync(file, text);
    return file;
}

/** A computer on loopback, whose one port opens at its first packet. */
async function startComputer(t) {
    const [adapter, service] = [dgram.createSocket('udp4'), net.createServer((socket) => socket.destroy())];
    await Promise.all(
        [adapter.bind(0, '127.0.0.1'), service.listen(0, '127.0.0.1')].map((each) => once(each, 'listening')),
    );
    const { port } = service.address();
    service.close();
    const packets = [];
    adapter.on('message', (packet) => packets.push(packet) === 1 && service.listen(port, '127.0.0.1'));
    t.after(() => [adapter, service].forEach((each) => each.close()));
    const reach = { broadcastAddr: '127.0.0.1', wolPort: adapter.address().port };
    return {
        packets,
        reach,
        probing: {
            host: '127.0.0.1',
            probeMode: 'manual',
            probePort: port,
            streamCheck: true,
            streamPort: port,
        },
    };
}

for (const mode of ['alone', 'beside the app']) {
    test(`import, status and wake work ${mode}`, async (t) => {
        const folder = scratchFolder();
        const app = mode !== 'alone' && (await startDesktop({ folder }));
        t.after(() => app && app.stop());
        const { packets, reach, probing } = await startComputer(t);
        const twins = [2, 3].map((number) => ({
            name: 'Twin',
            mac: macNumber(number),
            group: 'Pair',
            ...reach,
        }));
        const cli = (...args) => runCli(folder, ...args);

        assert.match(
            (
                await cli(
                    'import',
                    fileWith(
                        asExport([{ name: 'Gaming PC', mac: macNumber(1), ...reach, ...probing }, ...twins]),
                    ),
                )
            ).stdout,
            /Added 3 computers/,
        );
        if (app) assert.deepEqual(app.names(), ['Gaming PC', 'Twin', 'Twin']);

        const before = await cli('status', 'gaming pc');
        assert.deepEqual([before.status, /^Gaming PC {2}offline since/.test(before.stdout)], [3, true]);

        const woken = await cli('wake', '02:00:00:00:00:01', '--wait', 'stream', '--json');
        assert.deepEqual(
            [woken.status, JSON.parse(woken.stdout)[0].streamReady, packets.length],
            [0, true, 3],
        );
        assert.deepEqual(
            JSON.parse((await cli('status', '--json')).stdout).map(({ state }) => state),
            ['online', 'unknown', 'unknown'],
        );

        const [ambiguous, unknown, unwatchable] = await Promise.all([
            cli('wake', 'Twin'),
            cli('wake', 'gam'),
            cli('wake', 'Pair', '--wait', 'online'),
        ]);
        assert.deepEqual(
            [ambiguous.status, unknown.status, unwatchable.status, packets.length],
            [2, 2, 2, 3],
        );
        assert.match(ambiguous.stderr, /ambiguous.*\n {2}Twin .*:02 .*\n {2}Twin .*:03 /);
        assert.match(unknown.stderr, /Candidates:\n {2}Gaming PC .*\n$/);
        assert.deepEqual([(await cli('wake', 'Pair')).status, packets.length], [0, 9]);
    });
}

test('a dry run prints the machines as JSON and the reasons to standard error, and saves nothing', async () => {
    const folder = path.join(scratchFolder(), 'new');
    const { status, stdout, stderr } = await runCli(
        folder,
        'import',
        fileWith('name,mac\nGood,020000000001\nBad,12'),
        '--dry-run',
        '--json',
    );
    assert.deepEqual(
        [
            status,
            JSON.parse(stdout).map(({ name, mac, wolPort }) => [name, mac, wolPort]),
            existsSync(folder),
        ],
        [0, [['Good', '020000000001', 9]], false],
    );
    assert.match(stderr, /^Row 3 \(Bad\): .*12 hex digits/);
});

test('misuse exits 2, and a failure 1', async () => {
    const folder = scratchFolder();
    const runs = [
        ['--help'],
        [],
        ['wake'],
        ['wake', 'x', '--wait', 'soon'],
        ['status', '--dry-run'],
        ['import', fixturePath('none')],
    ];
    const results = await Promise.all(runs.map((args) => runCli(folder, ...args)));
    assert.deepEqual([results.map(({ status }) => status), readdirSync(folder)], [[0, 2, 2, 2, 2, 1], []]);
});
