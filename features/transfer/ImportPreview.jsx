import { useState } from 'react';
import Banner from '../../components/Banner.jsx';
import Button from '../../components/Button.jsx';
import ButtonRow from '../../components/ButtonRow.jsx';
import CodeBlock from '../../components/CodeBlock.jsx';
import Row from '../../components/Row.jsx';
import Section from '../../components/Section.jsx';
import ShortList from '../../components/ShortList.jsx';
import SwitchRow from '../../components/SwitchRow.jsx';
import { CheckIcon, CircleXIcon, PlusIcon } from '../../components/icons.js';
import { POWER_ACTION_NAMES } from '../../constants/machine.js';
import { colors } from '../../constants/theme.js';
import { formatMac } from '../../utils/mac.js';
import { countOf } from '../../utils/text.js';

const VERDICTS = {
    unusable: { heading: "Can't be used", icon: CircleXIcon, iconColor: colors.failed },
    new: { heading: 'New', icon: PlusIcon, iconColor: colors.online },
    known: { heading: 'Already there', icon: CheckIcon, iconColor: colors.secondary },
};

const detailOf = ({ reason, fields, hasPassword }) =>
    reason ??
    [formatMac(fields.mac), fields.host || 'no address', hasPassword && 'with its SSH password']
        .filter(Boolean)
        .join(' · ');

export default function ImportPreview({ entries, onAccept, onCancel }) {
    const [withCommands, setWithCommands] = useState(false);
    const fresh = entries.filter(({ verdict }) => verdict === 'new');
    const ownCommands = fresh.flatMap(({ name, fields }) =>
        Object.entries(fields.customCommands).map(([action, text]) => ({
            caption: `${name} · ${POWER_ACTION_NAMES[action] ?? action}`,
            text,
        })),
    );

    return (
        <>
            {fresh.length === 0 && <Banner title="Nothing new to add" />}
            <ButtonRow>
                <Button title="Start over" onPress={onCancel} />
                {fresh.length > 0 && (
                    <Button
                        title={`Add ${countOf(fresh.length, 'computer')}`}
                        variant="primary"
                        onPress={() => onAccept(withCommands)}
                    />
                )}
            </ButtonRow>
            {ownCommands.length > 0 && (
                <Section>
                    <SwitchRow
                        title="Restore these commands too"
                        detail="They run on your computers. Turn this on only if you wrote them."
                        value={withCommands}
                        onChange={setWithCommands}
                    />
                </Section>
            )}
            {ownCommands.map((command, index) => (
                <CodeBlock key={index} {...command} />
            ))}
            {Object.entries(VERDICTS).map(([verdict, { heading, ...look }]) => (
                <ShortList
                    key={verdict}
                    title={heading}
                    items={entries.filter((entry) => entry.verdict === verdict)}
                    renderItem={(entry, index) => (
                        <Row
                            key={index}
                            {...look}
                            title={
                                entry.reason
                                    ? [entry.place, entry.name].filter(Boolean).join(' · ')
                                    : entry.name
                            }
                            detail={detailOf(entry)}
                        />
                    )}
                />
            ))}
        </>
    );
}
