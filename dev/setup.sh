#!/bin/sh
# Gets what a make target needs: `dev/setup.sh node postgres browser map-tools packages`.
# A program comes from the machine if it has a suitable one, else from conda-forge into .local/, else
# from apt when already root. Failing that, the script stops with the one line to run.
set -eu
cd "$(dirname "$0")/.."

NODE_MAJOR=24
NODE_MINOR=11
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

chromium_path() {
  for browser in "${CHROMIUM:-chromium}" chromium-browser google-chrome \
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome'; do
    command -v "$browser" && return
  done
}

has_node() {
  node -e "
    const [major, minor] = process.versions.node.split('.').map(Number);
    process.exit((major - $NODE_MAJOR || minor - $NODE_MINOR) < 0 ? 1 : 0);
  " 2>/dev/null && has npm
}

# from_conda FOLDER PACKAGE
from_conda() {
  conda=$(command -v micromamba || command -v mamba || command -v conda) || return 1
  echo "Installing $2 from conda-forge into .local/$1"
  mkdir -p "$LOCAL"
  touch "$LOCAL/$1.unfinished"
  rm -rf "${LOCAL:?}/$1"
  "$conda" create --yes --quiet --prefix "$LOCAL/$1" --override-channels -c conda-forge "$2" \
    >/dev/null && rm "$LOCAL/$1.unfinished"
}

# An interrupted install could pass for a whole one.
drop_unfinished() {
  [ ! -e "$LOCAL/$1.unfinished" ] || rm -rf "${LOCAL:?}/$1"
}

# from_system APT_PACKAGES BREW_PACKAGES. They are gathered, so that one line installs them all.
from_system() {
  if [ "$SYSTEM" = Darwin ]; then wanted="$wanted $2"; else wanted="$wanted $1"; fi
}

install_wanted() {
  [ -n "$wanted" ] || return 0
  [ "$SYSTEM" = Linux ] || fail "Some programs are missing. Run:" "  brew install$wanted"
  has apt-get || fail "Install your system's equivalents of these Debian packages:$wanted"
  [ "$(id -u)" = 0 ] || fail "Some programs are missing. Run:" "  sudo apt install$wanted"
  echo "Installing$wanted with apt"
  apt-get update -qq
  # shellcheck disable=SC2086
  DEBIAN_FRONTEND=noninteractive apt-get install -qq --no-install-recommends $wanted >/dev/null
  wanted=
}

need_node() {
  drop_unfinished node
  has_node || from_conda node "nodejs=$NODE_MAJOR" || {
    # Debian's own Node is too old, so on Linux there is no apt line to give.
    [ "$SYSTEM" = Darwin ] || fail "Sulear needs Node $NODE_MAJOR.$NODE_MINOR or later." \
      "Get it from https://nodejs.org/en/download, or install micromamba and run make again."
    from_system '' node
  }
}

need_postgres() {
  drop_unfinished postgres
  [ "$(id -u)" != 0 ] || unshare --user --map-user=nobody true 2>/dev/null ||
    fail "PostgreSQL refuses root, and this system has no user namespaces to run it in." \
      "Run make as an ordinary user."
  postgres_dir >/dev/null || from_conda postgres postgresql=18 || {
    [ -z "$(find /usr/lib/postgresql -name initdb 2>/dev/null)" ] ||
      fail "Sulear needs PostgreSQL $OLDEST_POSTGRES or later, and this system's is older." \
        "Get it from https://www.postgresql.org/download, or install micromamba and run make again."
    from_system postgresql postgresql@18
  }
}

need_browser() {
  chromium_path >/dev/null || from_system chromium google-chrome
  [ "$SYSTEM" = Darwin ] || fc-list 2>/dev/null | grep -qi emoji ||
    from_system 'fontconfig fonts-noto-color-emoji' ''
}

need_map_tools() {
  has tilemaker || from_system tilemaker tilemaker
  has gpsbabel || from_system gpsbabel gpsbabel
}

# npm writes its own record last, so that record is newer than the lockfile after any install.
need_packages() {
  installed=node_modules/.package-lock.json
  if [ ! -e $installed ]; then
    echo "Installing npm packages (a minute or two)"
    npm ci --no-audit --no-fund --loglevel=error
  elif [ -n "$(find package-lock.json -newer $installed)" ]; then
    echo "Updating npm packages to match the lockfile"
    npm install --no-save --no-audit --no-fund --loglevel=error
  fi
}

SYSTEM=$(uname -s)
case "$SYSTEM $(uname -m)" in
  'Linux x86_64' | 'Linux aarch64' | 'Darwin arm64') ;;
  *) fail "Sulear's routing engine has no build for $(uname -sm)." \
    "It runs on Linux (x64 or arm64, WSL 2 included) and on macOS with Apple silicon." ;;
esac

wanted=
for need; do
  case $need in
    node) need_node ;;
    postgres) need_postgres ;;
    browser) need_browser ;;
    map-tools) need_map_tools ;;
    packages)
      install_wanted
      need_packages
      ;;
    postgres-dir) postgres_dir || fail "PostgreSQL is missing. Run: make setup" ;;
    chromium-path) chromium_path || fail "Chromium is missing. Run: make setup" ;;
    *) fail "dev/setup.sh does not know how to get '$need'." ;;
  esac
done
install_wanted
