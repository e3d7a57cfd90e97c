import { setTimeout as sleep } from 'node:timers/promises';

/** The first truthy value that `look` gives. It fails with the condition's own source when none comes in time. */
export async function until(look, limitMs = 20_000) {
    for (const deadline = performance.now() + limitMs; performance.now() < deadline; await sleep(5)) {
        const value = await look();
        if (value) return value;
    }
    throw new Error(`Still waiting after ${limitMs} ms for ${look}`);
}
