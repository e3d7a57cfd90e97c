// What deviceGlobals.test.js has Metro bundle for a phone.
import { Buffer } from 'buffer';
import { createCore } from '../../services/core.js';
import { createNet } from '../../services/net/index.js';

globalThis.rouse = {
    Buffer,
    createCore,
    createNet,
    loadMdns: () => import('../../services/discovery/mdns.js'),
};
