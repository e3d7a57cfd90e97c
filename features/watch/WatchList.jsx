import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText.jsx';
import Logo from '../../components/Logo.jsx';
import TopGlow from '../../components/TopGlow.jsx';
import { colors } from '../../constants/theme.js';
import { selectWatch } from '../../services/watch/slice.js';
import WatchRow from './WatchRow.jsx';

const LARGEST_FACE = 260;

export default function WatchList() {
    const { isLoaded, machines, isStatusFresh, notes } = useSelector(selectWatch);
    const face = Math.min(useWindowDimensions().width, LARGEST_FACE);
    // The first and last rows can scroll to the middle, where a round face is widest.
    const margins = {
        width: face,
        paddingHorizontal: face * 0.07,
        paddingTop: face * 0.09,
        paddingBottom: face * 0.3,
    };

    return (
        <View role="main" style={styles.face}>
            <TopGlow height={face * 0.7} />
            <ScrollView showsVerticalScrollIndicator={false} contentContainerStyle={[styles.list, margins]}>
                <View style={styles.header}>
                    <Logo size={24} />
                    <AppText variant="strong" level={1}>
                        Rouse
                    </AppText>
                </View>
                {machines.map(({ machineId, name, state }) => (
                    <WatchRow
                        key={machineId}
                        machineId={machineId}
                        name={name}
                        state={isStatusFresh ? state : 'unknown'}
                        note={notes[machineId]}
                    />
                ))}
                {isLoaded && machines.length === 0 && (
                    <AppText tone="secondary" centered style={styles.empty}>
                        Add computers on your phone
                    </AppText>
                )}
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    face: { flex: 1, backgroundColor: colors.black },
    list: { alignSelf: 'center', gap: 5 },
    header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 5, marginBottom: 4 },
    empty: { paddingHorizontal: 14, paddingTop: 22 },
});
