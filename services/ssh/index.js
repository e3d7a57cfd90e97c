import { Problem } from '../../utils/Problem.js';
import { remembered } from '../memory/slice.js';
import { expectSuccess } from './failure.js';
import { createLogin } from './login.js';
import { sshStepped } from './slice.js';

/** The SSH jobs that a user starts, watches and can cancel, and the setting up of key login. */
export function createSsh(context) {
    const { platform, store, events, net, ledger } = context;
    const withLogin = createLogin(context);
    const jobs = new Map();
    let deviceKey = null;

    async function runJob(machine, answers, work, id = machine.id) {
        if (jobs.has(id)) throw new Problem('sshBusy');
        const job = new AbortController();
        const onStep = (step) => store.dispatch(sshStepped({ id, step }));
        jobs.set(id, job);
        try {
            return await withLogin(machine, { answers, signal: job.signal, onStep }, work);
        } finally {
            jobs.delete(id);
            onStep(null);
        }
    }

    const cancelSsh = ({ id }) => jobs.get(id)?.abort();
    events.on('committed', ({ changes }) =>
        changes.forEach(({ after }) => after.deleted && cancelSsh(after)),
    );
    events.on('stop', () => jobs.forEach((job) => job.abort()));

    /** Loads the SSH code while the user reads a confirmation. It connects to nothing. */
    async function prepareSsh() {
        await net.loadSsh();
    }

    async function loadDeviceKey() {
        const keys = await import('./deviceKey.js');
        // Shared, so that two callers can't each make a key.
        deviceKey ??= keys.ensureDeviceKey(platform).finally(() => (deviceKey = null));
        return { keys, identity: await deviceKey };
    }

    async function readPublicKey() {
        const { keys, identity } = await loadDeviceKey();
        return { publicKey: keys.authorizedKeysLine(identity) };
    }

    function setKeyLogin({ id, enabled }) {
        store.dispatch(remembered({ [ledger.get(id).id]: { keyLogin: enabled } }));
    }

    async function installKey({ id, answers }) {
        const machine = ledger.get(id);
        const { keys, identity } = await loadDeviceKey();
        const result = await runJob(machine, answers, async ({ run }) => {
            expectSuccess(await run(keys.installCommand(identity, machine.os)));
        });
        setKeyLogin({ id, enabled: true });
        return result;
    }

    return { withLogin, runJob, commands: { prepareSsh, cancelSsh, readPublicKey, setKeyLogin, installKey } };
}
