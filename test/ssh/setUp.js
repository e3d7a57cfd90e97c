import { startDevice } from '../support/device.js';
import { PASSWORD, computer, startLoopbackHome } from '../support/loopback.js';

/** A device that lists one computer with a real SSH server, which is on. Both stop with the test. */
export async function setUp(t, { machine, saved = PASSWORD, ...behaviour } = {}) {
    const home = await startLoopbackHome([computer(machine, { isOn: true, ...behaviour })]);
    const [target] = home.computers;
    const device = await startDevice(home.platformParts());
    t.after(() => device.stop().then(home.stop));
    const id = await device.add(target.setup.machine, { sshPassword: saved });

    return {
        ...device,
        id,
        target,
        ran: () =>
            target.events.filter(({ command }) => command).map(({ command, input }) => [command, input]),
        logins: () => target.events.flatMap(({ login }) => login ?? []),
        power: (action = 'shutdown', answers) => device.commands.powerMachine({ id, action, answers }),
    };
}
