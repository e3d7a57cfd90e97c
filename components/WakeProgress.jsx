import { useReducedMotion } from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { useStatus } from '../hooks/useMachine.js';
import { useNow } from '../hooks/useNow.js';
import { selectUsualWakeMs } from '../services/memory/slice.js';
import { wakeFraction } from '../services/status/selectors.js';
import ProgressBar from './ProgressBar.jsx';

/** How far a wake has come, against the time that this machine usually takes to reach `milestone`. */
export default function WakeProgress({ id, milestone, height }) {
    const { wakeSentAt } = useStatus(id);
    const usualMs = useSelector((state) => selectUsualWakeMs(state, id, milestone));
    const now = useNow(useReducedMotion() ? 1000 : 100);
    return (
        <ProgressBar
            label="Wake progress"
            tone="waking"
            height={height}
            fraction={wakeFraction(now - (wakeSentAt ?? now), usualMs)}
        />
    );
}
