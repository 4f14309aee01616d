import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { type Platform, runReactNative } from './reactNativeCli';

const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'node_modules/react-native-web'];
/** These throw on import on the platform that does not link them. */
const UNLINKED_DIRECTORIES: Record<Platform, string> = {
  android: 'node_modules/react-native-notifications',
  ios: 'node_modules/react-native-notify-kit',
};
const HERMESC_BY_HOST: Record<string, string> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

/** Builds and compiles the release bundle as Gradle and Xcode do. Returns its size in bytes. */
export function checkReleaseBundle(platform: Platform, outputDirectory: string): number {
  const bundlePath = path.join(outputDirectory, `${platform}.bundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'assets-dest': path.join(outputDirectory, `${platform}-assets`),
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
  });

  const { sources }: { sources: string[] } = JSON.parse(readFileSync(sourceMapPath, 'utf8'));
  assert.ok(sources.includes(path.resolve('index.js')), 'The source map must list absolute paths.');
  for (const directory of [...DEVELOPMENT_DIRECTORIES, UNLINKED_DIRECTORIES[platform]]) {
    const modulePath = sources.find(source =>
      source.startsWith(path.resolve(directory) + path.sep),
    );
    assert.ok(!modulePath, `The ${platform} release bundle must not contain ${modulePath}.`);
  }

  return statSync(compileBytecode(bundlePath)).size;
}

function compileBytecode(bundlePath: string): string {
  const bytecodePath = `${bundlePath}.hbc`;
  const compilerPath = `node_modules/hermes-compiler/hermesc/${HERMESC_BY_HOST[process.platform]}`;
  const flags = ['-w', '-O', '-output-source-map', '-emit-binary'];
  execFileSync(compilerPath, [...flags, '-out', bytecodePath, bundlePath]);
  return bytecodePath;
}
