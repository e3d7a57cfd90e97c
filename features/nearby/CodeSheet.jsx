import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText.jsx';
import Banner from '../../components/Banner.jsx';
import Button from '../../components/Button.jsx';
import ButtonRow from '../../components/ButtonRow.jsx';
import CodeBlock from '../../components/CodeBlock.jsx';
import Sheet from '../../components/Sheet.jsx';
import { CopyIcon } from '../../components/icons.js';
import { useCopy } from '../../hooks/useCopy.js';
import QrCode from './QrCode.jsx';
import { outcomeWords } from './outcomeWords.js';
import { useSyncCode } from './useSyncCode.js';

const CODE_SIZE = 232;

export default function CodeSheet({ onClose }) {
    const { link, outcome, renew } = useSyncCode();
    const copy = useCopy();
    return (
        <Sheet title="This device's code" onClose={onClose}>
            {outcome ? (
                <Banner {...outcomeWords(outcome)} />
            ) : (
                <>
                    <AppText tone="secondary">
                        Scan it with your other device. It works once, for 5 minutes.
                    </AppText>
                    <View style={styles.code}>{link && <QrCode text={link} size={CODE_SIZE} />}</View>
                    <CodeBlock caption="Or paste this link there" text={link ?? '…'} />
                </>
            )}
            <ButtonRow>
                <Button title="Close" onPress={onClose} />
                {outcome && !outcome.isConfirmed && (
                    <Button title="Show a new code" variant="quiet" onPress={renew} />
                )}
                {link && !outcome && (
                    <Button
                        title="Copy link"
                        icon={CopyIcon}
                        variant="quiet"
                        onPress={() => copy(link, 'Link')}
                    />
                )}
            </ButtonRow>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    code: { height: CODE_SIZE, alignItems: 'center' },
});
