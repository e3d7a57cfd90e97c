import plugins from 'expo/config-plugins.js';
import { insertAfter } from './insertAfter.js';

// Ruby and Groovy spell a list alike.
const listOf = (words) => `[${words.map((word) => `'${word}'`).join(', ')}]`;
const flagsFor = (names) => listOf(names.flatMap((name) => ['--exclude', name]));

function excludeInPodfile(code, names) {
    const withoutExpoModules = insertAfter(code, 'use_expo_modules!', `(exclude: ${listOf(names)})`);
    return insertAfter(withoutExpoModules, 'use_native_modules!(config_command', ` + ${flagsFor(names)}`);
}

function excludeInGradle(code, names) {
    const withoutExpoModules = insertAfter(
        code,
        'id("expo-autolinking-settings")\n}\n',
        `\nexpoAutolinking.exclude = ${listOf(names)}\n`,
    );
    return insertAfter(withoutExpoModules, 'expoAutolinking.rnConfigCommand', ` + ${flagsFor(names)}`);
}

const editWith = (exclude, names) => (mod) => {
    if (names) mod.modResults.contents = exclude(mod.modResults.contents, names);
    return mod;
};

/** Leaves libraries out of one variant's native project. The list in package.json can't vary by variant. */
export default function withoutLibraries(config, { apple, android }) {
    const withPods = plugins.withPodfile(config, editWith(excludeInPodfile, apple));
    return plugins.withSettingsGradle(withPods, editWith(excludeInGradle, android));
}
