import { useState } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import AppText from '../../components/AppText.jsx';
import Card from '../../components/Card.jsx';
import IconButton from '../../components/IconButton.jsx';
import { tapHaptic } from '../../components/haptics.js';
import { ChevronDownIcon, ChevronUpIcon, GripVerticalIcon } from '../../components/icons.js';
import { colors, layout } from '../../constants/theme.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useToast } from '../../hooks/useToast.js';

/** Rows to drag by their handles. The arrows do the same for a keyboard or a screen reader. */
export default function ReorderList({ machines, contentStyle }) {
    const commands = useCommands();
    const toast = useToast();
    // Shown while the move is being saved, so that the dropped row doesn't spring back first.
    const [dropped, setDropped] = useState(null);

    async function move(from, to) {
        const others = machines.filter((machine, index) => index !== from);
        if (from === to || to < 0 || to > others.length) return;
        const { problem } = await commands.moveMachine({
            id: machines[from].id,
            beforeId: others[to]?.id ?? null,
        });
        toast.complain(problem);
    }

    function renderItem({ item: { name }, getIndex, drag, isActive }) {
        return (
            <Card style={[styles.row, isActive && styles.lifted]}>
                <Pressable
                    aria-hidden
                    tabIndex={-1}
                    testID="drag-handle"
                    onPressIn={drag}
                    style={styles.handle}
                >
                    <GripVerticalIcon size={20} color={colors.secondary} />
                </Pressable>
                <AppText variant="strong" style={styles.name}>
                    {name}
                </AppText>
                <IconButton
                    isBare
                    icon={ChevronUpIcon}
                    label={`Move ${name} up`}
                    onPress={() => move(getIndex(), getIndex() - 1)}
                />
                <IconButton
                    isBare
                    icon={ChevronDownIcon}
                    label={`Move ${name} down`}
                    onPress={() => move(getIndex(), getIndex() + 1)}
                />
            </Card>
        );
    }

    return (
        <DraggableFlatList
            data={dropped ?? machines}
            keyExtractor={({ id }) => id}
            renderItem={renderItem}
            onDragBegin={tapHaptic}
            onDragEnd={({ data, from, to }) => {
                setDropped(data);
                move(from, to).then(() => setDropped(null));
            }}
            containerStyle={styles.list}
            style={styles.list}
            contentContainerStyle={contentStyle}
        />
    );
}

const styles = StyleSheet.create({
    list: { flex: 1 },
    row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 8, paddingRight: 6, marginBottom: 8 },
    lifted: { borderColor: colors.accent, backgroundColor: colors.raised },
    handle: { width: layout.target, height: layout.target, alignItems: 'center', justifyContent: 'center' },
    name: { flex: 1 },
});
