import { useCallback, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { STAGE } from './TvStage.jsx';
import TvTile, { TILE } from './TvTile.jsx';

const COLUMNS = 3;
const ROW_HEIGHT = TILE.height + TILE.gap;

const rowOf = (index) => Math.floor(index / COLUMNS);

export default function TileGrid({ machines, lastUsedId, onSelect }) {
    const list = useRef(null);
    const [firstIndex] = useState(() =>
        Math.max(
            machines.findIndex(({ id }) => id === lastUsedId),
            0,
        ),
    );
    // Once the focus has landed, a tile that scrolls back into the list must not take it again.
    const [hasLanded, setHasLanded] = useState(false);
    // The row above stays in sight, which shows that there is one.
    const reveal = useCallback((index) => {
        setHasLanded(true);
        list.current?.scrollToOffset({ offset: Math.max(rowOf(index) - 1, 0) * ROW_HEIGHT, animated: false });
    }, []);

    return (
        <FlatList
            ref={list}
            data={machines}
            numColumns={COLUMNS}
            renderItem={({ item, index }) => (
                <TvTile
                    machine={item}
                    index={index}
                    isFirst={!hasLanded && index === firstIndex}
                    onFocus={reveal}
                    onSelect={onSelect}
                />
            )}
            getItemLayout={(data, row) => ({ index: row, length: ROW_HEIGHT, offset: row * ROW_HEIGHT })}
            initialScrollIndex={Math.max(rowOf(firstIndex) - 1, 0)}
            initialNumToRender={4}
            windowSize={5}
            showsVerticalScrollIndicator={false}
            columnWrapperStyle={styles.row}
            contentContainerStyle={styles.grid}
        />
    );
}

const styles = StyleSheet.create({
    grid: { paddingHorizontal: STAGE.safeX, paddingTop: TILE.gap, paddingBottom: STAGE.safeY },
    row: { height: ROW_HEIGHT, gap: TILE.gap },
});
