import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { computer } from '../support/loopback.js';
import { addAll, manyMachines } from '../support/machines.js';
import { expect, test } from './fixtures.js';

test.use({ viewport: { width: 1280, height: 720 } });

const STREAMER = computer({ streamCheck: true });

async function select({ page, row, heading }) {
    await expect(row('Server')).toBeFocused();
    await page.keyboard.press('Enter');
    await expect(heading('Waiting for machine')).toBeVisible();
}

test('a timeout tells "never woke" from "up, but no streaming", and offers Retry', async ({ launch }) => {
    const tv = await launch([STREAMER], '/tv');
    const { page, heading, button, text, device, target, home } = tv;
    await select(tv);
    device.clock.jump(180_000);
    await expect(heading(/^Didn't wake/)).toBeVisible();
    await expect(button('Retry')).toBeFocused();
    await page.keyboard.press('Enter');
    await target.openPort(3389);
    await expect(text('It is up, and streaming is starting')).toBeVisible();
    device.clock.jump(180_000);
    await expect(heading("It is up, but streaming hasn't started")).toBeVisible();
    expect(home.packets).toHaveLength(6);
});

test('Back leaves a wake running, and a delete during one returns to the tiles', async ({ launch }) => {
    const tv = await launch([STREAMER], '/tv');
    await select(tv);
    await tv.page.keyboard.press('Escape');
    await expect(tv.row('Server')).toContainText('waking');
    await select(tv);
    await tv.device.commands.deleteMachine({ id: tv.id });
    await expect(tv.heading('Add computers on your phone; they sync here')).toBeVisible();
});

test('with no streaming check it ends at "Online"', async ({ launch }) => {
    const tv = await launch([computer()], '/tv');
    await select(tv);
    await tv.target.openPort(3389);
    await expect(tv.heading('Online')).toBeVisible();
});

test('a machine that is ready offers the streaming apps that are installed', async ({ launch }) => {
    const opened = [];
    const streamingApps = {
        installed: async () => [{ appId: 'com.limelight', name: 'Moonlight' }],
        open: async (appId) => opened.push(appId),
    };
    const { page, row, button } = await launch([{ ...STREAMER, isOn: true, ports: { 47989: 0 } }], '/tv', {
        streamingApps,
    });
    await expect(row('Server')).toContainText('Streaming ready');
    await expect(row('Server')).toBeFocused();
    await page.keyboard.press('Enter');
    await expect(button('Open Moonlight')).toBeFocused();
    await page.keyboard.press('Enter');
    await expect.poll(() => opened).toEqual(['com.limelight']);
});

test('arrows reach all of 30 tiles with 40-character names, and the last used has the focus at launch', async ({
    launch,
}) => {
    const nameOf = (number) => `${number} `.padEnd(40, 'W');
    const { page, row, heading, device } = await launch([], '/tv');
    await addAll(
        device,
        manyMachines(30, (number) => ({ name: nameOf(number) })),
    );
    await expect(row(nameOf(1))).toBeFocused();
    let number = 1;
    for (const [key, step] of [
        ...Array(9).fill(['ArrowDown', 3]),
        ['ArrowRight', 1],
        ['ArrowRight', 1],
        ['ArrowRight', 0],
        ['ArrowUp', -3],
    ]) {
        await row(nameOf((number += step))).waitFor();
        await page.keyboard.press(key);
        await expect(row(nameOf(number))).toBeFocused();
    }
    await page.keyboard.press('Enter');
    await expect(heading('Wake sent')).toBeVisible();
    await page.reload();
    await expect(row(nameOf(27))).toBeFocused();
    await expect(row(nameOf(27))).toBeInViewport({ ratio: 1 });
});

test('an empty TV gets the list from one scan and one confirmation, and later an edit and a delete', async ({
    setUp,
}) => {
    const home = await setUp(computer(), computer({ name: 'NAS', mac: '020000000002', host: '192.0.2.30' }));
    const phone = await home.device();
    const tv = await (await home.device({ listsAll: false })).open('/tv');

    async function scanAndConfirm() {
        await tv.button('Sync with a nearby device').press('Enter');
        const { data, width, height } = PNG.sync.read(
            await tv.page.getByRole('img', { name: 'QR code' }).screenshot(),
        );
        const scanned = await phone.open();
        const link = jsQR(data, width, height).data;
        await scanned.page.goto(new URL(link.replace('rouse://', '/'), scanned.page.url()).href);
        await scanned.dialogButton('Sync').click();
        await expect(scanned.dialog).toContainText('Synced');
    }

    await scanAndConfirm();
    await expect(tv.text('Added 2: Server, NAS')).toBeVisible();
    await tv.page.keyboard.press('Escape');
    await phone.commands.saveMachine({ id: phone.ids[0], changes: { name: 'Renamed' } });
    await phone.commands.deleteMachine({ id: phone.ids[1] });
    await scanAndConfirm();
    await expect(tv.text('Changed 1: Renamed Removed 1: NAS')).toBeVisible();
    await tv.page.keyboard.press('Enter');
    await expect(tv.row('Renamed')).toBeFocused();
});
