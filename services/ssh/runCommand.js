import { Buffer } from 'buffer';
import { CommandRequestMessage, SessionRequestMessage } from '@microsoft/dev-tunnels-ssh';
import { Problem } from '../../utils/Problem.js';
import { sleep, withDeadline } from '../../utils/waiting.js';
import { KEEPALIVE } from './LoginSession.js';

const MAX_OUTPUT_BYTES = 256 * 1024;
const KEEPALIVE_GAP_MS = 500;
const KEEPALIVE_DEADLINE_MS = 3000;

function outputOf(channel) {
    const chunks = [];
    let room = MAX_OUTPUT_BYTES;
    return {
        add(data) {
            if (room > 0) chunks.push(Buffer.from(data.subarray(0, room)));
            room -= data.length;
            channel.adjustWindow(data.length);
        },
        text: () => Buffer.concat(chunks).toString('utf8'),
    };
}

/** A host that has powered off never closes the link, so it is asked until it stops answering. */
async function untilSilent(session, clock, signal) {
    for (let isAlive = true; isAlive;) {
        await sleep(clock, KEEPALIVE_GAP_MS, signal);
        const reply = session.request(new SessionRequestMessage(KEEPALIVE, true)).then(() => true);
        isAlive = await withDeadline(reply, { clock, ms: KEEPALIVE_DEADLINE_MS, signal });
    }
}

/**
 * Runs one command, with `input` and then end of input on its standard input. Gives `{status, stdout, stderr}`.
 * `status` is null when the command started and was cut off: by a signal, or by the link going down.
 */
export async function runCommand(session, clock, command, input = '') {
    const channel = await session.openChannel();
    const [stdout, stderr] = [outputOf(channel), outputOf(channel)];
    channel.onDataReceived(stdout.add);
    channel.onExtendedDataReceived(({ data }) => stderr.add(data));
    const closed = new Promise((resolve) => channel.onClosed(resolve));

    const request = Object.assign(new CommandRequestMessage(), { command, wantReply: true });
    if (!(await channel.request(request)))
        throw new Problem(session.isClosed ? 'sshDropped' : 'commandRefused');

    // With its input left open, sudo would wait for another try at a wrong password.
    const texts = input ? [input, ''] : [''];
    const sent = texts.reduce(
        (last, text) => last.then(() => channel.send(Buffer.from(text))),
        Promise.resolve(),
    );
    // A quick command may have ended before its input is sent.
    sent.catch(() => {});

    const ended = new AbortController();
    await Promise.race([closed, untilSilent(session, clock, ended.signal).catch(() => {})]);
    ended.abort();
    // Read from the channel, since a status that came just before the link fell is in no event.
    return { status: channel.exitStatus ?? null, stdout: stdout.text(), stderr: stderr.text() };
}
