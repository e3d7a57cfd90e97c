import assert from 'node:assert/strict';
import { test } from 'node:test';
import { neighbourOn } from '../../native/interfaces.js';
import { selectNetwork } from '../../services/network/slice.js';
import { createDevice } from './device/index.js';
import { eventually } from './support.js';

const HOME = { name: 'wlan0', address: '192.168.1.2', prefix: 23 };
const wifi = { ...HOME, kind: 'local' };
const cellular = { name: 'rmnet0', kind: 'other', address: '10.20.30.40', prefix: 28 };
const vpn = { name: 'tun0', kind: 'tunnel', address: '100.64.0.7', prefix: 32 };
const byDefault = (network) => ({ ...network, isDefault: true });

const CASES = [
    [
        'Wi-Fi',
        [byDefault(wifi), byDefault({ ...wifi, address: 'fe80::1', prefix: 64 }), cellular],
        [HOME],
        false,
        null,
    ],
    ['Wi-Fi with no internet', [wifi, byDefault(cellular)], [HOME], false, 'wlan0'],
    ['Wi-Fi under a VPN', [wifi, byDefault(vpn)], [HOME], true, null],
    [
        'Wi-Fi under an IPv6 VPN',
        [wifi, byDefault({ ...vpn, address: 'fd7a::7', prefix: 128 })],
        [HOME],
        true,
        null,
    ],
    ['cellular', [byDefault(cellular)], [], false, null],
    ['cellular under a VPN', [cellular, byDefault(vpn)], [], true, null],
    ['a USB cable', [byDefault(cellular), { ...wifi, address: '169.254.3.4', prefix: 16 }], [], false, null],
    ['Wi-Fi calling', [byDefault(wifi), { ...vpn, address: '192.0.0.6' }], [HOME], false, null],
];

for (const [name, interfaces, local, tunnel, boundTo] of CASES) {
    test(`${name} reads as it should, and Android binds to ${boundTo ?? 'nothing'}`, async () => {
        const [iPhone, android] = ['iPhone', 'Android phone'].map((kind) =>
            createDevice(kind, { interfaces }),
        );
        for (const device of [iPhone, android])
            assert.deepEqual(await device.platform().networks.read(), { local, tunnel, denied: false });
        assert.equal(android.boundTo, boundTo);
    });
}

test('a VPN that comes up undoes the binding to Wi-Fi', async (t) => {
    const device = await createDevice('Android phone', { interfaces: [wifi, byDefault(cellular)] }).launch(t);
    assert.equal(device.boundTo, 'wlan0');
    device.setInterfaces([wifi, cellular, byDefault(vpn)]);
    await eventually(() => selectNetwork(device.core.store.getState()).tunnel);
    assert.equal(device.boundTo, null);
});

test('a permission that is denied, then granted with no notice, is seen both times', async (t) => {
    async function grantOn(kind) {
        const device = await createDevice(kind, { interfaces: [byDefault(wifi)], isDenied: true }).launch(t);
        const isDenied = () => selectNetwork(device.core.store.getState()).denied;
        assert.equal(isDenied(), true);
        device.isDenied = false;
        await eventually(() => !isDenied());
    }
    await Promise.all(['iPhone', 'Android phone'].map(grantOn));
});

test("a neighbour is on the subnet, and is never the device's own address", () => {
    assert.equal(neighbourOn({ address: '192.168.1.2', prefix: 24 }), '192.168.1.3');
    assert.equal(neighbourOn({ address: '10.0.0.200', prefix: 25 }), '10.0.0.130');
});

test('netinfo passes changes on, and makes no request', async (t) => {
    const fetch = t.mock.method(globalThis, 'fetch', () => new Promise(() => {}));
    const device = createDevice('iPhone');
    const listener = t.mock.fn();
    const stop = device.platform().networks.onChange(listener);
    await eventually(() => listener.mock.callCount() > 0);
    const announce = () =>
        device.events.emit('netInfo.networkStatusDidChange', { type: 'wifi', isConnected: true });

    listener.mock.resetCalls();
    announce();
    stop();
    announce();

    assert.equal(listener.mock.callCount(), 1);
    assert.equal(fetch.mock.callCount(), 0);
});
