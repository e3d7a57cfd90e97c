import { computer } from '../support/loopback.js';
import { expect, test } from './fixtures.js';

const commandsOf = ({ events }) => events.flatMap(({ command }) => command ?? []);

test('Shut down says why it is disabled, and a streaming host is offered its check', async ({ launch }) => {
    const { button, text } = await launch(
        [computer({ sshUser: null }, { isOn: true, ports: { 47989: 0 } })],
        '/machine/ID',
    );
    await expect(button('Shut down')).toBeDisabled();
    await expect(text('Shut down needs an SSH user')).toBeVisible();
    await button('Turn on the streaming check').click();
    await expect(text('Streaming ready')).toBeVisible();
});

test('a replaced command is shown first, and a changed host key shows both fingerprints', async ({
    launch,
}) => {
    const { button, dialog, dialogButton, target, device, id } = await launch(
        [computer({ customCommands: { restart: 'my-reboot --now' } }, { isOn: true, answer: () => ({}) })],
        '/machine/ID',
    );
    await device.commands.powerMachine({ id, action: 'restart' });
    target.setup.hostKeySeed = 'reinstalled';
    await button('Restart').click();
    await expect(dialog).toContainText('my-reboot --now');
    await dialogButton('Restart').click();
    await expect(dialog.getByText(/^SHA256:/)).toHaveCount(2);
    await dialogButton('Trust new key').click();
    await expect(dialog).toContainText('Restarting');
});

test.describe('with a finger', () => {
    test.use({ hasTouch: true });

    test('a tap does not confirm, and a slide does', async ({ launch }) => {
        const { page, button, dialog, dialogButton, target } = await launch(
            [computer({}, { isOn: true })],
            '/machine/ID',
        );
        await button('Shut down').tap();
        await dialogButton('Shut down').tap();
        const { x, y, width } = await dialogButton('Shut down').boundingBox();
        const session = await page.context().newCDPSession(page);
        async function slide(distance) {
            const touch = (type, offset) =>
                session.send('Input.dispatchTouchEvent', {
                    type,
                    touchPoints: type === 'touchEnd' ? [] : [{ x: x + 30 + offset, y: y + 30 }],
                });
            await touch('touchStart', 0);
            for (let step = 1; step <= 20; step += 1) await touch('touchMove', (distance * step) / 20);
            await touch('touchEnd');
        }
        await slide(width / 3);
        await expect(dialog).toContainText('Shut down Server?');
        await slide(width - 40);
        await expect.poll(() => commandsOf(target)).toEqual(['sudo -S shutdown -h now']);
    });
});

test('a wrong MAC leads from "Didn\'t wake" to a working wake', async ({ launch }) => {
    const { page, button, row, text, target, device, id } = await launch([computer({}, { bootMs: 0 })]);
    await device.commands.saveMachine({ id, changes: { mac: '020000000099' } });
    await button('Wake Server').click();
    await expect(row('Server')).toContainText('waking');
    device.clock.jump(180_000);
    await button(/^Didn't wake/).click();
    await expect(text('255.255.255.255:9')).toBeVisible();
    await expect(text('Not from this device')).toBeVisible();

    await target.openPort(22);
    await button('Check wake setup').click();
    await button('Check now').click();
    await button('Use the wired MAC').click();
    await expect(page.getByRole('group', { name: 'Saved MAC' })).toContainText('Passed');

    target.powerOff();
    await button('Back').click();
    await button('Back').click();
    await button('Wake Server').click();
    await expect.poll(target.isOn).toBe(true);
});

test('Shut down warns of Fast Startup, whose fix shows its command, asks, and checks again', async ({
    launch,
}) => {
    const { page, button, dialog, dialogButton, target, device, id } = await launch(
        [computer({ os: 'windows' }, { isOn: true, fastStartup: true })],
        '/machine/ID',
    );
    await device.commands.checkWakeSetup({ id });
    await button('Shut down').click();
    await expect(dialog).toContainText("It won't wake from off");
    await dialogButton('Sleep instead').click();
    await expect(dialog).toContainText('Sleep Server?');
    await dialogButton('Cancel').click();

    await button('Check wake setup').click();
    await button('Turn Fast Startup off').click();
    await expect(dialog).toContainText('/v HiberbootEnabled /t REG_DWORD /d 0 /f');
    expect(commandsOf(target)).toHaveLength(1);
    await dialogButton('Run it').click();
    await expect(page.getByRole('group', { name: 'Wakes after Shut down' })).toContainText('Passed');
});

test('installing the key turns key login on', async ({ launch }) => {
    const { button, toggle, target } = await launch([computer({}, { isOn: true })], '/machine/ID/key-login');
    await button('Install the key').click();
    await expect(toggle('Log in with a key')).toBeChecked();
    expect(target.setup.authorizedKeys).toHaveLength(1);
});

test('Detail copies a link on a phone, and a quoted command on the desktop', async ({ launch, context }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    async function copied(title, parts) {
        const { page, button, text, id } = await launch(
            [computer({ name: "Bob's $(PC)" })],
            '/machine/ID',
            parts,
        );
        await button(title).click();
        await text('copied').waitFor();
        return (await page.evaluate(() => navigator.clipboard.readText())).replace(id, 'ID');
    }
    expect(await copied('Copy wake link')).toBe('rouse://wake/ID');
    expect(await copied('Copy wake command', { commandLine: { script: '/my apps/cli.js' } })).toBe(
        `node '/my apps/cli.js' wake 'Bob'\\''s $(PC)'`,
    );
});
