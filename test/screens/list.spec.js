import { systemError } from '../fakes/lan.js';
import { createFakeStorage } from '../fakes/storage.js';
import { computer } from '../support/loopback.js';
import { addAll, manyMachines } from '../support/machines.js';
import { expect, test } from './fixtures.js';

test('without a local network or the permission, a banner says why Wake is disabled', async ({ launch }) => {
    const { text, button, row, device } = await launch([computer({}, { isOn: true })]);
    await device.networks.override({ local: [] });
    await expect(text('Not on a local network — wake and status unavailable')).toBeVisible();
    await expect(row('Server')).toContainText('unknown');
    await device.networks.override({ denied: true });
    await expect(text('Privacy & Security › Local Network')).toBeVisible();
    await expect(button('Wake Server')).toBeDisabled();
});

test('rows are reordered by dragging and by key', async ({ launch }) => {
    const { page, button, device } = await launch();
    await addAll(device, manyMachines(3));
    await button('Reorder').click();
    const { x, y } = await page.getByTestId('drag-handle').first().boundingBox();
    await page.mouse.move(x + 20, y + 20);
    await page.mouse.down();
    await page.waitForTimeout(400);
    await page.mouse.move(x + 20, y + 170, { steps: 20 });
    await page.mouse.up();
    await expect.poll(device.names).toEqual(['Machine 2', 'Machine 3', 'Machine 1']);
    await expect(button(/ up$/).last()).toHaveAccessibleName('Move Machine 1 up');
    await button('Move Machine 3 up').press('Enter');
    await expect.poll(device.names).toEqual(['Machine 3', 'Machine 2', 'Machine 1']);
});

test('groups have "Wake all", and a long list has a search field', async ({ launch }) => {
    const { button, field, row, text, device, home } = await launch([
        computer({ group: 'Study' }, { isOn: true }),
    ]);
    await expect(row('Server')).toBeVisible();
    await expect(field('Search')).toHaveCount(0);
    await addAll(
        device,
        manyMachines(20, (number) => ({ group: number < 3 ? 'study' : '' })),
    );
    await expect(text('1 of 3 online')).toBeVisible();
    await button('Wake all in Study').click();
    await expect.poll(() => home.packets.length).toBe(9);
    await field('Search').pressSequentially('ine 20');
    await expect(button(/^Wake /)).toHaveCount(1);
    await expect(button('Wake Machine 20')).toBeVisible();
});

test('a wake link works once, cold or warm, and not again on Back or reload', async ({ launch }) => {
    const { page, text, heading, home, id } = await launch([computer()], '/wake/ID');
    await expect(text('Wake sent')).toBeVisible();
    await page.reload();
    await expect(text('waking')).toBeVisible();
    expect(home.packets).toHaveLength(3);

    await page.evaluate((path) => {
        history.pushState(null, '', path);
        dispatchEvent(new PopStateEvent('popstate'));
    }, `/wake/${id}`);
    await expect(text('Wake sent')).toBeVisible();
    await page.goBack();
    await page.reload();
    await expect(heading('Server')).toBeVisible();
    expect(home.packets).toHaveLength(6);
});

test('a link to an unknown or deleted machine says so and sends nothing', async ({ launch }) => {
    const { device, home, id } = await launch([computer()]);
    await device.commands.deleteMachine({ id });
    for (const each of [id, 'constructor']) {
        await expect(
            (await device.open(`/wake/${each}`)).text('That computer is not in the list'),
        ).toBeVisible();
    }
    expect(home.packets).toEqual([]);
});

test('a list that cannot be read offers Retry', async ({ launch }) => {
    const storage = Object.assign(createFakeStorage(), { faults: { read: systemError('EIO') } });
    const { text, button } = await launch([], '/', { storage });
    await expect(text("Couldn't open your list")).toBeVisible();
    storage.faults = {};
    await button('Retry').click();
    await expect(text('No computers yet')).toBeVisible();
});

test('a window whose core has stopped says so, and shows no status', async ({ launch }) => {
    const { page, text, device } = await launch([computer({}, { isOn: true })]);
    await expect(text('online since')).toBeVisible();
    expect(page.url()).not.toContain('secret');
    device.bridge.close();
    await expect(text('Rouse has stopped')).toBeVisible();
    await expect(text('online since')).toHaveCount(0);
});

test('Settings changes the probe values, and claims no sync without iCloud', async ({ launch }) => {
    const { text, button, device } = await launch([], '/settings');
    await expect(text('No iCloud on this device')).toBeVisible();
    await button('Increase probe interval').click();
    await button('Decrease probe timeout').click();
    await expect
        .poll(() => device.state().settings)
        .toMatchObject({ probeIntervalSec: 15, probeTimeoutMs: 700 });
});

test.describe('from 768 wide', () => {
    test.use({ viewport: { width: 768, height: 900 } });

    test('list and detail stand side by side, and a computer is added, woken and shut down by keyboard', async ({
        launch,
    }) => {
        const { page, button, field, radio, row, heading, dialogButton, dialog, target } = await launch(
            [computer({}, { bootMs: 0, password: 'plain' })],
            '/',
            { listsAll: false },
        );
        async function tabTo(control, key) {
            await control.waitFor();
            for (
                let presses = 0;
                !(await control.evaluate((element) => element === document.activeElement));
                presses += 1
            ) {
                expect(presses).toBeLessThan(50);
                await page.keyboard.press('Tab');
            }
            if (key) await page.keyboard.press(key);
        }
        const typeInto = (label, value) => tabTo(field(label)).then(() => page.keyboard.type(value));

        await tabTo(button('Add'), 'Enter');
        await typeInto('Name', 'Study');
        await tabTo(radio('Server'), 'Space');
        for (const entry of Object.entries({
            'MAC address': 'a1b2c3d4e5f6',
            Host: '192.0.2.40',
            'SSH user': 'owner',
            'SSH password': 'plain',
        }))
            await typeInto(...entry);
        await page.keyboard.press('Enter');
        await expect(heading('Study')).toBeVisible();
        await tabTo(button('Wake'), 'Space');
        await expect(row('Study')).toContainText('online since');
        await tabTo(button('Shut down'), 'Enter');
        await dialog.waitFor();
        await page.keyboard.press('Escape');
        await expect(button('Shut down')).toBeFocused();
        await page.keyboard.press('Enter');
        await tabTo(dialogButton('Shut down'), 'Enter');
        await expect.poll(() => target.events.at(-1).command).toBe('sudo -S shutdown -h now');
    });
});
