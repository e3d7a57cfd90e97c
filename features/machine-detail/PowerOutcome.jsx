import { useSelector } from 'react-redux';
import Banner from '../../components/Banner.jsx';
import { selectPower } from '../../services/power/slice.js';

const DOING = {
    shutdown: 'Shutting down',
    sleep: 'Going to sleep',
    restart: 'Restarting',
    hibernate: 'Hibernating',
};

const WORDS = {
    waiting: (action) => ({
        title: `${DOING[action]}…`,
        advice: 'The command was sent. Rouse is waiting for the computer to go offline.',
    }),
    offline: (action, name) =>
        action === 'restart'
            ? {
                  tone: 'online',
                  title: `${name} is restarting`,
                  advice: 'It has gone offline, and Rouse is waiting for it to come back.',
              }
            : {
                  tone: 'online',
                  title: `${name} is offline`,
                  advice: 'It took the command and has stopped answering.',
              },
    stillOnline: (action) => ({
        tone: 'waking',
        title: 'Still online after 60 s',
        advice:
            action === 'restart'
                ? "Rouse didn't see it go offline. It may have restarted between two probes."
                : 'The command was sent, but the computer still answers. A program or an update may be holding it up.',
    }),
    unwatched: (action) => ({
        title: 'The command was sent',
        advice:
            action === 'sleep'
                ? "A probe could wake it again, so Rouse doesn't check on it."
                : "Rouse's probes don't see this computer, so it can't tell when it goes offline.",
    }),
};

/** What came of the last power command. With `onlyUnsettled`, nothing is said that the status line says too. */
export default function PowerOutcome({ machine, onlyUnsettled }) {
    const power = useSelector((state) => selectPower(state, machine.id));
    if (!power) return onlyUnsettled ? null : <Banner tone="online" title="The command has run" />;
    if (onlyUnsettled && !['waiting', 'stillOnline'].includes(power.outcome)) return null;
    return <Banner {...WORDS[power.outcome](power.action, machine.name)} />;
}
