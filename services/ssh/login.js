import { Problem } from '../../utils/Problem.js';
import { withDeadline } from '../../utils/waiting.js';
import { selectMemory } from '../memory/slice.js';
import { requireNetwork } from '../network/slice.js';
import { createHostKeys } from './hostKeys.js';

// Servers hang up at the sixth refusal, and the device's key and the password come after these.
const MOST_AGENT_KEYS = 4;
const KEYS_DEADLINE_MS = 10_000;

/** Logs in to a machine with what this device holds for it: its pinned key, its password and its keys. */
export function createLogin(context) {
    const { platform, store, net, secrets, status } = context;
    const hostKeys = createHostKeys(context);

    async function gatherIdentities(signal) {
        const { readDeviceKey } = await import('./deviceKey.js');
        const orNone = (promise) =>
            withDeadline(
                Promise.resolve(promise).catch(() => null),
                { clock: platform.clock, ms: KEYS_DEADLINE_MS, signal },
            );
        const [agentKeys, deviceKey] = await Promise.all(
            [platform.sshAgent?.identities(), readDeviceKey(platform)].map(orNone),
        );
        return [...(agentKeys ?? []).slice(0, MOST_AGENT_KEYS), deviceKey].filter(Boolean);
    }

    /**
     * `answers` are what the user gave when asked: `password`, `savePassword` and `trustedFingerprint`.
     * `work` gets `run(command, input)`, `runWithPassword(command)` for sudo, and the server's `software`.
     * Gives what `work` gives, with the `secretProblem` of a password that worked and couldn't be saved.
     */
    return async function withLogin(machine, { answers = {}, signal, onStep = () => {} }, work) {
        if (!machine.sshUser || !machine.host) throw new Problem('sshNotSetUp');
        requireNetwork(store.getState(), machine);

        const { keyLogin, hostKey, hostUnconfirmed, hasSshPassword } = selectMemory(
            store.getState(),
            machine.id,
        );
        // An iPhone's keychain outlives a reinstall and the pinned key doesn't, so a password that isn't remembered is not used.
        const isSavedUsable = hasSshPassword && !hostUnconfirmed;
        const password =
            answers.password || (isSavedUsable ? await secrets.read('ssh', machine.id, signal) : null);
        if (!password && !keyLogin) {
            throw new Problem('passwordNeeded', {
                reason: hostUnconfirmed ? 'hostChanged' : 'missing',
                host: machine.host,
            });
        }

        let saving = null;
        function passwordWorked() {
            if (answers.password && answers.savePassword)
                saving ??= secrets.update(machine.id, { ssh: password });
        }

        async function workOnLogin({ run, software, loggedInBy }) {
            if (loggedInBy === 'password') passwordWorked();

            async function runWithPassword(command) {
                const {
                    status: exitStatus,
                    stdout,
                    stderr,
                } = await run(command, password ? `${password}\n` : '');
                if (exitStatus === 0) passwordWorked();
                // Where sudo needs no password, the command gets that line, and may print it.
                const hide = (text) => (password ? text.replaceAll(`${password}\n`, '\n') : text);
                return { status: exitStatus, stdout: hide(stdout), stderr: hide(stderr) };
            }

            try {
                return await work({ run, runWithPassword, software, hasPassword: Boolean(password) });
            } catch (error) {
                // After a key login nothing has proved the password. In another language, only sudo's name tells.
                const isUnexplained =
                    !password && error.code === 'commandFailed' && /^sudo\b/.test(error.details.output);
                if (loggedInBy === 'password' || (error.code !== 'sudoPassword' && !isUnexplained))
                    throw error;
                throw new Problem('passwordNeeded', { reason: password ? 'sudoRefused' : 'sudo' });
            }
        }

        try {
            const result = await net.sshExec({
                host: machine.host,
                port: machine.sshPort,
                user: machine.sshUser,
                password,
                identities: keyLogin ? await gatherIdentities(signal) : [],
                pinnedType: hostKey?.type,
                checkHostKey: (offered) => hostKeys.check(machine, offered, answers.trustedFingerprint),
                onStep(step) {
                    if (step === 'greeting') status.sshConnected(machine);
                    onStep(step);
                },
                signal,
                work: workOnLogin,
            });
            return { ...result, secretProblem: await saving };
        } finally {
            await saving;
        }
    };
}
