import { Problem } from '../../utils/Problem.js';
import { shorten } from '../../utils/text.js';

const SHOWN_CHARACTERS = 600;

// In the words of sudo, sudo-rs, the usual shells and Windows.
const CAUSES = [
    [
        'sudoDenied',
        /not in the sudoers|not allowed to (?:execute|run sudo)|may not run sudo|afraid I can't do that/i,
    ],
    ['sudoNeedsTerminal', /must have a tty|terminal is required|no tty present/i],
    [
        'sudoPassword',
        /incorrect password|incorrect authentication|authentication failed|no password was provided|password is required|authentication is required|sorry, try again/i,
    ],
    // Whatever its language, sudo starts this message with the name of the missing program.
    [
        'commandNotFound',
        /not found|unknown command|is not recognized as|sudo: (?:shutdown|systemctl|pmset): /i,
    ],
    [
        'accessDenied',
        /access is denied|\(5\)\s*$|must be root|not super-user|permission denied|operation not permitted/i,
    ],
];

/** The problem that names why a command ended badly, with what it printed. */
export function failureOf({ status, stdout, stderr }) {
    if (status === null) return new Problem('commandCutOff');
    const printed = `${stderr}\n${stdout}`.replace(/\[sudo[^\]]*\][^:\n]*: ?/g, '');
    const output = shorten(printed.replace(/[^\P{Cc}\n]/gu, '').trim(), SHOWN_CHARACTERS);
    const [code] = CAUSES.find(([, words]) => words.test(output)) ?? [
        status === 127 ? 'commandNotFound' : 'commandFailed',
    ];
    return new Problem(code, { status, output });
}

export function expectSuccess(result) {
    if (result.status !== 0) throw failureOf(result);
    return result;
}
