import { once } from 'node:events';
import http from 'node:http';

const LOOPBACK_HOST = /^(?:127\.0\.0\.1|localhost):\d+$/;

// Checking Host stops a page whose own name has been pointed at loopback.
const isForLoopback = ({ headers }) => LOOPBACK_HOST.test(headers.host ?? '');
const isFromOwnPage = ({ headers }) => headers.origin === `http://${headers.host}`;

export const refuseUpgrade = (socket) => socket.end('HTTP/1.1 403 Forbidden\r\nConnection: close\r\n\r\n');

/** An HTTP server on 127.0.0.1 that hands on only what its own pages ask for. */
export async function listenOnLoopback({ port = 0, onRequest, onUpgrade }) {
    const server = http.createServer((request, response) => {
        if (!isForLoopback(request) || (request.headers.origin && !isFromOwnPage(request))) {
            return response.writeHead(403).end();
        }
        response.setHeader('X-Frame-Options', 'DENY');
        response.setHeader('Referrer-Policy', 'same-origin');
        onRequest(request, response);
    });
    server.on('upgrade', (request, socket, head) => {
        socket.on('error', () => socket.destroy());
        if (isForLoopback(request) && isFromOwnPage(request)) onUpgrade(request, socket, head);
        else refuseUpgrade(socket);
    });
    await once(server.listen(port, '127.0.0.1'), 'listening');

    function close() {
        server.close();
        server.closeAllConnections();
    }

    return { port: server.address().port, close };
}
