import assert from 'node:assert/strict';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { problemSentence } from '../../utils/describeProblem.js';
import { sh } from '../lan/network/shell.js';
import { PC, addAll, manyMachines } from '../support/machines.js';
import { scratchFolder, startDesktop, startProgram } from '../support/program.js';

const storeIn = (folder) => readFileSync(`${folder}/store.json`, 'utf8');

/** A small disk of its own that holds a saved list. */
async function savedFolder(t) {
    const folder = scratchFolder();
    sh(`mount -t tmpfs -o size=256k none ${folder}`);
    t.after(() => sh(`umount -l ${folder}`));
    const app = await startDesktop({ folder });
    await app.add();
    await app.stop();
    return folder;
}

async function reopen(t, folder) {
    const app = await startDesktop({ folder });
    t.after(() => app.stop());
    return app;
}

test('200 kills during saves lose no confirmed save', async () => {
    async function killRepeatedly(killCount) {
        let app = await startDesktop();
        await addAll(app, manyMachines(300));
        const { id } = app.machines()[0];
        let confirmed = 9;
        for (let kill = 0; kill < killCount; kill += 1) {
            const save = async () =>
                (await app.commands.saveMachine({ id, changes: { wolPort: confirmed + 1 } })).ok &&
                ++confirmed;
            assert.ok(await save());
            const killed = sleep(kill % 25).then(() => app.stop('SIGKILL'));
            while (await save());
            await killed;

            app = await startDesktop({ folder: app.folder });
            assert.deepEqual([app.state().storage.recovery, app.machines().length], [null, 300]);
            assert.ok(app.machines()[0].wolPort >= confirmed, `save ${confirmed} was lost`);
        }
        await app.stop();
    }
    await Promise.all([killRepeatedly(100), killRepeatedly(100)]);
});

test('a full disk is named, and the list stays as it was', async (t) => {
    const folder = await savedFolder(t);
    const [app, before] = [await reopen(t, folder), storeIn(folder)];
    sh(`cat /dev/zero > ${folder}/filler 2>/dev/null || true`);
    assert.match(
        problemSentence((await app.commands.saveMachine({ changes: PC })).problem),
        /The disk is full/,
    );
    assert.equal(storeIn(folder), before);
    rmSync(`${folder}/filler`);
    await app.add();
    assert.equal(JSON.parse(storeIn(folder)).machines.length, 2);
});

test('a read-only folder is named, while running and at start', async (t) => {
    const folder = await savedFolder(t);
    const app = await reopen(t, folder);
    sh(`mount -o remount,ro ${folder}`);
    assert.match(problemSentence((await app.commands.saveMachine({ changes: PC })).problem), /read-only/);
    await app.stop();
    const { status, stderr } = await startProgram(['desktop/start.js'], { ROUSE_DATA_DIR: folder }).ended;
    assert.deepEqual(
        [status, stderr],
        [1, `Can't use ${folder}. The data folder is read-only. Make it writable, then try again.\n`],
    );
});

test('a corrupt store is set aside, and the last good copy opens', async (t) => {
    const folder = await savedFolder(t);
    writeFileSync(`${folder}/store.json`, '{"format":"rouse-st');
    const app = await reopen(t, folder);
    assert.deepEqual(
        [app.names(), readFileSync(app.state().storage.recovery.keptAt[0], 'utf8')],
        [['Gaming PC'], '{"format":"rouse-st'],
    );
    assert.match(app.printed.stderr, /Your list was restored/);
});

test('a store from a newer version is named and left alone', async (t) => {
    const folder = await savedFolder(t);
    const newer = storeIn(folder).replace('"version":1', '"version":2');
    writeFileSync(`${folder}/store.json`, newer);
    const app = await reopen(t, folder);
    await app.commands.saveMachine({ changes: PC });
    assert.match((await app.stop()).stderr, /from a newer Rouse/);
    assert.equal(storeIn(folder), newer);
});

test('a stale lock is named, and exactly one of several starts takes it over', async (t) => {
    const folder = await savedFolder(t);
    await (await reopen(t, folder)).stop('SIGKILL');
    mkdirSync(`${folder}/holder.json.lock`);
    const starts = await Promise.all([1, 2, 3].map(() => reopen(t, folder)));
    assert.deepEqual(
        [new Set(starts.map(({ address }) => address.href)).size, starts[0].names()],
        [1, ['Gaming PC']],
    );
    assert.match(starts.map(({ printed }) => printed.stdout).join(), /didn't quit cleanly/);
});
