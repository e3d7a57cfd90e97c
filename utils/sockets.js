/**
 * A platform's `udp` and `tcp` over modules shaped like Node's `dgram` and `net`, which the React Native
 * socket libraries are too. `explain` gives a library's errors the `code` that Node's have.
 */

const asIs = (value) => value;

export function udpOver(dgram, { explain = asIs } = {}) {
    /** A socket that may broadcast, bound to `address`, or to every interface for null. */
    async function open({ address }) {
        const socket = dgram.createSocket({ type: 'udp4' });
        try {
            await new Promise((resolve, reject) => {
                socket.on('error', reject);
                socket.bind(0, address ?? '0.0.0.0', (error) => (error ? reject(error) : resolve()));
            });
            socket.setBroadcast(true);
        } catch (error) {
            socket.close();
            throw explain(error);
        }
        return {
            send: (bytes, port, to) =>
                new Promise((resolve, reject) => {
                    socket.send(bytes, 0, bytes.length, port, to, (error) =>
                        error ? reject(explain(error)) : resolve(),
                    );
                }),
            onMessage: (listener) => socket.on('message', (bytes, sender) => listener(bytes, sender)),
            close: () => socket.close(),
        };
    }

    return { open };
}

function streamOf(socket, explain) {
    let isWritable = true;
    const closed = new Promise((resolve) => {
        for (const event of ['error', 'end', 'close']) {
            socket.on(event, () => {
                isWritable = false;
                resolve();
            });
        }
    });

    return {
        closed,
        remoteAddress: () => socket.remoteAddress,
        onData: (listener) => socket.on('data', listener),
        write: (bytes) =>
            new Promise((resolve, reject) => {
                const fail = () => reject(new Error('The connection is closed.'));
                if (!isWritable) return fail();
                closed.then(fail);
                socket.write(bytes, undefined, (error) => (error ? reject(explain(error)) : resolve()));
            }),
        destroy() {
            isWritable = false;
            socket.destroy();
        },
    };
}

export function tcpOver(net, { connectOptions, explain = asIs }) {
    /** A stream at once, so that the attempt can be destroyed. Its `opened` settles with the attempt. */
    function connect({ host, port, timeoutMs }) {
        let socket;
        const opened = new Promise((resolve, reject) => {
            socket = net.createConnection({ host, port, ...connectOptions(timeoutMs) }, () => {
                // On a phone this news can cross a `destroy`, and Android crashes on a socket that is gone.
                if (!socket.destroyed) socket.setNoDelay(true);
                resolve();
            });
            socket.on('error', (error) => reject(explain(error)));
        });
        return { ...streamOf(socket, explain), opened };
    }

    /** Listens on a free port of `address`. */
    function listen({ address }, onStream) {
        const server = net.createServer((socket) => onStream(streamOf(socket, explain)));
        // Android crashes when a server is closed twice.
        const close = () => void (server.listening && server.close());
        return new Promise((resolve, reject) => {
            server.on('error', (error) => reject(explain(error)));
            server.listen({ host: address, port: 0 }, () => resolve({ port: server.address().port, close }));
        });
    }

    return { connect, listen };
}
