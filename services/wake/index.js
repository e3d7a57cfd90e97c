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

    async function sendDirectly(machine, secureOn, onSent) {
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

    async function sendWake(id) {
        const machine = ledger.get(id);
        requireNetwork(store.getState(), machine);

        let lastWake;
        function onSent(path) {
            lastWake = { at: platform.clock.now(), mac: machine.mac, ...path };
            status.expectBoot(id);
            events.emit('wakeSent', id);
        }

        const secureOn = await secureOnOf(machine);
        if (machine.helperId) {
            const { sendThroughHelper } = await import('./helper.js');
            onSent(await sendThroughHelper(context, machine, secureOn));
        } else {
            await sendDirectly(machine, secureOn, onSent);
        }
        return lastWake;
    }

    /** Wakes the machines together. Gives an `{id, error}` for each one whose packets did not leave. */
    async function wakeEach(ids) {
        const results = await Promise.allSettled(ids.map(sendWake));
        const facts = {};
        const failures = [];
        results.forEach(({ value, reason }, index) => {
            const id = ids[index];
            if (reason) failures.push({ id, error: reason });
            else if (selectMachine(store.getState(), id)) facts[id] = { lastWake: value };
        });
        // Remembered last, so that no packet waits for the list to be encoded and written.
        if (failures.length < ids.length) store.dispatch(remembered(facts));
        return failures;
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
        await sendDirectly(fields, '', () => {});
    }

    return { wake, wakeAll, wakeMac };
}
