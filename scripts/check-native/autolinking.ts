import assert from 'node:assert/strict';
import path from 'node:path';
import { type Platform, PLATFORMS, runReactNative } from './reactNativeCli';

interface ReactNativeConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

/** Every other library with native code must link on both platforms. */
const SINGLE_PLATFORM_LIBRARIES: Record<string, Platform[]> = {
  'react-native-android-widget': ['android'],
  'react-native-notifications': ['ios'],
  'react-native-notify-kit': ['android'],
};

export function checkAutolinking(): void {
  const { dependencies }: ReactNativeConfig = JSON.parse(runReactNative('config'));
  const partlyLinkedLibraries = Object.entries(dependencies).flatMap(([name, { platforms }]) => {
    const linkedPlatforms = PLATFORMS.filter(platform => platforms[platform]);
    return linkedPlatforms.length < PLATFORMS.length ? [[name, linkedPlatforms]] : [];
  });
  assert.deepEqual(Object.fromEntries(partlyLinkedLibraries), SINGLE_PLATFORM_LIBRARIES);
}

/** Throws if React Native cannot generate the native interface of a linked library. */
export function runCodegen(platform: Platform, outputDirectory: string): void {
  runReactNative('codegen', { platform, outputPath: path.join(outputDirectory, platform) });
}
