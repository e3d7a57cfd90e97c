import { setStringAsync } from 'expo-clipboard';
import { useToast } from './useToast.js';

export function useCopy() {
    const toast = useToast();
    return async (text, what) =>
        (await setStringAsync(text)) ? toast.say(`${what} copied`) : toast.complain({ code: 'copyFailed' });
}
