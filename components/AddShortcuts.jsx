import { useCommands } from '../hooks/useCommands.js';
import Button from './Button.jsx';
import ButtonRow from './ButtonRow.jsx';
import { FileDownIcon, RadarIcon } from './icons.js';

/** The two ways to add computers without typing a MAC. */
export default function AddShortcuts({ onOpen }) {
    const commands = useCommands();

    function find() {
        commands.findComputers();
        onOpen('/find');
    }

    return (
        <ButtonRow>
            <Button title="Find computers" icon={RadarIcon} isSmall onPress={find} />
            <Button title="Import" icon={FileDownIcon} isSmall onPress={() => onOpen('/import')} />
        </ButtonRow>
    );
}
