import { useFormContext } from 'react-hook-form';
import Section from '../../components/Section.jsx';
import { KINDS, OS_OF_KIND } from '../../constants/machine.js';
import MacField from './MacField.jsx';
import MacHelp from './MacHelp.jsx';
import { FormChoice, FormText } from './fields.jsx';

const KIND_OPTIONS = KINDS.map((kind) => [kind, kind]);

export default function BasicFields({ machineId, initial }) {
    const { getValues, setValue } = useFormContext();
    const followKind = (kind) =>
        getValues('hasPickedOs') || setValue('os', OS_OF_KIND[kind], { shouldDirty: true });
    return (
        <Section title="Computer" isPadded note="That is enough to wake it. Everything below is optional.">
            <FormText
                name="name"
                label="Name"
                placeholder="Gaming PC"
                autoCapitalize="words"
                autoFocus={initial.name === ''}
            />
            <FormChoice name="kind" label="Type" options={KIND_OPTIONS} onChosen={followKind} />
            <MacField machineId={machineId} />
            <MacHelp machineId={machineId} isMacMissing={initial.host !== '' && initial.mac === ''} />
            <FormText
                name="host"
                label="Host"
                placeholder="192.168.1.20"
                hint="An IPv4 address or a hostname, for status and SSH."
                isCode
                inputMode="url"
            />
        </Section>
    );
}
