import assert from 'node:assert/strict';
import { test } from 'node:test';
import v8 from 'node:v8';
import vm from 'node:vm';
import fc from 'fast-check';
import { createICloudAccount } from '../../dev/standIns/icloud.js';
import { HOME } from '../fakes/lan.js';
import { SEEDED, startDevice } from '../support/device.js';
import { addAll, manyMachines } from '../support/machines.js';

v8.setFlagsFromString('--expose-gc');
const collectGarbage = vm.runInNewContext('gc');

const HOUR_MS = 3600_000;
const EVENTS_A_DAY = 48;
const HOST_SCRIPTS = [
    {},
    { open: [22] },
    { open: [3389, 47989] },
    { others: 'refused' },
    { open: [445], others: 'refused' },
];

const EVENTS = [
    ({ lan }, machine, number) => (lan.hosts[machine.host] = HOST_SCRIPTS[number % HOST_SCRIPTS.length]),
    ({ lan }, machine, number) =>
        lan.setNetworks({ local: [[HOME], [HOME], [], [{ address: '10.0.0.2', prefix: 24 }]][number % 4] }),
    ({ clock }, machine, number) => clock.skew((number - 50) * HOUR_MS),
    ({ setForeground }, machine, number) => setForeground(number % 4 > 0),
    ({ wake }, { id }) => wake(id),
    ({ commands }, { id }, number) =>
        commands.saveMachine({ id, changes: { streamCheck: number % 2 === 0 } }),
    ({ commands }) => void commands.refresh(),
];

test('a week of hosts and networks coming and going, with the clock jumping, leaks nothing', async (t) => {
    const device = await startDevice({ syncStore: createICloudAccount().join() });
    const { clock, lan } = device;
    await addAll(
        device,
        manyMachines(4, (number) => ({ host: `192.168.1.${10 + number}` })),
    );
    const picks = fc.sample(fc.noBias(fc.tuple(fc.nat(EVENTS.length - 1), fc.nat(3), fc.nat(100))), {
        ...SEEDED,
        numRuns: 7 * EVENTS_A_DAY,
    });
    const heapByDay = [];
    let probeCount = 0;

    for (const [index, [event, machine, number]] of picks.entries()) {
        await EVENTS[event](device, device.machines()[machine], number);
        await clock.advance((24 * HOUR_MS) / EVENTS_A_DAY);
        assert.ok(
            clock.timerCount() <= 30 && lan.openCount <= 20,
            `${clock.timerCount()} timers, ${lan.openCount} sockets`,
        );
        probeCount += lan.attempts.splice(0).length;
        lan.packets.length = 0;
        if ((index + 1) % EVENTS_A_DAY > 0) continue;
        collectGarbage();
        // The test runner lets go of collected promises only on the next turn.
        await new Promise(setImmediate);
        collectGarbage();
        heapByDay.push(process.memoryUsage().heapUsed);
    }

    await device.stop();
    await clock.advance(5000);
    assert.deepEqual([clock.timerCount(), lan.openCount, probeCount > 100_000], [0, 0, true]);
    // Single readings swing by over a megabyte. A leak raises the lowest of them.
    const growth = Math.min(...heapByDay.slice(-2)) - Math.min(...heapByDay.slice(0, 2));
    t.diagnostic(`Heap by day: ${heapByDay}`);
    assert.ok(growth < 2_000_000, `The heap grew by ${growth} bytes.`);
});
