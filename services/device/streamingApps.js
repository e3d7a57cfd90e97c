import { Problem, causeOf } from '../../utils/Problem.js';

/** Hands over to a game-streaming app, on the platforms that can tell which are installed. */
export function createStreamingAppCommands({ platform: { streamingApps } }) {
    const listStreamingApps = async () => ({ apps: (await streamingApps?.installed()) ?? [] });

    async function openStreamingApp({ appId }) {
        await streamingApps
            .open(appId)
            .catch((error) => Promise.reject(new Problem('appWontOpen', causeOf(error))));
    }

    return { listStreamingApps, openStreamingApp };
}
