import WithMachine from '../../../../components/WithMachine.jsx';
import MachineDetail from '../../../../features/machine-detail/MachineDetail.jsx';

export default function DetailRoute() {
    return <WithMachine screen={MachineDetail} />;
}
