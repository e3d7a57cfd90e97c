import Settings from '../../features/settings/Settings.jsx';
import TransferSettings from '../../features/transfer/TransferSettings.jsx';

export default function SettingsRoute() {
    return (
        <Settings>
            <TransferSettings />
        </Settings>
    );
}
