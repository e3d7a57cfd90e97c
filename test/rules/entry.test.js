import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { readFields } from '../../services/machines/schema.js';
import { formatMac } from '../../utils/mac.js';
import { editMac } from '../../utils/macEntry.js';
import { SEEDED } from '../support/device.js';
import { PC } from '../support/machines.js';

const anyMac = fc.stringMatching(/^[0-9a-fA-F]{12}$/).filter((mac) => !/^(?:0+|f+)$/i.test(mac));
const type = (text) => [...text].reduce((field, key) => editMac(field, field + key).text, '');

test('typing keeps the first twelve hex digits, with no trailing colon', () => {
    assert.equal(type('a1b2c3d4e5f6'), 'A1:B2:C3:D4:E5:F6');
    assert.equal(type('a1:'), 'A1');
    fc.assert(
        fc.property(fc.string(), (keys) => {
            const digits = keys
                .replace(/[^0-9a-f]/gi, '')
                .toUpperCase()
                .slice(0, 12);
            assert.equal(type(keys).replaceAll(':', ''), digits);
            assert.match(type(keys), /^(?:(?:[0-9A-F]{2}:)*[0-9A-F]{1,2})?$/);
        }),
        SEEDED,
    );
});

test('each backspace removes one digit', () => {
    let field = 'A1:B2:C3:D4:E5:F6';
    for (let left = 11; left >= 0; left -= 1) {
        field = editMac(field, field.slice(0, -1)).text;
        assert.equal(field, formatMac('A1B2C3D4E5F6'.slice(0, left)));
    }
});

test('the caret stays with an edit in the middle', () => {
    assert.deepEqual(editMac('A1:B2:C3', 'A1:9B2:C3', 4), { text: 'A1:9B:2C:3', caret: 4 });
    assert.deepEqual(editMac('A1:B2:C3', 'A1:2:C3', 3), { text: 'A1:2C:3', caret: 2 });
    assert.deepEqual(editMac('AA:AA', 'AAA:AA', 1), { text: 'AA:AA:A', caret: 1 });
});

test('a MAC is found in any notation and any surrounding text', () => {
    const join = (size, separator) => (mac) => mac.match(new RegExp(`.{${size}}`, 'g')).join(separator);
    const withoutZeros = (mac) => join(2, ':')(mac).replace(/\b0(?=\w)/g, '');
    const fullWidth = (mac) =>
        join(2, ':')(mac).replace(/./g, (each) => String.fromCharCode(each.charCodeAt(0) + 0xfee0));
    const notation = fc.constantFrom(
        join(2, ':'),
        join(2, '-'),
        join(4, '.'),
        join(12, ''),
        withoutZeros,
        fullWidth,
    );
    const setting = fc.constantFrom(
        '%',
        ' %\n',
        'MAC: %',
        'MAC:%',
        'ether % txqueuelen 1000',
        'link/ether % brd ff:ff:ff:ff:ff:ff',
        '   Physical Address. . . . . . . . . : %',
        '? (192.168.1.20) at % on en0 ifscope [ethernet]',
        'fe80::1:2:3:4:5:6 dev eth0 lladdr % STALE',
    );
    fc.assert(
        fc.property(anyMac, notation, setting, (mac, write, around) => {
            assert.equal(editMac('', around.replace('%', write(mac))).text, formatMac(mac.toUpperCase()));
        }),
        { ...SEEDED, numRuns: 1000 },
    );
});

for (const [pasted, cause] of [
    ['192.168.1.20', /an IP address/],
    ['192.168.001.020', /an IP address/],
    ['192.168.100.200', /an IP address/],
    ['aa:bb:cc:dd:ee:01 aa:bb:cc:dd:ee:02', /more than one/],
    ['01:aa:bb:cc:dd:ee:ff', /too long/],
    ['1:2:3:4:5:6:7', /too long/],
    ['my decaf facade', /no MAC/],
]) {
    test(`pasting "${pasted}" names the cause and changes nothing`, () => {
        const { text, fault } = editMac('C3', pasted);
        assert.match(fault, cause);
        assert.equal(text, 'C3');
    });
}

for (const [field, value, cause] of [
    ['name', ' ', /Enter a name/],
    ['name', 'x'.repeat(41), /at most 40/],
    ['mac', 'A1B2C3', /12 hex digits/],
    ['mac', '000000000000', /All zeros/],
    ['mac', 'ff:ff:ff:ff:ff:ff', /all Fs/],
    ['host', '192.168.1.020', /ambiguous/],
    ['host', '192.168.1.256', /0 to 255/],
    ['host', '192.168.1', /IPv4 address such as/],
    ['host', 'nas.local:5000', /only the address or name: nas\.local$/],
    ['host', 'http://nas', /only the address or name: nas$/],
    ['host', 'fe80::1', /colons/],
    ['broadcastAddr', '$(reboot)', /IPv4 address such as/],
    ['wolPort', '65536', /1 to 65535/],
    ['sshPort', '', /1 to 65535/],
]) {
    test(`${field} "${value}" is refused with its cause`, () => {
        assert.match(readFields({ ...PC, [field]: value }).faults[field], cause);
    });
}

test('name, MAC and host are enough, and the rest has the defaults', () => {
    const { fields } = readFields({
        name: '🎮'.repeat(40),
        kind: 'Mac',
        mac: 'a1-b2-c3-d4-e5-f6',
        host: ' nas.local ',
    });
    const { mac, host, broadcastAddr, wolPort, probeMode, streamPort, sshPort, os } = fields;
    assert.deepEqual(
        [mac, host, broadcastAddr, wolPort, probeMode, streamPort, sshPort, os],
        ['A1B2C3D4E5F6', 'nas.local', '255.255.255.255', 9, 'auto', 47989, 22, 'macos'],
    );
});

test('every fault is reported at once', () => {
    assert.deepEqual(Object.keys(readFields({ probeMode: 'manual' }).faults), ['name', 'mac', 'probePort']);
});
