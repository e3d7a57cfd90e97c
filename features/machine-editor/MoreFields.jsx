import { useFormContext, useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import Button from '../../components/Button.jsx';
import ButtonRow from '../../components/ButtonRow.jsx';
import Section from '../../components/Section.jsx';
import { POWER_ACTION_NAMES } from '../../constants/machine.js';
import { groupsOf } from '../../services/machines/groups.js';
import { selectMachines } from '../../services/machines/slice.js';
import { actionsOf, usualCommand } from '../../services/power/plans.js';
import { FormChoice, FormSwitch, FormText } from './fields.jsx';

const MOST_SUGGESTIONS = 6;

function GroupField({ machines }) {
    const { setValue } = useFormContext();
    const groups = groupsOf(machines)
        .map(({ group }) => group)
        .filter(Boolean)
        .slice(0, MOST_SUGGESTIONS);
    return (
        <Section title="In the list" isPadded>
            <FormText
                name="group"
                label="Group"
                autoCapitalize="words"
                hint='A group gets its own section, with "Wake all".'
            />
            {groups.length > 0 && (
                <ButtonRow>
                    {groups.map((group) => (
                        <Button
                            key={group}
                            title={group}
                            variant="quiet"
                            isSmall
                            onPress={() => setValue('group', group, { shouldDirty: true })}
                        />
                    ))}
                </ButtonRow>
            )}
        </Section>
    );
}

export default function MoreFields({ machineId }) {
    const machines = useSelector(selectMachines);
    const [os, secureOn] = useWatch({ name: ['os', 'secureOn'] });
    const helpers = machines.filter(
        (other) => other.id !== machineId && other.os !== 'windows' && other.sshUser,
    );
    return (
        <>
            <GroupField machines={machines} />
            <Section
                title="From elsewhere"
                isPadded
                note="Broadcasts don't cross a VPN or a VLAN. A Linux computer or Mac that stays on there, and has an SSH login, can send the wake."
            >
                <FormSwitch
                    name="viaVpn"
                    title="Reachable over my VPN"
                    detail="Wake, status and SSH also work through a tunnel"
                />
                <FormChoice
                    name="helperId"
                    label="Wake through"
                    options={[['', 'This device'], ...helpers.map(({ id, name }) => [id, name])]}
                />
            </Section>
            <Section title="Wake password" isPadded>
                <FormSwitch
                    name="secureOn"
                    title="SecureOn"
                    detail="For adapters that want a password in the packet"
                />
                {secureOn && (
                    <FormText
                        name="secureOnPassword"
                        label="SecureOn password"
                        isSecret
                        isCode
                        hint="4 or 6 bytes in hex, kept in this device's keychain. Left empty, a saved one stays."
                    />
                )}
            </Section>
            <Section
                title="Your own commands"
                isPadded
                note="Left empty, the usual command runs. One that starts with sudo -S gets the password on its standard input."
            >
                {actionsOf(os).map((action) => (
                    <FormText
                        key={action}
                        name={`customCommands.${action}`}
                        label={`${POWER_ACTION_NAMES[action]} command`}
                        placeholder={usualCommand(os, action)}
                        isCode
                    />
                ))}
            </Section>
        </>
    );
}
