import { useState } from 'react';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import CodeBlock from '../../components/CodeBlock.jsx';
import NeedsLogin from '../../components/NeedsLogin.jsx';
import Screen from '../../components/Screen.jsx';
import Section from '../../components/Section.jsx';
import Sheet from '../../components/Sheet.jsx';
import SwitchRow from '../../components/SwitchRow.jsx';
import { CopyIcon, KeyRoundIcon } from '../../components/icons.js';
import SshJobView from '../../components/ssh/SshJobView.jsx';
import { useCommands } from '../../hooks/useCommands.js';
import { useCopy } from '../../hooks/useCopy.js';
import { useMemory } from '../../hooks/useMachine.js';
import { useSshJob } from '../../hooks/useSshJob.js';
import { useToast } from '../../hooks/useToast.js';
import { selectDevice } from '../../services/device/slice.js';

export default function KeyLoginScreen({ machine }) {
    const { id, name } = machine;
    const commands = useCommands();
    const toast = useToast();
    const copy = useCopy();
    const { keyLogin = false } = useMemory(id);
    const { hasSshAgent } = useSelector(selectDevice);
    const [publicKey, setPublicKey] = useState(null);
    const job = useSshJob(id, () => toast.say(`Key installed on ${name}`));

    async function copyPublicKey() {
        const result = await commands.readPublicKey();
        if (!result.ok) return toast.complain(result.problem);
        setPublicKey(result.publicKey);
        copy(result.publicKey, 'Public key');
    }

    return (
        <Screen title="Key login">
            <Section note="With a key, Rouse asks for the password only when sudo needs it.">
                <SwitchRow
                    icon={KeyRoundIcon}
                    title="Log in with a key"
                    detail={
                        hasSshAgent
                            ? "Tries your ssh-agent, then this device's key"
                            : "Uses this device's key"
                    }
                    value={keyLogin}
                    onChange={(enabled) => commands.setKeyLogin({ id, enabled })}
                />
            </Section>
            <Section title="This device's key" isPadded>
                <AppText tone="secondary">
                    The private half never leaves this device&apos;s keychain. Rouse can add the public half
                    to authorized_keys on {name} with one password login, or you can add it yourself.
                </AppText>
                <NeedsLogin machine={machine}>
                    <Button
                        title="Install the key"
                        variant="primary"
                        onPress={() => job.start((answers) => commands.installKey({ id, answers }))}
                    />
                </NeedsLogin>
                <Button title="Copy public key" icon={CopyIcon} onPress={copyPublicKey} />
                {publicKey && <CodeBlock caption="Public key" text={publicKey} />}
            </Section>
            {job.isActive && (
                <Sheet title="Install the key" onClose={job.cancel}>
                    <SshJobView job={job} offersSaving={false} />
                </Sheet>
            )}
        </Screen>
    );
}
