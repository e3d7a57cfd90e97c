import { MAX_MACHINES } from '../../constants/machine.js';
import { Problem } from '../../utils/Problem.js';
import { readRecord } from '../machines/schema.js';
import { listOf } from '../machines/slice.js';
import { merge, summarize } from '../sync/merge.js';
import { openChannel } from './channel.js';

/**
 * Three messages: the guest's list, the host's list or its refusal, and the guest's receipt.
 * Each side saves the other's list in one commit, so it takes all of it or none.
 */

const CONNECT_DEADLINE_MS = 5000;

async function takeList({ platform, ledger }, message) {
    const records = Array.isArray(message?.records) ? message.records.map(readRecord) : [null];
    if (records.includes(null)) throw new Problem('nearbyBadList');

    const changes = await ledger.commit((local) => {
        const winners = merge(local, records, platform.clock.now());
        const count = listOf({
            ...local,
            ...Object.fromEntries(winners.map((record) => [record.id, record])),
        }).length;
        if (count > MAX_MACHINES && count > listOf(local).length) throw new Problem('listFull');
        return winners;
    }, 'nearby');
    return summarize(changes);
}

const ownList = async ({ ledger }) => ({ records: Object.values(await ledger.saved()) });

/** The guest's side. Gives the summary of what changed here. */
export async function visit(context, { address, port }, secret) {
    const stream = await context.net.connect(address, port, CONNECT_DEADLINE_MS).catch((error) => {
        throw new Problem(error.code === 'ECONNREFUSED' ? 'nearbyExpired' : 'nearbyBlocked', { address });
    });
    try {
        const channel = openChannel(stream, { ...context.platform, secret, side: 'guest' });
        await channel.send(await ownList(context));
        const reply = await channel.receive();
        if (reply?.refusal) throw new Problem('nearbyRefused', { inner: { code: String(reply.refusal) } });
        const summary = await takeList(context, reply);
        await channel.send({ received: true }).catch(() => {});
        return summary;
    } finally {
        stream.destroy();
    }
}

/**
 * The host's side of one connection. `claim` is called once the caller has shown that it holds the secret, and
 * says whether it is the first. Gives `{summary, isConfirmed}`, or null for any other caller.
 */
export async function receiveVisit(context, stream, secret, claim) {
    const channel = openChannel(stream, { ...context.platform, secret, side: 'host' });
    let isClaimed = false;
    try {
        const offer = await channel.receive();
        isClaimed = claim();
        if (!isClaimed) return null;
        const list = await ownList(context);
        const summary = await takeList(context, offer);
        const receipt = await channel
            .send(list)
            .then(channel.receive)
            .catch(() => null);
        return { summary, isConfirmed: receipt?.received === true };
    } catch (error) {
        await channel.send({ refusal: error.code }).catch(() => {});
        if (isClaimed) throw error;
        return null;
    } finally {
        stream.destroy();
    }
}
