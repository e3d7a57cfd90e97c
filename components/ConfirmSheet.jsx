import AppText from './AppText.jsx';
import Button from './Button.jsx';
import ButtonRow from './ButtonRow.jsx';
import Sheet from './Sheet.jsx';

export default function ConfirmSheet({
    title,
    message,
    confirmTitle,
    cancelTitle = 'Cancel',
    variant = 'danger',
    onConfirm,
    onClose,
}) {
    return (
        <Sheet title={title} onClose={onClose}>
            <AppText tone="secondary">{message}</AppText>
            <ButtonRow>
                <Button title={cancelTitle} onPress={onClose} />
                <Button title={confirmTitle} variant={variant} onPress={onConfirm} />
            </ButtonRow>
        </Sheet>
    );
}
