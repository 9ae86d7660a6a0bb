#!/usr/bin/env bash
# Installs the committed tree in an empty folder, from `npm pack` and from a git URL, and has
# `ski-coach replay` score the built-in run each time. No other package may come with it.
set -euo pipefail

root=$(git -C "$(dirname "$0")" rev-parse --show-toplevel)
work=$(mktemp -d)
trap 'rm -rf "$work"' EXIT
export npm_config_audit=false npm_config_fund=false npm_config_loglevel=error

check() {
  local name=$1 spec=$2
  mkdir "$work/$name"
  cd "$work/$name"
  npm install --prefix . "$spec"
  diff <(echo offline-ski-coach) <(ls node_modules)
  node_modules/.bin/ski-coach replay | node -e '
    const { score, turnCount } = JSON.parse(require("fs").readFileSync(0, "utf8")).runs[0];
    console.log(`${process.argv[1]}: score ${score} from ${turnCount} turns`);
    process.exit(Number.isInteger(score) ? 0 : 1);
  ' "$name"
}

git clone --quiet "$root" "$work/clone"
cd "$work/clone"
# No install comes first, as on any fresh clone: packing has to build the bundle by itself.
npm pack --pack-destination "$work" >/dev/null
check pack "$work"/*.tgz
check git "git+file://$work/clone"
