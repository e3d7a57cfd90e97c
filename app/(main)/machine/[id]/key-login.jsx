import WithMachine from '../../../../components/WithMachine.jsx';
import KeyLoginScreen from '../../../../features/key-login/KeyLoginScreen.jsx';

export default function KeyLoginRoute() {
    return <WithMachine screen={KeyLoginScreen} />;
}
