/** Finds things on a page as a user would: by role and words, and only what is showing. */
export function screenOf(page) {
    const role =
        (kind, within = page) =>
        (name) =>
            within.getByRole(kind, { name, exact: true });
    const dialog = page.getByRole('dialog');
    const button = role('button');
    const field = (label) => page.getByLabel(label, { exact: true }).filter({ visible: true });

    return {
        page,
        dialog,
        button,
        field,
        dialogButton: role('button', dialog),
        heading: role('heading'),
        radio: role('radio'),
        toggle: role('switch'),
        text: (words) => page.getByText(words).filter({ visible: true }).first(),
        /** A list row or a TV tile, whose label starts with the name and goes on with the status. */
        row: (name) => button(new RegExp(`^${name.replace(/\W/g, '\\$&')}, `)),
        async fill(values) {
            for (const [label, value] of Object.entries(values)) await field(label).fill(value);
        },
    };
}
