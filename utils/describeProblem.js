import { importWords } from './problems/import.js';
import { nearbyWords } from './problems/nearby.js';
import { sshWords } from './problems/ssh.js';
import { storageWords } from './problems/storage.js';
import { wakeWords } from './problems/wake.js';

/** By code: `[title, advice]`, or a function that gives them from the details and the sentence for any inner problem. */
const WORDS = {
    ...storageWords,
    ...wakeWords,
    ...sshWords,
    ...nearbyWords,
    ...importWords,
    copyFailed: ["Couldn't copy", "This device didn't allow access to its clipboard."],
    cancelled: ['Cancelled', ''],
    coreStopped: [
        'Rouse has stopped',
        'This window has lost the app behind it. Start Rouse again to open a new one.',
    ],
    coreRefused: [
        "This window can't reach Rouse",
        'Open the whole address that Rouse printed when it started, or start it again.',
    ],
    appNotAnswering: [
        "The running Rouse doesn't answer",
        'It has quit or is suspended. Resume it, or run this again.',
    ],
    unexpected: ({ cause }) => ['Something went wrong', cause ?? ''],
};

export const problemSentence = (problem) => Object.values(describeProblem(problem)).join('. ').trim();

/** The one place where a problem becomes words: a short `title` that names it, and `advice` on what to do. */
export function describeProblem(problem) {
    const words = Object.hasOwn(WORDS, problem.code) ? WORDS[problem.code] : WORDS.unexpected;
    const [title, advice] = Array.isArray(words)
        ? words
        : words(problem, problem.inner && problemSentence(problem.inner));
    return { title, advice };
}
