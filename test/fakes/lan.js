export const HOME = { name: 'wifi', address: '192.168.1.5', prefix: 24 };

export const systemError = (code) => Object.assign(new Error(code), { code });

function streamPair(address) {
    let close;
    let isOpen = true;
    const closed = new Promise((resolve) => (close = resolve));
    const ends = [0, 1].map((side) => ({
        closed,
        remoteAddress: () => address,
        onData: (listener) => (ends[side].take = listener),
        async write(bytes) {
            if (!isOpen) throw new Error('The connection is closed.');
            ends[1 - side].take?.(Uint8Array.from(bytes));
        },
        destroy() {
            isOpen = false;
            close();
        },
    }));
    return ends;
}

/**
 * A network in memory, as a platform's `udp`, `tcp` and `networks`. It records packets and connection attempts.
 * `hosts[address]` scripts a host as `{open: [ports], others: 'silent' | 'refused'}`. Any other is silent.
 */
export function createFakeLan(clock) {
    const lan = { hosts: {}, packets: [], attempts: [], openCount: 0, mostOpen: 0, sendFault: () => null };
    const listeners = new Map();
    const receivers = new Map();
    const watchers = new Set();
    let picture = { local: [HOME], tunnel: false, denied: false };
    let nextPort = 40_000;

    function counted() {
        let isOpen = true;
        lan.mostOpen = Math.max(lan.mostOpen, ++lan.openCount);
        return () => {
            lan.openCount -= Number(isOpen);
            isOpen = false;
        };
    }

    async function open({ address }) {
        const ownPort = nextPort++;
        const release = counted();
        return {
            async send(bytes, port, to) {
                const fault = lan.sendFault({ from: address, to });
                if (fault) throw fault;
                lan.packets.push({
                    at: clock.now(),
                    from: address,
                    fromPort: ownPort,
                    to,
                    port,
                    bytes: Buffer.from(bytes),
                });
                receivers.get(port)?.(bytes, { address, port: ownPort });
            },
            onMessage: (listener) => receivers.set(ownPort, listener),
            close: () => release(receivers.delete(ownPort)),
        };
    }

    function connect({ host, port }) {
        const release = counted();
        const [near, far] = streamPair(host);
        const listener = listeners.get(`${host}:${port}`);
        const script = lan.hosts[host] ?? {};
        const outcome = listener || script.open?.includes(port) ? 'open' : (script.others ?? 'silent');
        lan.attempts.push({ at: clock.uptime(), host, port, outcome });
        listener?.(far);
        const opened = new Promise((resolve, reject) => {
            if (outcome === 'open') resolve();
            if (outcome === 'refused') reject(systemError('ECONNREFUSED'));
            if (outcome === 'unresolved') reject(systemError('ENOTFOUND'));
        });
        return {
            ...near,
            opened,
            remoteAddress: () => script.address ?? host,
            destroy: () => release(near.destroy()),
        };
    }

    async function listen({ address }, onStream) {
        const port = nextPort++;
        listeners.set(`${address}:${port}`, onStream);
        lan.hosts[address] ??= { others: 'refused' };
        return { port, close: () => void listeners.delete(`${address}:${port}`) };
    }

    return Object.assign(lan, {
        udp: { open },
        tcp: { connect, listen, socketLimit: 64 },
        networks: {
            read: async () => picture,
            withWifi: (work) => work(),
            onChange(listener) {
                watchers.add(listener);
                return () => watchers.delete(listener);
            },
        },
        listenerCount: () => listeners.size,
        setNetworks(changes) {
            picture = { ...picture, ...changes };
            watchers.forEach((listener) => listener());
        },
    });
}
