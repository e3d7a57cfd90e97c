import { useState } from 'react';
import Row from './Row.jsx';
import Section from './Section.jsx';
import { ChevronDownIcon } from './icons.js';

const PAGE_LENGTH = 30;

/** A section of `items` that shows them thirty at a time, and nothing when there are none. */
export default function ShortList({ title, items, renderItem }) {
    const [shownCount, setShownCount] = useState(PAGE_LENGTH);
    if (items.length === 0) return null;
    return (
        <Section title={`${title} · ${items.length}`}>
            {items.slice(0, shownCount).map(renderItem)}
            {items.length > shownCount && (
                <Row
                    icon={ChevronDownIcon}
                    title="Show more"
                    onPress={() => setShownCount(shownCount + PAGE_LENGTH)}
                />
            )}
        </Section>
    );
}
