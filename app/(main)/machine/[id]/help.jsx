import WithMachine from '../../../../components/WithMachine.jsx';
import WakeHelpScreen from '../../../../features/checkup/WakeHelpScreen.jsx';

export default function HelpRoute() {
    return <WithMachine screen={WakeHelpScreen} />;
}
