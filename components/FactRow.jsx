import { StyleSheet, View } from 'react-native';
import AppText from './AppText.jsx';

export default function FactRow({ name, value, isCode }) {
    return (
        <View style={styles.row}>
            <AppText tone="secondary">{name}</AppText>
            <AppText variant={isCode ? 'mono' : 'body'} selectable>
                {value}
            </AppText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: 16,
        paddingHorizontal: 16,
        paddingVertical: 13,
    },
});
