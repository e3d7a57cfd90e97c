/** The native half of AsyncStorage, over `device.values`. Every call fails while `device.diskFault` holds words. */
export function asyncStorage(device) {
    const answer = (done, work) =>
        setImmediate(() => (device.diskFault ? done([{ message: device.diskFault }]) : done(null, work())));
    return {
        multiGet: (keys, done) =>
            answer(done, () => keys.map((key) => [key, device.values.get(key) ?? null])),
        multiSet: (pairs, done) => answer(done, () => pairs.forEach((pair) => device.values.set(...pair))),
    };
}

/** The native half of expo-file-system, over `device.files`. */
export function fileSystem(device) {
    const { files } = device;
    const cacheDirectory = 'file:///app/cache/';

    class FileSystemFile {
        constructor(uri) {
            this.uri = uri;
        }
        validatePath() {}
        get exists() {
            return files.has(this.uri);
        }
        create({ overwrite } = {}) {
            if (this.exists && !overwrite) throw new Error('The file already exists.');
            this.write('');
        }
        write(text) {
            if (device.isTV && device.os === 'ios' && !this.uri.startsWith(cacheDirectory))
                throw new Error('Operation not permitted');
            files.set(this.uri, text);
        }
        async text() {
            if (device.diskFault || !this.exists) throw new Error(device.diskFault ?? 'No such file.');
            return files.get(this.uri);
        }
        async move(destination, options) {
            destination.create(options);
            destination.write(files.get(this.uri));
            files.delete(this.uri);
            this.uri = destination.uri;
        }
    }

    return {
        FileSystemFile,
        FileSystemDirectory: FileSystemFile,
        cacheDirectory,
        documentDirectory: 'file:///app/documents/',
    };
}

/** The native half of expo-secure-store, over `device.secrets`. */
export const secureStore = ({ secrets }) => ({
    WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'whenUnlockedThisDeviceOnly',
    getValueWithKeyAsync: async (key) => secrets.get(key)?.value ?? null,
    setValueWithKeyAsync: async (value, key, options) => void secrets.set(key, { value, ...options }),
    deleteValueWithKeyAsync: async (key) => void secrets.delete(key),
});
