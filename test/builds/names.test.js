import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { PACKET_ROUNDS, ROUND_GAP_MS } from '../../services/wake/magicPacket.js';
import * as protocol from '../../services/watch/protocol.js';
import { colors } from '../../targets/watch/expo-target.config.js';
import { linkedModules } from '../platform/device/linked.js';
import { matchesOf, readSource, sourcesIn } from './project.js';

const CALLERS = {
    'background-time': 'native/watch/appleWatch.js',
    'icloud-key-values': 'native/icloud.js',
    'local-networks': 'native/networks.js',
    'wear-relay': 'native/watch/wearRelay.js',
};

const codeIn = (folder) =>
    sourcesIn(folder, /\.(swift|kt)$/)
        .map(readSource)
        .join('\n');
const functionsIn = (code) => matchesOf(code, /Function\("(\w+)"\)/g);
const assertSameNames = (actual, expected) => assert.deepEqual(new Set(actual), new Set(expected));

for (const [folder, caller] of Object.entries(CALLERS)) {
    const script = readSource(caller);
    const [name] = matchesOf(script, /requireNativeModule\('(\w+)'\)/g);
    const config = JSON.parse(readSource(`modules/${folder}/expo-module.config.json`));

    test(`${caller} calls exactly the functions of ${name}`, () => {
        const called = matchesOf(script, new RegExp(`\\b${name}\\.(?!addListener)(\\w+)\\(`, 'g'));
        assertSameNames(called, functionsIn(codeIn(`modules/${folder}`)));
    });

    for (const platform of config.platforms) {
        test(`${name} on ${platform} has the name, class, events and stand-in that are expected`, () => {
            const os = platform === 'apple' ? 'ios' : platform;
            const code = codeIn(`modules/${folder}/${os}`);
            const className = [/^package (\S+)/m, /class (\w+) ?: Module/].flatMap(
                (part) => part.exec(code)?.[1] ?? [],
            );
            assert.deepEqual(config[platform].modules, [className.join('.')]);
            assert.deepEqual(matchesOf(code, /\bName\("(\w+)"\)/g), [name]);
            for (const event of [/Events\("(\w+)"/g, /sendEvent\("(\w+)"/g])
                assertSameNames(matchesOf(code, event), matchesOf(script, /addListener\('(on\w+)'/g));
            assertSameNames(Object.keys(linkedModules({ os })[name]), functionsIn(code));
        });
    }
}

test("iCloud's change reasons and account statuses are the words that JavaScript knows", () => {
    const code = codeIn('modules/icloud-key-values');
    assertSameNames(matchesOf(code, /Change: "(\w+)"/g), ['server', 'initial', 'quota', 'account']);
    assertSameNames(matchesOf(code, /return "(\w+)"/g), ['signedIn', 'signedOut', 'unknown']);
});

test('both systems describe an interface with the keys that JavaScript reads', () => {
    const keys = ['name', 'kind', 'address', 'prefix'];
    assertSameNames(matchesOf(codeIn('modules/local-networks/ios'), /"(\w+)": /g), keys);
    assertSameNames(matchesOf(codeIn('modules/local-networks/android'), /"(\w+)" to /g), [
        ...keys,
        'isDefault',
    ]);
});

test("the Wear relay's task, keys and path are the ones that JavaScript and the manifest use", () => {
    const code = codeIn('modules/wear-relay');
    const script = readSource(CALLERS['wear-relay']);
    const [, task, keys] = /registerHeadlessTask\(\s*'(\w+)'.*?\{ (.*?) \}/s.exec(script);
    assert.deepEqual(matchesOf(code, /TASK_NAME = "(\w+)"/g), [task]);
    assertSameNames(matchesOf(code, /putString\("(\w+)"/g), keys.split(', '));
    assert.deepEqual(matchesOf(code, /"(\w+)" to /g), matchesOf(script, /'onList', \(\{ (\w+)/g));
    const [requestPath] = matchesOf(code, /REQUEST_PATH = "(.+)"/g);
    assert.ok(readSource('plugins/withWearRequestService.js').includes(`'${requestPath}'`));
});

describe('the Apple Watch app', () => {
    const code = codeIn('targets/watch');
    const bodyOf = (type) => new RegExp(`^(?:struct|enum) ${type}\\b.*?^}`, 'ms').exec(code)[0];
    const casesOf = (type) => /case (.+)/.exec(bodyOf(type))[1].split(', ');
    const fieldsOf = (type) => matchesOf(bodyOf(type), /let (\w+)/g);
    const numberOf = (name) => Number(new RegExp(`let ${name} = (\\d+)`).exec(code)[1]);

    test('spells every message with the same keys and values', () => {
        const builders = Object.values(protocol).filter((value) => typeof value === 'function');
        for (const build of builders) {
            const type = build.name[0].toUpperCase() + build.name.slice(1);
            assertSameNames(fieldsOf(type), Object.keys(build({})));
        }
        assertSameNames(casesOf('RequestType'), Object.values(protocol.REQUEST_TYPES));
        assertSameNames(casesOf('WakeOutcome'), Object.values(protocol.WAKE_OUTCOMES));
    });

    test('keeps the same timings', () => {
        const timing = Object.fromEntries(fieldsOf('WatchTiming').map((name) => [name, numberOf(name)]));
        assert.deepEqual(timing, protocol.WATCH_TIMING);
        assert.deepEqual([numberOf('packetRounds'), numberOf('roundGapMs')], [PACKET_ROUNDS, ROUND_GAP_MS]);
    });

    test('uses the words of the Wear OS app', () => {
        const screens = sourcesIn('features/watch', /\.jsx?$/)
            .map(readSource)
            .join('\n');
        const words = [
            'Sending…',
            'Sent',
            "Can't reach home network",
            "Couldn't send",
            'Add computers on your phone',
        ];
        for (const phrase of words)
            assert.ok(code.includes(`"${phrase}"`) && screens.includes(phrase), phrase);
    });

    test('uses exactly the colours that its target defines', () => {
        assertSameNames([...matchesOf(code, /Color\("(\w+)"\)/g), '$accent'], Object.keys(colors));
    });
});
