import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const LAYERS = [['app'], ['features'], ['components', 'hooks'], ['services'], ['utils', 'constants']];
const PLATFORMS = ['native', 'desktop'];
const TOOLING = ['dev', 'test', 'bench'];
const ROOT_FILES = ['index.js', 'index.web.js', 'AppRouter.jsx', 'app.config.js'];

const zones = [
    ...LAYERS.slice(1).map((target, index) => ({
        target,
        from: LAYERS.slice(0, index + 1).flat(),
        message: 'Imports point one way: app, features, components and hooks, services, utils and constants.',
    })),
    ...readdirSync(new URL('features', import.meta.url)).map((feature) => ({
        target: `features/${feature}`,
        from: 'features',
        except: [feature],
        message: 'One feature never imports another. A route can put two together.',
    })),
    {
        target: [...LAYERS.flat(), 'AppRouter.jsx'],
        from: PLATFORMS,
        message: 'Only an entry point picks a platform.',
    },
    {
        target: [...LAYERS.flat(), ...PLATFORMS, 'modules', 'plugins', ...ROOT_FILES],
        from: TOOLING,
        message: 'The release must work with dev/, test/ and bench/ deleted.',
    },
];

export default [
    { ignores: ['dist/', 'ios/', 'android/', '.expo/', '.output/', '.dev-data/'] },
    js.configs.recommended,
    ...expo,
    {
        languageOptions: { ecmaVersion: 'latest' },
        rules: {
            'import/no-restricted-paths': ['error', { zones }],
            // Node gives many CommonJS packages a default export only.
            'import/no-named-as-default-member': 'off',
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
        },
    },
    {
        files: ['{desktop,dev,test,bench,plugins,targets}/**', '*.config.{js,cjs}'],
        languageOptions: { globals: globals.node },
    },
    {
        files: ['{services,utils,constants,desktop}/**'],
        rules: {
            'import/extensions': ['error', 'ignorePackages'],
            'no-restricted-imports': [
                'error',
                { patterns: [{ regex: '^@?(react|expo)', message: 'This folder runs in plain Node.' }] },
            ],
        },
    },
];
