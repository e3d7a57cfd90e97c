import { Buffer } from 'buffer';
import { ed25519 } from '@noble/curves/ed25519.js';
import { Problem, causeOf } from '../../utils/Problem.js';
import { posixScript } from '../../utils/shell.js';
import { powerShellScript } from './powerShell.js';

const KEYCHAIN_KEY = 'device.sshKey';
const ALGORITHM = 'ssh-ed25519';

function identityOf(seedHex) {
    const seed = Buffer.from(seedHex, 'hex');
    const fields = [Buffer.from(ALGORITHM), ed25519.getPublicKey(seed)];
    const publicKey = Buffer.from(fields.flatMap((field) => [0, 0, 0, field.length, ...field]));
    return { algorithm: ALGORITHM, publicKey, sign: async (data) => ed25519.sign(data, seed) };
}

/** This device's key as an identity to log in with, or null when it has none. */
export async function readDeviceKey({ keychain }) {
    const seedHex = await keychain.get(KEYCHAIN_KEY);
    return seedHex ? identityOf(seedHex) : null;
}

/** A keychain that can't be read is an error here: a new key would lock this device out of every machine. */
export async function ensureDeviceKey(platform) {
    try {
        const existing = await readDeviceKey(platform);
        if (existing) return existing;
        const seedHex = Buffer.from(platform.random.bytes(32)).toString('hex');
        await platform.keychain.set(KEYCHAIN_KEY, seedHex);
        return identityOf(seedHex);
    } catch (error) {
        throw new Problem('deviceKeyFailed', causeOf(error));
    }
}

export const authorizedKeysLine = ({ publicKey }) => `${ALGORITHM} ${publicKey.toString('base64')} rouse`;

/** Only ever appends, and first ends a last line that has no newline. */
const posixInstallCommand = (identity) =>
    posixScript(
        'set -e',
        'umask 077',
        'cd',
        'mkdir -p .ssh',
        'f=.ssh/authorized_keys',
        `if grep -v "^#" $f 2>/dev/null | grep -qF "${identity.publicKey.toString('base64')}"; then exit 0; fi`,
        'if [ -n "$(tail -c 1 $f 2>/dev/null)" ]; then echo >> $f; fi',
        `echo "${authorizedKeysLine(identity)}" >> $f`,
        'if command -v restorecon >/dev/null; then restorecon -F .ssh $f; fi',
    );

/** Windows' sshd reads an administrator's keys from one shared file, and only when its rights are tight. */
const windowsInstallScript = (identity) => `
$ErrorActionPreference = 'Stop'
$admin = [bool](whoami /groups | Select-String 'S-1-5-32-544')
$file = if ($admin) { "$env:ProgramData\\ssh\\administrators_authorized_keys" } else { "$env:USERPROFILE\\.ssh\\authorized_keys" }
$isNew = -not (Test-Path -LiteralPath $file)
$text = if ($isNew) { '' } else { [IO.File]::ReadAllText($file) }
if ($text.Contains('${identity.publicKey.toString('base64')}')) { exit 0 }
[void][IO.Directory]::CreateDirectory([IO.Path]::GetDirectoryName($file))
$lead = if ($text -and -not $text.EndsWith("\`n")) { "\`r\`n" } else { '' }
[IO.File]::AppendAllText($file, $lead + "${authorizedKeysLine(identity)}\`r\`n")
if ($isNew -and $admin) { icacls $file /inheritance:r /grant '*S-1-5-32-544:F' /grant '*S-1-5-18:F'; exit $LASTEXITCODE }
`;

export const installCommand = (identity, os) =>
    os === 'windows' ? powerShellScript(windowsInstallScript(identity)) : posixInstallCommand(identity);
