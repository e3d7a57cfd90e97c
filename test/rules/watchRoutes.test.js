import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createPairing } from '../../dev/standIns/pairing.js';
import { createWatchCore } from '../../services/watch/core.js';
import { createFakePlatform } from '../fakes/platform.js';
import { startDevice } from '../support/device.js';
import { computer, startLoopbackHome } from '../support/loopback.js';
import { until } from '../support/until.js';

for (const [route, { isWatchHome, isPhoneHome, isInRange }, expected] of [
    ['sends directly on a local network', { isWatchHome: true }, ['sent', 3]],
    ['else relays through the phone', { isPhoneHome: true, isInRange: true }, ['sent', 3]],
    ['is told when the phone is not at home either', { isInRange: true }, ['unreachable', 0]],
    ['says so when the phone is out of reach', { isPhoneHome: true }, ['unreachable', 0]],
]) {
    test(`with real packets, the watch ${route}`, async (t) => {
        const home = await startLoopbackHome([computer()]);
        const pairing = createPairing();
        const phone = await startDevice({
            ...home.platformParts(),
            watchLink: pairing.watchLink,
            isOnScreen: false,
        });
        const platform = createFakePlatform({ ...home.platformParts(), phoneLink: pairing.phoneLink });
        const watch = createWatchCore(platform);
        t.after(() => {
            pairing.isInRange = false;
            return phone.stop().then(() => [watch, home].forEach((each) => each.stop()));
        });
        const id = await phone.add({ ...computer().machine, host: '' });
        await until(() => watch.store.getState().watch.machines.length > 0);

        if (!isWatchHome) await platform.networks.override({ local: [] });
        if (!isPhoneHome) await phone.networks.override({ local: [] });
        pairing.isInRange = isInRange;
        await watch.commands.wake({ id });
        await until(() => home.packets.length >= expected[1]);
        assert.deepEqual([watch.store.getState().watch.notes[id], home.packets.length], expected);
    });
}
