import dgram from 'node:dgram';
import dns from 'node:dns';
import net from 'node:net';
import { tcpOver, udpOver } from '../../utils/sockets.js';

const SOCKET_LIMIT = 2048;

const waitingByName = new Map();

// A lookup can't be cancelled and holds one of Node's few threads, so a dead name gets one at a time.
function lookup(name, options, callback) {
    if (waitingByName.has(name)) return void waitingByName.get(name).push(callback);
    waitingByName.set(name, [callback]);
    dns.lookup(name, options, (...result) => {
        const callbacks = waitingByName.get(name);
        waitingByName.delete(name);
        callbacks.forEach((each) => each(...result));
    });
}

export const udp = udpOver(dgram);

export const tcp = {
    ...tcpOver(net, { connectOptions: () => ({ family: 4, lookup }) }),
    socketLimit: SOCKET_LIMIT,
};
