import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { Problem } from '../../utils/Problem.js';
import { failWith, withDeadline } from '../../utils/waiting.js';
import { MAX_MESSAGE_BYTES, createFrameReader, headerFor } from './frames.js';

const { nonceLength, tagLength } = xchacha20poly1305;
const MESSAGE_DEADLINE_MS = 15_000;
const MOST_MESSAGES = 2;

const keyFor = (secret, sender) =>
    hkdf(sha256, hexToBytes(secret), undefined, utf8ToBytes(`rouse nearby 1 ${sender}`), 32);

/** Sealed JSON messages over a stream. `side` is 'host' or 'guest', and each sends under a key of its own. */
export function openChannel(stream, { secret, side, clock, random }) {
    const sendingKey = keyFor(secret, side);
    const receivingKey = keyFor(secret, side === 'host' ? 'guest' : 'host');
    const arrivals = [];
    const bodies = Array.from(
        { length: MOST_MESSAGES },
        () => new Promise((resolve) => arrivals.push(resolve)),
    );
    const end = (problem) => arrivals.splice(0).forEach((arrive) => arrive(problem));

    const readFrames = createFrameReader();
    stream.onData((chunk) => {
        try {
            if (arrivals.length > 0) readFrames(chunk).forEach((body) => arrivals.shift()?.(body));
        } catch (problem) {
            end(problem);
        }
    });
    stream.closed.then(() => end(new Problem('nearbyCut')));

    const inTime = (promise) =>
        withDeadline(promise, { clock, ms: MESSAGE_DEADLINE_MS, onTimeout: failWith('nearbyCut') });

    async function send(message) {
        const plain = utf8ToBytes(JSON.stringify(message));
        const bodyLength = nonceLength + plain.length + tagLength;
        if (bodyLength > MAX_MESSAGE_BYTES) throw new Problem('nearbyTooLarge');
        const header = headerFor(bodyLength);
        const nonce = random.bytes(nonceLength);
        const sealed = xchacha20poly1305(sendingKey, nonce, header).encrypt(plain);
        await inTime(stream.write(concatBytes(header, nonce, sealed)).catch(failWith('nearbyCut')));
    }

    async function receive() {
        const body = await inTime(bodies.shift());
        if (body instanceof Problem) throw body;
        try {
            const cipher = xchacha20poly1305(
                receivingKey,
                body.subarray(0, nonceLength),
                headerFor(body.length),
            );
            return JSON.parse(new TextDecoder().decode(cipher.decrypt(body.subarray(nonceLength))));
        } catch {
            throw new Problem('nearbyGarbled');
        }
    }

    return { send, receive };
}
