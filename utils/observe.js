/** Calls `onChange` whenever what `select` picks from the store is a different value. */
export function observe(store, select, onChange) {
    let current = select(store.getState());
    return store.subscribe(() => {
        const previous = current;
        current = select(store.getState());
        if (current !== previous) onChange(current, previous);
    });
}

/** `reached` resolves with the first truthy value that `select` picks. `stop` ends the wait for it. */
export function waitForState(store, select) {
    let stop;
    const reached = new Promise((resolve) => {
        const look = () => {
            const value = select(store.getState());
            if (value) resolve(value);
        };
        stop = store.subscribe(look);
        look();
    });
    return { reached: reached.finally(stop), stop };
}
