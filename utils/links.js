import { Problem } from './Problem.js';
import { isIpv4 } from './ipv4.js';

const SCHEME = 'rouse://';
const SYNC_LINK = /rouse:\/\/\/?sync\/?\?(\S+)/i;
const SYNC_LINK_VERSION = 1;

export const wakeLink = (id) => `${SCHEME}wake/${id}`;

export const syncLinkOf = ({ v, at, key }) => `${SCHEME}sync?v=${v}&at=${at}&key=${key}`;

/** `places` are where the device listens, as `{address, port}`. `secret` is 32 hex digits. */
export function syncLink({ places, secret }) {
    const at = places.map(({ address, port }) => `${address}:${port}`).join(',');
    return syncLinkOf({ v: SYNC_LINK_VERSION, at, key: secret });
}

export function readSyncLink(text) {
    const query = new URLSearchParams(SYNC_LINK.exec(text.slice(0, 2000))?.[1] ?? '');
    if (Number(query.get('v')) > SYNC_LINK_VERSION) throw new Problem('nearbyNewerFormat');
    const secret = query.get('key') ?? '';
    const places = (query.get('at') ?? '').split(',').map((place) => {
        const [address, port] = place.split(':');
        return { address, port: Number(port) };
    });
    const isPlace = ({ address, port }) =>
        isIpv4(address) && Number.isInteger(port) && port > 0 && port < 65536;
    if (!/^[0-9a-f]{32}$/i.test(secret) || !places.every(isPlace)) throw new Problem('nearbyBadLink');
    return { places, secret };
}
