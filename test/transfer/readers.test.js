import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import iconv from 'iconv-lite';
import { readImport } from '../../services/transfer/import.js';
import { Problem } from '../../utils/Problem.js';
import { SEEDED } from '../support/device.js';
import { fixture } from '../support/fixtures.js';
import { manyMachines } from '../support/machines.js';

const pair = (first, second, secondHost = '10.1.2.12') => [
    `${first} 002481102030 10.1.2.11`,
    `${second} D8BBC1AA0B0C ${secondHost}`,
];
const NAMED = pair('Atelier Zoé', 'Vault');
const HALF_NAMED = pair('atelier', '10.1.2.12');
const UNNAMED = pair('10.1.2.11', '10.1.2.12');

const SAMPLES = {
    'backup.json': NAMED,
    'config.yaml': NAMED,
    'inventory.xml': NAMED,
    'sheet.csv': NAMED,
    'headerless.csv': NAMED,
    'notes.txt': NAMED,
    'dhcpd.leases': HALF_NAMED,
    'dnsmasq.leases': HALF_NAMED,
    'openwrt.conf': HALF_NAMED,
    'arp-bsd.txt': HALF_NAMED,
    'nmap.txt': HALF_NAMED,
    'arp-windows.txt': UNNAMED,
    'ip-neighbour.txt': UNNAMED,
    'ifconfig.txt': UNNAMED,
    'ipconfig.txt': pair('atelier', 'atelier', ''),
};

const SAVED_AS = {
    'UTF-8': (text) => text,
    'UTF-8 with a BOM': (text) => `\ufeff${text}`,
    'UTF-16': (text) => iconv.encode(text, 'utf-16'),
    'big-endian UTF-16': (text) => iconv.encode(text, 'utf-16be', { addBOM: true }),
    'Windows-1252': (text) => iconv.encode(text, 'windows-1252'),
    CRLF: (text) => text.replaceAll('\n', '\r\n'),
    'in a code fence': (text) => `\`\`\`text\n${text}\`\`\`\n`,
    'under a comment': (text) => `// copied today\n${text}`,
    'in colour': (text) => text.replace('10.1.2.11', '\u001b[35m$&\u001b[0m'),
    'empty rows': (text) => `\n${text.replaceAll('\n', '\n\n')}`,
};

const SHEET_FORMS = {
    semicolons: (text) => text.replaceAll(',', ';'),
    tabs: (text) => text.replaceAll(',', '\t'),
    'spaces after commas': (text) => text.replaceAll(',', ', '),
    quotes: (text) => text.replace(/[^,\n]+/g, '"$&"'),
    'a title and empty cells': (text) => `MAC addresses at home,,\n,,\n${text},,\n`,
};

const read = (content) =>
    readImport({ base64: Buffer.from(content).toString('base64') }).map(({ fields, place, reason }) =>
        fields ? `${fields.name} ${fields.mac} ${fields.host}` : `${place}: ${reason}`,
    );

for (const [file, expected] of Object.entries(SAMPLES)) {
    test(`${file} gives the same machines however it was saved`, () => {
        const forms = { ...SAVED_AS, ...(file.endsWith('.csv') && SHEET_FORMS) };
        const text = fixture(`imports/${file}`);
        for (const [form, save] of Object.entries(forms))
            assert.deepEqual({ [form]: read(save(text)) }, { [form]: expected });
        if (!file.endsWith('.xml'))
            assert.deepEqual(
                read(text.toUpperCase()),
                expected.map((machine) => machine.toUpperCase()),
            );
    });
}

test('other fields come through their synonyms, a password only from an SSH field, and no command at all', () => {
    const [atelier, vault] = readImport({ text: fixture('imports/backup.json') });
    const { broadcastAddr, wolPort, sshUser, sshPort, customCommands } = atelier.fields;
    assert.deepEqual(
        [broadcastAddr, wolPort, sshUser, sshPort, customCommands],
        ['10.1.3.255', 7, 'zoe', 2200, {}],
    );
    assert.deepEqual([atelier.sshPassword, vault.sshPassword], ['from-the-file', undefined]);
    const [fromYaml] = readImport({ text: fixture('imports/config.yaml') });
    assert.deepEqual([fromYaml.fields.wolPort, fromYaml.sshPassword], [7, '']);
});

test('each unusable row has its reason, and digits keep their leading zeros', () => {
    const rows = [
        'name,mac,ip',
        '007,001122334455,',
        'Short,1122334455,',
        'Octal,001122334466,10.0.0.020',
        'None,,10.0.0.9',
    ];
    const [first, ...rest] = read(rows.join('\n'));
    assert.equal(first, '007 001122334455 ');
    assert.match(
        rest.join('\n'),
        /^Row 3: .*12 hex digits.*\nRow 4: .*ambiguous.*\nRow 5: It has no MAC address\.$/,
    );
});

const aliasBomb = Array.from(
    { length: 25 },
    (_, level) => `l${level + 1}: &l${level + 1} [${`*l${level},`.repeat(9)}]`,
).join('\n');

