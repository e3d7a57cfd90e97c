import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import { CheckIcon } from '../../components/icons.js';
import { colors, radii, tint } from '../../constants/theme.js';

const STEP_COUNT = 3;

/** Three beads, with a tick on each of the first `doneCount`, and the next in `tone`. */
export default function WakeSteps({ doneCount, tone }) {
    return (
        <View aria-hidden style={styles.steps}>
            {Array.from({ length: STEP_COUNT }, (_, index) => {
                const beadTone = index < doneCount ? 'online' : index === doneCount ? tone : 'secondary';
                return (
                    <View key={index} style={styles.step}>
                        {index > 0 && <View style={[styles.link, index <= doneCount && styles.passed]} />}
                        <View style={[styles.bead, { borderColor: colors[beadTone] }]}>
                            {index < doneCount ? (
                                <CheckIcon size={32} color={colors.online} strokeWidth={3} />
                            ) : (
                                <AppText variant="tvBody" tone={beadTone}>
                                    {index + 1}
                                </AppText>
                            )}
                        </View>
                    </View>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    steps: { flexDirection: 'row' },
    step: { flexDirection: 'row', alignItems: 'center' },
    link: {
        width: 120,
        height: 4,
        marginHorizontal: 14,
        borderRadius: 2,
        backgroundColor: tint(colors.secondary, 0.3),
    },
    passed: { backgroundColor: colors.online },
    bead: {
        width: 60,
        height: 60,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 3,
        borderRadius: radii.pill,
    },
});
