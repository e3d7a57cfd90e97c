import { foldText } from '../../utils/text.js';

/**
 * What other tools and people call each field. A label is folded and split into words first, so that
 * `macAddress`, `MAC-Adresse` and `mac_address` all hold the word "mac". The first match wins.
 */
const SYNONYMS = [
    ['sshPassword', /^ssh ?pass(?:word|wd|wort)?$/],
    ['secureOn', /^secure ?on$/],
    // Secrets, anything that would run, and values that look like a computer's MAC or address and are not.
    [
        null,
        /pass(?:word|wd|wort)|secure ?on|\b(?:pwd?|pass|passe|pin|secret|token|kennwort|contrasena|senha)\b|пароль|密码/,
    ],
    [null, /\b(?:commands?|cmd|bssid|duid|client id|gateway|dns server|vendor|serial)\b/],
    [
        null,
        /\b(?:ap|gw|sw|switch|router|uplink|wi ?fi|wlan|wireless|bluetooth) (?:mac|ip|port)\b|\bmac (?:ad+r\w* )?(?:wi ?fi|wlan)\b/,
    ],
    [
        'mac',
        /^(?:(?:device|client|computer|host|target|wol|wired|ethernet|lan|nic|adresse|direccion|indirizzo|endereco) )?mac(?: ?ad+r\w*)?$|\bhw ?addr|\bhardware (?:ad+r|ether)|^(?:lladdr|ether(?:net)?)$|link layer ad|physi\w+ ad+r|adresse physique|fisic[ao]$|物理/,
    ],
    ['wolPort', /^(?:wol|wake on lan|wake|udp|broadcast) ?port$/],
    ['broadcastAddr', /^(?:wol )?(?:broadcast|bcast)(?: ?ip)?(?: ?ad+r\w*)?$/],
    ['netmask', /^(?:net|sub ?net|subnetz)? ?maske?$/],
    ['sshUser', /^ssh ?(?:user(?: ?name)?|login|benutzer)$/],
    ['sshPort', /^ssh ?port$/],
    ['sshHost', /^ssh ?(?:ad+r\w*|host|ip)$/],
    ['probePort', /^(?:probe|status|check|ping) ?port$/],
    ['probeMode', /^probe ?mode$/],
    ['probeEnabled', /^probe ?enabled$/],
    ['streamCheck', /^stream ?check$/],
    ['streamPort', /^stream ?port$/],
    ['viaVpn', /^via ?vpn$/],
    ['port', /^(?:port|puerto|porta|poort)$/],
    [
        'ip',
        /\bip(?: ?v4|ad+r\w*)?\b(?! ?v6)|^statusip$|^(?:fixed )?(?:dst|local|addr|address|adresse|adres|direccion|indirizzo|endereco)$/,
    ],
    ['hostname', /^(?:client )?(?:host(?: ?name)?|fqdn|dns name|hote|nom d hote)$/],
    [
        'name',
        /^(?:(?:device|computer|machine|friendly|display|client|pc|gerate|rechner) ?)?name$|^(?:nom|nombre|nome|naam|namn|navn|nazwa|имя|название|名称|名前|이름)$/,
    ],
    [
        'label',
        /^(?:device|computer|machine|pc|title|label|alias|descr(?:iption)?|gerat|rechner|bezeichnung|appareil|ordinateur|equipo|dispositivo|apparaat|netbios)$/,
    ],
    ['group', /^(?:group|gruppe|groupe|grupo|gruppo|groep)$/],
    ['kind', /^(?:kind|type|typ|tipo|device ?type)$/],
    ['os', /^(?:os|operating system|betriebssystem)$/],
];

const LONGEST_LABEL = 60;

function wordsOf(label) {
    const spaced = label.replace(/([a-z])([A-Z])/g, '$1 $2').replace(/([A-Z]{2,})([A-Z][a-z]{2})/g, '$1 $2');
    return (
        foldText(spaced)
            .normalize()
            .match(/[\p{L}\p{N}]+/gu)
            ?.join(' ') ?? ''
    );
}

/** The field that a label stands for: null when it must be ignored, undefined when it isn't known. */
export function fieldOf(label) {
    if (label.length > LONGEST_LABEL) return undefined;
    const words = wordsOf(label);
    return SYNONYMS.find(([, pattern]) => pattern.test(words))?.[0];
}
