import assert from 'node:assert/strict';
import { test } from 'node:test';
import { selectWhereabouts } from '../../services/network/slice.js';
import { START } from '../fakes/clock.js';
import { HOME } from '../fakes/lan.js';
import { startDevice } from '../support/device.js';
import { HOST, addAll, manyMachines } from '../support/machines.js';

/** A device that has watched one machine for two seconds, with its host scripted as `script`. */
async function watching(script, changes) {
    const device = await startDevice();
    const become = (next) => (device.lan.hosts[HOST] = next);
    become(script);
    const id = await device.add(changes);
    await device.clock.advance(2000);
    return { ...device, id, become, seen: (...fields) => fields.map((field) => device.status(id)[field]) };
}

const RDP = { open: [3389] };

test('a state found at launch is dated "or earlier", with the day once it is not today', async () => {
    const { id, line, clock, commands } = await watching(RDP);
    assert.equal(line(id), 'online since 14:00 or earlier');
    await commands.changeSettings({ probeIntervalSec: 60 });
    await clock.advance(11 * 3600_000);
    assert.equal(line(id), 'online since yesterday 14:00 or earlier');
});

test('the detected port is the first that answers in the order 47989, 3389, 22, 445', async () => {
    for (const [open, expected] of [
        [[3389], 3389],
        [[445, 22], 22],
        [[445, 3389, 47989], 47989],
        [[445], 445],
    ]) {
        assert.deepEqual((await watching({ open })).seen('detectedPort'), [expected]);
    }
});

test('manual mode tries its own port alone', async () => {
    const { lan, seen } = await watching(RDP, { probeMode: 'manual', probePort: 8080 });
    assert.deepEqual(
        [seen('state'), new Set(lan.attempts.map(({ port }) => port))],
        [['offline'], new Set([8080])],
    );
});

test('a first failure is confirmed at once, and offline dates from the first', async () => {
    const { become, clock, seen } = await watching(RDP);
    become({});
    await clock.advance(9500);
    assert.deepEqual(seen('state'), ['online']);
    await clock.advance(600);
    assert.deepEqual(seen('state', 'since', 'sinceOrEarlier'), ['offline', START + 11_000, false]);
});

test('one failure alone changes nothing', async () => {
    const { become, clock, seen } = await watching(RDP);
    become({});
    await clock.advance(8500);
    become(RDP);
    await clock.advance(5000);
    assert.deepEqual(seen('state', 'since'), ['online', START]);
});

test('when the remembered port stops, the others are tried before a failure counts', async () => {
    const { become, clock, seen } = await watching(RDP);
    become({ open: [445] });
    await clock.advance(15_000);
    assert.deepEqual(seen('state', 'since', 'detectedPort'), ['online', START, 445]);
});

test('a waking machine is online within 100 ms of its port opening, and its time is learnt', async () => {
    const { id, wake, become, clock, seen, line } = await watching({});
    await wake(id);
    become({ others: 'refused' });
    await clock.advance(23_750);
    assert.equal(line(id), 'waking · Starting up');
    become(RDP);
    await clock.advance(100);
    assert.deepEqual(seen('state', 'since', 'sinceOrEarlier'), ['online', START + 26_000, false]);

    become({});
    await clock.advance(15_000);
    await wake(id);
    assert.equal(line(id), 'waking · usually 24 s');
});

test("failures don't end waking, and 180 s does", async () => {
    const { id, wake, clock, seen, become } = await watching({});
    await wake(id);
    await clock.advance(179_000);
    assert.deepEqual(seen('state', 'wakeFailure'), ['waking', null]);
    await clock.advance(4000);
    assert.deepEqual(seen('state', 'wakeFailure'), ['offline', 'neverWoke']);
    become(RDP);
    await clock.advance(11_000);
    assert.deepEqual(seen('state', 'wakeFailure'), ['online', null]);
});

test('waking an online machine sends the packets and leaves its state alone', async () => {
    const { id, wake, seen, lan, memory } = await watching(RDP);
    await wake(id);
    assert.deepEqual(
        [lan.packets.length, seen('state', 'since'), memory(id).wakes],
        [3, ['online', START], undefined],
    );
});

test('streaming is waited for at the fast pace, and clears when its port closes', async () => {
    const { id, wake, become, clock, seen, memory } = await watching({}, { streamCheck: true });
    await wake(id);
    become(RDP);
    await clock.advance(4750);
    assert.deepEqual(seen('state', 'awaitingStream', 'streamReady'), ['online', true, false]);
    become({ open: [3389, 47989] });
    await clock.advance(100);
    assert.deepEqual(seen('awaitingStream', 'streamReady'), [false, true]);
    assert.deepEqual(memory(id).wakes, [{ at: START + 2000, onlineMs: 300, streamMs: 5000 }]);
    become(RDP);
    await clock.advance(12_000);
    assert.deepEqual(seen('state', 'streamReady'), ['online', false]);
});

test('a machine that is up and never streams is told from one that never woke', async () => {
    const { id, wake, clock, seen } = await watching(RDP, { streamCheck: true });
    await wake(id);
    await clock.advance(181_000);
    assert.deepEqual(seen('state', 'wakeFailure', 'awaitingStream'), ['online', 'noStream', false]);
});

test('a refusal is a failure that shows that the host is up', async () => {
    assert.deepEqual((await watching({ others: 'refused' })).seen('state', 'symptom'), [
        'offline',
        'refused',
    ]);
});

