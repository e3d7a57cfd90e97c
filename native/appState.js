import { AppState } from 'react-native';

// iOS is 'inactive' under a permission prompt or Control Centre, with the app still in view.
const ON_SCREEN = ['active', 'inactive'];

/** Tells `listener` whether the app is on screen, now and at each change. */
export function followAppState(listener) {
    const tell = (state) => listener(ON_SCREEN.includes(state));
    AppState.addEventListener('change', tell);
    tell(AppState.currentState);
}
