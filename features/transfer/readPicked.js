import { File } from 'expo-file-system';

/** A picked file's bytes, in base64. The picker's copy may hold passwords, so it doesn't stay in the cache. */
export async function readPicked({ uri }) {
    const copy = new File(uri);
    try {
        return await copy.base64();
    } finally {
        copy.delete();
    }
}
