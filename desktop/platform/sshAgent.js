const WINDOWS_AGENT = '\\\\.\\pipe\\openssh-ssh-agent';

const answerOf = (ask) =>
    new Promise((resolve, reject) => ask((error, answer) => (error ? reject(error) : resolve(answer))));

/** The keys in the user's ssh-agent, as identities that sign there. */
async function identities() {
    const address = process.env.SSH_AUTH_SOCK ?? (process.platform === 'win32' && WINDOWS_AGENT);
    if (!address) return [];
    const { default: ssh2 } = await import('ssh2');
    const agent = ssh2.createAgent(address);

    const keys = await answerOf((done) => agent.getIdentities(done));
    return keys.map((key) => ({
        algorithm: key.type === 'ssh-rsa' ? 'rsa-sha2-256' : key.type,
        publicKey: key.getPublicSSH(),
        sign: (data) => answerOf((done) => agent.sign(key, Buffer.from(data), { hash: 'sha256' }, done)),
    }));
}

export const sshAgent = { identities };
