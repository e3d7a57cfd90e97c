import { describeProblem } from '../../utils/describeProblem.js';

const failure = (code, doneCount) => ({
    ...describeProblem({ code }),
    tone: 'failed',
    doneCount,
    canRetry: true,
});

const STAGES = {
    sending: { title: 'Sending wake', tone: 'waking', doneCount: 0 },
    waiting: { title: 'Waiting for machine', tone: 'waking', doneCount: 1, isWaiting: true },
    awaitingStream: {
        title: 'Waiting for machine',
        advice: 'It is up, and streaming is starting.',
        tone: 'waking',
        doneCount: 2,
        isWaiting: true,
    },
    streaming: { title: 'Streaming ready', tone: 'streaming', doneCount: 3, isReached: true },
    online: { title: 'Online', tone: 'online', doneCount: 3, isReached: true },
    sent: {
        title: 'Wake sent',
        advice: "This computer isn't probed, so Rouse can't tell when it is up.",
        tone: 'accentText',
        doneCount: 1,
    },
    neverWoke: failure('neverWoke', 1),
    unseen: failure('unseen', 1),
    noStream: failure('noStream', 2),
    offline: { title: 'It has gone offline', tone: 'failed', doneCount: 1, canRetry: true },
};

/** What the progress view shows for a stage of `wakeStageOf`, or for the problem that kept the wake from leaving. */
export const stageWords = (stage, problem) =>
    problem ? { ...describeProblem(problem), tone: 'failed', doneCount: 0, canRetry: true } : STAGES[stage];
