#!/bin/sh
# An Xcode build phase. It edits the Info.plist of the built app, not the source file.
set -eu

plist_path="$TARGET_BUILD_DIR/$INFOPLIST_PATH"
version=$(plutil -extract version raw -o - "$SRCROOT/../package.json")
# The same formula as versionCode in android/app/build.gradle.
build_number=$(echo "$version" | awk -F. '{ printf "%d", $1 * 1000000 + $2 * 1000 + $3 }')

plutil -replace CFBundleShortVersionString -string "$version" "$plist_path"
plutil -replace CFBundleVersion -string "$build_number" "$plist_path"

if [ "$CONFIGURATION" != Debug ]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool NO "$plist_path"
fi
