// Checks as much of the phone builds as is possible without the Android SDK or Xcode.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkAutolinking, runCodegen } from './autolinking';
import { checkReleaseBundle } from './bundles';
import { checkProjectFiles } from './projectFiles';
import { PLATFORMS } from './reactNativeCli';

const BYTES_PER_MEGABYTE = 1_000_000;

checkProjectFiles();
console.log('App name, widget name, link scheme, fonts and SQLCipher flag agree.');

checkAutolinking();
console.log('Each native library is autolinked on its platforms.');

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'sheaf-native-'));
try {
  for (const platform of PLATFORMS) {
    runCodegen(platform, outputDirectory);
    const megabytes = checkReleaseBundle(platform, outputDirectory) / BYTES_PER_MEGABYTE;
    console.log(`${platform}: codegen ran; Hermes bytecode is ${megabytes.toFixed(2)} MB.`);
  }
} finally {
  rmSync(outputDirectory, { recursive: true });
}
