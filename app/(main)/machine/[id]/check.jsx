import WithMachine from '../../../../components/WithMachine.jsx';
import CheckScreen from '../../../../features/checkup/CheckScreen.jsx';

export default function CheckRoute() {
    return <WithMachine screen={CheckScreen} />;
}
