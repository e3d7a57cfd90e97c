import { Buffer } from 'buffer';
import dnsPacket from 'dns-packet';

export const NETBIOS_PORT = 137;

const DNS_HEADER_BYTES = 12;
const RECORD_FIELDS_BYTES = 10;
const NAME_ENTRY_BYTES = 18;
const GROUP_NAME_FLAG = 0x80;

/** A node status request (RFC 1002, 4.2.17) for the name "*". Its type has the number that DNS gave to SRV. */
export const nodeStatusQuery = () =>
    dnsPacket.encode({ type: 'query', id: 1, questions: [{ name: `CK${'A'.repeat(30)}`, type: 'SRV' }] });

/** The computer's name and MAC in a node status reply. Samba sends a MAC of zeros. It throws on anything else. */
export function readNodeStatus(bytes) {
    const packet = Buffer.from(bytes);
    dnsPacket.name.decode(packet, DNS_HEADER_BYTES);
    const dataAt = DNS_HEADER_BYTES + dnsPacket.name.decode.bytes + RECORD_FIELDS_BYTES;
    const offsets = Array.from(
        { length: packet.readUInt8(dataAt) },
        (_, index) => dataAt + 1 + index * NAME_ENTRY_BYTES,
    );
    const own = offsets.find(
        (at) => packet.readUInt8(at + 15) === 0 && !(packet.readUInt8(at + 16) & GROUP_NAME_FLAG),
    );
    const macAt = dataAt + 1 + offsets.length * NAME_ENTRY_BYTES;
    return {
        netbiosName: own && packet.toString('latin1', own, own + 15).trim(),
        mac: packet.toString('hex', macAt, macAt + 6).toUpperCase(),
    };
}
