import { createRemoteCore } from './remoteCore.js';

/** The core behind this page, which is told whenever the page is shown or hidden. */
export function connectPage(query) {
    const core = createRemoteCore(new WebSocket(`ws://${location.host}/core?${new URLSearchParams(query)}`));
    const reportVisibility = () => core.setForeground(document.visibilityState === 'visible');
    document.addEventListener('visibilitychange', reportVisibility);
    reportVisibility();
    return core;
}

/** Takes a parameter out of the page's address. `storage` keeps it for reloads, since the router would drop it. */
export function takeParameter(name, storage) {
    const address = new URL(location.href);
    if (address.searchParams.has(name)) {
        storage.setItem(name, address.searchParams.get(name));
        address.searchParams.delete(name);
        history.replaceState(null, '', address);
    }
    return storage.getItem(name) ?? '';
}
