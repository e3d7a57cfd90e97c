import { systemError } from '../fakes/lan.js';
import { PASSWORD, computer } from '../support/loopback.js';
import { expect, test } from './fixtures.js';

test('the MAC field keeps its caret, and explains a paste that it refuses', async ({ launch }) => {
    const { field, page, text } = await launch([computer()], '/add');
    await field('MAC address').pressSequentially('a1b2c3');
    for (const key of ['Home', 'ArrowRight', '7', '8', '9']) await page.keyboard.press(key);
    await expect(field('MAC address')).toHaveValue('A7:89:1B:2C:3');
    await field('MAC address').fill('192.168.1.20');
    await expect(text('That is an IP address')).toBeVisible();
    await field('MAC address').fill('MAC: a1:b2:c3:d4:e5:f6');
    await expect(text('Server has this MAC too')).toBeVisible();
});

test('the OS follows the type until the user picks one', async ({ launch }) => {
    const { radio } = await launch([], '/add');
    await expect(radio('Windows')).toBeChecked();
    await radio('Mac').click();
    await expect(radio('macOS')).toBeChecked();
    await radio('Linux').click();
    await radio('PC').click();
    await expect(radio('Linux')).toBeChecked();
});

test("Save doesn't undo an edit that arrived while the editor was open", async ({ launch }) => {
    const { field, button, row, device, id } = await launch([computer()], '/machine/ID/edit');
    await field('Name').fill('Renamed');
    await device.commands.saveMachine({ id, changes: { wolPort: 7, customCommands: { sleep: 'zzz' } } });
    await button('Save').click();
    await expect(row('Renamed')).toBeVisible();
    expect(device.machines()).toMatchObject([{ wolPort: 7, customCommands: { sleep: 'zzz' } }]);
});

test('a failed save says so and keeps the form, and leaving asks first', async ({ launch }) => {
    const { field, button, dialogButton, text, row, heading, device } = await launch([computer()]);
    await row('Server').click();
    await button('Edit').click();
    await field('Name').fill('Renamed');
    device.storage.faults.write = systemError('ENOSPC');
    await button('Save').click();
    await expect(text('The disk is full')).toBeVisible();
    await button('Back').click();
    await dialogButton('Keep editing').click();
    await expect(field('Name')).toHaveValue('Renamed');
    await button('Back').click();
    await dialogButton('Discard').click();
    await expect(heading('Server')).toBeVisible();
});

test('Duplicate starts a new machine from an old one', async ({ launch }) => {
    const { button, row, device } = await launch([computer({ wolPort: 4009 })], '/machine/ID');
    await button('Duplicate').click();
    await button('Save').click();
    await expect(row('Server copy')).toBeVisible();
    expect(device.machines().map(({ wolPort }) => wolPort)).toEqual([4009, 4009]);
});

test('a fault under "More options" opens it and takes the focus', async ({ launch }) => {
    const { button, toggle, field } = await launch([computer()], '/machine/ID/edit');
    await button('More options').click();
    await toggle('SecureOn').click();
    await button('More options').click();
    await button('Save').click();
    await expect(field('SecureOn password')).toBeFocused();
});

test('the MAC is fetched over SSH, and the host key met then is pinned', async ({ launch }) => {
    const { button, field, fill, row, device } = await launch([computer({}, { isOn: true })], '/add', {
        listsAll: false,
    });
    await fill({ Name: 'Study', Host: '192.0.2.40', 'SSH user': 'owner', 'SSH password': PASSWORD });
    await button('Fetch over SSH').click();
    await expect(field('MAC address')).toHaveValue('A1:B2:C3:D4:E5:F6');
    await button('Save').click();
    await expect(row('Study')).toBeVisible();
    expect(device.memory(device.machines()[0].id).hostKey.fingerprint).toMatch(/^SHA256:/);
});

test('with no system keychain, the editor says so and takes no password', async ({ launch }) => {
    const { text, field } = await launch([], '/add', { keychain: { isAvailable: async () => false } });
    await expect(text('no system keychain')).toBeVisible();
    await expect(field('SSH password')).toHaveCount(0);
});

test('a found computer is added with no typing, and is then marked', async ({ launch }) => {
    const { button, row, text, device } = await launch(
        [computer({}, { isOn: true, ports: { 47989: 0 } })],
        '/',
        { listsAll: false },
    );
    await button('Find computers').click();
    await expect(text('A1:B2:C3:D4:E5:F6')).toBeVisible();
    await button(/^Add PC at 192\.0\.2\.40/).click();
    await button('Save').click();
    await expect(row('PC at 192.0.2.40')).toHaveAccessibleName(/Streaming ready/);
    expect(device.machines()[0].mac).toBe('A1B2C3D4E5F6');
    await button('Add computer').click();
    await button('Find computers').click();
    await expect(text('In your list')).toBeVisible();
});

test('an import is previewed before it is saved, and its export comes back as already there', async ({
    launch,
}) => {
    const { page, button, field, text, row, heading, device } = await launch([computer()], '/import');
    await field('Text to import').fill(
        'Name;MAC\n<b>Attic</b>;02:00:00:00:00:01\nTwin;a1b2c3d4e5f6\nBroken;12',
    );
    await button('Preview').click();
    for (const title of ['New · 1', 'Already there · 1', "Can't be used · 1"])
        await expect(heading(title)).toBeVisible();
    expect(device.names()).toEqual(['Server']);
    await button('Add 1 computer').click();
    await expect(row('<b>Attic</b>')).toContainText('add its address');

    await button('Settings').click();
    const [download] = await Promise.all([page.waitForEvent('download'), button('Export as CSV').click()]);
    await button('Import').click();
    const [chooser] = await Promise.all([page.waitForEvent('filechooser'), button('Choose a file').click()]);
    await chooser.setFiles(await download.path());
    await expect(text('Already there · 2')).toBeVisible();
});
