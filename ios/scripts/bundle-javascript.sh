#!/bin/bash
# Xcode build phase: embeds the release bundle of index.js. Debug builds load from Metro.
set -e

if [[ "$CONFIGURATION" == *Debug* ]]; then
  export SKIP_BUNDLING=1
elif [[ ! "$EXPO_PUBLIC_API_URL" =~ ^https://[^/[:space:]][^[:space:]]*$ ]]; then
  echo "error: EXPO_PUBLIC_API_URL must be an https URL in a release build, got '$EXPO_PUBLIC_API_URL'" >&2
  exit 1
fi

cd "$PROJECT_DIR/.."
CLI_PATH="$("$NODE_BINARY" --print "require.resolve('@expo/cli', {paths: [require.resolve('expo/package.json')]})")"
export CLI_PATH
export BUNDLE_COMMAND=export:embed
export PROJECT_ROOT="$PWD"
export ENTRY_FILE="$PWD/index.js"

exec "$REACT_NATIVE_PATH/scripts/react-native-xcode.sh"
