import { useEffect, useState } from 'react';
import AppText from '../../components/AppText.jsx';
import LiveText from '../../components/LiveText.jsx';
import Banner from '../../components/Banner.jsx';
import Button from '../../components/Button.jsx';
import ButtonRow from '../../components/ButtonRow.jsx';
import ProgressBar from '../../components/ProgressBar.jsx';
import Sheet from '../../components/Sheet.jsx';
import { useCommands } from '../../hooks/useCommands.js';
import { outcomeWords } from './outcomeWords.js';

/** Asks before anything is sent to the device that a link names, and then says what changed. */
export default function JoinSheet({ link, onClose }) {
    const commands = useCommands();
    const [{ address, isSyncing, ...outcome }, setState] = useState({});
    const hasEnded = Boolean(outcome.problem || outcome.summary);

    useEffect(() => void commands.inspectSyncLink({ link }).then(setState), [commands, link]);

    async function sync() {
        setState({ isSyncing: true });
        setState(await commands.syncWithNearby({ link }));
    }

    return (
        <Sheet title={address ? `Sync with ${address}?` : 'Sync with a nearby device'} onClose={onClose}>
            {address && (
                <AppText tone="secondary">
                    Both devices end up with the same list, edits and deletes included. Passwords and keys
                    stay where they are. Go on only if it is your own device.
                </AppText>
            )}
            {isSyncing && <LiveText text="Exchanging lists…" tone="secondary" />}
            {isSyncing && <ProgressBar label="Progress" fraction={0.5} />}
            {hasEnded && <Banner {...outcomeWords(outcome)} />}
            <ButtonRow>
                <Button title={address ? 'Cancel' : 'Close'} onPress={onClose} />
                {address && <Button title="Sync" variant="primary" onPress={sync} />}
            </ButtonRow>
        </Sheet>
    );
}
