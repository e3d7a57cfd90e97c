export const colors = {
    background: '#09091A',
    card: '#13132A',
    raised: '#1C1C38',
    border: '#212136',
    fieldBorder: '#62668C',
    text: '#EDEDF5',
    secondary: '#9199BA',
    accent: '#8947CA',
    accentText: '#C9A8F0',
    onAccent: '#FFFFFF',
    online: '#26D07C',
    waking: '#FFA000',
    failed: '#EF5350',
    streaming: '#44C8CA',
    black: '#000000',
};

export const accentGradient = ['#602FBE', '#7B2FBE'];

export const stateColors = {
    online: colors.online,
    waking: colors.waking,
    offline: colors.secondary,
    unknown: colors.secondary,
};

/** A token at an opacity from 0 to 1. */
export const tint = (color, opacity) =>
    color +
    Math.round(opacity * 255)
        .toString(16)
        .padStart(2, '0');

export const radii = { chip: 12, input: 14, card: 20, sheet: 30, pill: 999 };

export const layout = {
    gutter: 20,
    target: 44,
    wideFrom: 768,
    railWidth: 80,
    readableWidth: 680,
    tabBarRoom: 116,
};

export const fonts = {
    regular: 'SpaceGrotesk_400Regular',
    medium: 'SpaceGrotesk_500Medium',
    bold: 'SpaceGrotesk_700Bold',
    // A face without ligatures, so that a command shows character for character.
    mono: 'IBMPlexMono_400Regular',
};

export const type = {
    title: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 38, letterSpacing: -0.8 },
    heading: { fontFamily: fonts.bold, fontSize: 21, lineHeight: 27, letterSpacing: -0.3 },
    strong: { fontFamily: fonts.medium, fontSize: 16, lineHeight: 22 },
    body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
    small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
    label: {
        fontFamily: fonts.medium,
        fontSize: 12,
        lineHeight: 16,
        letterSpacing: 1.4,
        textTransform: 'uppercase',
    },
    mono: { fontFamily: fonts.mono, fontSize: 13, lineHeight: 20 },
    tvTitle: { fontFamily: fonts.bold, fontSize: 76, lineHeight: 88, letterSpacing: -2 },
    tvHeading: { fontFamily: fonts.bold, fontSize: 40, lineHeight: 48, letterSpacing: -0.6 },
    tvBody: { fontFamily: fonts.regular, fontSize: 29, lineHeight: 40 },
};
