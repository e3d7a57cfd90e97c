import { useLayoutEffect, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import TextField from '../../components/TextField.jsx';
import { selectMachines } from '../../services/machines/slice.js';
import { hexDigitsOf } from '../../utils/mac.js';
import { editMac } from '../../utils/macEntry.js';
import { useTextField } from './fields.jsx';

export default function MacField({ machineId }) {
    const { ref: register, onChangeText, ...field } = useTextField('mac');
    const input = useRef(null);
    const [edit, setEdit] = useState(null);
    const digits = hexDigitsOf(field.value);
    const twin = useSelector(
        (state) => selectMachines(state).find(({ id, mac }) => mac === digits && id !== machineId)?.name,
    );

    // Rewriting the text would otherwise send the caret to the end.
    useLayoutEffect(() => {
        if (edit)
            (input.current.setSelectionRange ?? input.current.setSelection).call(
                input.current,
                edit.caret,
                edit.caret,
            );
    }, [edit]);

    function change({ nativeEvent: { text, selection, target } }) {
        const next = editMac(field.value, text, selection?.end ?? target.selectionEnd);
        setEdit(next);
        onChangeText(next.text);
    }

    return (
        <TextField
            {...field}
            ref={(element) => {
                input.current = element;
                register(element);
            }}
            label="MAC address"
            placeholder="AA:BB:CC:DD:EE:FF"
            isCode
            autoCapitalize="characters"
            error={field.error ?? edit?.fault}
            hint={twin && `${twin} has this MAC too.`}
            onChange={change}
        />
    );
}
