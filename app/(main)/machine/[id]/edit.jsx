import WithMachine from '../../../../components/WithMachine.jsx';
import MachineEditor from '../../../../features/machine-editor/MachineEditor.jsx';

export default function EditRoute() {
    return <WithMachine screen={MachineEditor} isSnapshot />;
}
