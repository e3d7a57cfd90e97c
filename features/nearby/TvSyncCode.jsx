import { StyleSheet, View } from 'react-native';
import Announce from '../../components/Announce.jsx';
import AppText from '../../components/AppText.jsx';
import QrCode from './QrCode.jsx';
import { outcomeWords } from './outcomeWords.js';
import { useSyncCode } from './useSyncCode.js';

const CODE_SIZE = 520;

/** The code at a TV's size. `renderActions` gets the function that shows a new code, once one is needed. */
export default function TvSyncCode({ renderActions }) {
    const { link, outcome, renew } = useSyncCode();
    const { title, advice, tone } = outcome
        ? outcomeWords(outcome)
        : {
              title: 'Sync with a nearby device',
              advice: "Scan this with your phone's camera, or in Rouse under Settings. It works once, for 5 minutes.",
          };

    return (
        <View style={styles.view}>
            {!outcome && <View style={styles.code}>{link && <QrCode text={link} size={CODE_SIZE} />}</View>}
            <View style={[styles.words, outcome && styles.alone]}>
                <View role="status" style={styles.message}>
                    <Announce text={`${title}. ${advice}`} />
                    <AppText variant="tvTitle" level={1} tone={tone} centered={Boolean(outcome)}>
                        {title}
                    </AppText>
                    <AppText variant="tvBody" tone="secondary" centered={Boolean(outcome)}>
                        {advice}
                    </AppText>
                </View>
                {!outcome && (
                    <AppText variant="mono" tone="accentText" style={styles.link}>
                        {link}
                    </AppText>
                )}
                {renderActions(outcome && !outcome.isConfirmed ? renew : null)}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    view: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 90 },
    code: { width: CODE_SIZE },
    words: { width: 940, alignItems: 'flex-start', gap: 32 },
    alone: { width: 1400, alignItems: 'center' },
    message: { gap: 20, maxWidth: '100%' },
    link: { fontSize: 22, lineHeight: 32 },
});
