import { useLocalSearchParams } from 'expo-router';
import { useMachine } from '../../hooks/useMachine.js';
import MachineEditor from './MachineEditor.jsx';
import { duplicateOf, newMachineFrom } from './formValues.js';

export default function AddMachine() {
    const { copyOf, ...found } = useLocalSearchParams();
    const original = useMachine(copyOf);
    return <MachineEditor isNew machine={original ? duplicateOf(original) : newMachineFrom(found)} />;
}
