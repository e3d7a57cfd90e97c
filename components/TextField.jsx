import { useId, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, radii } from '../constants/theme.js';
import Announce from './Announce.jsx';
import AppText from './AppText.jsx';
import IconButton from './IconButton.jsx';
import { EyeIcon, EyeOffIcon } from './icons.js';

export default function TextField({ label, hint, error, isCode, isSecret, hidesLabel, ...input }) {
    const noteId = useId();
    const [isRevealed, setIsRevealed] = useState(false);
    const note = error || hint;
    return (
        <View style={styles.field}>
            {!hidesLabel && (
                <AppText variant="small" tone="secondary" aria-hidden>
                    {label}
                </AppText>
            )}
            <View>
                <TextInput
                    aria-label={label}
                    aria-invalid={Boolean(error)}
                    accessibilityHint={note || undefined}
                    aria-describedby={note ? noteId : undefined}
                    autoCapitalize="none"
                    autoComplete={isSecret ? 'one-time-code' : 'off'}
                    autoCorrect={false}
                    keyboardAppearance="dark"
                    blurOnSubmit={false}
                    placeholderTextColor={colors.secondary}
                    secureTextEntry={isSecret && !isRevealed}
                    {...input}
                    style={[
                        styles.input,
                        isCode && styles.code,
                        isSecret && styles.secret,
                        input.multiline && styles.tall,
                        Boolean(error) && styles.invalid,
                    ]}
                />
                {isSecret && Boolean(input.value) && (
                    <View style={styles.reveal}>
                        <IconButton
                            isBare
                            icon={isRevealed ? EyeOffIcon : EyeIcon}
                            label={isRevealed ? 'Hide' : 'Show'}
                            onPress={() => setIsRevealed(!isRevealed)}
                        />
                    </View>
                )}
            </View>
            <Announce text={error} />
            {Boolean(note) && (
                <AppText
                    id={noteId}
                    variant="small"
                    tone={error ? 'failed' : 'secondary'}
                    role={error ? 'alert' : undefined}
                >
                    {note}
                </AppText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 6 },
    input: {
        minHeight: 48,
        paddingHorizontal: 14,
        paddingVertical: 10,
        borderRadius: radii.input,
        borderWidth: 1,
        borderColor: colors.fieldBorder,
        backgroundColor: colors.background,
        color: colors.text,
        fontFamily: fonts.regular,
        fontSize: 16,
    },
    code: { fontFamily: fonts.mono, fontSize: 15 },
    secret: { paddingRight: 48 },
    tall: { minHeight: 130, maxHeight: 260, fontSize: 13, textAlignVertical: 'top' },
    invalid: { borderColor: colors.failed },
    reveal: { position: 'absolute', top: 0, bottom: 0, right: 2, justifyContent: 'center' },
});
