/** Documentation addresses (RFC 5737), which no real computer has. */
export const PRACTICE_NETWORK = { name: 'practice', address: '192.0.2.2', prefix: 24 };

/**
 * The practice computers. `machine` is how Rouse lists one. `ports` says how long after `bootMs` each opens.
 * The server's wake setting doesn't last, which gives "Check wake setup" something to mend.
 */
export const ROSTER = [
    {
        machine: {
            name: 'Gaming PC',
            kind: 'PC',
            os: 'windows',
            mac: '02A1B2C3D420',
            host: '192.0.2.20',
            sshUser: 'gamer',
            streamCheck: true,
        },
        password: 'practice-gaming',
        bootMs: 4000,
        ports: { 3389: 500, 22: 500, 47989: 3000 },
    },
    {
        machine: {
            name: 'NAS',
            kind: 'NAS',
            os: 'linux',
            mac: '02A1B2C3D430',
            host: '192.0.2.30',
            sshUser: 'root',
        },
        password: 'practice-nas',
        isOn: true,
        bootMs: 6000,
        ports: { 445: 500, 22: 500 },
    },
    {
        machine: {
            name: 'Server',
            kind: 'Server',
            os: 'linux',
            mac: '02A1B2C3D440',
            host: '192.0.2.40',
            sshUser: 'owner',
        },
        password: 'practice-server',
        bootMs: 2500,
        ports: { 22: 500 },
        wakeLasts: false,
    },
];
