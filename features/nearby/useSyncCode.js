import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { useCommands } from '../../hooks/useCommands.js';
import { selectCodeOutcome } from '../../services/nearby/slice.js';

/** Keeps a code open for as long as the caller is on screen. Gives its `link`, or the `outcome` that ended it. */
export function useSyncCode() {
    const commands = useCommands();
    const outcome = useSelector(selectCodeOutcome);
    const [shown, setShown] = useState(null);
    const [renewals, setRenewals] = useState(0);

    useEffect(() => {
        let isCurrent = true;
        commands.showSyncCode().then((result) => isCurrent && setShown(result));
        return () => {
            isCurrent = false;
            commands.hideSyncCode();
        };
    }, [commands, renewals]);

    function renew() {
        setShown(null);
        setRenewals(renewals + 1);
    }

    return { link: shown?.link, outcome: shown && (shown.ok ? outcome : shown), renew };
}
