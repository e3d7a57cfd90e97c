import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import ButtonRow from '../../components/ButtonRow.jsx';
import { MoonIcon, PowerIcon, RotateCwIcon, SnowflakeIcon, ZapIcon } from '../../components/icons.js';
import { POWER_ACTION_NAMES } from '../../constants/machine.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useWake } from '../../hooks/useWake.js';
import { actionsOf } from '../../services/power/plans.js';
import PowerOutcome from './PowerOutcome.jsx';
import PowerSheet from './PowerSheet.jsx';

const ICONS = { shutdown: PowerIcon, sleep: MoonIcon, restart: RotateCwIcon, hibernate: SnowflakeIcon };

export default function PowerControls({ machine }) {
    const commands = useCommands();
    const { wake, blockedBecause } = useWake(machine);
    const [action, setAction] = useState(null);
    const lacking = !machine.sshUser ? 'an SSH user' : !machine.host ? 'a host' : null;
    const disabledBecause = blockedBecause ?? (lacking && `Shut down needs ${lacking}. Add one under Edit.`);

    const buttonFor = (each) => (
        <Button
            key={each}
            title={POWER_ACTION_NAMES[each]}
            icon={ICONS[each]}
            isSmall={each !== 'shutdown'}
            disabledBecause={disabledBecause}
            onPress={() => {
                setAction(each);
                commands.prepareSsh();
            }}
        />
    );

    return (
        <View style={styles.controls}>
            <ButtonRow>
                <Button
                    title="Wake"
                    icon={ZapIcon}
                    variant="primary"
                    disabledBecause={blockedBecause}
                    onPress={wake}
                />
                {buttonFor('shutdown')}
            </ButtonRow>
            {disabledBecause ? (
                <AppText variant="small" tone="secondary" centered>
                    {disabledBecause}
                </AppText>
            ) : (
                <ButtonRow>
                    {actionsOf(machine.os)
                        .filter((each) => each !== 'shutdown')
                        .map(buttonFor)}
                </ButtonRow>
            )}
            {action ? (
                <PowerSheet
                    machine={machine}
                    action={action}
                    onSwitch={setAction}
                    onClose={() => setAction(null)}
                />
            ) : (
                <PowerOutcome machine={machine} onlyUnsettled />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    controls: { gap: 10 },
});
