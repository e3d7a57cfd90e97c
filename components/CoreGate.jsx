import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { useCommands } from '../hooks/useCommands.js';
import { selectStorage } from '../services/storage/slice.js';
import FullScreenProblem from './FullScreenProblem.jsx';

/** Shows the screens once the list is open, and the reason while it isn't. */
export default function CoreGate({ children }) {
    const commands = useCommands();
    // A watch has no list of its own to open.
    const { phase, loadProblem } = useSelector(selectStorage) ?? { phase: 'ready' };
    const [hasOpened, setHasOpened] = useState(false);
    if (phase === 'ready' && !hasOpened) setHasOpened(true);

    return (
        <>
            {/* Hidden and not removed, so that a core that was only paused costs no typed text. */}
            {hasOpened && <View style={loadProblem ? styles.hidden : styles.shown}>{children}</View>}
            {loadProblem && (
                <FullScreenProblem
                    problem={loadProblem}
                    onRetry={phase === 'lost' ? undefined : () => commands.retryLoad()}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    shown: { flex: 1 },
    hidden: { display: 'none' },
});
