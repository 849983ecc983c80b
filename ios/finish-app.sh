#!/bin/sh
# The build phase that fits the built app to its configuration.
set -e

firebase="$SRCROOT/GoogleService-Info.plist"
if [ -f "$firebase" ]; then
  cp "$firebase" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
fi

if [ "$CONFIGURATION" != Debug ]; then
  # Sets NODE_BINARY from .xcode.env.
  . "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
  "$NODE_BINARY" "$SRCROOT/../scripts/checkStoreSettings.mjs" "$SRCROOT/../app.json"

  # Plain HTTP on the local network is for Metro and `npm run dev` only.
  /usr/libexec/PlistBuddy \
    -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking false' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
