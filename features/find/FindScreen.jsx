import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import LiveText from '../../components/LiveText.jsx';
import Banner from '../../components/Banner.jsx';
import Button from '../../components/Button.jsx';
import ProblemBanner from '../../components/ProblemBanner.jsx';
import ProgressBar from '../../components/ProgressBar.jsx';
import Screen from '../../components/Screen.jsx';
import Section from '../../components/Section.jsx';
import ShortList from '../../components/ShortList.jsx';
import { RadarIcon } from '../../components/icons.js';
import { useCommands } from '../../hooks/useCommands.js';
import { selectDiscovery } from '../../services/discovery/slice.js';
import { selectNetworkBlock } from '../../services/network/slice.js';
import { countOf } from '../../utils/text.js';
import FoundRow from './FoundRow.jsx';

const SUMMARIES = {
    idle: () => 'Rouse asks each address on your local network who it is.',
    searching: () => 'Searching your local network…',
    cancelled: () => 'The search was stopped.',
    done: (count) => (count > 0 ? `Found ${countOf(count, 'device')}.` : 'Nothing answered.'),
};

const renderFound = (found) => <FoundRow key={found.host} found={found} />;

/** It shows a search, and only a press starts one, so that a link or a reload sweeps nothing. */
export default function FindScreen() {
    const commands = useCommands();
    const { phase, progress, narrowedTo, found } = useSelector(selectDiscovery);
    const block = useSelector((state) => selectNetworkBlock(state));

    useEffect(() => () => void commands.cancelFind(), [commands]);

    return (
        <Screen title="Find computers">
            <ProblemBanner problem={block && { code: block }} tone="waking" />
            <Section isPadded note="Only computers that are on can be found.">
                <LiveText text={SUMMARIES[phase](found.length)} />
                <ProgressBar label="Search progress" fraction={progress} />
                {phase === 'searching' ? (
                    <Button title="Cancel" onPress={() => commands.cancelFind()} />
                ) : (
                    <Button
                        title={phase === 'idle' ? 'Search' : 'Search again'}
                        icon={RadarIcon}
                        disabledBecause={block && 'It needs the local network.'}
                        onPress={() => commands.findComputers()}
                    />
                )}
            </Section>
            {narrowedTo.length > 0 && (
                <Banner
                    title="This network is too large to search whole"
                    advice={`Rouse searched only ${narrowedTo.join(' and ')}, around this device's own address.`}
                />
            )}
            <ShortList
                title="Computers"
                items={found.filter(({ looksLikeComputer }) => looksLikeComputer)}
                renderItem={renderFound}
            />
            <ShortList
                title="Other devices"
                items={found.filter(({ looksLikeComputer }) => !looksLikeComputer)}
                renderItem={renderFound}
            />
            {phase === 'done' && found.some(({ mac }) => !mac) && (
                <Banner
                    title="This device couldn't learn every MAC"
                    advice="Pick the computer anyway. The editor shows how to look its MAC up, and can fetch it over SSH."
                />
            )}
        </Screen>
    );
}
