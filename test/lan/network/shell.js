import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

// These scripts rewire networks and mount over system folders.
assert.match(
    readFileSync('/proc/1/cmdline', 'utf8'),
    /seal\.sh\0--sealed|network\/host\.js\0/,
    'This runs only inside seal.sh.',
);

export const sh = (script, input) => execFileSync('sh', ['-ec', script], { input, encoding: 'utf8' });
