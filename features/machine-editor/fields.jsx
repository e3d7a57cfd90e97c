import { createContext, useContext } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import Choice from '../../components/Choice.jsx';
import SwitchRow from '../../components/SwitchRow.jsx';
import TextField from '../../components/TextField.jsx';

/** The form's `submit`, which Enter calls in any field, and `clearError`. */
export const EditorContext = createContext(null);

/** The props that tie a TextField to the form. */
export function useTextField(name) {
    const { submit, clearError } = useContext(EditorContext);
    const { field, fieldState } = useController({ name });
    function onChangeText(text) {
        field.onChange(text);
        if (fieldState.error) clearError(name);
    }
    return {
        ref: field.ref,
        value: field.value,
        error: fieldState.error?.message,
        onChangeText,
        onSubmitEditing: submit,
    };
}

export function FormText({ name, ...props }) {
    return <TextField {...props} {...useTextField(name)} />;
}

export function FormPort(props) {
    return <FormText isCode inputMode="numeric" {...props} />;
}

export function FormChoice({ name, onChosen, ...props }) {
    const { field } = useController({ name });
    function choose(value) {
        field.onChange(value);
        onChosen?.(value);
    }
    return <Choice {...props} value={field.value} onChange={choose} />;
}

export function FormSwitch({ name, ...props }) {
    const { field } = useController({ name });
    return (
        <View style={styles.flush}>
            <SwitchRow {...props} value={field.value} onChange={field.onChange} />
        </View>
    );
}

const styles = StyleSheet.create({
    flush: { marginHorizontal: -16, marginVertical: -8 },
});
