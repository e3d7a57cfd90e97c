const NO_NAME = "The host's name doesn't resolve. Check it under Edit.";
const OWN_COMMAND = 'or set your own command under Edit.';

const UNREACHABLE_CAUSES = {
    ECONNREFUSED: 'The computer refused the connection. Turn its SSH server on, or check the port.',
    ENOTFOUND: NO_NAME,
    EAI_AGAIN: NO_NAME,
};

const PASSWORD_REASONS = {
    missing: () => 'This device has no password saved for this computer.',
    sudo: () => 'The key logged in, and sudo wants the password as well.',
    sudoRefused: () => 'The key logged in, but sudo refused that password.',
    keyRefused: () => "The computer doesn't know this device's key.",
    hostChanged: (host) =>
        `Another device changed this computer's address to ${host}. Enter the password only if that is right.`,
};

export const sshWords = {
    sshNotSetUp: ['No SSH login is set', "Enter the computer's host and SSH user first."],
    sshUnavailable: ["A TV can't use SSH", 'Do this from your phone or desktop.'],
    sshBusy: ['Already working on this computer', 'Wait for that to end, then try again.'],
    actionUnsupported: ["This system can't do that", 'Choose another action.'],
    passwordNeeded: ({ reason, host }) => ['Password needed', PASSWORD_REASONS[reason](host)],
    loginRefused: [
        'SSH login refused',
        "Check the user name and password. On Windows it is the account's password, not the PIN.",
    ],
    keyRefused: [
        'SSH login refused',
        "This computer takes only keys, and knows none from this device. Add this device's public key to its authorized_keys file.",
    ],
    sshKeysOnly: [
        'SSH login refused',
        "This computer takes only keys, so the password wasn't sent. Turn on key login for it.",
    ],
    sshExtraPrompt: [
        'SSH login refused',
        'The computer asks for more than a password, such as a code or a new password. Use key login instead.',
    ],
    sshUnreachable: ({ port, errno }) => [
        `Can't reach SSH on port ${port}`,
        UNREACHABLE_CAUSES[errno] ?? 'Check that the computer is on, and that its firewall lets SSH in.',
    ],
    sshSilent: ({ port }) => [
        `Can't reach SSH on port ${port}`,
        'The computer took the connection and then said nothing. It may be overloaded, or this may not be its SSH port.',
    ],
    sshNotSsh: ({ port }) => [
        `Can't reach SSH on port ${port}`,
        'The computer hung up without speaking SSH. Check the port. After failed logins it may also block this device for some minutes.',
    ],
    sshDropped: [
        'The connection was cut',
        'It ended before the command started, so nothing has changed. Try again.',
    ],
    sshNoCommonAlgorithm: [
        'No encryption in common',
        "The computer's SSH server offers none that Rouse can use. Update it, or allow aes256-ctr and hmac-sha2-256.",
    ],
    hostKeyChanged: [
        "This computer's host key has changed",
        'No password was sent. That is expected after a reinstall. Otherwise, another device may be using its address.',
    ],
    hostKeyUnconfirmed: [
        'Is this your computer?',
        "This doesn't look like your home network, and this device hasn't met this host key before. Compare the fingerprint before a password is sent.",
    ],
    commandRefused: [
        'Commands are not allowed',
        "The login worked, but this account can't run commands. It may be limited to file transfer.",
    ],
    commandHung: [
        "The command didn't finish",
        'It was still running after 30 seconds, and the computer is still up. It may be waiting for an answer.',
    ],
    commandCutOff: [
        'The connection was cut',
        "It ended while the command ran, so Rouse can't tell what came of it. Try again.",
    ],
    sudoDenied: [
        'This user may not use sudo for that',
        'Add the user to sudoers, or log in as an administrator.',
    ],
    sudoPassword: [
        'sudo refused the password',
        "sudo wants another password than the login's. Let this user run the command with NOPASSWD.",
    ],
    sudoNeedsTerminal: [
        'sudo needs a terminal',
        'Remove "Defaults requiretty" from sudoers, or turn it off for this user.',
    ],
    commandNotFound: ['Command not found', `Check that the right OS is chosen, ${OWN_COMMAND}`],
    accessDenied: ['This user is not allowed to do that', `Log in as an administrator, ${OWN_COMMAND}`],
    commandFailed: ({ status }) => [
        'The command failed',
        `It ended with status ${status}. Check that the right OS is chosen, ${OWN_COMMAND}`,
    ],
    deviceKeyFailed: [
        "Couldn't get this device's key",
        'The keychain is locked or missing, and Rouse keeps keys nowhere else.',
    ],
    fixOutdated: ['That fix is out of date', 'Check again, then pick it from the new findings.'],
    noAdapterFound: [
        'No network adapter found',
        "The login worked, but the computer didn't list an adapter. Check that the right OS is chosen.",
    ],
};
