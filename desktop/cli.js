#!/usr/bin/env node
import { parseArgs } from 'node:util';
import { EXIT, Failure } from './cli/Failure.js';

const HELP = `Usage: node desktop/cli.js COMMAND [--json]

  wake NAME|MAC|GROUP [--wait online|stream]
      Send the wake. With --wait, stay until it is online or ready to stream, for up to 180 s.
  status [NAME|MAC|GROUP]
      Probe, and print each computer's state.
  import FILE [--dry-run]
      Add the computers in a backup, spreadsheet, lease file or command output.

  --json   Print the result as JSON. Messages always go to standard error.
  --help   Show this text.

Exit status: 0 done; 1 failed; 2 bad usage, or an unknown or ambiguous name;
3 a computer that was named or waited for is not up.`;

const OPTIONS = {
    wait: { type: 'string' },
    'dry-run': { type: 'boolean' },
    json: { type: 'boolean' },
    help: { type: 'boolean', short: 'h' },
};

const COMMANDS = {
    wake: { load: () => import('./cli/wake.js'), option: 'wait', needs: 'a name, MAC or group' },
    status: { load: () => import('./cli/status.js') },
    import: { load: () => import('./cli/import.js'), option: 'dry-run', needs: 'a file' },
};

const misuse = (message) => new Failure(`${message} See --help.`, EXIT.misuse);

function readArguments() {
    try {
        return parseArgs({ options: OPTIONS, allowPositionals: true });
    } catch (error) {
        throw misuse(`${error.message.split('. ')[0]}.`);
    }
}

async function main() {
    const { values: options, positionals } = readArguments();
    const [name, subject, ...extra] = positionals;
    if (options.help) return console.log(HELP);
    if (!name) throw new Failure(HELP, EXIT.misuse);
    if (!Object.hasOwn(COMMANDS, name)) throw misuse(`There is no command "${name}".`);

    const command = COMMANDS[name];
    const stray = Object.keys(options).find((option) => option !== 'json' && option !== command.option);
    if (stray) throw misuse(`${name} takes no --${stray}.`);
    if (command.needs && !subject) throw misuse(`${name} needs ${command.needs}.`);
    if (extra.length > 0) throw misuse('Give one name, in quotes if it has spaces.');
    if (![undefined, 'online', 'stream'].includes(options.wait))
        throw misuse('--wait takes "online" or "stream".');

    const [{ run }, { withCore }] = await Promise.all([command.load(), import('./cli/withCore.js')]);
    await withCore((core) => run(core, subject, options));
}

const status = await main().then(
    () => EXIT.done,
    (error) => {
        console.error(error instanceof Failure ? error.message : error);
        return error.status ?? EXIT.failed;
    },
);
// Probes that are still waiting for silence are not worth waiting for. Output into a pipe is.
await Promise.all(
    [process.stdout, process.stderr].map((stream) => new Promise((done) => stream.write('', done))),
);
process.exit(status);
