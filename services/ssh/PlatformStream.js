import { Buffer } from 'buffer';
import { BaseStream } from '@microsoft/dev-tunnels-ssh';

/** The platform's TCP stream as the SSH library wants it. Its own `NodeStream` hangs on a phone's sockets. */
export class PlatformStream extends BaseStream {
    constructor(stream) {
        super();
        this.stream = stream;
        stream.onData((bytes) => this.onData(Buffer.from(bytes)));
        stream.closed.then(() => this.onEnd());
    }

    // A failed write means a closed link, which the library learns of, once, where it reads.
    async write(data) {
        // Copied, since the library reuses its buffer.
        this.stream.write(Buffer.from(data)).catch(() => {});
    }

    async close() {
        this.dispose();
    }
}
