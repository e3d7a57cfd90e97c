import {
    AuthenticationFailureMessage,
    SessionRequestMessage,
    SshClientSession,
} from '@microsoft/dev-tunnels-ssh';

export const KEEPALIVE = 'keepalive@openssh.com';

/** The library's session, which also keeps the login methods that the server last offered. */
export class LoginSession extends SshClientSession {
    handleMessage(message, cancellation) {
        if (message instanceof AuthenticationFailureMessage) this.offeredMethods = message.methodNames;
        // After a login, OpenSSH holds its next reply until this notice is acknowledged, which TCP delays by
        // 40 ms or more unless it has something to send.
        if (message instanceof SessionRequestMessage && !message.wantReply) {
            this.request(new SessionRequestMessage(KEEPALIVE, false)).catch(() => {});
        }
        return super.handleMessage(message, cancellation);
    }
}
