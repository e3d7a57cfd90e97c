import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { KINDS, OS_NAMES } from '../../constants/machine.js';
import { SEEDED, startDevice } from '../support/device.js';
import { fixture } from '../support/fixtures.js';
import { macNumber } from '../support/machines.js';

const port = fc.integer({ min: 1, max: 65535 });
const text = fc
    .oneof(
        fc.string({ unit: 'grapheme', maxLength: 6 }),
        fc.string(),
        fc.constantFrom(
            '=1+1',
            "'=1",
            '+1',
            '@a',
            '-',
            '# 1',
            '007',
            'a,"b";c',
            'name',
            'AA:BB:CC:DD:EE:01',
            '="x"',
        ),
    )
    .filter((value) => /[^\s\p{Cf}]/u.test(value));
const anyMachine = fc.record({
    name: text,
    kind: fc.constantFrom(...KINDS),
    os: fc.constantFrom(...Object.keys(OS_NAMES)),
    mac: fc.nat(3).map(macNumber),
    host: fc.constantFrom('', '10.0.0.7', '10.0.0.255', 'nas.local', 'auto'),
    broadcastAddr: fc.constantFrom('255.255.255.255', '10.0.1.255'),
    probeMode: fc.constantFrom('auto', 'manual'),
    sshUser: fc.option(text),
    group: fc.option(text, { nil: '' }),
    ...Object.fromEntries(['wolPort', 'probePort', 'streamPort', 'sshPort'].map((field) => [field, port])),
    ...Object.fromEntries(['probeEnabled', 'streamCheck', 'viaVpn'].map((field) => [field, fc.boolean()])),
});

for (const format of ['json', 'csv']) {
    test(`exporting as ${format} and importing is the identity, and importing twice adds nothing`, () =>
        fc.assert(
            fc.asyncProperty(
                fc.uniqueArray(anyMachine, {
                    minLength: 1,
                    maxLength: 4,
                    selector: ({ wolPort }) => wolPort,
                }),
                async (machines) => {
                    const [from, to] = await Promise.all(
                        [1, 2].map(() => startDevice({ isOnScreen: false })),
                    );
                    for (const machine of machines) await from.add(machine);
                    const { file } = await from.commands.exportMachines({ format });
                    const source = { base64: Buffer.from(file.text).toString('base64') };
                    await to.commands.importMachines({ source });

                    const contents = (device) =>
                        device
                            .machines()
                            .map(({ id, createdAt, updatedAt, sortIndex, ...fields }) =>
                                format === 'json' ? { id, ...fields } : fields,
                            );
                    assert.deepEqual(contents(to), contents(from));
                    assert.equal((await to.commands.importMachines({ source })).addedCount, 0);
                },
            ),
            { ...SEEDED, numRuns: 200 },
        ));
}

test('a name that looks like a formula is text in the CSV', async () => {
    const { add, commands } = await startDevice();
    await add({ name: '=1+1' });
    assert.match((await commands.exportMachines({ format: 'csv' })).file.text, /\r\n"'=1\+1",/);
});

test('a preview saves nothing and gives no password away, and accepting puts it in the keychain', async () => {
    const { commands, storage, keychain, machines } = await startDevice({ isOnScreen: false });
    const source = { text: fixture('imports/backup.json') };
    assert.doesNotMatch(JSON.stringify(await commands.previewImport({ source })), /from-the-file/);
    assert.deepEqual([machines(), storage.writeCount], [[], 0]);
    await commands.importMachines({ source });
    assert.deepEqual(keychain.secrets, { [`ssh.${machines()[0].id}`]: 'from-the-file' });
    assert.doesNotMatch(storage.text, /from-the-file/);
});

test('a backup brings back a deleted machine, and its commands only when asked to', async () => {
    const { add, commands, machines } = await startDevice();
    const customCommands = { shutdown: 'halt' };
    const id = await add({ customCommands });
    const source = { text: (await commands.exportMachines({ format: 'json' })).file.text };
    for (const withCommands of [false, true]) {
        await commands.deleteMachine({ id });
        await commands.importMachines({ source, withCommands });
        assert.deepEqual(
            machines().map((machine) => [machine.id, machine.customCommands]),
            [[id, withCommands ? customCommands : {}]],
        );
    }
});
