import { requireNativeModule } from 'expo';
import { AppRegistry } from 'react-native';

const WearRelay = requireNativeModule('WearRelay');

/**
 * The Android phone's end. Each request arrives as a Headless JS task, which starts the app if it is closed.
 * In the background, React Native runs timers only during such a task.
 */
export function createWatchLink() {
    let answer = null;
    AppRegistry.registerHeadlessTask('WearRequest', () => async ({ ticket, request }) => {
        try {
            WearRelay.reply(ticket, JSON.stringify(await answer(JSON.parse(request))));
        } catch {
            WearRelay.reply(ticket, null);
        }
    });

    return {
        onRequest(handler) {
            answer = handler;
            return () => (answer = null);
        },
        // It fails on every phone that has no watch. A watch that misses a list asks for it.
        publish: (list) => void WearRelay.publish(JSON.stringify(list)).catch(() => {}),
    };
}

/** The watch's end. */
export const phoneLink = {
    request: async (message) => JSON.parse(await WearRelay.request(JSON.stringify(message))),
    onList(listener) {
        const subscription = WearRelay.addListener('onList', ({ list }) => listener(JSON.parse(list)));
        return () => subscription.remove();
    },
};
