import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import KindIcon from '../../components/KindIcon.jsx';
import StatusLine from '../../components/StatusLine.jsx';
import StreamingBadge from '../../components/StreamingBadge.jsx';
import { useStatus, useStatusLine } from '../../hooks/useMachine.js';
import Focusable from './Focusable.jsx';

export const TILE = { width: 548, height: 350, gap: 42 };

function TvTile({ machine: { id, name, kind }, index, isFirst, onFocus, onSelect }) {
    const { state, streamReady } = useStatus(id);
    const line = useStatusLine(id);
    return (
        <Focusable
            label={[name, line, streamReady && 'Streaming ready'].filter(Boolean).join(', ')}
            isFirst={isFirst}
            onFocus={() => onFocus(index)}
            onPress={() => onSelect(id)}
            style={styles.tile}
        >
            <View style={styles.top}>
                <KindIcon kind={kind} state={state} size={96} />
                {streamReady && <StreamingBadge variant="tvBody" />}
            </View>
            <View style={styles.words}>
                <AppText variant="tvHeading" numberOfLines={2}>
                    {name}
                </AppText>
                <StatusLine state={state} text={line} variant="tvBody" />
            </View>
        </Focusable>
    );
}

export default memo(TvTile);

const styles = StyleSheet.create({
    tile: {
        width: TILE.width,
        height: TILE.height,
        justifyContent: 'space-between',
        padding: 28,
        borderRadius: 40,
    },
    top: { flexDirection: 'row', justifyContent: 'space-between' },
    words: { gap: 6 },
});
