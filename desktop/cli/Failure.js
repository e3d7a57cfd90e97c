export const EXIT = { done: 0, failed: 1, misuse: 2, notUp: 3 };

/** Ends the command with this message and exit status. */
export class Failure extends Error {
    constructor(message, status = EXIT.failed) {
        super(message);
        this.status = status;
    }
}

// The words are loaded only when there is a problem, which keeps them out of a wake's way.
export const sentenceFor = async (problem) =>
    (await import('../../utils/describeProblem.js')).problemSentence(problem);

/** A command's result, or a Failure in the words that the screens use. */
export async function succeeded(pendingResult) {
    const result = await pendingResult;
    if (!result.ok) throw new Failure(await sentenceFor(result.problem));
    return result;
}
