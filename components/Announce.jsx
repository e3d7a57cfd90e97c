import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has a device's screen reader say this whenever it changes. A browser goes by the live region around it. */
export default function Announce({ text }) {
    useEffect(() => {
        if (text) AccessibilityInfo.announceForAccessibility(text);
    }, [text]);
    return null;
}
