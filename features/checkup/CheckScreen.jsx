import { useState } from 'react';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import ButtonRow from '../../components/ButtonRow.jsx';
import CodeBlock from '../../components/CodeBlock.jsx';
import NeedsLogin from '../../components/NeedsLogin.jsx';
import Screen from '../../components/Screen.jsx';
import Section from '../../components/Section.jsx';
import Sheet from '../../components/Sheet.jsx';
import { StethoscopeIcon } from '../../components/icons.js';
import SshJobView from '../../components/ssh/SshJobView.jsx';
import { useCommands } from '../../hooks/useCommands.js';
import { useFindings } from '../../hooks/useFindings.js';
import { useSshJob } from '../../hooks/useSshJob.js';
import { useToast } from '../../hooks/useToast.js';
import FindingList from './FindingList.jsx';

export default function CheckScreen({ machine }) {
    const { id, name } = machine;
    const commands = useCommands();
    const toast = useToast();
    const findings = useFindings(machine);
    const job = useSshJob(id, () => toast.say('Check finished'));
    const [proposal, setProposal] = useState(null);

    function check(fix) {
        setProposal(null);
        job.start((answers) => commands.checkWakeSetup({ id, answers, fix }));
    }

    return (
        <Screen title="Check wake setup">
            <Section isPadded>
                <AppText tone="secondary">
                    Rouse logs in to {name} once and reads its settings. It changes nothing unless you ask.
                    The computer must be on.
                </AppText>
                <NeedsLogin machine={machine}>
                    <Button
                        title={findings.length > 0 ? 'Check again' : 'Check now'}
                        icon={StethoscopeIcon}
                        variant="primary"
                        onPress={() => check()}
                    />
                </NeedsLogin>
            </Section>
            <FindingList id={id} findings={findings} onCommand={setProposal} />
            {(proposal || job.isActive) && (
                <Sheet
                    title={proposal ? `${proposal.label}?` : `Checking ${name}`}
                    onClose={proposal ? () => setProposal(null) : job.cancel}
                >
                    {proposal ? (
                        <>
                            <AppText tone="secondary">
                                This changes a setting on {name}. Rouse then checks again.
                            </AppText>
                            <CodeBlock caption="The exact command" text={proposal.command} />
                            <ButtonRow>
                                <Button title="Cancel" onPress={() => setProposal(null)} />
                                <Button
                                    title="Run it"
                                    variant="primary"
                                    onPress={() => check(proposal.command)}
                                />
                            </ButtonRow>
                        </>
                    ) : (
                        <SshJobView job={job} />
                    )}
                </Sheet>
            )}
        </Screen>
    );
}
