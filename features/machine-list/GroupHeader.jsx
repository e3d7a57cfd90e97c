import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import { useCommands } from '../../hooks/useCommands.js';
import { useToast } from '../../hooks/useToast.js';
import { selectOnlineCount } from '../../services/status/slice.js';
import { countOf } from '../../utils/text.js';

export default function GroupHeader({ group, machines }) {
    const commands = useCommands();
    const toast = useToast();
    const onlineCount = useSelector((state) => selectOnlineCount(state, machines));

    async function wakeAll() {
        const { problem, failures } = await commands.wakeAll({ ids: machines.map(({ id }) => id) });
        if (problem) return toast.complain(problem);
        if (failures.length === 0) return toast.say(`Wake sent to ${countOf(machines.length, 'computer')}`);
        const { name } = machines.find(({ id }) => id === failures[0].id);
        toast.complain({
            code: 'someNotSent',
            count: failures.length,
            total: machines.length,
            name,
            inner: failures[0].problem,
        });
    }

    return (
        <View style={styles.header}>
            <View style={styles.words}>
                <AppText variant="label" tone="accentText" level={2}>
                    {group || 'No group'}
                </AppText>
                <AppText variant="small" tone="secondary">
                    {onlineCount} of {machines.length} online
                </AppText>
            </View>
            {group !== '' && (
                <Button title="Wake all" label={`Wake all in ${group}`} isSmall onPress={wakeAll} />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        paddingLeft: 6,
        paddingTop: 8,
        paddingBottom: 10,
    },
    words: { flex: 1, gap: 2 },
});
