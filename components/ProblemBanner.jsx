import { describeProblem } from '../utils/describeProblem.js';
import Banner from './Banner.jsx';
import CodeBlock from './CodeBlock.jsx';

export default function ProblemBanner({ problem, ...banner }) {
    if (!problem) return null;
    return (
        <Banner tone="failed" {...describeProblem(problem)} {...banner}>
            {Boolean(problem.output) && <CodeBlock caption="The computer said" text={problem.output} />}
        </Banner>
    );
}
