import { useFormContext } from 'react-hook-form';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText.jsx';
import Section from '../../components/Section.jsx';
import { OS_NAMES } from '../../constants/machine.js';
import { useMemory } from '../../hooks/useMachine.js';
import { selectDevice } from '../../services/device/slice.js';
import { FormChoice, FormPort, FormSwitch, FormText } from './fields.jsx';

export default function SshFields({ machineId }) {
    const { setValue } = useFormContext();
    const { hasKeychain } = useSelector(selectDevice);
    const { hasSshPassword } = useMemory(machineId);
    return (
        <Section title="Shut down over SSH" isPadded>
            <FormText name="sshUser" label="SSH user" />
            {hasKeychain ? (
                <FormText
                    name="sshPassword"
                    label="SSH password"
                    isSecret
                    placeholder={hasSshPassword ? 'Saved' : undefined}
                    hint="Kept only in this device's keychain, and never synced."
                />
            ) : (
                <AppText variant="small" tone="waking">
                    This device has no system keychain, so Rouse stores no password. It asks each time.
                </AppText>
            )}
            {hasSshPassword && <FormSwitch name="forgetsPassword" title="Forget the saved password" />}
            <FormPort name="sshPort" label="SSH port" />
            <FormChoice
                name="os"
                label="OS"
                options={Object.entries(OS_NAMES)}
                onChosen={() => setValue('hasPickedOs', true)}
            />
        </Section>
    );
}
