/** Adds `addition` to generated code, once. It throws when Expo's template no longer holds `anchor`. */
export function insertAfter(code, anchor, addition) {
    if (code.includes(addition)) return code;
    if (!code.includes(anchor)) throw new Error(`The native template no longer has "${anchor.trim()}".`);
    return code.replace(anchor, () => anchor + addition);
}
