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

function verdictOf(result, hasPassword) {
    if (result.status === 0) return 'allowed';
    const { code, details } = failureOf(result);
    if (code === 'sudoPassword' && !hasPassword) return 'needsPassword';
    // `sudo -l` says nothing at all about a command that isn't allowed.
    if (code === 'commandFailed') return details.output === '' ? 'sudoDenied' : 'unknown';
    return code === 'commandCutOff' ? 'unknown' : code;
}

/**
 * Asks sudo whether it would run the shutdown, and if so runs the words of `reading` as root. In one shell the
 * password is checked only once. Gives `shutdown` ('allowed', 'unknown' or a failure's code) and the `result`.
 */
export async function askAsRoot({ run, runWithPassword, hasPassword }, { isRoot, powerProgram }, reading) {
    if (!powerProgram) return { shutdown: 'commandNotFound' };
    if (isRoot) return { shutdown: 'allowed', result: reading && (await run(shellCommand(...reading))) };

    const question = asRoot(
        false,
        '-l',
        powerProgram,
        ...(powerProgram.endsWith('shutdown') ? ['-h', 'now'] : []),
    );
    const result = await runWithPassword(
        reading ? posixScript(`${question} || exit`, asRoot(false, ...reading), 'exit 0') : question,
    );
    return { shutdown: verdictOf(result, hasPassword), result };
}
