import { Problem } from '../../utils/Problem.js';

export const MAX_MESSAGE_BYTES = 2 * 1024 * 1024;

const MAGIC = 0x52_53_59_4e;
const VERSION = 1;
const HEADER_BYTES = 9;

/** "RSYN", the format's version, and the length of the body that follows. */
export function headerFor(bodyLength) {
    const header = new DataView(new ArrayBuffer(HEADER_BYTES));
    header.setUint32(0, MAGIC);
    header.setUint8(4, VERSION);
    header.setUint32(5, bodyLength);
    return new Uint8Array(header.buffer);
}

function bodyLengthIn(headerBytes) {
    const header = new DataView(headerBytes.buffer);
    if (header.getUint32(0) !== MAGIC || header.getUint8(4) < VERSION) throw new Problem('nearbyGarbled');
    if (header.getUint8(4) > VERSION) throw new Problem('nearbyNewerFormat');
    if (header.getUint32(5) > MAX_MESSAGE_BYTES) throw new Problem('nearbyTooLarge');
    return header.getUint32(5);
}

/** Gives a function that takes each chunk of a stream, and gives the bodies that it completed. */
export function createFrameReader() {
    let part = new Uint8Array(HEADER_BYTES);
    let filled = 0;
    let isBody = false;

    return function read(chunk) {
        const bodies = [];
        for (let offset = 0; offset < chunk.length || filled === part.length;) {
            const taken = chunk.subarray(offset, offset + part.length - filled);
            part.set(taken, filled);
            filled += taken.length;
            offset += taken.length;
            if (filled < part.length) break;
            if (isBody) bodies.push(part);
            part = new Uint8Array(isBody ? HEADER_BYTES : bodyLengthIn(part));
            filled = 0;
            isBody = !isBody;
        }
        return bodies;
    };
}
