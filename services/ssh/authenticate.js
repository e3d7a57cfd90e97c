import { Buffer } from 'buffer';
import { AuthenticationInfoResponseMessage, SshAuthenticationType } from '@microsoft/dev-tunnels-ssh';
import { sha256 } from '@noble/hashes/sha2.js';
import { Problem } from '../../utils/Problem.js';
import { IdentityAlgorithm } from './algorithms.js';

/** The key that the server has proved to hold, as `{type, fingerprint}`. Nothing has been sent to it yet. */
export async function readHostKey(session) {
    let hostKey;
    const subscription = session.onAuthenticating((event) => {
        hostKey = event.publicKey;
        event.authenticationPromise = Promise.resolve({});
    });
    await session.authenticateServer();
    subscription.dispose();
    const digest = Buffer.from(sha256(await hostKey.getPublicKeyBytes(hostKey.keyAlgorithmName)));
    return {
        type: hostKey.keyAlgorithmName,
        fingerprint: `SHA256:${digest.toString('base64').replace(/=+$/, '')}`,
    };
}

/** Answers the first hidden prompt with the password. Any other prompt rejects the promise. */
const answerOnePrompt = (session, password) =>
    new Promise((resolve, reject) => {
        let answered = null;
        session.onAuthenticating((event) => {
            if (event.authenticationType !== SshAuthenticationType.clientInteractive) return;
            const { prompts } = event.infoRequest;
            if (prompts.length > 1 || prompts.some(({ echo }) => echo || answered !== null)) {
                event.authenticationPromise = new Promise(() => {});
                return reject(
                    new Problem(prompts[0].prompt === answered ? 'loginRefused' : 'sshExtraPrompt'),
                );
            }
            answered ??= prompts[0]?.prompt ?? null;
            event.infoResponse = new AuthenticationInfoResponseMessage();
            event.infoResponse.responses = prompts.map(() => password);
        });
    });

/** Tries the identities, then the password exactly once. Gives what worked: 'none', 'key' or 'password'. */
export async function logIn(session, { user, password, identities = [] }) {
    const { authenticationMethods, publicKeyAlgorithms } = session.config;
    const isOffered = (method) => session.offeredMethods.includes(method);
    function attempt(method, credentials) {
        authenticationMethods.splice(0, Infinity, method);
        return session.authenticateClient({ username: user, ...credentials });
    }

    // Being refused with no credentials is how a client learns what the server takes.
    if (await attempt('none')) return 'none';

    if (identities.length > 0 && isOffered('publickey')) {
        const algorithms = identities.map((identity, index) => new IdentityAlgorithm(identity, index));
        publicKeyAlgorithms.push(...algorithms);
        const publicKeys = algorithms.map((algorithm) => algorithm.createKeyPair());
        if (await attempt('publickey', { publicKeys })) return 'key';
    }

    if (!isOffered('password') && !isOffered('keyboard-interactive')) {
        throw new Problem(identities.length > 0 ? 'keyRefused' : 'sshKeysOnly');
    }
    if (!password) throw new Problem('passwordNeeded', { reason: 'keyRefused' });
    const accepted = isOffered('password')
        ? attempt('password', { password })
        : Promise.race([answerOnePrompt(session, password), attempt('keyboard-interactive')]);
    if (!(await accepted)) throw new Problem('loginRefused');
    return 'password';
}
