import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import Announce from '../../components/Announce.jsx';
import AppText from '../../components/AppText.jsx';
import IconTile from '../../components/IconTile.jsx';
import KindIcon from '../../components/KindIcon.jsx';
import WakeProgress from '../../components/WakeProgress.jsx';
import { CheckIcon, TriangleAlertIcon } from '../../components/icons.js';
import { colors } from '../../constants/theme.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useStatus } from '../../hooks/useMachine.js';
import { useNow } from '../../hooks/useNow.js';
import { selectUsualWakeMs } from '../../services/memory/slice.js';
import { selectNetworkBlock } from '../../services/network/slice.js';
import { wakeStageOf } from '../../services/status/selectors.js';
import { formatSeconds } from '../../utils/formatTime.js';
import TvButtons from './TvButtons.jsx';
import WakeSteps from './WakeSteps.jsx';
import { stageWords } from './stageWords.js';

const ICON_SIZE = 190;

function Waiting({ machine: { id, streamCheck }, wakeSentAt }) {
    useKeepAwake(undefined, { suppressDeactivateWarnings: true });
    const milestone = streamCheck ? 'streamMs' : 'onlineMs';
    const usualMs = useSelector((state) => selectUsualWakeMs(state, id, milestone));
    const now = useNow(500);
    return (
        <View style={styles.waiting}>
            <WakeProgress id={id} milestone={milestone} height={14} />
            <AppText variant="tvBody" tone="secondary">
                {formatSeconds(now - wakeSentAt)}
                {usualMs !== null && ` · usually ${formatSeconds(usualMs)}`}
            </AppText>
        </View>
    );
}

/** `sending` is null while the packets leave, and then the wake command's result. */
export default function TvProgress({ machine, sending, onRetry, onBack }) {
    const commands = useCommands();
    const status = useStatus(machine.id);
    const block = useSelector((state) => selectNetworkBlock(state, machine));
    const [apps, setApps] = useState([]);
    const [appProblem, setAppProblem] = useState(null);
    useEffect(
        () => void commands.listStreamingApps().then((result) => setApps(result.apps ?? [])),
        [commands],
    );

    const reached = wakeStageOf(machine, status);
    const stage = sending || stageWords(reached).isReached ? reached : 'sending';
    const problem = stageWords(stage).isReached
        ? appProblem
        : (sending?.problem ?? (block && { code: block }));
    const { title, advice, tone, doneCount, isWaiting, isReached, canRetry } = stageWords(stage, problem);
    const openButton = ({ appId, name }) => ({
        title: `Open ${name}`,
        onPress: async () => setAppProblem((await commands.openStreamingApp({ appId })).problem),
    });

    return (
        <View style={styles.view}>
            {isReached || canRetry ? (
                <IconTile
                    icon={isReached ? CheckIcon : TriangleAlertIcon}
                    color={colors[tone]}
                    size={ICON_SIZE}
                />
            ) : (
                <KindIcon kind={machine.kind} state="waking" size={ICON_SIZE} />
            )}
            <AppText variant="tvHeading" tone="accentText" centered>
                {machine.name}
            </AppText>
            <View style={styles.middle}>
                <View role="status" style={styles.message}>
                    <Announce text={title} />
                    <AppText variant="tvTitle" level={1} centered>
                        {title}
                    </AppText>
                    <AppText variant="tvBody" tone="secondary" centered>
                        {advice || (isWaiting && status.symptom === 'refused' ? 'Starting up' : ' ')}
                    </AppText>
                </View>
                {isWaiting && <Waiting machine={machine} wakeSentAt={status.wakeSentAt} />}
            </View>
            <WakeSteps doneCount={doneCount} tone={tone} />
            <TvButtons
                buttons={[
                    ...(stage === 'streaming'
                        ? apps.map(openButton)
                        : [canRetry && { title: 'Retry', onPress: onRetry }]),
                    { title: 'Back', onPress: onBack },
                ]}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    view: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 40, paddingHorizontal: 160 },
    middle: { minHeight: 250, alignItems: 'center', justifyContent: 'center', gap: 24, maxWidth: '100%' },
    message: { gap: 10, maxWidth: '100%' },
    waiting: { width: 760, alignItems: 'center', gap: 16 },
});
