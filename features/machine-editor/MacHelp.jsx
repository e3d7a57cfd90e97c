import { useRef, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import ButtonRow from '../../components/ButtonRow.jsx';
import CodeBlock from '../../components/CodeBlock.jsx';
import Sheet from '../../components/Sheet.jsx';
import SshJobView from '../../components/ssh/SshJobView.jsx';
import { OS_NAMES } from '../../constants/machine.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useSshJob } from '../../hooks/useSshJob.js';
import { useToast } from '../../hooks/useToast.js';
import { UNSAVED_ID } from '../../services/ssh/slice.js';
import { formatMac } from '../../utils/mac.js';

const LOOKUPS = {
    windows: [
        'getmac /v',
        'Or open Settings › Network & internet › Ethernet, and read "Physical address (MAC)".',
    ],
    macos: [
        'networksetup -listallhardwareports',
        'Or open System Settings › Network › Ethernet › Details › Hardware.',
    ],
    linux: [
        'ip link',
        'It follows "link/ether" under the wired adapter. A NAS shows it on its network settings page.',
    ],
};

/** Two ways to learn a MAC: ask the computer over SSH, or look it up there. */
export default function MacHelp({ machineId, isMacMissing }) {
    const { getValues, setValue, setError, clearErrors } = useFormContext();
    const os = useWatch({ name: 'os' });
    const commands = useCommands();
    const toast = useToast();
    const [showsLookup, setShowsLookup] = useState(isMacMissing);
    const lastPassword = useRef('');

    const job = useSshJob(machineId ?? UNSAVED_ID, ({ adapter }) => {
        setValue('mac', formatMac(adapter.mac), { shouldDirty: true });
        setValue('sshPassword', lastPassword.current, { shouldDirty: true });
        clearErrors('mac');
        if (adapter.kind === 'wifi') toast.complain({ code: 'onlyWifi' });
        else toast.say(`Filled in the MAC of ${adapter.name}`);
    });

    function fetchMac() {
        const { host, sshUser, sshPort, viaVpn, sshPassword } = getValues();
        const lacking = !host.trim() ? 'host' : !sshUser.trim() ? 'sshUser' : null;
        if (lacking)
            return setError(
                lacking,
                { message: 'Fill this in, then fetch the MAC again.' },
                { shouldFocus: true },
            );
        job.start(
            (answers) => {
                lastPassword.current = answers.password;
                return commands.fetchMac({
                    id: machineId,
                    draft: { host, sshUser, sshPort, viaVpn, os },
                    answers,
                });
            },
            { password: sshPassword },
        );
    }

    return (
        <>
            <ButtonRow>
                <Button title="Fetch over SSH" variant="quiet" isSmall onPress={fetchMac} />
                <Button
                    title="Where is it?"
                    variant="quiet"
                    isSmall
                    aria-expanded={showsLookup}
                    onPress={() => setShowsLookup(!showsLookup)}
                />
            </ButtonRow>
            {showsLookup && (
                <>
                    {isMacMissing && (
                        <AppText variant="small" tone="waking">
                            This device couldn&apos;t learn the MAC from the network.
                        </AppText>
                    )}
                    <CodeBlock caption={`On ${OS_NAMES[os]}, run`} text={LOOKUPS[os][0]} />
                    <AppText variant="small" tone="secondary">
                        {LOOKUPS[os][1]}
                    </AppText>
                </>
            )}
            {job.isActive && (
                <Sheet title="Fetch the MAC" onClose={job.cancel}>
                    <SshJobView job={job} offersSaving={false} />
                </Sheet>
            )}
        </>
    );
}
