import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText.jsx';
import Section from '../../components/Section.jsx';
import { colors, tint } from '../../constants/theme.js';
import { WAKES_KEPT, selectUsualWakeMs, selectWakes } from '../../services/memory/slice.js';
import { formatSeconds } from '../../utils/formatTime.js';

const PLOT_HEIGHT = 64;
const SHORTEST_BAR = 4;

export default function WakeTimes({ id }) {
    const times = useSelector((state) => selectWakes(state, id)).map(({ onlineMs }) => onlineMs);
    const usualMs = useSelector((state) => selectUsualWakeMs(state, id));
    if (times.length === 0) return null;

    const longest = Math.max(...times, 1);
    return (
        <Section title="Recent wake times" isPadded>
            <View style={styles.figures}>
                <AppText variant="heading">usually {formatSeconds(usualMs)}</AppText>
                <AppText variant="small" tone="secondary">
                    latest {formatSeconds(times.at(-1))} · longest {formatSeconds(longest)}
                </AppText>
            </View>
            <View
                accessible
                role="img"
                aria-label={`Wake times, oldest first: ${times.map(formatSeconds).join(', ')}`}
                style={styles.plot}
            >
                {Array.from({ length: WAKES_KEPT }, (_, index) => (
                    <View
                        key={index}
                        style={[
                            styles.slot,
                            index < times.length && [
                                styles.bar,
                                { height: Math.max((times[index] / longest) * PLOT_HEIGHT, SHORTEST_BAR) },
                            ],
                            index === times.length - 1 && styles.latest,
                        ]}
                    />
                ))}
            </View>
        </Section>
    );
}

const styles = StyleSheet.create({
    figures: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'baseline',
        justifyContent: 'space-between',
        columnGap: 12,
    },
    plot: { height: PLOT_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: 6 },
    slot: { flex: 1, height: SHORTEST_BAR, borderRadius: 5, backgroundColor: colors.border },
    bar: { backgroundColor: tint(colors.accentText, 0.5) },
    latest: { backgroundColor: colors.accentText },
});
