#!/bin/sh
# The build phase that fits the built app to its configuration.
set -e

firebase="$SRCROOT/GoogleService-Info.plist"
if [ -f "$firebase" ]; then
  cp "$firebase" "$TARGET_BUILD_DIR/$UNLOCALIZED_RESOURCES_FOLDER_PATH/"
fi

# Plain HTTP on the local network is for Metro and `npm run dev` only.
if [ "$CONFIGURATION" != Debug ]; then
  /usr/libexec/PlistBuddy \
    -c 'Set :NSAppTransportSecurity:NSAllowsLocalNetworking false' \
    "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
