import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectDevice } from '../../services/device/slice.js';
import AppText from '../AppText.jsx';
import Button from '../Button.jsx';
import ButtonRow from '../ButtonRow.jsx';
import ProblemBanner from '../ProblemBanner.jsx';
import Section from '../Section.jsx';
import SwitchRow from '../SwitchRow.jsx';
import TextField from '../TextField.jsx';

export default function PasswordPrompt({ problem, offersSaving, onAnswer, onCancel }) {
    const { hasKeychain } = useSelector(selectDevice);
    const [password, setPassword] = useState('');
    const [wantsSaving, setWantsSaving] = useState(true);
    const [error, setError] = useState(null);
    const submit = () =>
        password
            ? onAnswer({ password, savePassword: offersSaving && hasKeychain && wantsSaving })
            : setError('Enter the password.');

    return (
        <>
            <ProblemBanner
                problem={problem}
                {...(problem.code === 'passwordNeeded' && { tone: 'accentText' })}
            />
            <TextField
                label="SSH password"
                isSecret
                autoFocus
                value={password}
                error={error}
                onChangeText={setPassword}
                onSubmitEditing={submit}
            />
            {offersSaving && hasKeychain && (
                <Section>
                    <SwitchRow
                        title="Save password"
                        detail="In this device's keychain, once it has worked"
                        value={wantsSaving}
                        onChange={setWantsSaving}
                    />
                </Section>
            )}
            {!hasKeychain && (
                <AppText variant="small" tone="secondary">
                    This device has no system keychain, so the password is used once and not stored.
                </AppText>
            )}
            <ButtonRow>
                <Button title="Cancel" onPress={onCancel} />
                <Button title="Continue" variant="primary" onPress={submit} />
            </ButtonRow>
        </>
    );
}
