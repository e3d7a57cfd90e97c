const FIRMWARE = [
    'Turn it on in the firmware',
    'In the BIOS or UEFI setup, turn on "Wake on LAN" or "Power on by PCI-E", and turn off ErP or deep sleep.',
];
const CABLE = [
    'Check the cable and the power',
    'It must be wired, not on Wi-Fi. After a power cut, many computers must be started by hand once.',
];
const MAC = ['Check the MAC', "It must be the wired adapter's, and not that of Wi-Fi or a virtual adapter."];

const OS_STEPS = {
    windows: [
        [
            'Turn off Fast Startup',
            'Control Panel › Power Options › Choose what the power buttons do. Updates can turn it on again.',
        ],
        [
            'Let the adapter wake it',
            'In Device Manager, turn on "Wake on Magic Packet" and "Allow this device to wake the computer".',
        ],
    ],
    macos: [
        ['Use Sleep, not Shut down', 'A Mac wakes only from sleep.'],
        [
            'Turn on "Wake for network access"',
            'It is in System Settings, under Energy or Battery. A laptop must be on mains power.',
        ],
    ],
    linux: [
        [
            'Turn it on for the adapter, for good',
            'ethtool must show "Wake-on: g". Set with ethtool alone, that lasts only until the next start.',
        ],
    ],
};

/** What to try, as `[title, advice]`, likeliest first. Firmware and the MAC were right once if it has ever woken. */
export function stepsFor(os, hasEverWoken) {
    if (os === 'macos') return [...OS_STEPS.macos, MAC, CABLE];
    return hasEverWoken ? [...OS_STEPS[os], CABLE, FIRMWARE, MAC] : [FIRMWARE, ...OS_STEPS[os], MAC, CABLE];
}
