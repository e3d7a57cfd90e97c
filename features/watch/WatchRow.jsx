import { StyleSheet, View } from 'react-native';
import Announce from '../../components/Announce.jsx';
import AppText from '../../components/AppText.jsx';
import StatusDot from '../../components/StatusDot.jsx';
import Touchable from '../../components/Touchable.jsx';
import { resultHaptic } from '../../components/haptics.js';
import { colors } from '../../constants/theme.js';
import { useCommands } from '../../hooks/useCommands.js';

const NOTES = {
    sending: ['Sending…', 'waking'],
    sent: ['Sent', 'online'],
    unreachable: ["Can't reach home network", 'failed'],
    failed: ["Couldn't send", 'failed'],
};

export default function WatchRow({ machineId, name, state, note }) {
    const commands = useCommands();
    const [words, tone] = NOTES[note] ?? [state, 'secondary'];
    const wake = async () => note !== 'sending' && resultHaptic((await commands.wake({ id: machineId })).ok);

    return (
        <Touchable label={`Wake ${name}, ${words}`} onPress={wake} style={styles.row}>
            <StatusDot state={state} size={11} />
            <View style={styles.words}>
                <AppText variant="strong" numberOfLines={2} style={styles.name}>
                    {name}
                </AppText>
                <AppText role="status" variant="small" tone={tone} style={styles.note}>
                    {words}
                </AppText>
                {note && <Announce text={words} />}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: {
        minHeight: 52,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingHorizontal: 14,
        paddingVertical: 7,
        borderRadius: 26,
        backgroundColor: colors.raised,
    },
    words: { flex: 1 },
    name: { fontSize: 15, lineHeight: 19 },
    note: { lineHeight: 16 },
});
