import { requireNativeModule } from 'expo';
import { systemClock as clock } from '../utils/systemClock.js';
import { withDeadline } from '../utils/waiting.js';
import { isApple } from './deviceKind.js';
import { classifyInterfaces, neighbourOn, networkToBind } from './interfaces.js';
import { onConnectionChange } from './netInfo.js';

const LocalNetworks = requireNativeModule('LocalNetworks');

const ACCESS_DEADLINE_MS = 500;
const DENIED_RECHECK_MS = 1000;
const WIFI_DEADLINE_MS = 3000;

const listeners = new Set();
let recheck;

function isDenied([network]) {
    if (!network) return false;
    // No iOS call reads the permission, so the system is asked whether it would let a packet out.
    const answer = isApple
        ? LocalNetworks.isPathDenied(neighbourOn(network))
        : LocalNetworks.isPermissionDenied();
    return withDeadline(answer, { clock, ms: ACCESS_DEADLINE_MS, onTimeout: () => false });
}

async function read() {
    const interfaces = await LocalNetworks.list();
    if (!isApple) LocalNetworks.bindTo(networkToBind(interfaces));
    const picture = classifyInterfaces(interfaces);
    const denied = await isDenied(picture.local);

    // Nothing announces that the user has granted the permission.
    clock.clearTimeout(recheck);
    if (denied) recheck = clock.setTimeout(() => listeners.forEach((tell) => tell()), DENIED_RECHECK_MS);
    return { ...picture, denied };
}

function onChange(listener) {
    listeners.add(listener);
    const stopNetInfo = onConnectionChange(listener);
    // netinfo sees only the default connection, so it misses Wi-Fi with no internet and Wi-Fi under a VPN.
    const subscription = LocalNetworks.addListener('onChange', () => listener());
    return () => {
        listeners.delete(listener);
        stopNetInfo();
        subscription.remove();
    };
}

let wifiUsers = 0;

/** Wear OS keeps Wi-Fi off until it is asked for. `work` runs once that is up, or has had its time to be. */
async function withWifi(work) {
    let stopLooking;
    const isUp = new Promise((resolve, reject) => {
        const look = () => read().then(({ local }) => local.length > 0 && resolve(), reject);
        stopLooking = onChange(look);
        look();
    });
    try {
        if (++wifiUsers === 1) LocalNetworks.holdWifi();
        await withDeadline(isUp, { clock, ms: WIFI_DEADLINE_MS });
        return await work();
    } finally {
        stopLooking();
        if (--wifiUsers === 0) {
            LocalNetworks.bindTo(null);
            LocalNetworks.releaseWifi();
        }
    }
}

export const networks = { read, onChange, withWifi };
