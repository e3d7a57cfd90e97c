import { createECDH, createHash, createPrivateKey } from 'node:crypto';
import { text } from 'node:stream/consumers';
import ssh2 from 'ssh2';

/** The same key for the same seed, so that a pin made yesterday still holds. */
function hostKeyFrom(seed) {
    const pair = createECDH('prime256v1');
    const secret = createHash('sha256').update(seed).digest();
    pair.setPrivateKey(secret);
    const point = pair.getPublicKey();
    const [d, x, y] = [secret, point.subarray(1, 33), point.subarray(33)].map((part) =>
        part.toString('base64url'),
    );
    return createPrivateKey({ format: 'jwk', key: { kty: 'EC', crv: 'P-256', d, x, y } }).export({
        type: 'sec1',
        format: 'pem',
    });
}

function isAuthorized({ username, method, password, key, signature, blob }, setup) {
    if (username !== setup.machine.sshUser) return false;
    if (method === 'password') return password === setup.password;
    if (method !== 'publickey' || !setup.authorizedKeys.includes(key.data.toString('base64'))) return false;
    return !signature || ssh2.utils.parseKey(key.data).verify(blob, signature) === true;
}

/** Speaks SSH on a socket. `onCommand(command, input)` says what each command prints, and `log` hears of logins. */
export function serveSsh(socket, setup, { onCommand, log }) {
    const server = new ssh2.Server(
        { hostKeys: [hostKeyFrom(setup.hostKeySeed ?? setup.machine.mac)] },
        (client) => {
            client.on('error', () => {});
            client.on('authentication', (attempt) => {
                if (attempt.method !== 'none') log({ login: attempt.method });
                if (isAuthorized(attempt, setup)) attempt.accept();
                else attempt.reject(['publickey', 'password']);
            });
            client.on('session', (acceptSession) =>
                acceptSession().on('exec', async (acceptCommand, rejectCommand, { command }) => {
                    const channel = acceptCommand();
                    const input = await text(channel.iterator({ destroyOnReturn: false })).catch(() => null);
                    if (input === null) return;
                    const { stdout = '', stderr = '', status = 0 } = await onCommand(command, input);
                    channel.stderr.write(stderr);
                    channel.write(stdout, () => {
                        channel.exit(status);
                        channel.end();
                    });
                }),
            );
        },
    );
    server.injectSocket(socket);
}
