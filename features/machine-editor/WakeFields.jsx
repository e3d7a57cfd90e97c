import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import Choice from '../../components/Choice.jsx';
import Section from '../../components/Section.jsx';
import { FormChoice, FormPort, FormSwitch, FormText } from './fields.jsx';

const CUSTOM = 'custom';
const WOL_PORTS = [
    ['9', '9'],
    ['7', '7'],
    [CUSTOM, 'Custom'],
];
const PROBE_MODES = [
    ['auto', 'Auto'],
    ['manual', 'Manual'],
];

function WolPort() {
    const { setValue } = useFormContext();
    const port = useWatch({ name: 'wolPort' });
    const [isCustom, setIsCustom] = useState(!WOL_PORTS.some(([usual]) => usual === port));
    function choose(choice) {
        setIsCustom(choice === CUSTOM);
        if (choice !== CUSTOM) setValue('wolPort', choice, { shouldDirty: true });
    }
    return (
        <>
            <Choice label="WoL port" options={WOL_PORTS} value={isCustom ? CUSTOM : port} onChange={choose} />
            {isCustom && <FormPort name="wolPort" label="Custom WoL port" />}
        </>
    );
}

export default function WakeFields() {
    const [probeEnabled, probeMode, streamCheck] = useWatch({
        name: ['probeEnabled', 'probeMode', 'streamCheck'],
    });
    return (
        <>
            <Section title="Wake" isPadded>
                <FormText
                    name="broadcastAddr"
                    label="Broadcast address"
                    hint="255.255.255.255 means each network that this device is on."
                    isCode
                    inputMode="url"
                />
                <WolPort />
            </Section>
            <Section title="Status" isPadded>
                <FormSwitch
                    name="probeEnabled"
                    title="Probe this computer"
                    detail="Turn off if probes wake it from sleep"
                />
                {probeEnabled && (
                    <>
                        <FormChoice name="probeMode" label="Probe mode" options={PROBE_MODES} />
                        {probeMode === 'manual' && (
                            <FormPort
                                name="probePort"
                                label="Probe port"
                                hint="Any TCP port that is open while the computer is up."
                            />
                        )}
                        <FormSwitch
                            name="streamCheck"
                            title="Streaming check"
                            detail="Shows when Sunshine or GameStream is ready"
                        />
                        {streamCheck && <FormPort name="streamPort" label="Streaming port" />}
                    </>
                )}
            </Section>
        </>
    );
}
