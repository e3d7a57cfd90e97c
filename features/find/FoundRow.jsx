import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../components/AppText.jsx';
import Badge from '../../components/Badge.jsx';
import KindIcon from '../../components/KindIcon.jsx';
import Touchable from '../../components/Touchable.jsx';
import { CheckIcon, ChevronRightIcon, Gamepad2Icon, PlusIcon } from '../../components/icons.js';
import { colors, radii } from '../../constants/theme.js';
import { machinePath, useGo } from '../../hooks/useGo.js';
import { selectListedId } from '../../services/discovery/slice.js';
import { formatMac } from '../../utils/mac.js';

function FoundRow({ found }) {
    const { name, host, kind, mac, streams } = found;
    const listedId = useSelector((state) => selectListedId(state, found));
    const go = useGo();
    const Arrow = listedId ? ChevronRightIcon : PlusIcon;
    const editor = {
        pathname: '/add',
        params: { name, host, kind, mac: mac ?? '', streams: String(streams) },
    };

    return (
        <Touchable
            label={`${listedId ? 'Open' : 'Add'} ${name}, ${kind}, ${host}`}
            isLarge
            onPress={() => go.into(listedId ? machinePath(listedId) : editor)}
            style={styles.row}
        >
            <KindIcon kind={kind} />
            <View style={styles.words}>
                <AppText variant="strong">{name}</AppText>
                <AppText variant="mono" tone="secondary">
                    {host}
                    {mac && `\n${formatMac(mac)}`}
                </AppText>
                <View style={styles.badges}>
                    <Badge text={kind} />
                    {streams && <Badge text="Streams" icon={Gamepad2Icon} tone="streaming" />}
                    {listedId && <Badge text="In your list" icon={CheckIcon} tone="online" />}
                    {!mac && !listedId && <Badge text="MAC not learnt" tone="waking" />}
                </View>
            </View>
            <Arrow size={20} color={colors.accentText} />
        </Touchable>
    );
}

export default memo(FoundRow);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14, borderRadius: radii.card },
    words: { flex: 1, gap: 3 },
    badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 2 },
});
