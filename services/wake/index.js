import { EVERY_LOCAL_NETWORK } from '../../constants/machine.js';
import { Problem, causeOf, problemOf } from '../../utils/Problem.js';
import { remembered } from '../memory/slice.js';
import { selectMachine } from '../machines/slice.js';
import { readFields } from '../machines/schema.js';
import { requireNetwork, selectUsesTunnel } from '../network/slice.js';
import { sendRounds } from './rounds.js';

export function createWakeCommands(context) {
    const { platform, store, events, net, ledger, secrets, network, status } = context;

    async function secureOnOf(machine) {
        if (!machine.secureOn) return '';
        const password = await secrets.read('secureOn', machine.id);
        if (!password) throw new Problem('secureOnMissing');
        return password;
    }

    // A broadcast can't enter a tunnel, so from away the packet goes to the machine's own address.
    function destinationOf(machine) {
        const isDefault = machine.broadcastAddr === EVERY_LOCAL_NETWORK;
        if (!isDefault || !selectUsesTunnel(store.getState(), machine)) return machine.broadcastAddr;
        if (!machine.host) throw new Problem('vpnNeedsHost');
        return machine.host;
    }

    async function sendDirectly({ machine, secureOn, onSent }) {
        const destination = destinationOf(machine);
        try {
            const target = { ...machine, broadcastAddr: destination, secureOnDigits: secureOn };
            await sendRounds(net, platform.clock, target, (routes) => onSent({ routes }));
        } catch (error) {
            // A refused send is often the first sign of a lost network or a withdrawn permission.
            await network.refresh();
            throw new Problem('sendFailed', { ...causeOf(error), destination });
        }
    }

    /** Wakes the machines together. Gives an `{id, error}` for each one whose packets did not leave. */
    async function wakeEach(ids) {
        const lastWakes = new Map();
        const errors = new Map();
        const failing = (failedIds) => (error) =>
            failedIds.forEach((id) => errors.has(id) || errors.set(id, error));

        async function prepare(id) {
            const machine = ledger.get(id);
            requireNetwork(store.getState(), machine);
            function onSent(path) {
                lastWakes.set(id, { at: platform.clock.now(), mac: machine.mac, ...path });
                status.expectBoot(id);
                events.emit('wakeSent', id);
            }
            return { machine, onSent, secureOn: await secureOnOf(machine) };
        }

        async function sendThrough(helperId, groupIds) {
            const prepared = await Promise.all(groupIds.map((id) => prepare(id).catch(failing([id]))));
            const wakes = prepared.filter(Boolean);
            if (wakes.length > 0)
                await (await import('./helper.js')).sendThroughHelper(context, helperId, wakes);
        }

        const helperOf = (id) => selectMachine(store.getState(), id)?.helperId ?? null;
        const sendings = [...new Set(ids.map(helperOf))].flatMap((helperId) => {
            const groupIds = ids.filter((id) => helperOf(id) === helperId);
            return helperId
                ? sendThrough(helperId, groupIds).catch(failing(groupIds))
                : groupIds.map((id) =>
                      prepare(id)
                          .then(sendDirectly)
                          .catch(failing([id])),
                  );
        });
        await Promise.all(sendings);

        // Remembered last, so that no packet waits for the list to be encoded and written.
        const facts = [...lastWakes]
            .filter(([id]) => selectMachine(store.getState(), id))
            .map(([id, lastWake]) => [id, { lastWake }]);
        if (facts.length > 0) store.dispatch(remembered(Object.fromEntries(facts)));
        return ids.filter((id) => !lastWakes.has(id)).map((id) => ({ id, error: errors.get(id) }));
    }

    /** Resolves once the last packet has left. The machine is `waking` from the first. */
    async function wake({ id }) {
        const [failure] = await wakeEach([id]);
        if (failure) throw failure.error;
    }

    async function wakeAll({ ids }) {
        const failures = await wakeEach(ids);
        return { failures: failures.map(({ id, error }) => ({ id, problem: problemOf(error) })) };
    }

    /** Wakes a MAC that isn't in the list, with the default address and port. */
    async function wakeMac({ mac }) {
        const { fields, faults } = readFields({ name: 'Unlisted', mac });
        if (faults) throw new Problem('invalidFields', { faults });
        requireNetwork(store.getState(), fields);
        await sendDirectly({ machine: fields, onSent() {} });
    }

    return { wake, wakeAll, wakeMac };
}
