#!/bin/sh
# Runs a command in network, mount and PID namespaces with no way out, and with a keychain of its own.
set -eu

if [ "${1-}" != --sealed ]; then
    [ "$(uname -s) $(id -u)" = "Linux 0" ] || { echo "This needs Linux, and root." >&2; exit 1; }
    node test/support/buildScreens.js
    exec unshare --net --mount --pid --uts --fork --mount-proc --kill-child sh "$0" --sealed "$@"
fi
shift

ip link set lo up
mount -t tmpfs none /run
mkdir -m 700 /run/keyring
export XDG_DATA_HOME=/run/keyring XDG_RUNTIME_DIR=/run/keyring
unset SSH_AUTH_SOCK

# Not exec: this shell stays as process 1, which is how the tests know that they are sealed in.
dbus-run-session -- sh -c 'printf test | gnome-keyring-daemon --unlock --components=secrets >/dev/null 2>&1; "$@"' sh "$@"
exit $?
