import { sleep } from '../../utils/waiting.js';
import { PACKET_ROUNDS, ROUND_GAP_MS, magicPacket } from './magicPacket.js';

/** Sends the three packets. It throws when the first can't leave, and tells `onFirstSent` its routes. */
export async function sendRounds(
    net,
    clock,
    { mac, secureOnDigits, broadcastAddr, wolPort },
    onFirstSent = () => {},
) {
    const packet = magicPacket(mac, secureOnDigits);
    const send = () => net.sendUdp(broadcastAddr, wolPort, packet);
    const startedAt = clock.uptime();
    onFirstSent(await send());
    for (let round = 1; round < PACKET_ROUNDS; round += 1) {
        const lateMs = clock.uptime() - startedAt - (round - 1) * ROUND_GAP_MS;
        await sleep(clock, ROUND_GAP_MS - Math.min(lateMs, ROUND_GAP_MS / 2));
        // One packet is enough to wake a machine, and one has left.
        await send().catch(() => {});
    }
}
