import { useCallback, useState } from 'react';
import { useCommands } from '../../hooks/useCommands.js';
import { useMachine } from '../../hooks/useMachine.js';
import TvButtons from './TvButtons.jsx';
import TvHome from './TvHome.jsx';
import TvProgress from './TvProgress.jsx';
import TvStage from './TvStage.jsx';
import { useRemote } from './useRemote';

/** The tiles, a wake's progress, or `SyncCode`, which another feature provides. */
export default function TvLauncher({ SyncCode }) {
    const commands = useCommands();
    const [{ view, id, sending }, setPlace] = useState({ view: 'home' });
    const machine = useMachine(id);
    const goHome = useCallback(() => setPlace((place) => ({ view: 'home', id: place.id })), []);
    const shown = view === 'wake' && !machine ? 'home' : view;
    useRemote(shown === 'home' ? null : goHome);

    const wake = useCallback(
        async (chosenId) => {
            const started = { view: 'wake', id: chosenId, sending: null };
            setPlace(started);
            const result = await commands.wake({ id: chosenId });
            setPlace((place) => (place === started ? { ...started, sending: result } : place));
        },
        [commands],
    );

    return (
        <TvStage>
            {shown === 'home' && (
                <TvHome lastUsedId={id} onSelect={wake} onSync={() => setPlace({ view: 'sync', id })} />
            )}
            {shown === 'wake' && (
                <TvProgress machine={machine} sending={sending} onRetry={() => wake(id)} onBack={goHome} />
            )}
            {shown === 'sync' && (
                <SyncCode
                    renderActions={(renew) => (
                        <TvButtons
                            buttons={[
                                renew && { title: 'Show a new code', onPress: renew },
                                { title: 'Back', onPress: goHome },
                            ]}
                        />
                    )}
                />
            )}
        </TvStage>
    );
}
