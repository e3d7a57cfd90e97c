import { useEffect, useRef, useState } from 'react';
import { FormProvider, useForm } from 'react-hook-form';
import AddShortcuts from '../../components/AddShortcuts.jsx';
import Button from '../../components/Button.jsx';
import ConfirmSheet from '../../components/ConfirmSheet.jsx';
import Screen from '../../components/Screen.jsx';
import { ChevronDownIcon, ChevronUpIcon, TrashIcon } from '../../components/icons.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useGo } from '../../hooks/useGo.js';
import { useToast } from '../../hooks/useToast.js';
import BasicFields from './BasicFields.jsx';
import LeaveGuard from './LeaveGuard.jsx';
import MoreFields from './MoreFields.jsx';
import SshFields from './SshFields.jsx';
import WakeFields from './WakeFields.jsx';
import { EditorContext } from './fields.jsx';
import { formValuesOf, saveInputOf } from './formValues.js';

const IN_MORE_OPTIONS = /^(?:group|helperId|secureOnPassword|customCommands)/;

/** Edits `machine`, or with `isNew` adds one that starts out like it. */
export default function MachineEditor({ machine, isNew }) {
    const machineId = isNew ? undefined : machine.id;
    const commands = useCommands();
    const toast = useToast();
    const go = useGo();
    const [initial] = useState(() => formValuesOf(machine));
    const form = useForm({ defaultValues: initial });
    const [showsMore, setShowsMore] = useState(false);
    const [isAskingToDelete, setIsAskingToDelete] = useState(false);
    const [faults, setFaults] = useState({});
    const phase = useRef('editing');

    useEffect(() => void commands.checkKeychain(), [commands]);

    // After rendering, since a fault may first have to open "More options".
    useEffect(() => {
        form.clearErrors();
        Object.entries(faults).forEach(([name, message], index) =>
            form.setError(name, { message }, { shouldFocus: index === 0 }),
        );
    }, [faults, form]);

    async function finishWith(command) {
        if (phase.current !== 'editing') return;
        phase.current = 'working';
        const { ok, id, problem, secretProblem } = await command();
        phase.current = ok ? 'finished' : 'editing';
        if (problem?.faults) {
            setShowsMore(showsMore || Object.keys(problem.faults).some((name) => IN_MORE_OPTIONS.test(name)));
            return setFaults(problem.faults);
        }
        toast.complain(problem ?? secretProblem);
        if (ok) go.toList(id);
    }

    const submit = () =>
        finishWith(() => commands.saveMachine(saveInputOf(machineId, form.getValues(), initial)));

    function confirmDelete() {
        setIsAskingToDelete(false);
        finishWith(() => commands.deleteMachine({ id: machineId }));
    }

    return (
        <FormProvider {...form}>
            <EditorContext value={{ submit, clearError: form.clearErrors }}>
                <Screen
                    title={isNew ? 'Add computer' : 'Edit computer'}
                    action={<Button title="Save" variant="primary" isSmall onPress={submit} />}
                >
                    {initial.name === '' && <AddShortcuts onOpen={go.instead} />}
                    <BasicFields machineId={machineId} initial={initial} />
                    <WakeFields />
                    <SshFields machineId={machineId} />
                    <Button
                        title="More options"
                        icon={showsMore ? ChevronUpIcon : ChevronDownIcon}
                        aria-expanded={showsMore}
                        onPress={() => setShowsMore(!showsMore)}
                    />
                    {showsMore && <MoreFields machineId={machineId} />}
                    {!isNew && (
                        <Button
                            title="Delete"
                            icon={TrashIcon}
                            variant="danger"
                            onPress={() => setIsAskingToDelete(true)}
                        />
                    )}
                </Screen>
                <LeaveGuard isFinished={() => phase.current === 'finished'} />
                {isAskingToDelete && (
                    <ConfirmSheet
                        title={`Delete ${machine.name}?`}
                        message="It is removed from every device that syncs with this one, and its password from the keychain."
                        confirmTitle="Delete"
                        onConfirm={confirmDelete}
                        onClose={() => setIsAskingToDelete(false)}
                    />
                )}
            </EditorContext>
        </FormProvider>
    );
}
