/** A failure that Rouse has words for. `describeProblem` holds them, by code. */
export class Problem extends Error {
    constructor(code, details = {}) {
        super(code);
        this.code = code;
        this.details = details;
    }
}

/** The JSON form in which any error leaves the core. */
export function problemOf(error) {
    return error instanceof Problem
        ? { ...error.details, code: error.code }
        : { code: 'unexpected', cause: String(error?.message ?? error) };
}

/** What a system error contributes to a problem's details. */
export function causeOf(error) {
    return { errno: error?.code ?? null, cause: String(error?.message ?? error) };
}
