import { Problem, problemOf } from '../../utils/Problem.js';
import { formatMac } from '../../utils/mac.js';
import { posixScript, shellCommand } from '../../utils/shell.js';
import { selectMachine } from '../machines/slice.js';
import { expectSuccess } from '../ssh/failure.js';
import { PACKET_ROUNDS, ROUND_GAP_MS, magicPacketHex } from './magicPacket.js';

const GAP_SECONDS = ROUND_GAP_MS / 1000;
const NO_TOOL_STATUS = 69;

// Both read the packet from standard input, which keeps a SecureOn password off the command line.
const PERL =
    'socket(S, PF_INET, SOCK_DGRAM, 0); setsockopt(S, SOL_SOCKET, SO_BROADCAST, 1); $p = pack("H*", <STDIN>); ' +
    `for (1..${PACKET_ROUNDS}) { select(undef, undef, undef, ${GAP_SECONDS}) if $_ > 1; ` +
    'send(S, $p, 0, pack_sockaddr_in($ARGV[1], inet_aton($ARGV[0]))) or die "$^E" }';
const PYTHON =
    'import socket, sys, time; s = socket.socket(socket.AF_INET, socket.SOCK_DGRAM); ' +
    's.setsockopt(socket.SOL_SOCKET, socket.SO_BROADCAST, 1); p = bytes.fromhex(sys.stdin.read()); ' +
    `[(time.sleep(i and ${GAP_SECONDS}), s.sendto(p, (sys.argv[1], int(sys.argv[2])))) for i in range(${PACKET_ROUNDS})]`;

/** Its only inputs are a checked MAC, address and port, and each is quoted as well. */
function relayCommand({ mac, broadcastAddr, wolPort }, hasSecureOn) {
    const once = shellCommand('wakeonlan', '-i', broadcastAddr, '-p', wolPort, formatMac(mac));
    const ways = {
        ...(!hasSecureOn && { wakeonlan: Array(PACKET_ROUNDS).fill(once).join(`; sleep ${GAP_SECONDS}; `) }),
        // Perl comes first because a Mac without developer tools has a python3 that only offers to install them.
        perl: shellCommand('perl', '-MSocket', '-e', PERL, broadcastAddr, wolPort),
        python3: shellCommand('python3', '-c', PYTHON, broadcastAddr, wolPort),
    };
    return posixScript(
        ...Object.entries(ways).map(
            ([tool, way]) => `if command -v ${tool} >/dev/null; then ${way}; exit; fi`,
        ),
        `exit ${NO_TOOL_STATUS}`,
    );
}

const HELPER_CODES = {
    sshNotSetUp: 'helperNoLogin',
    passwordNeeded: 'helperNoLogin',
    sshUnreachable: 'helperOffline',
    helperNoTool: 'helperNoTool',
};

/**
 * Has a helper send the packets on its own network, over one login however many machines there are.
 * `wakes` are `{machine, secureOn, onSent}`, and `onSent` hears the path that the packets took.
 */
export async function sendThroughHelper({ store, ssh }, helperId, wakes) {
    const helper = selectMachine(store.getState(), helperId);
    if (!helper) throw new Problem('helperGone');
    const helperName = helper.name;
    if (helper.os === 'windows') throw new Problem('helperIsWindows', { helperName });

    try {
        await ssh.withLogin(helper, {}, async ({ run }) => {
            for (const { machine, secureOn, onSent } of wakes) {
                const result = await run(
                    relayCommand(machine, Boolean(secureOn)),
                    magicPacketHex(machine.mac, secureOn),
                );
                if (result.status === NO_TOOL_STATUS) throw new Problem('helperNoTool');
                expectSuccess(result);
                onSent({
                    helperName,
                    routes: [{ from: helper.host, to: machine.broadcastAddr, port: machine.wolPort }],
                });
            }
        });
    } catch (error) {
        throw new Problem(HELPER_CODES[error.code] ?? 'helperFailed', {
            helperName,
            inner: problemOf(error),
        });
    }
}
