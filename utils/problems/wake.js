const NOT_ALLOWED =
    "The system didn't allow it. Check that Rouse may use the local network, and that no firewall or VPN blocks it.";
const NO_NETWORK = 'This device has no route there. Check its network connection.';
const NO_NAME = "That name doesn't resolve. Check the broadcast address.";

const SEND_CAUSES = {
    EACCES: NOT_ALLOWED,
    EPERM: NOT_ALLOWED,
    EHOSTUNREACH: NOT_ALLOWED,
    ENETUNREACH: NO_NETWORK,
    ENETDOWN: NO_NETWORK,
    EADDRNOTAVAIL: NO_NETWORK,
    ENOTFOUND: NO_NAME,
    EAI_AGAIN: NO_NAME,
};

const COULD_NOT_SEND = "Couldn't send";
const PICK_ANOTHER = 'or pick another computer under "Wake through".';

export const wakeWords = {
    noLocalNetwork: [
        'Not on a local network — wake and status unavailable',
        'Join your home Wi-Fi or Ethernet.',
    ],
    permissionDenied: [
        'Local network access is off',
        'Wake and status need it. On Apple devices, turn Rouse on in Settings › Privacy & Security › Local Network. ' +
            'On Android, allow Nearby devices in Settings › Apps › Rouse › Permissions.',
    ],
    sendFailed: ({ destination, errno, cause }) => [
        COULD_NOT_SEND,
        `No packet left for ${destination}. ${SEND_CAUSES[errno] ?? `The system said: ${cause}`}`,
    ],
    secureOnMissing: [
        COULD_NOT_SEND,
        "This computer needs its SecureOn password, which isn't in this device's keychain. Enter it under Edit.",
    ],
    vpnNeedsHost: [
        COULD_NOT_SEND,
        `A broadcast can't cross a VPN. Add this computer's address, ${PICK_ANOTHER}`,
    ],
    helperGone: [
        COULD_NOT_SEND,
        `The computer that this one wakes through was deleted. Under Edit, choose this device, ${PICK_ANOTHER}`,
    ],
    helperIsWindows: ({ helperName }) => [
        COULD_NOT_SEND,
        `${helperName} is set as Windows, which can't pass a wake on. Correct its OS, ${PICK_ANOTHER}`,
    ],
    helperNoLogin: ({ helperName }) => [
        COULD_NOT_SEND,
        `This device has no login for ${helperName}. Save its SSH user and password under Edit.`,
    ],
    helperOffline: ({ helperName }) => [
        COULD_NOT_SEND,
        `${helperName} is offline or out of reach, so it can't pass the wake on.`,
    ],
    helperNoTool: ({ helperName }) => [
        COULD_NOT_SEND,
        `${helperName} has nothing to send the packet with. Install wakeonlan, python3 or perl on it.`,
    ],
    helperFailed: ({ helperName }, inner) => [
        COULD_NOT_SEND,
        `${helperName} didn't pass the wake on. ${inner} "Check wake setup" on ${helperName} lets you mend its login.`,
    ],
    someNotSent: ({ count, total, name }, inner) => [
        `Couldn't send to ${count} of ${total}`,
        `${name}: ${inner}`,
    ],
    probeRefused: [
        'It is up, but the probe port may be wrong',
        'Its address refuses connections on the ports that Rouse tries. Set a manual probe port that it listens on.',
    ],
    hostUnresolved: ({ host }) => [
        `${host} doesn't resolve`,
        'Some names resolve only while the computer is on. If this one never does, use its IP address.',
    ],
    onlyWifi: [
        'That is its Wi-Fi adapter',
        'It has no wired adapter with a link, and few computers can wake over Wi-Fi.',
    ],
    neverWoke: ["Didn't wake — check that Wake-on-LAN is enabled in firmware and on the adapter", ''],
    noStream: [
        "It is up, but streaming hasn't started",
        'Check that Sunshine starts with the computer. It may be waiting for someone to log in.',
    ],
    appWontOpen: ({ cause }) => ["Couldn't open that app", `The system said: ${cause}`],
    unseen: [
        'No answer from here',
        "This doesn't look like your home network, so the wake may not have reached it.",
    ],
};
