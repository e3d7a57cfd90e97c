import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import path from 'node:path';
import { test } from 'node:test';
import vm from 'node:vm';
import dnsPacket from 'dns-packet';
import { startExpo } from '../../desktop/expo.js';
import { tcp } from '../../desktop/platform/sockets.js';
import { serveSsh } from '../../dev/practice/sshServer.js';
import { systemClock } from '../../utils/systemClock.js';
import { createFakePlatform } from '../fakes/platform.js';
import { readSource, temporaryFolder } from './project.js';

const bundle = path.join(temporaryFolder(), 'core.js');
await startExpo([
    'export:embed',
    ...['--entry-file', 'test/builds/coreEntry.js', '--bundle-output', bundle],
    ...['--platform', 'ios', '--dev', 'false', '--minify', 'false'],
]).finished;

class Utf8Decoder extends TextDecoder {
    constructor(label = 'utf-8', options) {
        if (!/^utf-?8$/i.test(label)) throw new RangeError(`Unknown encoding: ${label}`);
        super(label, options);
    }
}

// In Hermes, a Buffer's `subarray` is a plain Uint8Array.
const AS_ON_A_PHONE = `
    globalThis.global = globalThis.self = globalThis.window = globalThis;
    Object.defineProperty(Uint8Array, Symbol.species, { value: Uint8Array });
`;

/** Runs the bundle with the globals that React Native and Expo give, and none of Node's. The engine is still V8. */
function startPhone() {
    const globals = vm.createContext({
        ...{ setTimeout, clearTimeout, setInterval, clearInterval, setImmediate, queueMicrotask },
        ...{ AbortController, AbortSignal, URL, URLSearchParams, TextEncoder, performance, console },
        TextDecoder: Utf8Decoder,
    });
    vm.runInContext(AS_ON_A_PHONE + readSource(bundle), globals);
    return globals;
}

test('a phone imports a UTF-16 file, with no Buffer and no decoder for it', async (t) => {
    const core = startPhone().rouse.createCore(createFakePlatform());
    t.after(core.stop);
    const base64 = Buffer.from('\ufeffname,mac\nBüro,A1:B2:C3:D4:E5:F6\n', 'utf16le').toString('base64');
    const { problem, entries } = await core.commands.previewImport({ source: { base64 } });
    assert.equal(problem, undefined);
    assert.equal(entries[0].fields.name, 'Büro');
});

test('a phone reads an mDNS answer', async () => {
    const { readMdnsAnswer } = await startPhone().rouse.loadMdns();
    const answers = [{ type: 'A', name: 'nas.local', data: '192.168.1.9' }];
    const clues = readMdnsAnswer(dnsPacket.encode({ type: 'response', answers }), '192.168.1.9');
    assert.match(JSON.stringify(clues), /"nas/);
});

test('a phone runs a command over SSH, once it has WebCrypto and Buffer', async (t) => {
    const account = {
        machine: { sshUser: 'owner', mac: 'A1B2C3D4E5F6' },
        password: 'secret',
        authorizedKeys: [],
    };
    const onCommand = (command, input) => ({ stdout: `${command}: ${input}` });
    const server = net.createServer((socket) => serveSsh(socket, account, { onCommand, log() {} }));
    await once(server.listen(0, '127.0.0.1'), 'listening');
    t.after(() => server.close());

    const phone = startPhone();
    // What react-native-quick-crypto sets, with Node's WebCrypto for its own.
    function prepareCrypto() {
        Object.assign(phone, { crypto, Buffer: phone.rouse.Buffer });
        phone.process.nextTick = setImmediate;
    }
    const result = await phone.rouse.createNet({ tcp, clock: systemClock, prepareCrypto }).sshExec({
        host: '127.0.0.1',
        port: server.address().port,
        user: 'owner',
        password: 'secret',
        checkHostKey() {},
        work: ({ run }) => run('cat', 'héllo'),
    });

    assert.deepEqual({ ...result }, { status: 0, stdout: 'cat: héllo', stderr: '' });
});
