import { usePathname } from 'expo-router';
import { useDeferredValue, useMemo, useState } from 'react';
import { FlatList, Platform, RefreshControl, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import AddShortcuts from '../../components/AddShortcuts.jsx';
import LiveText from '../../components/LiveText.jsx';
import Button from '../../components/Button.jsx';
import EmptyState from '../../components/EmptyState.jsx';
import TextField from '../../components/TextField.jsx';
import TopGlow from '../../components/TopGlow.jsx';
import { PlusIcon } from '../../components/icons.js';
import { colors, layout } from '../../constants/theme.js';
import { useCommands } from '../../hooks/useCommands.js';
import { machinePath, useGo } from '../../hooks/useGo.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { groupsOf } from '../../services/machines/groups.js';
import { searchMachines } from '../../services/machines/match.js';
import { selectMachines } from '../../services/machines/slice.js';
import GroupHeader from './GroupHeader.jsx';
import ListBanners from './ListBanners.jsx';
import ListHeader from './ListHeader.jsx';
import MachineRow from './MachineRow.jsx';
import ReorderList from './ReorderList.jsx';

const ROW_HEIGHT = 82;
const HEADER_HEIGHT = 100;

/** Machines, with each group's header before its own once any has a group. */
function itemsOf(machines) {
    if (machines.every(({ group }) => group === '')) return machines;
    return groupsOf(machines).flatMap((section) => [
        { id: `group ${section.group}`, section },
        ...section.machines,
    ]);
}

function NoComputers() {
    const go = useGo();
    return (
        <EmptyState
            title="No computers yet"
            advice="Add one to wake it from here, and see the moment that it is up."
        >
            <Button title="Add" icon={PlusIcon} variant="primary" onPress={() => go.open('/add')} />
            <AddShortcuts onOpen={go.open} />
        </EmptyState>
    );
}

export default function MachineList() {
    const commands = useCommands();
    const machines = useSelector(selectMachines);
    const pathname = usePathname();
    const isWide = useIsWide();
    const insets = useSafeAreaInsets();
    const [typedQuery, setQuery] = useState('');
    const [isRefreshing, setIsRefreshing] = useState(false);
    const [isReordering, setIsReordering] = useState(false);

    const paddingBottom = insets.bottom + (isWide ? layout.gutter : layout.tabBarRoom);
    const rowsOnScreen = Math.floor(
        (useWindowDimensions().height - insets.top - HEADER_HEIGHT - paddingBottom) / ROW_HEIGHT,
    );
    const isLong = machines.length > rowsOnScreen || typedQuery !== '';
    const query = useDeferredValue(typedQuery);
    const items = useMemo(
        () => itemsOf(query ? searchMachines(machines, query) : machines),
        [machines, query],
    );

    async function refresh() {
        setIsRefreshing(true);
        await commands.refresh();
        setIsRefreshing(false);
    }

    return (
        <View style={[styles.screen, { paddingTop: insets.top }]}>
            <TopGlow />
            <ListHeader
                machines={machines}
                isRefreshing={isRefreshing}
                isReordering={isReordering}
                onRefresh={refresh}
                onToggleReorder={() => setIsReordering(!isReordering)}
            />
            {isReordering ? (
                <ReorderList machines={machines} contentStyle={[styles.content, { paddingBottom }]} />
            ) : (
                <FlatList
                    data={items}
                    renderItem={({ item }) =>
                        item.section ? (
                            <GroupHeader {...item.section} />
                        ) : (
                            <MachineRow
                                machine={item}
                                isSelected={isWide && pathname.startsWith(machinePath(item.id))}
                            />
                        )
                    }
                    ListHeaderComponent={
                        <>
                            <ListBanners />
                            {isLong && (
                                <TextField
                                    label="Search"
                                    hidesLabel
                                    placeholder="Search"
                                    inputMode="search"
                                    value={typedQuery}
                                    onChangeText={setQuery}
                                />
                            )}
                            <View />
                        </>
                    }
                    ListHeaderComponentStyle={styles.above}
                    ListEmptyComponent={
                        machines.length === 0 ? (
                            <NoComputers />
                        ) : (
                            <LiveText
                                text="No name, group, host or MAC matches that."
                                tone="secondary"
                                centered
                            />
                        )
                    }
                    refreshControl={
                        Platform.OS === 'web' ? undefined : (
                            <RefreshControl
                                refreshing={isRefreshing}
                                onRefresh={refresh}
                                tintColor={colors.accentText}
                            />
                        )
                    }
                    initialNumToRender={Math.max(rowsOnScreen, 1) + 2}
                    windowSize={3}
                    keyboardShouldPersistTaps="handled"
                    keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
                    contentContainerStyle={[styles.content, { paddingBottom }]}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    content: { flexGrow: 1, paddingHorizontal: layout.gutter - 4, paddingTop: 8 },
    above: { gap: 10 },
});
