import assert from 'node:assert/strict';
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { matchesOf, readSource, sourcesIn, temporaryFolder } from './project.js';
import { unparsedLines } from './syntax.js';

const own = ['modules', 'targets'].flatMap((folder) => sourcesIn(folder, /\.(swift|kt)$/));
const patched = sourcesIn('patches', /\.patch$/).flatMap((patch) =>
    matchesOf(readSource(patch), /^\+\+\+ b\/(.+\.(?:swift|kt|java))$/gm),
);

for (const file of [...own, ...patched])
    test(`${file} parses`, async () => assert.deepEqual(await unparsedLines(file), []));

test('a missing bracket is found in each language', async () => {
    const folder = temporaryFolder();
    for (const name of ['Broken.swift', 'Broken.kt', 'Broken.java']) {
        writeFileSync(path.join(folder, name), 'class Broken {\n');
        assert.notDeepEqual(await unparsedLines(path.join(folder, name)), []);
    }
});
