export const HOST = '192.168.1.20';

export const PC = { name: 'Gaming PC', mac: 'A1B2C3D4E5F6', host: HOST };

export const macNumber = (number) => `02${number.toString(16).toUpperCase().padStart(10, '0')}`;

/** `count` machines, each with what `describe` gives for its number, from 1. */
export const manyMachines = (count, describe = () => ({})) =>
    Array.from({ length: count }, (_, index) => ({
        name: `Machine ${index + 1}`,
        mac: macNumber(index + 1),
        ...describe(index + 1),
    }));

export const asExport = (machines) => JSON.stringify({ format: 'rouse-export', version: 1, machines });

/** Adds the machines to a core in one save. */
export async function addAll({ commands }, machines) {
    const result = await commands.importMachines({
        source: { text: asExport(machines) },
        withCommands: true,
    });
    if (result.addedCount !== machines.length)
        throw new Error(`Not all were added: ${JSON.stringify(result)}`);
}
