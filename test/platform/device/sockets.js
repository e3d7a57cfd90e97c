import dgram from 'node:dgram';
import net from 'node:net';

/** How each system words a failure. No code crosses the bridge. */
const WORDS = {
    ios: {
        ECONNREFUSED: 'Connection refused',
        ECONNRESET: 'Connection reset by peer',
        EADDRNOTAVAIL: "Can't assign requested address",
        ENOTFOUND: 'nodename nor servname provided, or not known',
        denied: 'No route to host',
    },
    android: {
        ECONNREFUSED:
            'failed to connect to /127.0.0.1 (port 22) from /127.0.0.1 (port 40000) after 1000ms: ' +
            'isConnected failed: ECONNREFUSED (Connection refused)',
        ECONNRESET: 'Connection reset',
        EADDRNOTAVAIL: 'bind failed: EADDRNOTAVAIL (Cannot assign requested address)',
        ENOTFOUND: 'Unable to resolve host "nas": No address associated with hostname',
        denied: 'sendto failed: EPERM (Operation not permitted)',
    },
};

const LOOPBACK = '127.0.0.1';

/** The native half of react-native-udp. Whatever its address, a datagram goes no further than loopback. */
export function udpSockets(device) {
    const sockets = new Map();
    const failure = (code) =>
        device.os === 'ios' ? WORDS.ios[code] : { key: 'sendError', message: WORDS.android[code] };

    return {
        createSocket(id) {
            const socket = dgram.createSocket('udp4', (bytes, { address, port }) =>
                device.emit(`udp-${id}-data`, { data: bytes.toString('base64'), address, port }),
            );
            sockets.set(id, socket);
        },
        bind(id, port, address, options, done) {
            const socket = sockets.get(id).once('error', ({ code }) => done(failure(code)));
            socket.bind(port, address, () => done(null, { address, port }));
        },
        setBroadcast(id, mayBroadcast, done) {
            Object.assign(sockets.get(id), { mayBroadcast });
            setImmediate(done);
        },
        send(id, base64, port, address, done) {
            const socket = sockets.get(id);
            if (!net.isIP(address)) return void setImmediate(done, failure('ENOTFOUND'));
            if (device.isDenied || (address.endsWith('.255') && !socket.mayBroadcast))
                return void setImmediate(done, failure('denied'));
            socket.send(Buffer.from(base64, 'base64'), port, LOOPBACK, () => done());
        },
        close: (id, done) => void sockets.get(id).close(done),
    };
}

/** The native half of react-native-tcp-socket. A call that would crash Android throws here too. */
export function tcpSockets(device) {
    const sockets = new Map();
    let acceptedId = 0;
    const fail = (id, code) => device.emit('error', { id, error: WORDS[device.os][code] ?? code });
    const endsOf = ({ localAddress, localPort, remoteAddress }) => ({
        localAddress,
        localPort,
        remoteAddress,
    });

    function find(id) {
        if (!sockets.has(id)) throw new Error(`No socket with id ${id}`);
        return sockets.get(id);
    }

    function adopt(id, socket) {
        sockets.set(id, socket);
        return socket
            .on('data', (bytes) => device.emit('data', { id, data: bytes.toString('base64') }))
            .on('error', ({ code }) => fail(id, code))
            .on('end', () => device.emit('end', { id }))
            .on('close', () => device.emit('close', { id }));
    }

    function destroy(id) {
        sockets.get(id)?.destroy();
        sockets.delete(id);
    }

    return {
        connect(id, host, port, { connectTimeout }) {
            const socket = adopt(id, new net.Socket({ allowHalfOpen: true }));
            if (host !== LOOPBACK) return fail(id, 'ENOTFOUND');
            if (device.os === 'ios' && Math.trunc(connectTimeout / 1000) === 0)
                return fail(id, 'Attempt to connect to host timed out');
            socket.connect(port, host, () => {
                device.emit('connect', { id, connection: endsOf(socket) });
                device.onNativeConnect?.();
            });
        },
        listen(id, { host, port }) {
            const server = net.createServer({ allowHalfOpen: true }, (socket) => {
                adopt(--acceptedId, socket);
                device.emit('connection', { id, info: { id: acceptedId, connection: endsOf(socket) } });
            });
            sockets.set(id, server);
            server.listen(port, host, () =>
                device.emit('listening', {
                    id,
                    connection: { localAddress: host, localPort: server.address().port },
                }),
            );
        },
        write(id, base64, msgId) {
            find(id).write(Buffer.from(base64, 'base64'), () => device.emit('written', { id, msgId }));
        },
        close(id) {
            find(id).close();
            sockets.delete(id);
        },
        setNoDelay: (id, isOn) => void find(id).setNoDelay(isOn),
        end: destroy,
        destroy,
    };
}
