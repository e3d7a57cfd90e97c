import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText.jsx';
import Badge from '../../components/Badge.jsx';
import Button from '../../components/Button.jsx';
import Section from '../../components/Section.jsx';
import { CircleCheckIcon, CircleQuestionMarkIcon, CircleXIcon } from '../../components/icons.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useToast } from '../../hooks/useToast.js';
import { selectMemory } from '../../services/memory/slice.js';
import { formatMoment } from '../../utils/formatTime.js';

const RESULTS = {
    passed: { text: 'Passed', tone: 'online', icon: CircleCheckIcon },
    failed: { text: 'Failed', tone: 'failed', icon: CircleXIcon },
    unknown: { text: "Couldn't tell", tone: 'waking', icon: CircleQuestionMarkIcon },
};

const failedFirst = (findings) =>
    [...findings].sort((a, b) => Number(b.result === 'failed') - Number(a.result === 'failed'));

/** A fix to Rouse's own record takes one tap. One on the computer goes to `onCommand`, and is left out without it. */
export default function FindingList({ id, findings, onCommand }) {
    const commands = useCommands();
    const toast = useToast();
    const checkedAt = useSelector((state) =>
        formatMoment(selectMemory(state, id).checkup?.at ?? 0, Date.now()),
    );

    async function mendRecord(changes) {
        const { problem } = await commands.saveMachine({ id, changes });
        if (problem) toast.complain(problem);
        else toast.say('Saved');
    }

    if (findings.length === 0) return null;
    return (
        <Section
            title={`Last check · ${checkedAt}`}
            note="Firmware can't be checked from here. Wake-on-LAN must be on there too."
        >
            {failedFirst(findings).map(({ check, title, result, text, label, changes, command }) => (
                <View key={check} role="group" aria-label={title} style={styles.finding}>
                    <View style={styles.top}>
                        <AppText variant="strong">{title}</AppText>
                        <Badge {...RESULTS[result]} />
                    </View>
                    <AppText variant="small" tone="secondary">
                        {text}
                    </AppText>
                    {Boolean(changes || (command && onCommand)) && (
                        <Button
                            title={label}
                            variant="quiet"
                            isSmall
                            style={styles.fix}
                            onPress={() => (changes ? mendRecord(changes) : onCommand({ label, command }))}
                        />
                    )}
                </View>
            ))}
        </Section>
    );
}

const styles = StyleSheet.create({
    finding: { gap: 5, padding: 16 },
    top: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: 6,
    },
    fix: { alignSelf: 'flex-start', marginTop: 6 },
});
