import { StyleSheet, View, useWindowDimensions } from 'react-native';
import TopGlow from '../../components/TopGlow.jsx';
import { colors } from '../../constants/theme.js';

export const STAGE = { width: 1920, height: 1080, safeX: 96, safeY: 60 };

/** Lays its children out as on a 1920 by 1080 screen. Android TV calls the same screen 960 by 540. */
export default function TvStage({ children }) {
    const { width, height } = useWindowDimensions();
    const scale = Math.min(width / STAGE.width, height / STAGE.height);
    return (
        <View role="main" style={styles.screen}>
            <TopGlow height={height * 0.8} />
            <View style={[styles.stage, { height: height / scale, transform: [{ scale }] }]}>{children}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        overflow: 'hidden',
        backgroundColor: colors.background,
    },
    stage: { position: 'absolute', width: STAGE.width },
});
