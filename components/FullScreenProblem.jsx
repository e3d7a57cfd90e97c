import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, layout } from '../constants/theme.js';
import { describeProblem } from '../utils/describeProblem.js';
import Button from './Button.jsx';
import EmptyState from './EmptyState.jsx';
import TopGlow from './TopGlow.jsx';
import { TriangleAlertIcon } from './icons.js';

export default function FullScreenProblem({ problem, onRetry }) {
    return (
        <View role="main" style={styles.screen}>
            <TopGlow />
            <ScrollView role="alert" contentContainerStyle={styles.content}>
                <EmptyState icon={TriangleAlertIcon} level={1} {...describeProblem(problem)}>
                    {onRetry && (
                        <Button title="Retry" variant="primary" hasTVPreferredFocus onPress={onRetry} />
                    )}
                </EmptyState>
            </ScrollView>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.background },
    content: { flexGrow: 1, padding: layout.gutter },
});
