import { randomUUID } from 'node:crypto';

/** Stand-ins for the Swift and Kotlin in modules/. test/builds/names.test.js holds both sides to the same names. */

export const localNetworks = (device) => ({
    list: async () => structuredClone(device.interfaces),
    ...(device.os === 'ios'
        ? {
              // iOS never denies the way to the device's own address.
              isPathDenied: async (to) =>
                  device.isDenied && device.interfaces.every(({ address }) => address !== to),
          }
        : {
              isPermissionDenied: async () => device.isDenied,
              bindTo: (name) => (device.boundTo = name),
              holdWifi() {
                  device.holdsWifi = true;
                  if (device.wifiInRange) setTimeout(device.setInterfaces, 20, [device.wifiInRange]);
              },
              releaseWifi: () => (device.holdsWifi = false),
          }),
});

export const icloudKeyValues = ({ icloud }) => ({
    accountStatus: async () => icloud.status,
    accountToken: async () => icloud.token ?? Promise.reject(new Error('The network is unavailable.')),
    getAll: async () => ({ ...icloud.values }),
    setMany: async (entries) => void Object.assign(icloud.values, entries),
    removeMany: async (keys) => keys.forEach((key) => delete icloud.values[key]),
});

export const backgroundTime = ({ backgroundTasks }) => ({
    async begin() {
        const task = randomUUID();
        backgroundTasks.add(task);
        return task;
    },
    end: async (task) => void backgroundTasks.delete(task),
});

/** `device.paired` is the phone or watch at the other end, while it is nearby. */
export function wearRelay(device) {
    const nearby = () => device.paired ?? Promise.reject(new Error('No device is nearby.'));
    return {
        async request(request) {
            const phone = await nearby();
            const ticket = randomUUID();
            await phone.headlessTasks.get('WearRequest')()({ ticket, request });
            return phone.replies.get(ticket) ?? Promise.reject(new Error('The phone gave no answer.'));
        },
        reply: (ticket, text) => device.replies.set(ticket, text),
        publish: async (list) => (await nearby()).emit('WearRelay.onList', { list }),
    };
}
