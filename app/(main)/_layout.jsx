import MachineList from '../../features/machine-list/MachineList.jsx';
import AppStack from '../../features/shell/AppStack.jsx';
import Shell from '../../features/shell/Shell.jsx';

export default function MainLayout() {
    return (
        <Shell list={<MachineList />}>
            <AppStack />
        </Shell>
    );
}
