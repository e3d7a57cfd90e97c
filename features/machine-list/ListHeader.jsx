import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText.jsx';
import IconButton from '../../components/IconButton.jsx';
import { ArrowUpDownIcon, CheckIcon, RefreshCwIcon } from '../../components/icons.js';
import { layout } from '../../constants/theme.js';
import { selectOnlineCount } from '../../services/status/slice.js';

export default function ListHeader({ machines, isRefreshing, isReordering, onRefresh, onToggleReorder }) {
    const onlineCount = useSelector((state) => selectOnlineCount(state, machines));
    const summary = isReordering
        ? 'Drag to reorder'
        : isRefreshing
          ? 'Checking…'
          : `${onlineCount} of ${machines.length} online`;
    return (
        <View style={styles.header}>
            <View style={styles.words}>
                <AppText variant="title" level={1} maxFontSizeMultiplier={1.3}>
                    Computers
                </AppText>
                {machines.length > 0 && <AppText tone="accentText">{summary}</AppText>}
            </View>
            <View style={styles.actions}>
                {machines.length > 0 && !isReordering && (
                    <IconButton icon={RefreshCwIcon} label="Refresh" onPress={onRefresh} />
                )}
                {(machines.length > 1 || isReordering) && (
                    <IconButton
                        icon={isReordering ? CheckIcon : ArrowUpDownIcon}
                        label={isReordering ? 'Done' : 'Reorder'}
                        onPress={onToggleReorder}
                    />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'flex-start',
        gap: 8,
        paddingHorizontal: layout.gutter,
        paddingTop: 20,
        paddingBottom: 8,
    },
    words: { flexGrow: 1, paddingTop: 3 },
    actions: { flexDirection: 'row', gap: 8 },
});
