import { MAX_NAME_LENGTH, PORTS } from '../../constants/machine.js';
import { shorten, singleLine } from '../../utils/text.js';

function likelyKind({ openPorts, isApple, isNas }, name, streams) {
    if (isApple || /\bi?mac(?:book|mini|pro|studio)?\b/i.test(name)) return 'Mac';
    if (isNas || /nas\b|diskstation/i.test(name)) return 'NAS';
    if (streams || openPorts.has(PORTS.remoteDesktop) || !openPorts.has(PORTS.ssh)) return 'PC';
    return openPorts.has(PORTS.fileSharing) ? 'NAS' : 'Server';
}

/** A result for the user, from all the clues gathered about one address. */
export function describeHost(address, clues) {
    const name = shorten(singleLine(clues.mdnsName ?? clues.netbiosName ?? ''), MAX_NAME_LENGTH);
    const streams = Boolean(clues.streams) || clues.openPorts.has(PORTS.stream);
    const kind = likelyKind(clues, name, streams);
    return {
        host: address,
        name: name || `${kind} at ${address}`,
        kind,
        streams,
        mac: clues.neighbourMac ?? clues.mac ?? null,
        /** False for something that is there and offers nothing that a computer does, such as a phone. */
        looksLikeComputer: clues.openPorts.size > 0 || streams || Boolean(clues.mac || clues.netbiosName),
    };
}
