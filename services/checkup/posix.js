import { posixScript, shellCommand } from '../../utils/shell.js';
import { failureOf } from '../ssh/failure.js';

const MARK = '@@rouse ';

/** Runs each named command in one script, in English, and gives what each printed under its name. */
export async function survey(run, commands) {
    const steps = Object.entries({ ...commands, connection: 'echo $SSH_CONNECTION', uid: 'id -u', end: ':' });
    const script = steps.map(([name, command]) => `echo; echo ${MARK}${name}; ${command}`);
    const result = await run(posixScript('export LC_ALL=C', 'exec 2>/dev/null', ...script));
    const sections = result.stdout
        .split(`\n${MARK}`)
        .slice(1)
        .map((section) => /^(\w*)(.*)$/s.exec(section));
    const printed = Object.fromEntries(sections.map(([, name, text]) => [name, text.trim()]));
    if (!('end' in printed)) throw failureOf(result);
    return { ...printed, loginAddress: printed.connection.split(' ')[2], isRoot: printed.uid === '0' };
}

export const asRoot = (isRoot, ...words) => `${isRoot ? '' : 'sudo -S '}${shellCommand(...words)}`;

/** Asks sudo, without running it, about the program. Gives 'allowed', 'unknown' or a failure's code. */
export async function askSudo({ runWithPassword, hasPassword }, { isRoot, powerProgram }) {
    if (!powerProgram) return 'commandNotFound';
    if (isRoot) return 'allowed';
    const words = powerProgram.endsWith('shutdown') ? [powerProgram, '-h', 'now'] : [powerProgram];
    const result = await runWithPassword(asRoot(false, '-l', ...words));
    if (result.status === 0) return 'allowed';
    const { code, details } = failureOf(result);
    if (code === 'sudoPassword' && !hasPassword) return 'needsPassword';
    // `sudo -l` says nothing at all about a command that isn't allowed.
    if (code === 'commandFailed') return details.output === '' ? 'sudoDenied' : 'unknown';
    return code === 'commandCutOff' ? 'unknown' : code;
}
