import dgram from 'node:dgram';
import dns from 'node:dns';
import net from 'node:net';
import { tcpOver, udpOver } from '../../utils/sockets.js';

const SOCKET_LIMIT = 2048;

const lookups = new Map();
const lastAddresses = new Map();

async function lookUp(name) {
    try {
        const { address } = await dns.promises.lookup(name, { family: 4 });
        lastAddresses.set(name, address);
        return address;
    } catch (error) {
        lastAddresses.delete(name);
        throw error;
    } finally {
        lookups.delete(name);
    }
}

/**
 * Node runs two lookups at a time, and a dead name holds one for seconds. So each name has one lookup at most,
 * and goes by its last address meanwhile.
 */
async function resolve(name) {
    if (!lookups.has(name)) lookups.set(name, lookUp(name));
    lookups.get(name).catch(() => {});
    return lastAddresses.get(name) ?? lookups.get(name);
}

export const udp = udpOver(dgram);

export const tcp = {
    ...tcpOver(net, { connectOptions: () => ({ family: 4 }) }),
    resolve,
    socketLimit: SOCKET_LIMIT,
};
