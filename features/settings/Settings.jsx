import { Platform } from 'react-native';
import { useSelector } from 'react-redux';
import Row from '../../components/Row.jsx';
import Screen from '../../components/Screen.jsx';
import Section from '../../components/Section.jsx';
import { KeyRoundIcon, ShieldCheckIcon, TvIcon } from '../../components/icons.js';
import { colors } from '../../constants/theme.js';
import { SETTING_RANGES } from '../../constants/timing.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useGo } from '../../hooks/useGo.js';
import { useToast } from '../../hooks/useToast.js';
import { selectDevice } from '../../services/device/slice.js';
import { selectSettings } from '../../services/settings/slice.js';
import Stepper from './Stepper.jsx';
import SyncSettings from './SyncSettings.jsx';

/** `children` are sections that other features add. */
export default function Settings({ children }) {
    const commands = useCommands();
    const toast = useToast();
    const go = useGo();
    const settings = useSelector(selectSettings);
    const { hasKeychain } = useSelector(selectDevice);
    const change = async (changes) => toast.complain((await commands.changeSettings(changes)).problem);
    const bind = (name) => ({
        value: settings[name],
        range: SETTING_RANGES[name],
        onChange: (value) => change({ [name]: value }),
    });

    return (
        <Screen title="Settings" isTab>
            <SyncSettings onChange={change} />
            <Section
                title="Status"
                note="Rouse probes only while it is on screen. A waking computer is probed far more often."
            >
                <Stepper title="Probe interval" unit="s" {...bind('probeIntervalSec')} />
                <Stepper title="Probe timeout" unit="ms" {...bind('probeTimeoutMs')} />
            </Section>
            {children}
            {Platform.OS === 'web' && (
                <Section title="Television">
                    <Row
                        icon={TvIcon}
                        title="Open the TV launcher"
                        detail="Full screen, for arrow keys or a remote"
                        leadsOn
                        onPress={() => go.into('/tv')}
                    />
                </Section>
            )}
            <Section title="Privacy">
                <Row
                    icon={ShieldCheckIcon}
                    iconColor={colors.online}
                    title="Rouse collects no data"
                    detail="It has no account, server, ads, analytics or remote logging. It talks only to your own computers, your local network and your private iCloud."
                />
                <Row
                    icon={KeyRoundIcon}
                    iconColor={hasKeychain ? colors.online : colors.waking}
                    title={
                        hasKeychain ? 'Passwords stay in the keychain' : 'This device has no system keychain'
                    }
                    detail={
                        hasKeychain
                            ? 'They are on this device only, and are never synced or exported.'
                            : 'Rouse stores no password here, and asks each time.'
                    }
                />
            </Section>
        </Screen>
    );
}
