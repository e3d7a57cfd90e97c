import { requireNativeModule } from 'expo';
import { updateApplicationContext, watchEvents } from 'react-native-watch-connectivity';

const BackgroundTime = requireNativeModule('BackgroundTime');

/** iOS wakes the app for a watch's message, and would suspend it again between two packets. */
async function withBackgroundTime(work) {
    const task = await BackgroundTime.begin();
    try {
        await work();
    } finally {
        await BackgroundTime.end(task);
    }
}

/** The iPhone's end of the link to targets/watch. */
export const watchLink = {
    onRequest: (answer) =>
        watchEvents.addListener('message', (request, reply) =>
            // With no reply, the watch's own deadline tells the user.
            withBackgroundTime(async () => reply(await answer(request))).catch(() => {}),
        ),
    publish: (list) => updateApplicationContext(list),
};
