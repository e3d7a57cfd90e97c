import { Buffer } from 'buffer';
import {
    BigInt as SshBigInt,
    KeyExchangeAlgorithm,
    PublicKeyAlgorithm,
    SshAlgorithms,
    SshSessionConfiguration,
} from '@microsoft/dev-tunnels-ssh';
import { ed25519, x25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';

const ED25519 = 'ssh-ed25519';
const KEY_BYTES = 32;
const dispose = () => {};

class Curve25519 extends KeyExchangeAlgorithm {
    constructor(name) {
        super(name, 256, 'SHA2-256', 32);
    }

    createKeyExchange() {
        const { secretKey, publicKey } = x25519.keygen();
        return {
            digestLength: this.hashDigestLength,
            startKeyExchange: async () => Buffer.from(publicKey),
            decryptKeyExchange: async (theirs) =>
                SshBigInt.fromBytes(Buffer.from(x25519.getSharedSecret(secretKey, theirs)), {
                    unsigned: true,
                }).toBytes(),
            sign: async (data) => Buffer.from(sha256(data)),
            dispose,
        };
    }
}

class Ed25519HostKey extends PublicKeyAlgorithm {
    constructor() {
        super(ED25519, ED25519, 'SHA2-512');
    }

    createKeyPair() {
        const key = {
            keyAlgorithmName: ED25519,
            setPublicKeyBytes: async (blob) => void (key.blob = Buffer.from(blob)),
            getPublicKeyBytes: async () => key.blob,
            dispose,
        };
        return key;
    }

    createVerifier({ blob }) {
        return {
            verify: async (data, signature) => ed25519.verify(signature, data, blob.subarray(-KEY_BYTES)),
            dispose,
        };
    }
}

/** Lets the library log in with an identity that signs for itself, as an agent's key does. */
export class IdentityAlgorithm extends PublicKeyAlgorithm {
    constructor(identity, index) {
        super(identity.algorithm, `identity-${index}`, '');
        this.identity = identity;
    }

    createKeyPair() {
        const getPublicKeyBytes = async () => Buffer.from(this.identity.publicKey);
        return { keyAlgorithmName: this.keyAlgorithmName, hasPrivateKey: true, getPublicKeyBytes, dispose };
    }

    createSigner() {
        return { sign: async (data) => Buffer.from(await this.identity.sign(data)), dispose };
    }
}

/** `pinnedType` is asked for first, so that a server that gains a key of another type doesn't look changed. */
export function sessionConfiguration(pinnedType) {
    const { keyExchange, publicKey } = SshAlgorithms;
    const config = new SshSessionConfiguration();
    // The NIST curves lead because the platform computes them natively.
    config.keyExchangeAlgorithms.splice(
        0,
        Infinity,
        keyExchange.ecdhNistp256Sha256,
        new Curve25519('curve25519-sha256'),
        new Curve25519('curve25519-sha256@libssh.org'),
        keyExchange.ecdhNistp384Sha384,
        keyExchange.dhGroup14Sha256,
        keyExchange.dhGroup16Sha512,
    );
    // RSA comes last: Dropbear offers it even when it has no such key, and then aborts.
    const hostKeys = [
        publicKey.ecdsaSha2Nistp256,
        new Ed25519HostKey(),
        publicKey.ecdsaSha2Nistp384,
        publicKey.ecdsaSha2Nistp521,
        publicKey.rsaWithSha512,
        publicKey.rsaWithSha256,
    ];
    const pinned = hostKeys.filter(({ keyAlgorithmName }) => keyAlgorithmName === pinnedType);
    config.publicKeyAlgorithms.splice(0, Infinity, ...new Set([...pinned, ...hostKeys]));
    return config;
}
