// The words of strerror and getaddrinfo on Apple's systems and Android, and of the libraries themselves.
const CODES_BY_WORDS = [
    [/connection refused/i, 'ECONNREFUSED'],
    [/connection reset/i, 'ECONNRESET'],
    [/nodename nor servname|unable to resolve host/i, 'ENOTFOUND'],
    [/no route to host|host unreachable/i, 'EHOSTUNREACH'],
    [/network is unreachable/i, 'ENETUNREACH'],
    [/network is down/i, 'ENETDOWN'],
    [/assign requested address/i, 'EADDRNOTAVAIL'],
    [/operation not permitted/i, 'EPERM'],
    [/permission denied/i, 'EACCES'],
    [/timed out|after \d+ms$/i, 'ETIMEDOUT'],
    [/no space left|disk is full/i, 'ENOSPC'],
];

/** Native libraries fail with text alone. This gives an Error with the `code` that Node's would have. */
export function explain({ message }) {
    const code = CODES_BY_WORDS.find(([words]) => words.test(message))?.[1];
    return Object.assign(new Error(message), { code });
}
