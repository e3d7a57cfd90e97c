import { Buffer } from 'buffer';
import dnsPacket from 'dns-packet';
import { findMacs } from '../../utils/mac.js';

export const MDNS_PORT = 5353;
export const MDNS_GROUP = '224.0.0.251';

const SERVICES = ['_workstation', '_nvstream', '_smb', '_ssh', '_http'];

// Sent from an ordinary port, a question is answered straight to it (RFC 6762, 6.7), so no group is joined.
const query = (name) => dnsPacket.encode({ type: 'query', id: 1, questions: [{ name, type: 'PTR' }] });

export const serviceQueries = () => SERVICES.map((service) => query(`${service}._tcp.local`));

export const nameQuery = (address) => query(`${address.split('.').reverse().join('.')}.in-addr.arpa`);

/** What an answer tells of the computer that sent it. It throws when the bytes are no DNS packet. */
export function readMdnsAnswer(bytes, address) {
    const { answers, additionals } = dnsPacket.decode(Buffer.from(bytes));
    const ofType = (type) => [...answers, ...additionals].filter((record) => record.type === type);
    const pointer = (suffix) => ofType('PTR').find(({ name }) => name.endsWith(suffix))?.data;
    const texts = ofType('TXT').flatMap(({ data }) => data.map(String));
    const text = (key) => texts.find((entry) => entry.startsWith(`${key}=`))?.slice(key.length + 1);

    // Synology lists every adapter's MAC, and which one has this address can't be told.
    const macs = findMacs(
        /\[(.*)\]/.exec(pointer('_workstation._tcp.local'))?.[1] ?? text('mac_address') ?? '',
    );
    const hostName = pointer('.in-addr.arpa') ?? ofType('A').find(({ data }) => data === address)?.name;
    const isNas = /synology|qnap/i.test(text('vendor') ?? '');
    // Printers and speakers announce web pages too.
    if (pointer('_http._tcp.local') && !isNas) return null;
    return {
        mdnsName: hostName?.replace(/\.local$/, ''),
        mac: macs.length === 1 ? macs[0].mac : undefined,
        streams: Boolean(pointer('_nvstream._tcp.local')),
        isApple: /^i?Mac(?!Samba)/.test(text('model') ?? ''),
        isNas,
    };
}
