/** A cell that a spreadsheet would run, or that would look guarded already. An apostrophe goes before it. */
export const NEEDS_GUARD = /^'*[=+\-@#]/;

/** The text that was meant, whether Rouse guarded it or a spreadsheet user did, as `="007"`. */
export function unguardCell(cell) {
    if (cell.startsWith("'") && NEEDS_GUARD.test(cell)) return cell.slice(1);
    return /^="([^"]*)"$/.exec(cell)?.[1] ?? cell;
}
