import { registerRootComponent } from 'expo';
import AppFrame from './AppFrame.jsx';

/** Shows `Root` over this core. Each entry point builds its own core and hands it in. */
export default function mountApp(core, Root) {
    registerRootComponent(function Rouse() {
        return (
            <AppFrame core={core}>
                <Root />
            </AppFrame>
        );
    });
}
