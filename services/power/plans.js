import { posixScript, takesPassword } from '../../utils/shell.js';

// The `rundll32` form of this call hibernates instead.
const WINDOWS_SLEEP =
    'powershell -NoProfile -Command "Add-Type -AssemblyName System.Windows.Forms; ' +
    `if (-not [System.Windows.Forms.Application]::SetSuspendState('Suspend', 0, 0)) { exit 1 }"`;

const PROGRAMS = {
    linux: {
        shutdown: 'shutdown -h now',
        sleep: 'systemctl suspend',
        restart: 'shutdown -r now',
        hibernate: 'systemctl hibernate',
    },
    macos: { shutdown: 'shutdown -h now', sleep: 'pmset sleepnow', restart: 'shutdown -r now' },
    windows: {
        shutdown: 'shutdown /s /t 0',
        sleep: WINDOWS_SLEEP,
        restart: 'shutdown /r /t 0',
        hibernate: 'shutdown /h',
    },
};

// BusyBox and several NAS systems have no `shutdown`, and FreeBSD's `-h` halts with the power left on.
const SUBSTITUTES = {
    shutdown: [
        'command -v shutdown >/dev/null || set -- poweroff',
        'if [ "$(uname -s)" = FreeBSD ]; then set -- shutdown -p now; fi',
    ],
    restart: ['command -v shutdown >/dev/null || set -- reboot'],
};

const portableCommand = (os, action) =>
    posixScript(
        `set -- ${PROGRAMS[os][action]}`,
        ...(SUBSTITUTES[action] ?? []),
        'if [ "$(id -u)" = 0 ]; then exec "$@" </dev/null; fi',
        'exec sudo -S "$@"',
    );

export const actionsOf = (os) => Object.keys(PROGRAMS[os]);

export const usualCommand = (os, action) => `${os === 'windows' ? '' : 'sudo -S '}${PROGRAMS[os][action]}`;

/**
 * The commands for an action, as `{command, withPassword}`. Each is tried only when the one before it
 * doesn't exist on the machine. `software` is the server's greeting.
 */
export function planOf({ os, sshUser, customCommands }, action, software) {
    const asWritten = (command) => ({ command, withPassword: takesPassword(command) });
    if (customCommands[action]) return [asWritten(customCommands[action])];
    if (os === 'windows') return [asWritten(usualCommand(os, action))];

    const portable = { command: portableCommand(os, action), withPassword: sshUser !== 'root' };
    // TrueNAS CORE, which is FreeBSD, names only its HPN patches.
    const mayBeFreeBsd = /FreeBSD|-hpn/.test(software);
    return sshUser === 'root' || mayBeFreeBsd ? [portable] : [asWritten(usualCommand(os, action)), portable];
}
