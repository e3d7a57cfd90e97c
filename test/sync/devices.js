import { createFakeClock } from '../fakes/clock.js';
import { createFakeICloud } from '../fakes/icloud.js';
import { startDevice } from '../support/device.js';

export const DAY_MS = 24 * 3600_000;

/** One device for each clock skew, all on one iCloud account. */
export async function devicesOnICloud(...skewsMs) {
    const cloud = createFakeICloud();
    const clock = createFakeClock();
    const devices = await Promise.all(
        skewsMs.map((skewMs) => {
            const replica = cloud.join();
            return startDevice({
                clock: clock.fork(skewMs),
                syncStore: replica.store,
                replica,
                isOnScreen: false,
            });
        }),
    );
    await cloud.settle();
    return { cloud, clock, devices };
}
