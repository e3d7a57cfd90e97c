import { lightFormat } from 'date-fns/lightFormat';
import { createICloudAccount } from '../../dev/standIns/icloud.js';
import { PASSWORD, computer } from '../support/loopback.js';
import { expect, test } from './fixtures.js';

const ON = computer({}, { isOn: true });

test('1. Empty start', async ({ launch }) => {
    const { text, button } = await launch();
    await expect(text('No computers yet')).toBeVisible();
    await expect(button('Add')).toBeVisible();
});

test('2. MAC formatting', async ({ launch }) => {
    const { field, button } = await launch();
    await button('Add').click();
    await field('MAC address').pressSequentially('a1b2c3d4e5f6');
    await expect(field('MAC address')).toHaveValue('A1:B2:C3:D4:E5:F6');
    await expect(button('Save')).toBeEnabled();
});

test('3. MAC validation', async ({ launch }) => {
    const { field, button, text, device } = await launch([], '/add');
    await field('Name').fill('Study');
    await field('MAC address').pressSequentially('A1B2C3');
    await button('Save').click();
    await expect(text('A MAC address has 12 hex digits')).toBeVisible();
    await expect(field('MAC address')).toBeFocused();
    expect([device.machines(), device.storage.writeCount]).toEqual([[], 0]);
});

test('4. Wake packet', async ({ launch }) => {
    const { button, fill, field, home } = await launch();
    await button('Add computer').click();
    await fill({ Name: 'Study', 'MAC address': 'a1-b2-c3-d4-e5-f6', Host: '192.0.2.20' });
    await field('Host').press('Enter');
    await button('Wake Study').click();
    await expect
        .poll(() => home.packets.map(({ packet }) => packet.toString('hex')))
        .toEqual(Array(3).fill('ff'.repeat(6) + 'a1b2c3d4e5f6'.repeat(16)));
});

test('5. Online since', async ({ launch }) => {
    const { row, button, target, device, id } = await launch([computer()]);
    await expect(row('Server')).toContainText('offline since');
    await button('Wake Server').click();
    await expect(row('Server')).toContainText('waking');
    const openedAt = Date.now();
    await target.openPort(22);
    await expect(row('Server')).toContainText('online since');
    const { since } = device.status(id);
    expect(since - openedAt).toBeGreaterThanOrEqual(0);
    expect(since).toBeLessThanOrEqual(Date.now());
    await expect(row('Server')).toHaveText(new RegExp(`online since ${lightFormat(since, 'HH:mm')}$`));
});

test('6. Wake timeout', async ({ launch }) => {
    const { row, button, text, device } = await launch([computer()]);
    await button('Wake Server').click();
    await expect(row('Server')).toContainText('waking');
    device.clock.jump(180_000);
    await expect(
        text("Didn't wake — check that Wake-on-LAN is enabled in firmware and on the adapter"),
    ).toBeVisible();
    await expect(row('Server')).toContainText('offline since');
});

test('7. Auto probe', async ({ launch }) => {
    const { text } = await launch([computer({}, { isOn: true, ports: { 3389: 0 } })], '/machine/ID');
    await expect(text('Detected port').locator('..')).toContainText('3389');
});

test('8. Streaming ready on TV', async ({ launch }) => {
    const { page, row, heading, target } = await launch([computer({ streamCheck: true })], '/tv');
    await expect(row('Server')).toBeFocused();
    const titles = await page.evaluateHandle(() => {
        const seen = new Set();
        new MutationObserver(() => seen.add(document.querySelector('h1').textContent)).observe(
            document.body,
            { subtree: true, childList: true, characterData: true },
        );
        return seen;
    });
    await page.keyboard.press('Enter');
    await expect(heading('Waiting for machine')).toBeVisible();
    await target.openPort(47989);
    await expect(heading('Streaming ready')).toBeVisible();
    expect(await titles.evaluate((seen) => [...seen].slice(-3))).toEqual([
        'Sending wake',
        'Waiting for machine',
        'Streaming ready',
    ]);
});

test('9. Shutdown', async ({ launch }) => {
    const { button, dialogButton, dialog, text, target, replies } = await launch([ON], '/machine/ID');
    await button('Shut down').click();
    await expect(dialog).toContainText('Shut down Server?');
    expect(target.events.filter(({ login }) => login)).toEqual([]);
    await dialogButton('Shut down').click();
    await expect(dialog).toContainText('Server is offline', { timeout: 50_000 });
    await dialogButton('Done').click();
    await expect(text('offline since')).toBeVisible();
    expect(target.events.flatMap(({ command }) => command ?? [])).toEqual(['sudo -S shutdown -h now']);
    expect(replies.join()).not.toContain('s3cret');
});

test('10. Refused login', async ({ launch }) => {
    const { button, dialogButton, dialog, text, target, device, id } = await launch([ON], '/machine/ID');
    await expect(text('3389')).toBeVisible();
    const before = device.status(id);
    target.setup.password = 'changed';
    await button('Shut down').click();
    await dialogButton('Shut down').click();
    await expect(dialog).toContainText('SSH login refused');
    expect([device.status(id), device.state().power, target.isOn()]).toEqual([before, {}, true]);
});

test('11. Sync, and 12. Delete', async ({ setUp }) => {
    const home = await setUp(ON);
    const icloud = createICloudAccount();
    const devices = await Promise.all(
        [1, 2].map(() => home.device({ listsAll: false, syncStore: icloud.join() })),
    );
    const [phone, tablet] = await Promise.all(devices.map((device) => device.open()));
    const passwords = () => devices.map(({ keychain }) => Object.values(keychain.secrets));

    await phone.button('Add').click();
    await phone.fill({
        Name: 'Server',
        'MAC address': ON.machine.mac,
        Host: ON.machine.host,
        'SSH user': 'owner',
        'SSH password': PASSWORD,
    });
    await phone.button('Save').click();
    await tablet.row('Server').click();
    expect(passwords()).toEqual([[PASSWORD], []]);

    await tablet.button('Shut down').click();
    await tablet.dialogButton('Shut down').click();
    await expect(tablet.dialog).toContainText('Password needed');
    await tablet.field('SSH password').fill(PASSWORD);
    await tablet.field('SSH password').press('Enter');
    await expect.poll(passwords).toEqual([[PASSWORD], [PASSWORD]]);
    expect(JSON.stringify([icloud.values, phone.replies, tablet.replies])).not.toContain('s3cret');

    await phone.row('Server').click();
    await phone.button('Edit').click();
    await phone.button('Delete').click();
    await phone.dialogButton('Delete').click();
    await tablet.button('Show the list').click();
    for (const { text } of [phone, tablet]) await expect(text('No computers yet')).toBeVisible();
    await expect.poll(passwords).toEqual([[], []]);
});
