const UNCHANGED = "This device's list is unchanged.";
const NEW_CODE = 'Show a new code on the other device and try again.';

export const nearbyWords = {
    nearbyNoNetwork: ['Not on a local network', 'Put both devices on the same Wi-Fi or Ethernet.'],
    cameraDenied: [
        "Rouse can't use the camera",
        "Allow it in the system's settings, or paste the other device's link.",
    ],
    nearbyBadLink: [
        "That isn't a Rouse sync link",
        'Copy the whole link from the other device. It starts with rouse://sync.',
    ],
    nearbyOtherNetwork: ({ address }) => [
        'That device is on a different network',
        `${address} is outside this device's local networks, so nothing was sent. Put both on the same Wi-Fi or Ethernet.`,
    ],
    nearbyExpired: [
        'That code has expired',
        `A code works once, and only while it is on screen. ${NEW_CODE}`,
    ],
    nearbyBlocked: ({ address }) => [
        `No answer from ${address}`,
        'A firewall on that device, or a guest network, is blocking the connection. Try showing the code on this device instead.',
    ],
    nearbyGarbled: ["That code doesn't match", `${UNCHANGED} ${NEW_CODE}`],
    nearbyCut: ['The connection was cut', `${UNCHANGED} ${NEW_CODE}`],
    nearbyNewerFormat: ['The other device has a newer Rouse', 'Update Rouse here, then try again.'],
    nearbyTooLarge: ['That list is too large', `A list may take up 2 MB. ${UNCHANGED}`],
    nearbyBadList: ["The list couldn't be read", 'Update Rouse on both devices, then try again.'],
    nearbyRefused: (details, inner) => [
        "The other device couldn't take the list",
        `Neither list has changed. It said: ${inner}`,
    ],
    nearbyCannotListen: ({ cause }) => ["Couldn't open a port", `The system said: ${cause}`],
};
