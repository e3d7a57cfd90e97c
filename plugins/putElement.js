/** Puts `<tag android:name=name>` under `parent` in a parsed Android manifest, in place of any of that name. */
export function putElement(parent, tag, name, attributes = {}, children = {}) {
    const others = (parent[tag] ?? []).filter((element) => element.$['android:name'] !== name);
    parent[tag] = [...others, { $: { 'android:name': name, ...attributes }, ...children }];
}