test('the background makes states unknown and sends nothing, and only a short gap keeps "since"', async () => {
    const { setForeground, clock, seen, lan } = await watching(RDP);
    async function leaveFor(ms) {
        await setForeground(false);
        const attemptCount = lan.attempts.length;
        await clock.advance(ms);
        assert.deepEqual([seen('state', 'since'), lan.attempts.length], [['unknown', null], attemptCount]);
        await setForeground(true);
        await clock.advance(0);
    }
    await leaveFor(59_000);
    assert.deepEqual(seen('state', 'since'), ['online', START]);
    await leaveFor(61_000);
    assert.deepEqual(seen('state', 'since', 'sinceOrEarlier'), ['online', clock.now(), true]);
});

for (const [script, expected] of [
    [RDP, ['online', null]],
    [{}, ['offline', 'neverWoke']],
]) {
    test(`a wake that ran out unwatched is probed before it is judged ${expected[0]}`, async () => {
        const { id, wake, lan, become, clock, seen, memory } = await watching({});
        await wake(id);
        lan.setNetworks({ local: [] });
        await clock.advance(300_000);
        assert.deepEqual(seen('state', 'wakeFailure'), ['unknown', null]);
        become(script);
        lan.setNetworks({ local: [HOME] });
        await clock.advance(3000);
        assert.deepEqual([seen('state', 'wakeFailure'), memory(id).wakes], [expected, undefined]);
    });
}

test('a result from before an edit or a delete is dropped', async () => {
    const { add, commands, clock, status, state } = await startDevice();
    const [edited, deleted] = [await add(), await add()];
    await clock.advance(1500);
    await commands.saveMachine({ id: edited, changes: { host: '192.168.1.21' } });
    await commands.deleteMachine({ id: deleted });
    await clock.advance(1000);
    assert.deepEqual([status(edited).state, state().status.byId[deleted]], ['unknown', undefined]);
});

test('on another subnet, silence means unknown', async () => {
    const { lan, become, clock, seen, state, commands } = await watching(RDP);
    become({});
    lan.setNetworks({ local: [{ address: '10.9.8.7', prefix: 24 }] });
    await clock.advance(30_000);
    assert.deepEqual([seen('state'), selectWhereabouts(state())], [['unknown'], 'away']);
    await commands.markHomeNetwork();
    await clock.advance(15_000);
    assert.deepEqual(seen('state'), ['offline']);
});

test('a machine with probing off is never probed', async () => {
    const { id, wake, lan, line, commands } = await watching(RDP, { probeEnabled: false });
    await wake(id);
    await commands.refresh();
    assert.deepEqual([lan.attempts, line(id)], [[], 'unknown · probing is off']);
});

test('a refresh probes at once', async () => {
    const { become, commands, seen } = await watching({});
    become(RDP);
    await commands.refresh();
    assert.deepEqual(seen('state'), ['online']);
});

test("a round that changes nothing leaves every row's status as it was and writes nothing", async () => {
    const { add, clock, state, storage } = await watching(RDP);
    await add({ host: '192.168.1.21' });
    await clock.advance(5000);
    const [statuses, writeCount] = [state().status.byId, storage.writeCount];
    await clock.advance(60_000);
    assert.equal(state().status.byId, statuses);
    assert.equal(storage.writeCount, writeCount);
});

test('200 offline machines stay within the socket limit, and delay neither an online nor a waking one', async () => {
    let device = await startDevice();
    await addAll(
        device,
        manyMachines(200, (number) => ({ host: `192.168.2.${number}` })),
    );
    device.lan.hosts[HOST] = RDP;
    const id = await device.add();
    await device.clock.advance(60_000);

    device = await device.restart();
    const { clock, lan, status } = device;
    await clock.advance(0);
    assert.equal(status(id).state, 'online');

    await clock.advance(1000);
    lan.mostOpen = 0;
    const last = device.machines()[199];
    await device.wake(last.id);
    await clock.advance(2000);
    lan.hosts[last.host] = RDP;
    await clock.advance(300);
    assert.equal(status(last.id).state, 'online');
    assert.ok(lan.mostOpen <= 64, `${lan.mostOpen} sockets were open at once`);
});

test('a machine that woke and went off before it streamed is plainly offline', async () => {
    const { id, wake, become, clock, seen } = await watching({}, { streamCheck: true });
    await wake(id);
    become(RDP);
    await clock.advance(5000);
    become({});
    await clock.advance(15_000);
    assert.deepEqual(seen('state'), ['offline']);
    await clock.advance(200_000);
    assert.deepEqual(seen('wakeFailure'), [null]);
});

test('a wake of a machine that only still looked online is followed as a wake', async () => {
    const { id, wake, become, clock, seen } = await watching(RDP);
    become({});
    await wake(id);
    await clock.advance(3000);
    assert.deepEqual(seen('state'), ['waking']);
});

test("a slow name lookup doesn't pass for a silent host", async () => {
    const { add, lan, clock, status } = await startDevice();
    lan.hosts[HOST] = RDP;
    lan.tcp.resolve = () => new Promise((resolve) => clock.setTimeout(() => resolve(HOST), 5000));
    const id = await add({ host: 'pc.local' });
    await clock.advance(4900);
    assert.equal(status(id).state, 'unknown');
    await clock.advance(100);
    assert.equal(status(id).state, 'online');
});
