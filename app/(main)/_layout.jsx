import { Platform } from 'react-native';
import MachineList from '../../features/machine-list/MachineList.jsx';
import AppStack from '../../features/shell/AppStack.jsx';
import Shell from '../../features/shell/Shell.jsx';

// After a link's cold start, the system's Back then leads to the list.
export const unstable_settings = Platform.OS === 'web' ? {} : { anchor: 'index' };

export default function MainLayout() {
    return (
        <Shell list={<MachineList />}>
            <AppStack />
        </Shell>
    );
}
