export default {
    name: 'Rouse',
    slug: 'rouse',
    scheme: 'rouse',
    web: { bundler: 'metro', output: 'single' },
    plugins: ['expo-router'],
};
