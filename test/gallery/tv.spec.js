import { test } from '../screens/fixtures.js';
import { addAll, manyMachines } from '../support/machines.js';
import { cameraFor } from './camera.js';
import { HOUSEHOLD, LONG_NAME, rememberWakes } from './household.js';

test.use({ viewport: { width: 1920, height: 1080 } });

test('tv', async ({ launch }) => {
    const shoot = cameraFor('tv');
    const empty = await launch([], '/tv');
    await empty.heading(/^Add computers/).waitFor();
    await shoot(empty.page, 'empty');
    await empty.page.keyboard.press('Enter');
    const link = await empty.text(/^rouse:/).textContent();
    await shoot(empty.page, 'code');

    const { page, row, text, device, home } = await launch(HOUSEHOLD, '/tv');
    await device.commands.syncWithNearby({ link });
    await shoot(empty.page, 'synced');
    rememberWakes(device);
    const shootAt = (words, name) =>
        text(words)
            .waitFor()
            .then(() => shoot(page, name));
    await shootAt('offline since', 'tiles');
    await row(LONG_NAME).press('Enter');
    await shootAt('2 s', 'waiting');
    device.clock.jump(180_000);
    await shootAt("Didn't wake", 'never-woke');
    device.clock.jump(-208_000);
    await page.keyboard.press('Enter');
    await home.computers[3].openPort(3389);
    await shootAt('streaming is starting', 'awaiting-stream');
    device.clock.jump(208_000);
    await shootAt("hasn't started", 'no-stream');
    await home.computers[3].openPort(47989);
    await page.keyboard.press('Enter');
    await shootAt('Streaming ready', 'ready');
    await page.keyboard.press('Backspace');
    await addAll(
        device,
        manyMachines(4, (number) => ({ name: `${number} `.padEnd(40, 'W') })),
    );
    await device.networks.override({ local: [] });
    await shootAt('Not on a local network', 'no-network');
});
