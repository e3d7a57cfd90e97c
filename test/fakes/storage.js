/** Storage in memory. Setting `faults.write`, say, to an error makes that call fail with it. */
export function createFakeStorage({ text = null, backup = null } = {}) {
    const storage = { text, backup, setAsideTexts: [], writeCount: 0, faults: {} };
    const calls = {
        read: () => storage.text,
        write(next) {
            storage.text = next;
            storage.writeCount += 1;
        },
        readBackup: () => storage.backup,
        writeBackup: (next) => void (storage.backup = next),
        setAside: (damaged) => `aside-${storage.setAsideTexts.push(damaged)}`,
    };
    for (const [name, call] of Object.entries(calls)) {
        storage[name] = async (argument) =>
            storage.faults[name] ? Promise.reject(storage.faults[name]) : call(argument);
    }
    return storage;
}
