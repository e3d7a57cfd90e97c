/** The radio between a phone and its watch: `watchLink` for the phone's platform, `phoneLink` for the watch's. */
export function createPairing() {
    const pairing = { isInRange: true, lastList: null };
    let answer = null;
    let takeList = null;

    pairing.watchLink = {
        onRequest(handler) {
            answer = handler;
            return () => (answer = null);
        },
        publish(list) {
            pairing.lastList = structuredClone(list);
            if (pairing.isInRange) takeList?.(pairing.lastList);
        },
    };
    pairing.phoneLink = {
        async request(message) {
            if (!pairing.isInRange || !answer) throw new Error('The phone is out of reach.');
            return structuredClone(await answer(structuredClone(message)));
        },
        onList(listener) {
            takeList = listener;
            return () => (takeList = null);
        },
    };
    return pairing;
}
