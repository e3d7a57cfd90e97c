import { shellCommand } from '../../utils/shell.js';
import { meaningsOf } from './match.js';

/** The command line that wakes this machine: by name where that is safe and means only it, and else by id. */
export function wakeCommandFor(machine, machines, { script, isWindows }) {
    // cmd and PowerShell have no quoting in common for anything but plain words.
    const isSafe = isWindows ? /^\w[\w .-]*$/.test(machine.name) : !/^[-=]/.test(machine.name);
    const subject = isSafe && meaningsOf(machines, machine.name).length === 1 ? machine.name : machine.id;
    return isWindows ? `node "${script}" wake "${subject}"` : shellCommand('node', script, 'wake', subject);
}
