import { useSelector } from 'react-redux';
import { selectSshStep } from '../../services/ssh/slice.js';
import Button from '../Button.jsx';
import ButtonRow from '../ButtonRow.jsx';
import CodeBlock from '../CodeBlock.jsx';
import LiveText from '../LiveText.jsx';
import ProblemBanner from '../ProblemBanner.jsx';
import ProgressBar from '../ProgressBar.jsx';
import PasswordPrompt from './PasswordPrompt.jsx';

const STEPS = {
    connecting: ['Connecting…', 0.15],
    greeting: ['Checking the host key…', 0.35],
    loggingIn: ['Logging in…', 0.6],
    running: ['Running the command…', 0.85],
};

function Running({ id, onCancel }) {
    const [words, fraction] = STEPS[useSelector((state) => selectSshStep(state, id)) ?? 'connecting'];
    return (
        <>
            <LiveText text={words} tone="secondary" />
            <ProgressBar label="Progress" fraction={fraction} />
            <Button title="Cancel" onPress={onCancel} />
        </>
    );
}

/** A sheet's content while a job from `useSshJob` is running, needs an answer or has failed. */
export default function SshJobView({ job, offersSaving = true, onClose = job.cancel }) {
    const { problem } = job;
    if (!problem) return <Running id={job.id} onCancel={onClose} />;
    if (problem.code === 'passwordNeeded' || problem.code === 'loginRefused') {
        return (
            <PasswordPrompt
                problem={problem}
                offersSaving={offersSaving}
                onAnswer={job.answer}
                onCancel={onClose}
            />
        );
    }
    const { pinned, offered } = problem;
    return (
        <>
            <ProblemBanner problem={problem} {...(offered && !pinned && { tone: 'waking' })} />
            {pinned && <CodeBlock caption={`Before · ${pinned.type}`} text={pinned.fingerprint} />}
            {offered && <CodeBlock caption={`Now · ${offered.type}`} text={offered.fingerprint} />}
            <ButtonRow>
                <Button title={offered ? 'Cancel' : 'Close'} onPress={onClose} />
                {offered ? (
                    <Button
                        title={pinned ? 'Trust new key' : 'Trust this key'}
                        variant="danger"
                        onPress={() => job.answer({ trustedFingerprint: offered.fingerprint })}
                    />
                ) : (
                    <Button title="Try again" variant="quiet" onPress={() => job.answer({})} />
                )}
            </ButtonRow>
        </>
    );
}
