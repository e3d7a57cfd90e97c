const SHORT_GAP_MS = 60_000;

/** Dates each state from what was really seen, across gaps in the watching. */
export function createSighting(clock) {
    let last = null;

    /**
     * Notes that the machine was found in `state` at `at`, and that the next look is `nextLookMs` away.
     * `witnessed` says that the change itself was seen. Gives the `since` fields of its status.
     */
    function note(state, at, { nextLookMs, witnessed = false }) {
        const now = clock.now();
        const isUnbroken = last !== null && now >= last.since && now <= last.holdsUntil;
        const dated =
            isUnbroken && last.state === state && !witnessed
                ? { since: last.since, sinceOrEarlier: last.sinceOrEarlier }
                : { since: at, sinceOrEarlier: !isUnbroken && !witnessed };
        last = { ...dated, state, holdsUntil: now + nextLookMs + SHORT_GAP_MS };
        return dated;
    }

    function lookAway() {
        if (last) last.holdsUntil = Math.min(last.holdsUntil, clock.now() + SHORT_GAP_MS);
    }

    return { note, lookAway };
}
