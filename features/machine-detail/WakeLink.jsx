import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useRef } from 'react';
import { useCommands } from '../../hooks/useCommands.js';
import { machinePath } from '../../hooks/useGo.js';
import { useToast } from '../../hooks/useToast.js';

/** Wakes the machine that a link names. It gives its place in the history to Detail, so Back or a reload wakes nothing. */
export default function WakeLink() {
    const { id } = useLocalSearchParams();
    const commands = useCommands();
    const toast = useToast();
    const wokenId = useRef(null);

    useFocusEffect(
        useCallback(() => {
            if (wokenId.current === id) return;
            wokenId.current = id;
            // Detail itself says when the machine is gone.
            commands
                .wake({ id })
                .then(({ problem }) =>
                    problem
                        ? problem.code !== 'machineGone' && toast.complain(problem)
                        : toast.say('Wake sent'),
                );
            router.replace(machinePath(encodeURIComponent(id)));
        }, [id, commands, toast]),
    );
    return null;
}
