#!/bin/bash
# Xcode build phase: lets debug builds reach Metro and the dev server over HTTP.
# The source Info.plist has no App Transport Security exception, so release builds have none.
set -e

if [[ "$CONFIGURATION" == *Debug* ]]; then
  info_plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$info_plist_path"
  plutil -replace NSLocalNetworkUsageDescription -string 'Connects to Metro and the dev server.' "$info_plist_path"
fi
