import { Buffer } from 'buffer';

/** A command that runs this script unchanged, whether Windows' SSH shell is cmd or PowerShell. */
export function powerShellScript(script) {
    const quiet = `$ProgressPreference = 'SilentlyContinue'\n${script}`;
    return `powershell -NoProfile -NonInteractive -EncodedCommand ${Buffer.from(quiet, 'utf16le').toString('base64')}`;
}
