export const MAX_MACHINES = 500;
export const MAX_NAME_LENGTH = 40;
export const MAX_COMMAND_LENGTH = 200;

export const KINDS = ['PC', 'Mac', 'NAS', 'Server'];
export const OS_NAMES = { linux: 'Linux', macos: 'macOS', windows: 'Windows' };
export const OS_OF_KIND = { PC: 'windows', Mac: 'macos', NAS: 'linux', Server: 'linux' };
export const POWER_ACTION_NAMES = {
    shutdown: 'Shut down',
    sleep: 'Sleep',
    restart: 'Restart',
    hibernate: 'Hibernate',
};

export const EVERY_LOCAL_NETWORK = '255.255.255.255';
export const PORTS = { stream: 47989, remoteDesktop: 3389, ssh: 22, fileSharing: 445 };
export const AUTO_PROBE_PORTS = [PORTS.stream, PORTS.remoteDesktop, PORTS.ssh, PORTS.fileSharing];

/** Every field that a user can edit, with the value that it has until they do. */
export const MACHINE_DEFAULTS = {
    name: '',
    kind: 'PC',
    mac: '',
    host: '',
    broadcastAddr: EVERY_LOCAL_NETWORK,
    wolPort: 9,
    probeEnabled: true,
    probeMode: 'auto',
    probePort: null,
    streamCheck: false,
    streamPort: PORTS.stream,
    sshUser: null,
    sshPort: PORTS.ssh,
    os: OS_OF_KIND.PC,
    customCommands: {},
    group: '',
    viaVpn: false,
    helperId: null,
    secureOn: false,
};
