import { expect, test } from '../screens/fixtures.js';
import { scratchFolder, startProgram } from '../support/program.js';
import { screenOf } from '../support/screen.js';
import { cameraFor } from './camera.js';
import { CJK_NAME, LONG_NAME } from './household.js';

test.describe.configure({ mode: 'serial' });

let dev;
let address;

test.beforeAll(async () => {
    dev = startProgram(['dev/server.js'], { PORT: '0', ROUSE_DEV_DATA_DIR: scratchFolder() });
    address = await dev.printedAddress();
});
test.afterAll(() => dev.stop());
// The fixture is what watches the console.
test.beforeEach(({ setUp }) => setUp());

async function open(context, path) {
    const page = await context.newPage();
    await page.goto(address + path);
    return screenOf(page);
}

test('`npm run dev` shows the whole cycle, and each device has its own keychain and account', async ({
    context,
}) => {
    const { button, dialogButton, dialog, row, text } = await open(context, '/');
    await button('Wake Gaming PC').click();
    await expect(row('Gaming PC')).toHaveAccessibleName(/Streaming ready/);
    await row('Gaming PC').click();
    await button('Shut down').click();
    await dialogButton('Shut down').click();
    await expect(dialog).toContainText('Gaming PC is offline');
    await expect(text('offline since')).toBeAttached();

    const tablet = await open(context, '/?device=tablet');
    await tablet.row('NAS').click();
    await tablet.page.reload();
    await tablet.button('Shut down').click();
    await tablet.dialogButton('Shut down').click();
    await expect(tablet.dialog).toContainText('Password needed');
    await expect((await open(context, '/?device=guest&icloud=other')).text('No computers yet')).toBeVisible();
    await expect(
        (await open(context, '/settings?device=fresh&icloud=none')).text('iCloud not signed in'),
    ).toBeVisible();
});

test('the watch wakes a machine', async ({ context }) => {
    const { page, button } = await open(context, '/watch');
    await page.setViewportSize({ width: 192, height: 192 });
    await button('Wake Server, offline').click();
    await expect(button('Wake Server, Sent')).toBeVisible();
    await expect(button('Wake Server, online')).toBeVisible({ timeout: 30_000 });
});

for (const [face, width, borderRadius] of [
    ['round', 192, '50%'],
    ['square', 180, '12%'],
]) {
    test(`each state of a ${face} watch`, async ({ page }) => {
        const shoot = cameraFor(`watch/${face}`);
        const machines = [
            ['Gaming PC', 'offline'],
            ['NAS', 'online'],
            [LONG_NAME, 'waking'],
            [CJK_NAME, 'unknown'],
        ].map(([name, state]) => ({ machineId: name, name, state }));
        const states = {
            list: { machines },
            empty: { machines: [] },
            stale: { isStatusFresh: false },
            ...Object.fromEntries(
                ['sending', 'sent', 'unreachable', 'failed'].map((note) => [
                    note,
                    { notes: { 'Gaming PC': note } },
                ]),
            ),
        };
        await page.setViewportSize({ width, height: width });
        for (const [name, changes] of Object.entries(states)) {
            const watch = {
                isLoaded: true,
                isStatusFresh: true,
                notes: {},
                machines: machines.slice(0, 1),
                ...changes,
            };
            await page.routeWebSocket(/\/core/, (socket) =>
                socket.send(JSON.stringify({ state: { watch } })),
            );
            await page.goto(`${address}/watch`);
            await page.addStyleTag({
                content: `#root { border-radius: ${borderRadius}; isolation: isolate }`,
            });
            await screenOf(page).heading('Rouse').waitFor();
            await shoot(page, name);
        }
    });
}
