# Builds both apps, signed if the repository has the secrets named below. See docs/phone-builds.md.
name: Phone apps

on:
  push:
    tags: ['v*']
  workflow_dispatch:

permissions:
  contents: read

env:
  API_URL: ${{ vars.API_URL }}
  SENTRY_DSN: ${{ vars.SENTRY_DSN }}
  SENTRY_ORG: ${{ vars.SENTRY_ORG }}
  SENTRY_PROJECT: ${{ vars.SENTRY_PROJECT }}
  BUILD_NUMBER: ${{ github.run_number }}

jobs:
  android:
    runs-on: ubuntu-24.04
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 24
          cache: npm
      - uses: actions/setup-java@v5
        with:
          distribution: temurin
          java-version: 17
          cache: gradle
      - run: npm ci
      - run: printf 'API_URL=%s\nSENTRY_DSN=%s\n' "$API_URL" "$SENTRY_DSN" > mobile/.env
      - name: Build
        working-directory: mobile/android
        env:
          ANDROID_KEYSTORE_BASE64: ${{ secrets.ANDROID_KEYSTORE_BASE64 }}
          ANDROID_KEYSTORE_PASSWORD: ${{ secrets.ANDROID_KEYSTORE_PASSWORD }}
          ANDROID_KEY_ALIAS: ${{ secrets.ANDROID_KEY_ALIAS }}
          ANDROID_KEY_PASSWORD: ${{ secrets.ANDROID_KEY_PASSWORD }}
          SENTRY_AUTH_TOKEN: ${{ secrets.SENTRY_AUTH_TOKEN }}
        run: |
          if [ -n "$ANDROID_KEYSTORE_BASE64" ]; then
            export ANDROID_KEYSTORE_FILE="$RUNNER_TEMP/upload.keystore"
            base64 --decode <<< "$ANDROID_KEYSTORE_BASE64" > "$ANDROID_KEYSTORE_FILE"
          fi
          ./gradlew :app:bundleRelease :app:assembleRelease
      - uses: actions/upload-artifact@v4
        with:
          name: sulear-android
          if-no-files-found: error
          path: |
            mobile/android/app/build/outputs/bundle/release/*.aab
            mobile/android/app/build/outputs/apk/release/*.apk

  ios:
    runs-on: macos-latest
    timeout-minutes: 90
    steps:
      - uses: actions/checkout@v5
      - uses: actions/setup-node@v5
        with:
          node-version: 24
          cache: npm
      - uses: ruby/setup-ruby@v1
        with:
          ruby-version: '3.3'
          working-directory: mobile
          bundler-cache: true
      - run: npm ci
      - run: printf 'API_URL=%s\nSENTRY_DSN=%s\n' "$API_URL" "$SENTRY_DSN" > mobile/.env
      - run: bundle exec pod install
        working-directory: mobile/ios
      - name: Build
        working-directory: mobile/ios
        env:
          APPLE_TEAM_ID: ${{ vars.APPLE_TEAM_ID }}
          APP_STORE_KEY: ${{ secrets.APP_STORE_KEY }}
          APP_STORE_KEY_ID: ${{ secrets.APP_STORE_KEY_ID }}
          APP_STORE_ISSUER_ID: ${{ secrets.APP_STORE_ISSUER_ID }}
          SENTRY_AUTH_TOKEN: ${{ secrets.SENTRY_AUTH_TOKEN }}
        run: |
          out="$RUNNER_TEMP/ios"
          xcodebuild archive -workspace Sulear.xcworkspace -scheme Sulear \
            -destination generic/platform=iOS -archivePath "$out/Sulear.xcarchive" \
            CODE_SIGNING_ALLOWED=NO CURRENT_PROJECT_VERSION="$BUILD_NUMBER"
          if [ -n "$APP_STORE_KEY" ]; then
            echo "$APP_STORE_KEY" > "$RUNNER_TEMP/key.p8"
            plutil -replace teamID -string "$APPLE_TEAM_ID" ExportOptions.plist
            xcodebuild -exportArchive -archivePath "$out/Sulear.xcarchive" -exportPath "$out" \
              -exportOptionsPlist ExportOptions.plist -allowProvisioningUpdates \
              -authenticationKeyPath "$RUNNER_TEMP/key.p8" -authenticationKeyID "$APP_STORE_KEY_ID" \
              -authenticationKeyIssuerID "$APP_STORE_ISSUER_ID"
          fi
      - uses: actions/upload-artifact@v4
        with:
          name: sulear-ios
          if-no-files-found: error
          path: ${{ runner.temp }}/ios
