import os from 'node:os';

// Preloaded into a real process, so that its only "local network" is loopback and nothing can leave the machine.
os.networkInterfaces = () => ({
    eth0: [
        {
            family: 'IPv4',
            internal: false,
            address: '127.0.0.1',
            cidr: '127.0.0.1/8',
            mac: '02:00:00:00:00:01',
        },
    ],
});
