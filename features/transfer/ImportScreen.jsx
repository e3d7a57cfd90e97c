import { getDocumentAsync } from 'expo-document-picker';
import { useState } from 'react';
import AppText from '../../components/AppText.jsx';
import Button from '../../components/Button.jsx';
import ProblemBanner from '../../components/ProblemBanner.jsx';
import Screen from '../../components/Screen.jsx';
import Section from '../../components/Section.jsx';
import TextField from '../../components/TextField.jsx';
import { FileDownIcon } from '../../components/icons.js';
import { MAX_IMPORT_BYTES } from '../../constants/transfer.js';
import { useCommands } from '../../hooks/useCommands.js';
import { useGo } from '../../hooks/useGo.js';
import { useToast } from '../../hooks/useToast.js';
import { causeOf } from '../../utils/Problem.js';
import { countOf } from '../../utils/text.js';
import ImportPreview from './ImportPreview.jsx';
import { readPicked } from './readPicked';

// The core would refuse it too, but only after it had been read and carried there.
const TOO_LARGE = { problem: { code: 'importTooLarge' } };

export default function ImportScreen() {
    const commands = useCommands();
    const toast = useToast();
    const go = useGo();
    const [text, setText] = useState('');
    const [{ source, entries, problem }, setPreview] = useState({});

    const preview = async (next) =>
        setPreview({ source: next, ...(await commands.previewImport({ source: next })) });

    async function chooseFile() {
        try {
            const [picked] = (await getDocumentAsync({ base64: false })).assets ?? [];
            if (picked?.size > MAX_IMPORT_BYTES) setPreview(TOO_LARGE);
            else if (picked) await preview({ base64: await readPicked(picked) });
        } catch (error) {
            setPreview({ problem: { code: 'fileUnreadable', ...causeOf(error) } });
        }
    }

    async function accept(withCommands) {
        const result = await commands.importMachines({ source, withCommands });
        if (result.addedCount > 0) toast.say(`Added ${countOf(result.addedCount, 'computer')}`);
        toast.complain(result.problem ?? result.secretProblem);
        if (result.ok) go.toList();
    }

    // The key takes each result back to the top, where it is shown.
    return (
        <Screen key={entries ? 'preview' : problem?.code} title="Import">
            {entries ? (
                <ImportPreview entries={entries} onAccept={accept} onCancel={() => setPreview({})} />
            ) : (
                <>
                    <ProblemBanner problem={problem} />
                    <Section title="From a file" isPadded>
                        <AppText tone="secondary">
                            A backup from Rouse or another wake tool, a spreadsheet saved as CSV, or your
                            router&apos;s DHCP leases.
                        </AppText>
                        <Button
                            title="Choose a file"
                            icon={FileDownIcon}
                            variant="primary"
                            onPress={chooseFile}
                        />
                    </Section>
                    <Section
                        title="From text"
                        isPadded
                        note="You see what was found before anything is saved."
                    >
                        <TextField
                            label="Text to import"
                            hint="Rows from a spreadsheet, or what arp, ip, ipconfig or nmap printed."
                            multiline
                            isCode
                            value={text}
                            onChangeText={setText}
                        />
                        <Button
                            title="Preview"
                            onPress={() =>
                                text.length > MAX_IMPORT_BYTES ? setPreview(TOO_LARGE) : preview({ text })
                            }
                        />
                    </Section>
                </>
            )}
        </Screen>
    );
}
