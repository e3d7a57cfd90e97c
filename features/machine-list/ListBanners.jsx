import { useSelector } from 'react-redux';
import Banner from '../../components/Banner.jsx';
import ProblemBanner from '../../components/ProblemBanner.jsx';
import { CloudIcon, WifiOffIcon } from '../../components/icons.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useGo } from '../../hooks/useGo.js';
import { selectNetworkBlock, selectWhereabouts } from '../../services/network/slice.js';
import { selectStorage } from '../../services/storage/slice.js';
import { selectSyncStatus } from '../../services/sync/slice.js';

const SYNC_ALERTS = {
    accountChanged: 'Sync is paused: the iCloud account changed',
    full: 'iCloud has no room for some changes',
};

export default function ListBanners() {
    const commands = useCommands();
    const go = useGo();
    const block = useSelector((state) => selectNetworkBlock(state));
    const isAway = useSelector(selectWhereabouts) === 'away';
    const { recovery, writeProblem } = useSelector(selectStorage);
    const syncAlert = useSelector((state) => SYNC_ALERTS[selectSyncStatus(state)]);

    return (
        <>
            <ProblemBanner problem={block && { code: block }} tone="waking" icon={WifiOffIcon} />
            {!block && isAway && (
                <Banner
                    tone="waking"
                    title="This doesn't look like your home network"
                    advice="A computer that doesn't answer here shows as unknown."
                    actions={[{ title: 'This is my home', onPress: () => commands.markHomeNetwork() }]}
                />
            )}
            <ProblemBanner
                problem={recovery}
                tone="waking"
                actions={[{ title: 'OK', onPress: () => commands.dismissRecovery() }]}
            />
            <ProblemBanner problem={writeProblem} />
            {syncAlert && (
                <Banner
                    icon={CloudIcon}
                    title={syncAlert}
                    actions={[{ title: 'Review', onPress: () => go.open('/settings') }]}
                />
            )}
        </>
    );
}
