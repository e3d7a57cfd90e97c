import Row from '../../components/Row.jsx';
import Section from '../../components/Section.jsx';
import { FileBracesIcon, FileDownIcon, TableIcon } from '../../components/icons.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useGo } from '../../hooks/useGo.js';
import { useToast } from '../../hooks/useToast.js';
import { causeOf } from '../../utils/Problem.js';
import { saveFile } from './saveFile';

export default function TransferSettings() {
    const commands = useCommands();
    const toast = useToast();
    const go = useGo();

    async function exportAs(format) {
        const { file, problem } = await commands.exportMachines({ format });
        if (problem) return toast.complain(problem);
        await saveFile(file).catch((error) => toast.complain({ code: 'exportFailed', ...causeOf(error) }));
    }

    return (
        <Section title="Your list">
            <Row
                icon={FileDownIcon}
                title="Import"
                detail="From a backup, a spreadsheet or pasted text"
                leadsOn
                onPress={() => go.into('/import')}
            />
            <Row
                icon={FileBracesIcon}
                title="Export as JSON"
                detail="A backup of every computer, without secrets"
                onPress={() => exportAs('json')}
            />
            <Row
                icon={TableIcon}
                title="Export as CSV"
                detail="For a spreadsheet"
                onPress={() => exportAs('csv')}
            />
        </Section>
    );
}
