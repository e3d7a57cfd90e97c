import { bytesToHex } from '@noble/hashes/utils.js';
import { Problem, causeOf, problemOf } from '../../utils/Problem.js';
import { syncLink } from '../../utils/links.js';
import { receiveVisit } from './exchange.js';

const CODE_LIFE_MS = 5 * 60_000;
const SECRET_BYTES = 16;
const MOST_CALLERS = 8;

/**
 * Listens on each network for one exchange, and gives the link to it. `onOutcome` hears how it ended, unless
 * `signal` ended it. Either way the ports close.
 */
export async function hostExchange(context, networks, { signal, onOutcome }) {
    const { tcp, clock, random } = context.platform;
    const secret = bytesToHex(random.bytes(SECRET_BYTES));
    const callers = new Set();
    const listeners = [];
    let isOpen = true;

    function close() {
        isOpen = false;
        clock.clearTimeout(expiry);
        listeners.splice(0).forEach((listener) => listener.close());
        callers.forEach((stream) => stream.destroy());
    }

    const expiry = clock.setTimeout(() => {
        close();
        onOutcome({ isExpired: true });
    }, CODE_LIFE_MS);

    async function onCaller(stream) {
        // The oldest makes way, so that silent callers can't keep the right one out.
        const [oldest] = callers;
        if (callers.size >= MOST_CALLERS && callers.delete(oldest)) oldest.destroy();
        callers.add(stream);

        function claim() {
            if (!isOpen) return false;
            callers.delete(stream);
            close();
            return true;
        }
        const outcome = await receiveVisit(context, stream, secret, claim).catch((error) => ({
            problem: problemOf(error),
        }));
        callers.delete(stream);
        if (outcome && !signal.aborted) onOutcome(outcome);
    }

    const attempts = await Promise.allSettled(
        networks.map(async ({ address }) => ({ address, ...(await tcp.listen({ address }, onCaller)) })),
    );
    const places = attempts.flatMap((attempt) => attempt.value ?? []);
    listeners.push(...places);
    signal.addEventListener('abort', close);
    if (signal.aborted || places.length === 0) {
        close();
        throw signal.aborted
            ? new Problem('cancelled')
            : new Problem('nearbyCannotListen', causeOf(attempts[0].reason));
    }
    return syncLink({ places, secret });
}
