import { SshDisconnectReason } from '@microsoft/dev-tunnels-ssh';
import { Problem, causeOf } from '../../utils/Problem.js';
import { failWith, throwIfCancelled, withDeadline } from '../../utils/waiting.js';
import { LoginSession } from './LoginSession.js';
import { PlatformStream } from './PlatformStream.js';
import { sessionConfiguration } from './algorithms.js';
import { logIn, readHostKey } from './authenticate.js';
import { runCommand } from './runCommand.js';

const DEADLINE_MS = { connect: 5000, greeting: 8000, login: 20_000, command: 30_000 };

/**
 * Logs in, and gives what `work` makes of the login. `work` gets `{run(command, input), software, loggedInBy}`.
 * `checkHostKey` sees the server's key, and throws, before any credential is sent.
 */
export async function execOverSsh({ connect, clock }, options) {
    const { host, port, pinnedType, checkHostKey, work, signal, onStep = () => {} } = options;

    onStep('connecting');
    const stream = await connect(host, port, DEADLINE_MS.connect, signal).catch((error) => {
        throwIfCancelled(signal);
        throw new Problem('sshUnreachable', { ...causeOf(error), host, port });
    });
    const session = new LoginSession(sessionConfiguration(pinnedType));

    async function step(start, ms, timeoutCode, failureCode) {
        throwIfCancelled(signal);
        try {
            return await withDeadline(start(), {
                clock,
                ms,
                signal,
                onTimeout: failWith(timeoutCode, { port }),
            });
        } catch (error) {
            throw error instanceof Problem
                ? error
                : new Problem(failureCode(error), { ...causeOf(error), port });
        }
    }
    const dropped = () => 'sshDropped';
    const whyNoHandshake = ({ message }) =>
        /negotiation/.test(message)
            ? 'sshNoCommonAlgorithm'
            : session.remoteVersion
              ? 'sshDropped'
              : 'sshNotSsh';

    try {
        onStep('greeting');
        const greet = () => session.connect(new PlatformStream(stream)).then(() => readHostKey(session));
        await checkHostKey(await step(greet, DEADLINE_MS.greeting, 'sshSilent', whyNoHandshake));

        onStep('loggingIn');
        const loggedInBy = await step(() => logIn(session, options), DEADLINE_MS.login, 'sshSilent', dropped);

        onStep('running');
        const run = (command, input) =>
            step(
                () => runCommand(session, clock, command, input),
                DEADLINE_MS.command,
                'commandHung',
                dropped,
            );
        return await work({ run, software: session.remoteVersion.toString(), loggedInBy });
    } finally {
        session.close(SshDisconnectReason.byApplication).finally(() => {
            stream.destroy();
            session.dispose();
        });
    }
}
