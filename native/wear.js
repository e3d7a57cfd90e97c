import { commonPlatform } from './common.js';
import { phoneLink } from './watch/wearRelay.js';

export const wearPlatform = { ...commonPlatform, phoneLink };
