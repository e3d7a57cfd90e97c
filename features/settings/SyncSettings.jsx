import { useSelector } from 'react-redux';
import Banner from '../../components/Banner.jsx';
import FactRow from '../../components/FactRow.jsx';
import Row from '../../components/Row.jsx';
import Section from '../../components/Section.jsx';
import SwitchRow from '../../components/SwitchRow.jsx';
import { CloudIcon, QrCodeIcon } from '../../components/icons.js';
import { colors } from '../../constants/theme.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useGo } from '../../hooks/useGo.js';
import {
    selectLastSyncAt,
    selectSyncStatus,
    selectUnreadableCount,
    selectWaitingCount,
} from '../../services/sync/slice.js';
import { formatMoment } from '../../utils/formatTime.js';
import { countOf } from '../../utils/text.js';

const STATUS_WORDS = { off: 'Off', signedOut: 'iCloud not signed in', accountChanged: 'Paused' };

function SyncBanner({ status, onTurnOff }) {
    const commands = useCommands();
    const unreadableCount = useSelector(selectUnreadableCount);
    const retry = [{ title: 'Try again', onPress: () => commands.syncNow() }];
    const banner = {
        accountChanged: {
            title: 'The iCloud account has changed',
            advice: "Nothing has been uploaded to it. Merge this device's list with the one in that account?",
            actions: [
                { title: 'Merge and sync', onPress: () => commands.acceptSyncAccount() },
                { title: 'Turn sync off', onPress: onTurnOff },
            ],
        },
        full: {
            title: "Rouse's space in iCloud is full",
            advice: 'Nothing is lost: the changes are on this device, and sync when there is room.',
            actions: retry,
        },
        failing: {
            title: "iCloud didn't answer",
            advice: 'Your changes are on this device, and sync at the next launch or change.',
            actions: retry,
        },
        working: unreadableCount > 0 && {
            title: `${countOf(unreadableCount, 'computer')} in iCloud can't be read`,
            advice: 'A newer Rouse may have written that, so it is left as it is. Update Rouse on this device.',
        },
    }[status];
    return banner ? <Banner tone="waking" {...banner} /> : null;
}

export default function SyncSettings({ onChange }) {
    const go = useGo();
    const status = useSelector(selectSyncStatus);
    const waitingCount = useSelector(selectWaitingCount);
    const lastSync = useSelector((state) =>
        selectLastSyncAt(state) ? formatMoment(selectLastSyncAt(state), Date.now()) : 'Never',
    );
    const isInUse = status !== 'unsupported' && status !== 'off';

    return (
        <>
            <SyncBanner status={status} onTurnOff={() => onChange({ syncEnabled: false })} />
            <Section title="Sync">
                {status === 'unsupported' ? (
                    <Row
                        icon={CloudIcon}
                        iconColor={colors.secondary}
                        title="No iCloud on this device"
                        detail="Nothing syncs by itself here. The list stays on this device."
                    />
                ) : (
                    <SwitchRow
                        icon={CloudIcon}
                        title="iCloud sync"
                        detail={STATUS_WORDS[status] ?? 'On'}
                        value={isInUse}
                        onChange={(syncEnabled) => onChange({ syncEnabled })}
                    />
                )}
                {isInUse && <FactRow name="Last sync" value={lastSync} />}
                {isInUse && (
                    <FactRow
                        name="Waiting to sync"
                        value={waitingCount > 0 ? countOf(waitingCount, 'change') : 'Nothing'}
                    />
                )}
                <Row
                    icon={QrCodeIcon}
                    title="Sync with a nearby device"
                    detail="Once, both ways, over your own network"
                    leadsOn
                    onPress={() => go.into('/sync')}
                />
            </Section>
        </>
    );
}
