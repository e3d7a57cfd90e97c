import { observe } from '../../utils/observe.js';
import { failWith, withDeadline } from '../../utils/waiting.js';
import { selectRecords } from '../machines/slice.js';
import { selectSettings } from '../settings/slice.js';
import { merge } from './merge.js';
import { syncChanged, syncMetaChanged } from './slice.js';
import { planUpload } from './upload.js';

const STORE_DEADLINE_MS = 20_000;

/** Keeps the list and the `SyncStore` alike. It runs beside Save and Wake, and neither waits for it. */
export function startSyncEngine({ platform: { syncStore, clock }, store, events, ledger }) {
    const stopped = new AbortController();
    const meta = () => store.getState().syncMeta;
    const isEnabled = () => selectSettings(store.getState()).syncEnabled;
    const mayExchange = () => isEnabled() && !meta().accountChanged;
    const inTime = (promise) =>
        withDeadline(promise, {
            clock,
            ms: STORE_DEADLINE_MS,
            signal: stopped.signal,
            onTimeout: failWith('syncSlow'),
        });
    let isLoaded = false;
    let wasAccountNoticed = false;
    let isOverQuota = false;
    let isWanted = false;
    let running = null;

    function noteAccount(token) {
        const { accountToken, accountChanged } = meta();
        const isOther = token && accountToken ? token !== accountToken : accountChanged;
        const hasAnythingToUpload = Object.keys(selectRecords(store.getState())).length > 0;
        const changes =
            isOther && hasAnythingToUpload
                ? { accountChanged: true }
                : { accountChanged: false, accountToken: token ?? accountToken };
        store.dispatch(syncMetaChanged(changes));
    }

    function notePending(uploaded, waitingIds, hasMoved) {
        const current = selectRecords(store.getState());
        const editedSince = meta().pendingIds.filter((id) => current[id] !== uploaded[id]);
        const pendingIds = [...new Set([...waitingIds, ...editedSince])];
        // An exchange that changed nothing stores nothing, not even its time.
        if (hasMoved || pendingIds.join() !== meta().pendingIds.join()) {
            store.dispatch(syncMetaChanged({ pendingIds, lastSyncAt: clock.now() }));
        }
    }

    async function exchange() {
        const { signedIn, token } = await inTime(syncStore.account());
        if (!signedIn) return { condition: 'signedOut' };
        // A notice that came while the account was being read has another exchange coming.
        if (isWanted && meta().accountChanged) return {};
        // Until the account can be told again, it may be someone else's.
        if (!token && meta().accountToken && !meta().accountChanged) return { condition: 'failing' };
        noteAccount(token);
        const remote = mayExchange() && (await inTime(syncStore.pull()));
        if (!mayExchange() || !remote) return { condition: 'starting' };

        const changes = await ledger.commit((local) => merge(local, remote.records, clock.now()), 'icloud');
        const local = await ledger.saved();
        if (!mayExchange()) return {};

        const { remove, push, unfitIds, blockedIds } = planUpload(local, remote);
        // Pushing again what the store has just turned down would never end.
        if (isOverQuota) unfitIds.push(...push.splice(0).map(({ id }) => id));
        if (remove.length > 0) await inTime(syncStore.remove(remove));
        if (push.length > 0) await inTime(syncStore.push(push));

        notePending(local, [...unfitIds, ...blockedIds], changes.length + push.length > 0);
        const condition = isOverQuota || unfitIds.length > 0 ? 'full' : 'working';
        return { condition, checkedAt: clock.now(), unreadableCount: remote.unreadableIds.length };
    }

    async function exchangeWhileWanted() {
        while (isWanted && isEnabled() && !stopped.signal.aborted) {
            isWanted = false;
            store.dispatch(syncChanged(await exchange().catch(() => ({ condition: 'failing' }))));
        }
        running = null;
    }

    /** Resolves once an exchange that began after this call has ended. */
    function sync(reason) {
        isOverQuota = reason === 'quota';
        wasAccountNoticed ||= reason === 'account';
        if (!isLoaded) return null;
        if (wasAccountNoticed) store.dispatch(syncMetaChanged({ accountChanged: true }));
        wasAccountNoticed = false;
        isWanted = true;
        running ??= Promise.resolve().then(exchangeWhileWanted);
        return running;
    }

    store.dispatch(syncChanged({ condition: 'starting' }));
    events.on('stop', syncStore.onChange(sync));
    events.on('stop', () => stopped.abort());
    events.on('committed', ({ origin }) => origin !== 'icloud' && sync());
    events.on('loaded', () => {
        isLoaded = true;
        sync();
    });
    observe(
        store,
        (state) => state.settings.syncEnabled,
        (isOn) => isOn && sync(),
    );
    observe(
        store,
        (state) => state.network.foreground,
        (isBack) => isBack && sync(),
    );

    return sync;
}
