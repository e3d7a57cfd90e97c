import { router } from 'expo-router';
import { useIsWide } from './useIsWide.js';

export const machinePath = (id, page) => `/machine/${id}${page ? `/${page}` : ''}`;

/** Navigation that suits both layouts: a stack on a phone, and a pane beside the list from 768 wide. */
export function useGo() {
    const isWide = useIsWide();
    return {
        into: (href) => router.push(href),
        instead: (href) => router.replace(href),
        /** From the list or the rail, which swap the pane and don't pile screens up in it. */
        open: (href) => (isWide ? router.dismissTo(href) : router.navigate(href)),
        back: () => (router.canGoBack() ? router.back() : router.replace('/')),
        toList: (id) => router.dismissTo(isWide && id ? machinePath(id) : '/'),
    };
}
