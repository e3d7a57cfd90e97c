import { Problem } from './Problem.js';

export function throwIfCancelled(signal) {
    if (signal?.aborted) throw new Problem('cancelled');
}

/**
 * Settles as `promise` does, or as `onTimeout` does once `ms` have passed on the handed-in clock.
 * An aborted `signal` rejects it.
 */
export function withDeadline(promise, { clock, ms, signal, onTimeout = () => {} }) {
    let timer;
    let cancel;
    return new Promise((resolve, reject) => {
        promise.then(resolve, reject);
        throwIfCancelled(signal);
        cancel = () => reject(new Problem('cancelled'));
        signal?.addEventListener('abort', cancel);
        timer = clock.setTimeout(() => resolve(Promise.resolve().then(onTimeout)), ms);
    }).finally(() => {
        clock.clearTimeout(timer);
        if (cancel) signal?.removeEventListener('abort', cancel);
    });
}

/** An `onTimeout` for a wait that must not run out. */
export const failWith = (code, details) => () => Promise.reject(new Problem(code, details));

export function sleep(clock, ms, signal) {
    return withDeadline(new Promise(() => {}), { clock, ms, signal });
}

/** For work that nobody awaits: being cancelled is its normal end. */
export function ignoreCancelled(error) {
    if (error?.code !== 'cancelled') throw error;
}
