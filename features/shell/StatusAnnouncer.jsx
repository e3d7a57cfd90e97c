import { useEffect, useState } from 'react';
import { StyleSheet, Text } from 'react-native';
import { useStore } from 'react-redux';
import Announce from '../../components/Announce.jsx';
import { selectMachines } from '../../services/machines/slice.js';
import { observe } from '../../utils/observe.js';

const MOST_NAMES = 3;

function newsOf(before, after) {
    // A state that was only found, as at launch, is no change.
    if (!before || !after || before.state === 'unknown' || after.state === 'unknown') return null;
    if (after.streamReady && !before.streamReady) return 'is ready to stream';
    return after.state === before.state ? null : `is now ${after.state}`;
}

/** Tells a screen reader of each change of status, on whatever screen. */
export default function StatusAnnouncer() {
    const store = useStore();
    const [text, setText] = useState('');

    useEffect(
        () =>
            observe(
                store,
                (state) => state.status.byId,
                (after, before) => {
                    const news = selectMachines(store.getState()).flatMap(({ id, name }) => {
                        const words = newsOf(before[id], after[id]);
                        return words ? `${name} ${words}.` : [];
                    });
                    if (news.length > 0)
                        setText(
                            news.length > MOST_NAMES ? `${news.length} computers changed.` : news.join(' '),
                        );
                },
            ),
        [store],
    );

    return (
        <>
            <Announce text={text} />
            <Text role="log" accessible={false} style={styles.unseen}>
                {text}
            </Text>
        </>
    );
}

const styles = StyleSheet.create({
    unseen: { position: 'absolute', width: 1, height: 1, overflow: 'hidden', opacity: 0 },
});
