import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';
import sirv from 'sirv';
import { listenOnLoopback, refuseUpgrade } from './loopbackServer.js';

// The page may load and reach nothing but this server.
const CONTENT_POLICY =
    "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' data:; frame-ancestors 'none'";

const digest = (text) => createHash('sha256').update(text).digest();

export const pageAddress = ({ port, secret }, path = '/') =>
    `http://127.0.0.1:${port}${path}?secret=${secret}`;

/**
 * Serves the screens, and lets whoever knows this launch's secret through to the core.
 * `bridge` and `bundleFolder` may be promises, which callers then wait for.
 */
export async function startAppServer({ bridge, bundleFolder }) {
    const secret = randomBytes(24).toString('hex');
    const files = Promise.resolve(bundleFolder).then((folder) => sirv(folder, { single: true, dev: true }));

    async function onRequest(request, response) {
        response.setHeader('Content-Security-Policy', CONTENT_POLICY);
        (await files)(request, response);
    }

    async function onUpgrade(request, socket, head) {
        const offered = new URLSearchParams(request.url.split('?')[1]).get('secret') ?? '';
        if (!timingSafeEqual(digest(offered), digest(secret))) return refuseUpgrade(socket);
        (await bridge).accept(request, socket, head);
    }

    return { ...(await listenOnLoopback({ onRequest, onUpgrade })), secret };
}
