#!/bin/sh
# Gets what a make target needs: `dev/setup.sh packages postgres browser map-tools`.
# A program comes from the machine if it has a suitable one, else from conda-forge into .local/ or
# from apt when already root. Failing that, the script stops with the line to run. It never uses sudo.
set -eu
cd "$(dirname "$0")/.."

NODE_MAJOR=24
OLDEST_POSTGRES=15
LOCAL=$PWD/.local
PATH=$LOCAL/node/bin:$PATH

has() { command -v "$1" >/dev/null 2>&1; }

fail() {
  printf '%s\n' "$@" >&2
  exit 1
}

# Prints the folder of the first suitable PostgreSQL. Debian and Homebrew keep theirs off PATH.
postgres_dir() {
  for server in "$LOCAL/postgres/bin/postgres" "$(command -v postgres || true)" \
    /usr/lib/postgresql/*/bin/postgres /opt/homebrew/opt/postgresql*/bin/postgres; do
    major=$("$server" --version 2>/dev/null | sed -E 's/[^0-9]*([0-9]+).*/\1/')
    if [ "${major:-0}" -ge $OLDEST_POSTGRES ] && [ -x "${server%/*}/initdb" ]; then
      echo "${server%/*}"
      return
    fi
  done
  return 1
}

postgres_dir || fail "No PostgreSQL $OLDEST_POSTGRES or later here. Run: make setup"
