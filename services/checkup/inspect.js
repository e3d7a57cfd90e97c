import { Problem } from '../../utils/Problem.js';
import { isUsableMac } from '../../utils/mac.js';
import { takesPassword } from '../../utils/shell.js';
import { shorten, singleLine } from '../../utils/text.js';
import { expectSuccess } from '../ssh/failure.js';
import { networkOf, wiredAdapterOf } from './adapters.js';
import * as linux from './linux.js';
import * as macos from './macos.js';
import * as windows from './windows.js';

const SYSTEMS = { linux, macos, windows };
const ADAPTERS_KEPT = 16;

const brief = ({ name, mac, kind }) => ({ name: shorten(singleLine(String(name)), 40), mac, kind });

/** What a computer says about its wake setup. A fact that couldn't be read is null or absent. */
export async function inspect(login, { os, mac: savedMac }) {
    const seen = await SYSTEMS[os].readAdapters(login);
    const wired = wiredAdapterOf(seen, savedMac);
    const notable = seen.adapters.filter(
        ({ kind, mac }) => isUsableMac(mac) && (kind !== 'virtual' || mac === savedMac),
    );
    return {
        os,
        adapters: notable.slice(0, ADAPTERS_KEPT).map(brief),
        wired: wired ? brief(wired) : null,
        network: networkOf(seen, wired),
        ...(await SYSTEMS[os].readSettings(login, seen, wired)),
    };
}

export async function applyFix({ run, runWithPassword }, command, facts) {
    if (!Object.values(facts?.fixes ?? {}).includes(command)) throw new Problem('fixOutdated');
    expectSuccess(await (takesPassword(command) ? runWithPassword : run)(command));
}

/** The adapter whose MAC the editor should take: the wired one, or failing that Wi-Fi. */
export async function findAdapter(login, os) {
    const seen = await SYSTEMS[os].readAdapters(login);
    const adapter = wiredAdapterOf(seen) ?? seen.adapters.find(({ kind, isUp }) => kind === 'wifi' && isUp);
    if (!adapter) throw new Problem('noAdapterFound');
    return { adapter: brief(adapter) };
}
