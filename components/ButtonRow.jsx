import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

/** Buttons that share a line while they fit. */
export default function ButtonRow({ children }) {
    return (
        <View style={styles.row}>
            {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'stretch', gap: 10 },
    cell: { flexGrow: 1, maxWidth: '100%' },
});
