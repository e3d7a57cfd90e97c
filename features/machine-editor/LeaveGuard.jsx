import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import ConfirmSheet from '../../components/ConfirmSheet.jsx';

/** Asks before typed text is left behind, unless `isFinished` says that it has been saved or deleted. */
export default function LeaveGuard({ isFinished }) {
    const navigation = useNavigation();
    const { isDirty } = useFormState();
    const [leaving, setLeaving] = useState(null);
    usePreventRemove(isDirty, ({ data: { action } }) =>
        isFinished() ? navigation.dispatch(action) : setLeaving(action),
    );

    if (!leaving) return null;
    return (
        <ConfirmSheet
            title="Discard your changes?"
            message="They haven't been saved."
            cancelTitle="Keep editing"
            confirmTitle="Discard"
            onConfirm={() => navigation.dispatch(leaving)}
            onClose={() => setLeaving(null)}
        />
    );
}
