import { once } from 'node:events';
import net from 'node:net';
import { answerTo } from './answers.js';
import { serveSsh } from './sshServer.js';

const HALT_MS = 300;

/** A computer made of real listeners on free ports of 127.0.0.1. It boots only on its own magic packet. */
export async function createPracticeComputer(description) {
    const setup = { authorizedKeys: [], ...description };
    const magic = Buffer.from('FF'.repeat(6) + setup.machine.mac.repeat(16), 'hex');
    const listeners = new Map();
    const sockets = new Set();
    const events = [];
    let timers = [];
    let power = 'off';

    const log = (event) => events.push({ at: Date.now(), ...event });
    const later = (ms, action) => timers.push(setTimeout(action, ms));

    function onCommand(command, input) {
        log({ command, input });
        const answer = (setup.answer ?? answerTo)(command, setup);
        if (answer.power) later(HALT_MS, answer.power === 'restart' ? restart : powerOff);
        return answer;
    }

    async function openPort(port) {
        const listener = net.createServer({ noDelay: true }, (socket) => {
            sockets.add(socket);
            socket.on('error', () => {}).on('close', () => sockets.delete(socket));
            if (port === 22) serveSsh(socket, setup, { onCommand, log });
            else socket.resume().end();
        });
        listeners.set(port, listener);
        power = 'on';
        await once(listener.listen(0, '127.0.0.1'), 'listening');
        log({ opened: port });
    }

    function boot() {
        power = 'booting';
        later(setup.bootMs, () => (power = 'on'));
        for (const [port, delayMs] of Object.entries(setup.ports))
            later(setup.bootMs + delayMs, () => openPort(Number(port)));
    }

    function powerOff() {
        timers.forEach(clearTimeout);
        timers = [];
        listeners.forEach((listener) => listener.close());
        listeners.clear();
        sockets.forEach((socket) => socket.destroy());
        power = 'off';
    }

    function restart() {
        powerOff();
        boot();
    }

    if (setup.isOn) await Promise.all(Object.keys(setup.ports).map(Number).map(openPort));

    return {
        setup,
        events,
        openPort,
        powerOff,
        hear(packet) {
            if (packet.includes(magic) && power === 'off' && setup.bootMs !== undefined) boot();
        },
        isWokenBy: (packet) => packet.includes(magic),
        isOn: () => power === 'on',
        /** The real port behind one of its own, while that is open. */
        realPortOf: (port) => listeners.get(port)?.address()?.port,
    };
}
