import * as v from 'valibot';
import { hexDigitsOf } from '../../utils/mac.js';
import { failureOf } from '../ssh/failure.js';
import { powerShellScript } from '../ssh/powerShell.js';

const CONTROL = 'SYSTEM\\CurrentControlSet\\Control';
const FAST_STARTUP_KEY = `${CONTROL}\\Session Manager\\Power`;

// Numbers, enum names and privilege names are the same in every language.
const SURVEY = `
$ErrorActionPreference = 'SilentlyContinue'
[Console]::OutputEncoding = [Text.Encoding]::UTF8
$adapters = @(Get-NetAdapter | ForEach-Object { @{
    name = $_.Name; index = $_.InterfaceIndex; mac = "$($_.MacAddress)"; builtIn = "$($_.PermanentAddress)"
    hardware = $_.HardwareInterface; type = [int]$_.InterfaceType; medium = [int]$_.NdisPhysicalMedium
    link = [int]$_.MediaConnectState
    magic = "$(($_ | Get-NetAdapterPowerManagement).WakeOnMagicPacket)"
    addresses = @(Get-NetIPAddress -InterfaceIndex $_.InterfaceIndex -AddressFamily IPv4 |
        ForEach-Object { @{ address = $_.IPAddress; prefix = $_.PrefixLength } })
} })
@{
    adapters = $adapters; connection = "$env:SSH_CONNECTION"
    hiberboot = (Get-ItemProperty 'HKLM:\\${FAST_STARTUP_KEY}').HiberbootEnabled
    hibernate = (Get-ItemProperty 'HKLM:\\${CONTROL}\\Power').HibernateEnabled
    privileges = "$(whoami /priv /fo csv)"
} | ConvertTo-Json -Compress -Depth 5
`;

const report = v.pipe(
    v.string(),
    v.parseJson(),
    v.looseObject({ adapters: v.array(v.looseObject({ index: v.pipe(v.number(), v.integer()) })) }),
);

const IF_TYPE = { ethernet: 6, wifi: 71 };
const WIFI_MEDIA = [1, 9];
const LINK_CONNECTED = 1;
const MAGIC_STATES = {
    Enabled: { magicSupported: true, magicEnabled: true, magicLasts: true },
    Disabled: { magicSupported: true, magicEnabled: false },
    Unsupported: { magicSupported: false },
};

function kindOf({ hardware, type, medium }) {
    if (type === IF_TYPE.wifi || WIFI_MEDIA.includes(medium)) return 'wifi';
    return hardware && type === IF_TYPE.ethernet ? 'wired' : 'virtual';
}

export async function readAdapters({ run }) {
    const result = await run(powerShellScript(SURVEY));
    const { success, output } = v.safeParse(report, /\{.*\}/s.exec(result.stdout)?.[0]);
    if (!success) throw failureOf(result);
    const adapters = output.adapters.map((adapter) => ({
        ...adapter,
        mac: hexDigitsOf(adapter.builtIn || adapter.mac),
        kind: kindOf(adapter),
        isUp: adapter.link === LINK_CONNECTED,
    }));
    return { ...output, adapters, loginAddress: output.connection.split(' ')[2] };
}

// An SSH login is a network login, for which Windows asks for the remote form of the right.
function shutdownRightOf(privileges) {
    if (privileges.includes('SeRemoteShutdownPrivilege')) return 'allowed';
    return /Se\w+Privilege/.test(privileges) && !privileges.includes('SeShutdownPrivilege')
        ? 'accessDenied'
        : 'unknown';
}

export async function readSettings(login, { hiberboot, hibernate, privileges }, wired) {
    // The adapter goes by its number, so that its name never enters a command.
    const enable = `Get-NetAdapter -InterfaceIndex ${wired?.index} | Enable-NetAdapterPowerManagement -WakeOnMagicPacket -NoRestart`;
    return {
        ...MAGIC_STATES[wired?.magic],
        // Fast Startup is a kind of hibernation, so it is off where that is.
        fastStartup: hibernate === 0 ? false : { 0: false, 1: true }[hiberboot],
        shutdown: shutdownRightOf(privileges),
        fixes: {
            enabled: wired && `powershell -NoProfile -Command "${enable}"`,
            fromOff: `reg add "HKLM\\${FAST_STARTUP_KEY}" /v HiberbootEnabled /t REG_DWORD /d 0 /f`,
        },
    };
}
