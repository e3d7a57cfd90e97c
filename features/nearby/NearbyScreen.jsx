import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import Screen from '../../components/Screen.jsx';
import Section from '../../components/Section.jsx';
import TextField from '../../components/TextField.jsx';
import { QrCodeIcon } from '../../components/icons.js';
import { syncLinkOf } from '../../utils/links.js';
import CodeSheet from './CodeSheet.jsx';
import JoinSheet from './JoinSheet.jsx';
import ScanButton from './ScanButton';

export default function NearbyScreen() {
    const params = useLocalSearchParams();
    const [isShowingCode, setIsShowingCode] = useState(false);
    const [typed, setTyped] = useState('');
    const [enteredLink, setEnteredLink] = useState(null);
    const link = params.at ? syncLinkOf(params) : enteredLink;

    function closeJoin() {
        router.setParams({ v: undefined, at: undefined, key: undefined });
        setEnteredLink(null);
    }

    return (
        <Screen title="Sync with a nearby device">
            <AppText tone="secondary">
                One device shows a code and the other reads it. They exchange lists once, encrypted, over your
                own network. Do it again later to carry edits and deletes.
            </AppText>
            <Section title="Show" isPadded>
                <Button
                    title="Show this device's code"
                    icon={QrCodeIcon}
                    variant="primary"
                    onPress={() => setIsShowingCode(true)}
                />
            </Section>
            <Section title="Read" isPadded>
                <ScanButton onScanned={setEnteredLink} />
                <TextField
                    label="The other device's link"
                    placeholder="rouse://sync?…"
                    isCode
                    inputMode="url"
                    selectTextOnFocus
                    value={typed}
                    onChangeText={setTyped}
                    onSubmitEditing={() => setEnteredLink(typed)}
                />
                <Button title="Use this link" onPress={() => setEnteredLink(typed)} />
            </Section>
            {isShowingCode && link === null && <CodeSheet onClose={() => setIsShowingCode(false)} />}
            {link !== null && <JoinSheet key={link} link={link} onClose={closeJoin} />}
        </Screen>
    );
}
