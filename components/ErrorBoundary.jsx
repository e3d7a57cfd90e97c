import { Component } from 'react';
import { problemOf } from '../utils/Problem.js';
import FullScreenProblem from './FullScreenProblem.jsx';

export default class ErrorBoundary extends Component {
    state = { problem: null };

    static getDerivedStateFromError(error) {
        return { problem: problemOf(error) };
    }

    render() {
        const { problem } = this.state;
        return problem ? (
            <FullScreenProblem problem={problem} onRetry={() => this.setState({ problem: null })} />
        ) : (
            this.props.children
        );
    }
}
