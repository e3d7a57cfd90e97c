import net from 'react-native-tcp-socket';
import dgram from 'react-native-udp';
import { tcpOver, udpOver } from '../utils/sockets.js';
import { explain } from './explain.js';

// iOS allows an app 256 open files, and Android spends a thread on each socket.
const SOCKET_LIMIT = 64;

// iOS cuts the timeout down to whole seconds, which would make 800 ms none. The core keeps the real deadline.
const connectOptions = (timeoutMs) => ({ connectTimeout: Math.ceil(timeoutMs / 1000) * 1000 });

export const udp = udpOver(dgram, { explain });

export const tcp = { ...tcpOver(net, { connectOptions, explain }), socketLimit: SOCKET_LIMIT };
