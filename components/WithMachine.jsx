import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useGo } from '../hooks/useGo.js';
import { useMachine } from '../hooks/useMachine.js';
import { describeProblem } from '../utils/describeProblem.js';
import Button from './Button.jsx';
import EmptyState from './EmptyState.jsx';
import Screen from './Screen.jsx';
import { CircleQuestionMarkIcon } from './icons.js';

function ForMachine({ id, screen: MachineScreen, isSnapshot }) {
    const go = useGo();
    const live = useMachine(id);
    const [atOpening] = useState(live);
    const machine = isSnapshot ? atOpening : live;
    if (machine) return <MachineScreen machine={machine} />;
    return (
        <Screen>
            <EmptyState icon={CircleQuestionMarkIcon} level={1} {...describeProblem({ code: 'machineGone' })}>
                <Button title="Show the list" onPress={() => go.toList()} />
            </EmptyState>
        </Screen>
    );
}

/** Shows `screen` for the machine that the route names, or says that it is gone. `isSnapshot` ignores later changes. */
export default function WithMachine(props) {
    const { id } = useLocalSearchParams();
    return <ForMachine key={id} id={id} {...props} />;
}
