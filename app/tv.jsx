import TvSyncCode from '../features/nearby/TvSyncCode.jsx';
import TvLauncher from '../features/tv/TvLauncher.jsx';

export default function TvRoute() {
    return <TvLauncher SyncCode={TvSyncCode} />;
}