for (const [what, content, code] of [
    ['over 5 MB', ' '.repeat(5 * 2 ** 20 + 1), 'importTooLarge'],
    ['JSON nested 33 deep', `${'['.repeat(33)}${']'.repeat(33)}`, 'importTooDeep'],
    ['XML nested 50,000 deep', `${'<a>'.repeat(50_000)}${'</a>'.repeat(50_000)}`, 'importTooDeep'],
    ['YAML nested 50,000 deep', `a: ${'['.repeat(50_000)}`, 'importTooDeep'],
    ['501 machines', JSON.stringify(manyMachines(501)), 'importTooMany'],
    ['XML entities', '<!DOCTYPE a [<!ENTITY b "c">]><a>&b;</a>', 'importEntities'],
    ['a YAML alias bomb', `l0: &l0 [x]\n${aliasBomb}`, 'importEmpty'],
    ['JSON that is cut short', fixture('imports/backup.json').slice(0, -20), 'importMalformed'],
    [
        'a CSV quote that never closes',
        'name,mac\na,001122334455\n"b,001122334466\nc,001122334477',
        'importMalformed',
    ],
    ['a newer export', '{"format":"rouse-export","version":2,"machines":[]}', 'importTooNew'],
    [
        'a zipped spreadsheet',
        Buffer.from('504b0304140000000800786c2f776f726b626f6f6b2e786d6c', 'hex'),
        'importNotText',
    ],
]) {
    test(`${what} is refused as ${code}`, () => assert.throws(() => read(content), { code }));
}

test('no input crashes a reader', () => {
    const sample = fc.constantFrom(...Object.keys(SAMPLES).map((file) => fixture(`imports/${file}`)));
    const damaged = fc
        .tuple(sample, fc.nat(400), fc.nat(30), fc.string())
        .map(([text, at, cut, put]) => text.slice(0, at) + put + text.slice(at + cut));
    const ownExport = fc.array(
        fc.oneof(
            fc.jsonValue(),
            fc.dictionary(
                fc.constantFrom('id', 'name', 'mac', 'kind', 'os', 'wolPort', 'customCommands'),
                fc.jsonValue(),
            ),
        ),
    );
    const input = fc.oneof(
        damaged,
        fc.json(),
        fc.uint8Array(),
        ownExport.map((machines) => JSON.stringify({ format: 'rouse-export', version: 1, machines })),
    );
    fc.assert(
        fc.property(input, (content) => {
            try {
                assert.ok(read(content).length > 0);
            } catch (error) {
                assert.ok(error instanceof Problem, error);
            }
        }),
        {
            ...SEEDED,
            numRuns: 2000,
            examples: [
                ['{"format":"rouse-export","machines":[{"kind":{"toString":1},"wolPort":{"toString":1}}]}'],
            ],
        },
    );
});

const [ONE, TWO] = ['02:00:00:00:00:01', '02:00:00:00:00:02'];
const one = (name, host = '10.0.0.1') => `${name} 020000000001 ${host}`;
const two = (name, host = '10.0.0.2') => `${name} 020000000002 ${host}`;

for (const [what, text, ...expected] of [
    [
        "an access point's MAC",
        JSON.stringify([{ ap_mac: TWO, mac: ONE, ip: '10.0.0.1', name: 'pc' }]),
        one('pc'),
    ],
    [
        "a switch's MAC and port, and a PC/Mac column",
        `Name,PC/Mac,Switch MAC,WiFi MAC,MAC,IP,Port\npc,PC,${TWO},${TWO},${ONE},10.0.0.1,Gi1/0/3`,
        one('pc'),
    ],
    ['names as keys', `pc: ${ONE}\nmac-mini: ${TWO}`, one('pc', ''), two('mac-mini', '')],
    ['several computers on a line', `${ONE}=pc=10.0.0.1= ${TWO}=nas=10.0.0.2=`, one('pc'), two('nas')],
    [
        'notes of which one lacks an address',
        `MAC: ${ONE}\n\nIP: 10.0.0.2\nMAC: ${TWO}`,
        one('Computer 0001', ''),
        two('10.0.0.2'),
    ],
    [
        'an old and a new lease',
        `lease 10.0.0.9 {\n hardware ethernet ${ONE};\n}\nlease 10.0.0.1 {\n hardware ethernet ${ONE};\n}`,
        one('10.0.0.1'),
    ],
    ['an old and a new row', `name,mac,ip\nold,${ONE},10.0.0.9\npc,${ONE},10.0.0.1`, one('pc')],
    [
        'a password under any header',
        `Mot de passe,MAC,IP,Salasana\nhunter2,${ONE},10.0.0.1,hunter2`,
        one('10.0.0.1'),
    ],
    [
        "nmap's XML",
        `<nmaprun><host><address addr="10.0.0.1" addrtype="ipv4"/><address addr="${ONE}" addrtype="mac"/></host><host/></nmaprun>`,
        one('10.0.0.1'),
    ],
    [
        "ip's JSON",
        JSON.stringify([
            { address: ONE, broadcast: 'ff:ff:ff:ff:ff:ff', addr_info: [{ local: '10.0.0.1' }] },
            { dst: '10.0.0.2', lladdr: TWO },
        ]),
        one('10.0.0.1'),
        two('10.0.0.2'),
    ],
    [
        "a router's settings",
        `dhcp-host=${ONE},10.0.0.1,pc\nadd address=10.0.0.2 mac-address=${TWO} server=lan`,
        one('pc'),
        two('10.0.0.2'),
    ],
    [
        'a state in a language that is not known',
        `12 10.0.0.1 ${ONE} dynaaminen\n12 10.0.0.2 ${TWO} dynaaminen`,
        one('10.0.0.1'),
        two('10.0.0.2'),
    ],
    ['a Markdown table', `| Name | MAC | IP |\n|---|---|---|\n| pc | \`${ONE}\` | \`10.0.0.1\` |`, one('pc')],
    [
        'a list in which one has no MAC',
        `- name: pc\n  mac: ${ONE}\n- name: nas`,
        one('pc', ''),
        'Entry 2: It has no MAC address.',
    ],
    ['a port with a thousands separator', `name;mac;SSHPORT\npc;${ONE};2.222`, one('pc', '')],
    ['very short UTF-8', `Küche ${ONE}`, one('Küche', '')],
]) {
    test(`the right machines are read from ${what}`, () => assert.deepEqual(read(text), expected));
}
