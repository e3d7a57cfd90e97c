import { createICloudAccount } from '../../dev/standIns/icloud.js';
import { syncMetaChanged } from '../../services/sync/slice.js';
import { createFakeStorage } from '../fakes/storage.js';
import { test } from '../screens/fixtures.js';
import { addAll, manyMachines } from '../support/machines.js';
import { cameraFor } from './camera.js';
import { CJK_NAME, HOUSEHOLD, LONG_NAME, rememberWakes } from './household.js';

const SIZES = {
    320: { width: 320, height: 640 },
    390: { width: 390, height: 844 },
    'large-text': { width: 390, height: 844 },
    tablet: { width: 768, height: 1024 },
    desktop: { width: 1280, height: 800 },
};

const TOURS = {
    async adding({ launch, shoot }) {
        const { page, button, dialogButton, field, fill, text, radio, toggle, row } = await launch(
            HOUSEHOLD,
            '/',
            { listsAll: false },
        );
        await button('Add').waitFor();
        await shoot(page, 'empty');
        await button('Add').click();
        await shoot(page, 'editor');
        await fill({ 'MAC address': 'A1B2', Host: 'http://nas.local:5000' });
        for (const control of [
            button('Where is it?'),
            radio('Manual'),
            button('More options'),
            toggle('SecureOn'),
            button('Save'),
        ])
            await control.click();
        await shoot(page, 'editor-errors');
        await button('Find computers').last().click();
        await shoot(page, 'discard');
        await dialogButton('Discard').click();
        await button('Search again').waitFor();
        await shoot(page, 'find');
        await button(/^Add NAS/).click();
        await button('Save').click();
        await row('NAS at 192.0.2.30').waitFor();
        await button('Add computer').click();
        await button('Import').click();
        await button('Preview').click();
        await shoot(page, 'import');
        await field('Text to import').fill(
            `Name,MAC,IP\n${LONG_NAME},020000000001,10.0.0.1\n${CJK_NAME},020000000002,\nNAS,${HOUSEHOLD[1].machine.mac},\nOld,1234,`,
        );
        await button('Preview').click();
        await text('Already there').waitFor();
        await shoot(page, 'import-preview');
    },

    async waking({ launch, shoot }) {
        const { page, button, row, text, device } = await launch(HOUSEHOLD);
        rememberWakes(device);
        await button(`Wake ${LONG_NAME}`).click();
        await row(LONG_NAME).getByText('waking').waitFor();
        device.clock.jump(180_000);
        await text("Didn't wake").waitFor();
        device.clock.jump(-194_000);
        await button('Wake Server').click();
        await shoot(page, 'list');
        await button('Reorder').click();
        await shoot(page, 'reorder');
        await button('Done').click();
        await button(/^Didn't wake/).click();
        await shoot(page, 'did-not-wake');
        for (const [index, name] of [
            [0, 'streaming'],
            [2, 'waking'],
            [3, 'failed'],
            [4, 'no-login'],
        ]) {
            const detail = await device.open(`/machine/${device.ids[index]}`);
            await detail.button('Edit').waitFor();
            await shoot(detail.page, `detail-${name}`);
            await detail.page.close();
        }
    },

    async power({ launch, shoot }) {
        const { page, button, dialogButton, field, text, device, id, target } = await launch(
            HOUSEHOLD,
            '/machine/ID',
        );
        await button('Key login').click();
        await button('Copy public key').waitFor();
        await shoot(page, 'key-login');
        await button('Back').click();
        await button('Check wake setup').click();
        await button('Check now').click();
        await text('Last check').waitFor();
        await shoot(page, 'check');
        await button('Turn Fast Startup off').click();
        await shoot(page, 'fix');
        await dialogButton('Cancel').click();
        await button('Back').click();

        await device.commands.saveMachine({
            id,
            changes: { customCommands: { shutdown: 'shutdown /s /f /t 5' } },
            sshPassword: '',
        });
        let answer;
        Object.assign(target.setup, {
            hostKeySeed: 'reinstalled',
            answer: () => new Promise((resolve) => (answer = resolve)),
        });
        await button('Shut down').click();
        await shoot(page, 'confirm');
        await dialogButton('Shut down').click();
        await field('SSH password').fill(target.setup.password);
        await shoot(page, 'password');
        await dialogButton('Continue').click();
        await dialogButton('Trust new key').waitFor();
        await shoot(page, 'host-key');
        await dialogButton('Trust new key').click();
        await text('Running the command').waitFor();
        await shoot(page, 'progress');
        answer({
            status: 1,
            stderr: `owner is not in the sudoers file.\n${'This incident has been reported. '.repeat(40)}`,
        });
        await dialogButton('Try again').waitFor();
        await shoot(page, 'longest-error');
        target.setup.answer = undefined;
        await dialogButton('Try again').click();
        await text('Gaming PC is offline').waitFor();
        await shoot(page, 'offline');
    },

    async settings({ launch, shoot }) {
        const parts = {
            syncStore: createICloudAccount({ token: null }).join(),
            storage: createFakeStorage({ text: '' }),
        };
        const { page, button, dialogButton, field, text, device } = await launch(
            HOUSEHOLD,
            '/settings',
            parts,
        );
        await text('Last sync').waitFor();
        await shoot(page, 'settings');
        await button('Sync with a nearby device').click();
        await shoot(page, 'nearby');
        await button("Show this device's code").click();
        const link = await text(/^rouse:/).textContent();
        await shoot(page, 'nearby-code');
        await dialogButton('Close').click();
        await field("The other device's link").fill(link);
        await button('Use this link').click();
        await shoot(page, 'nearby-question');
        await dialogButton('Sync').click();
        await shoot(page, 'nearby-expired');
        await dialogButton('Close').click();
        await button('Back').click();
        await button('Computers').click();
        await addAll(
            device,
            manyMachines(7, (number) => ({ group: number < 3 ? 'Study' : LONG_NAME })),
        );
        await shoot(page, 'groups');
        device.store.dispatch(syncMetaChanged({ accountChanged: true }));
        await device.networks.override({ denied: true });
        await shoot(page, 'banners');
        device.bridge.close();
        await shoot(page, 'stopped');
    },
};

for (const [size, viewport] of Object.entries(SIZES)) {
    test.describe(size, () => {
        test.use({ viewport });
        for (const [name, tour] of Object.entries(TOURS)) {
            test(name, ({ launch }) =>
                tour({
                    launch,
                    shoot: cameraFor(`${size}/${name}`, { hasLargeText: size === 'large-text' }),
                }),
            );
        }
    });
}
