import { setItems } from 'expo-quick-actions';
import { selectRecentlyWoken } from '../services/memory/slice.js';
import { selectNetwork } from '../services/network/slice.js';
import { selectStorage } from '../services/storage/slice.js';
import { wakeLink } from '../utils/links.js';
import { observe } from '../utils/observe.js';
import { isApple } from './deviceKind.js';

// All that either home screen shows.
const MOST_ACTIONS = 4;

// The library's patch opens `link` natively, so a tap reaches the router just as a link does, cold or warm.
const actionFor = ({ id, name }) => ({
    id,
    title: `Wake ${name}`,
    icon: isApple ? 'symbol:power' : 'ic_launcher',
    params: { link: wakeLink(id) },
});

// Android can set the actions only while the app has a screen.
const canOffer = (state) => selectNetwork(state).foreground && selectStorage(state).phase === 'ready';

/** Keeps the menu under a long press on the app's icon filled with the most recently woken machines. */
export function offerRecentlyWoken(store) {
    let offered = null;

    function offer(machines) {
        const actions = machines.slice(0, MOST_ACTIONS).map(actionFor);
        if (JSON.stringify(actions) === offered) return;
        offered = JSON.stringify(actions);
        setItems(actions).catch(() => (offered = null));
    }

    observe(
        store,
        (state) => canOffer(state) && selectRecentlyWoken(state),
        (machines) => machines && offer(machines),
    );
}
