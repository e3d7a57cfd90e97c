import { Redirect } from 'expo-router';
import { useSelector } from 'react-redux';
import Row from '../../components/Row.jsx';
import Screen from '../../components/Screen.jsx';
import Section from '../../components/Section.jsx';
import { PlusIcon, PowerIcon, ZapIcon } from '../../components/icons.js';
import { machinePath } from '../../hooks/useGo.js';
import { useIsWide } from '../../hooks/useIsWide.js';
import { groupsOf } from '../../services/machines/groups.js';
import { selectMachines } from '../../services/machines/slice.js';
import MachineList from './MachineList.jsx';

/** The list on a phone. Beside the list it is the first machine, or with none how to begin. */
export default function Home() {
    const isWide = useIsWide();
    const machines = useSelector(selectMachines);
    if (!isWide) return <MachineList />;
    if (machines.length > 0) return <Redirect href={machinePath(groupsOf(machines)[0].machines[0].id)} />;
    return (
        <Screen title="Welcome to Rouse" isTab>
            <Section
                title="Three steps"
                note="There is no account and no tracking. Your list stays on your own devices."
            >
                <Row
                    icon={ZapIcon}
                    title="Turn on Wake-on-LAN"
                    detail="On the computer, both in its firmware and on its wired adapter."
                />
                <Row
                    icon={PlusIcon}
                    title="Add it here"
                    detail="A name, its MAC and its address are enough, and Rouse can find those."
                />
                <Row
                    icon={PowerIcon}
                    title="Give it an SSH login"
                    detail="Only if you also want to shut it down from here."
                />
            </Section>
        </Screen>
    );
}
