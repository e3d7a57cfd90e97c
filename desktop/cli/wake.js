import { meaningsOf } from '../../services/machines/match.js';
import { selectMachines } from '../../services/machines/slice.js';
import { findMacs, formatMac } from '../../utils/mac.js';
import { Failure, sentenceFor, succeeded } from './Failure.js';
import { machinesNamed } from './subject.js';

async function send(core, machines) {
    if (machines[0].id)
        return (await succeeded(core.commands.wakeAll({ ids: machines.map(({ id }) => id) }))).failures;
    await succeeded(core.commands.wakeMac({ mac: machines[0].mac }));
    return [];
}

export async function run(core, subject, options) {
    const mac = findMacs(subject)[0]?.mac;
    const isUnlisted = mac && meaningsOf(selectMachines(core.store.getState()), subject).length === 0;
    const machines = isUnlisted ? [{ name: formatMac(mac), mac }] : machinesNamed(core, subject);
    const waiting = options.wait && (await import('./wait.js'));
    if (waiting) await waiting.prepareToWait(core, machines, options);
    const failures = await send(core, machines);
    const problemFor = ({ id }) => failures.find((failure) => failure.id === id)?.problem;
    const sent = machines.filter((machine) => !problemFor(machine));
    for (const machine of machines.filter(problemFor))
        console.error(`${machine.name}: ${await sentenceFor(problemFor(machine))}`);

    if (waiting && sent.length > 0) await waiting.waitFor(core, sent, options);
    else if (options.json)
        console.log(
            JSON.stringify(
                sent.map(({ id, name, mac }) => ({ id, name, mac })),
                null,
                2,
            ),
        );
    else sent.forEach(({ name }) => console.log(`Wake sent to ${name}`));
    if (failures.length > 0) throw new Failure(`${failures.length} of ${machines.length} not sent.`);
}
