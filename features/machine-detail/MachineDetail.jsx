import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Badge from '../../components/Badge.jsx';
import Button from '../../components/Button.jsx';
import KindIcon from '../../components/KindIcon.jsx';
import Screen from '../../components/Screen.jsx';
import StatusLine from '../../components/StatusLine.jsx';
import StreamingBadge from '../../components/StreamingBadge.jsx';
import WakeProgress from '../../components/WakeProgress.jsx';
import { Gamepad2Icon, PencilIcon } from '../../components/icons.js';
import { machinePath, useGo } from '../../hooks/useGo.js';
import { useStatus, useStatusLine } from '../../hooks/useMachine.js';
import DetailBanners from './DetailBanners.jsx';
import { AddressFacts, StatusFacts } from './Facts.jsx';
import PowerControls from './PowerControls.jsx';
import Tools from './Tools.jsx';
import WakeTimes from './WakeTimes.jsx';

function Summary({ machine: { id, name, kind } }) {
    const { state, streamReady, awaitingStream } = useStatus(id);
    const line = useStatusLine(id);
    return (
        <View style={styles.summary}>
            <KindIcon kind={kind} state={state} size={76} />
            <AppText variant="title" level={1} centered maxFontSizeMultiplier={1.3}>
                {name}
            </AppText>
            <StatusLine state={state} text={line} variant="body" />
            <View style={styles.slot}>
                {streamReady && <StreamingBadge />}
                {awaitingStream && <Badge text="Waiting for streaming" icon={Gamepad2Icon} tone="waking" />}
                {state === 'waking' && (
                    <View style={styles.progress}>
                        <WakeProgress id={id} />
                    </View>
                )}
            </View>
        </View>
    );
}

export default function MachineDetail({ machine }) {
    const go = useGo();
    return (
        <Screen
            action={
                <Button
                    title="Edit"
                    icon={PencilIcon}
                    isSmall
                    onPress={() => go.into(machinePath(machine.id, 'edit'))}
                />
            }
        >
            <Summary machine={machine} />
            <PowerControls machine={machine} />
            <DetailBanners machine={machine} />
            <StatusFacts machine={machine} />
            <WakeTimes id={machine.id} />
            <AddressFacts machine={machine} />
            <Tools machine={machine} />
        </Screen>
    );
}

// The badge and the progress bar share a slot of their own, so that the buttons don't move under a finger.
const styles = StyleSheet.create({
    summary: { alignItems: 'center', gap: 8 },
    slot: {
        minHeight: 24,
        width: 240,
        maxWidth: '100%',
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
    },
    progress: { flex: 1 },
});
