import { router } from 'expo-router';
import { useEffect } from 'react';

const DIRECTIONS = { ArrowLeft: [-1, 0], ArrowRight: [1, 0], ArrowUp: [0, -1], ArrowDown: [0, 1] };
const BACK_KEYS = ['Escape', 'Backspace', 'BrowserBack', 'GoBack'];

function centreOf(element) {
    const { x, y, width, height } = element.getBoundingClientRect();
    return [x + width / 2, y + height / 2];
}

/** Does what a TV's own focus engine does: the nearest control in that direction takes the focus. */
function moveFocus([right, down]) {
    const controls = [...document.querySelectorAll('[data-remote]')];
    if (!controls.includes(document.activeElement)) return controls[0]?.focus();
    const [fromX, fromY] = centreOf(document.activeElement);
    const [nearest] = controls
        .map((control) => {
            const [x, y] = centreOf(control);
            return {
                control,
                ahead: (x - fromX) * right + (y - fromY) * down,
                aside: Math.abs((x - fromX) * down + (y - fromY) * right),
            };
        })
        .filter(({ ahead, aside }) => ahead > 10 && (down !== 0 || aside < 10))
        .sort((a, b) => a.ahead + a.aside - (b.ahead + b.aside));
    nearest?.control.focus({ preventScroll: true });
}

/** Arrow keys, Enter and Back as a remote's. With no `onBack`, Back returns to the desktop's screens. */
export function useRemote(onBack) {
    useEffect(() => {
        function onKeyDown(event) {
            if (BACK_KEYS.includes(event.key)) return onBack ? onBack() : router.canGoBack() && router.back();
            if (!DIRECTIONS[event.key] && event.key !== 'Enter') return;
            // A browser goes full screen only in answer to a key.
            if (!document.fullscreenElement) document.documentElement.requestFullscreen().catch(() => {});
            if (!DIRECTIONS[event.key]) return;
            event.preventDefault();
            moveFocus(DIRECTIONS[event.key]);
        }
        document.addEventListener('keydown', onKeyDown, true);
        return () => document.removeEventListener('keydown', onKeyDown, true);
    }, [onBack]);

    useEffect(() => {
        // Lets Escape mean Back in full screen. Holding it still leaves.
        navigator.keyboard?.lock(['Escape']).catch(() => {});
        return () => void (document.fullscreenElement && document.exitFullscreen());
    }, []);
}
