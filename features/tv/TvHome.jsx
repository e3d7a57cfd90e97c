import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText.jsx';
import Logo from '../../components/Logo.jsx';
import { useCommands } from '../../hooks/useCommands.js';
import { selectMachines } from '../../services/machines/slice.js';
import { selectRecentlyWoken } from '../../services/memory/slice.js';
import { selectNetworkBlock } from '../../services/network/slice.js';
import { selectSyncStatus } from '../../services/sync/slice.js';
import { describeProblem } from '../../utils/describeProblem.js';
import TileGrid from './TileGrid.jsx';
import TvButtons from './TvButtons.jsx';
import { STAGE } from './TvStage.jsx';

export default function TvHome({ lastUsedId, onSelect, onSync }) {
    const commands = useCommands();
    const machines = useSelector(selectMachines);
    const lastWokenId = useSelector((state) => selectRecentlyWoken(state)[0]?.id);
    const block = useSelector((state) => selectNetworkBlock(state));
    const isSyncPaused = useSelector(selectSyncStatus) === 'accountChanged';
    const buttons = [
        { title: 'Sync with a nearby device', onPress: onSync },
        isSyncPaused && {
            title: 'Merge into the new iCloud account',
            onPress: () => commands.acceptSyncAccount(),
        },
    ];
    const warning = block && (
        <AppText role="status" variant="tvBody" tone="waking">
            {describeProblem({ code: block }).title}
        </AppText>
    );

    if (machines.length === 0) {
        return (
            <View style={styles.empty}>
                <Logo size={220} />
                <AppText variant="tvTitle" level={1} centered>
                    Add computers on your phone; they sync here
                </AppText>
                {warning}
                <TvButtons buttons={buttons} />
            </View>
        );
    }
    return (
        <>
            <View style={styles.header}>
                <View style={styles.bar}>
                    <Logo size={92} />
                    <AppText variant="tvTitle" level={1} style={styles.title}>
                        Rouse
                    </AppText>
                    <TvButtons buttons={buttons} takesFocus={false} />
                </View>
                {warning}
            </View>
            <TileGrid machines={machines} lastUsedId={lastUsedId ?? lastWokenId} onSelect={onSelect} />
        </>
    );
}

const styles = StyleSheet.create({
    empty: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 56, paddingHorizontal: 380 },
    header: { paddingHorizontal: STAGE.safeX, paddingTop: STAGE.safeY, paddingBottom: 12, gap: 12 },
    bar: { flexDirection: 'row', alignItems: 'center', gap: 22 },
    title: { flex: 1 },
});
