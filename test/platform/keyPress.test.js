import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import vm from 'node:vm';

const require = createRequire(import.meta.url);
// The Babel that Expo itself bundles with.
const babel = createRequire(require.resolve('babel-preset-expo'))('@babel/core');

const { code } = babel.transformFileSync(
    require.resolve('react-native/Libraries/Pressability/Pressability'),
    {
        presets: ['babel-preset-expo'],
    },
);

/** How often React Native's own Pressability calls `onPress` when Android sends it these events. */
function countPresses({ isTV }, eventNames) {
    const standIns = {
        Platform: { OS: 'android', isTV },
        ReactNativeFeatureFlags: { shouldPressibilityUseW3CPointerEventsForHover: () => false },
        SoundManager: { playTouchSound() {} },
    };
    const exports = {};
    vm.compileFunction(code, ['exports', 'require'])(exports, (name) =>
        name.startsWith('.') ? (standIns[name.split('/').at(-1)] ?? {}) : require(name),
    );

    let presses = 0;
    const handlers = new exports.default({ onPress: () => (presses += 1) }).getEventHandlers();
    for (const name of eventNames) handlers[name]({ nativeEvent: {} });
    return presses;
}

// ReactViewGroup sends the first two, and then lets Android turn the key into a click.
const ENTER = ['onPressIn', 'onPressOut', 'onClick'];

test("Enter on an Android phone's keyboard presses a control once", () => {
    assert.equal(countPresses({ isTV: false }, ENTER), 1);
});

test("Select on an Android TV's remote presses a control once", () => {
    assert.equal(countPresses({ isTV: true }, ENTER), 1);
});
