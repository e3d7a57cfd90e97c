import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import Card from '../../components/Card.jsx';
import KindIcon from '../../components/KindIcon.jsx';
import StatusLine from '../../components/StatusLine.jsx';
import StreamingBadge from '../../components/StreamingBadge.jsx';
import Touchable from '../../components/Touchable.jsx';
import WakeProgress from '../../components/WakeProgress.jsx';
import { ChevronRightIcon } from '../../components/icons.js';
import { colors, radii, tint } from '../../constants/theme.js';
import { machinePath, useGo } from '../../hooks/useGo.js';
import { useStatus, useStatusLine } from '../../hooks/useMachine.js';
import { useWake } from '../../hooks/useWake.js';
import { describeProblem } from '../../utils/describeProblem.js';

const DID_NOT_WAKE = describeProblem({ code: 'neverWoke' }).title;

function MachineRow({ machine, isSelected }) {
    const { id, name, kind } = machine;
    const { state, streamReady, wakeFailure } = useStatus(id);
    const line = useStatusLine(id);
    const { wake, blockedBecause } = useWake(machine);
    const go = useGo();

    return (
        <Card style={[styles.card, isSelected && styles.selected]}>
            <View style={styles.top}>
                <Touchable
                    label={[name, kind, line, streamReady && 'Streaming ready'].filter(Boolean).join(', ')}
                    accessibilityState={{ selected: isSelected }}
                    aria-current={isSelected || undefined}
                    isLarge
                    onPress={() => go.open(machinePath(id))}
                    style={styles.summary}
                >
                    <KindIcon kind={kind} state={state} />
                    <View style={styles.words}>
                        <AppText variant="strong">{name}</AppText>
                        <StatusLine state={state} text={line} />
                    </View>
                </Touchable>
                <Button
                    title="Wake"
                    label={`Wake ${name}`}
                    isSmall
                    variant={state === 'online' || state === 'waking' ? 'quiet' : 'primary'}
                    disabledBecause={blockedBecause}
                    onPress={wake}
                    style={styles.wake}
                />
            </View>
            {streamReady && (
                <View style={styles.badge}>
                    <StreamingBadge />
                </View>
            )}
            {state === 'waking' && <WakeProgress id={id} />}
            {wakeFailure === 'neverWoke' && (
                <Touchable
                    label={DID_NOT_WAKE}
                    isLarge
                    onPress={() => go.open(machinePath(id, 'help'))}
                    style={styles.failure}
                >
                    <AppText variant="small" tone="failed" style={styles.words}>
                        {DID_NOT_WAKE}
                    </AppText>
                    <ChevronRightIcon size={18} color={colors.failed} />
                </Touchable>
            )}
        </Card>
    );
}

export default memo(MachineRow);

const styles = StyleSheet.create({
    card: { gap: 10, padding: 12, marginBottom: 10 },
    selected: { borderColor: colors.accent },
    top: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 12, borderRadius: radii.input },
    words: { flex: 1, gap: 3 },
    // In line with the name, and free to run under the button on a narrow screen.
    badge: { marginLeft: 58, marginTop: -6, pointerEvents: 'none' },
    wake: { paddingHorizontal: 16 },
    failure: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        padding: 10,
        borderRadius: radii.chip,
        backgroundColor: tint(colors.failed, 0.07),
    },
});
