import { ensureBundle } from '../../desktop/bundle.js';

export default async function buildOnce() {
    process.env.ROUSE_TEST_BUNDLE = await ensureBundle(() => console.log('Building the screens…'));
}
