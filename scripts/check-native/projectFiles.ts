import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { name as appName } from '../../app.json';
import packageJson from '../../package.json';

const MANIFEST = 'android/app/src/main/AndroidManifest.xml';
const KOTLIN_DIRECTORY = 'android/app/src/main/java/org/sheaf/app';
const INFO_PLIST = 'ios/Sheaf/Info.plist';
const XCODE_PROJECT = 'ios/Sheaf.xcodeproj/project.pbxproj';
/** A quoted PostScript name, such as 'Roboto-Medium'. */
const FONT_NAME_PATTERN = /'([A-Z]\w+-[A-Z]\w+)'/g;

/** Checks the values that JavaScript and the native projects each declare. */
export function checkProjectFiles(): void {
  assertFileContains(`${KOTLIN_DIRECTORY}/MainActivity.kt`, `String = "${appName}"`);
  assertFileContains('ios/Sheaf/AppDelegate.swift', `withModuleName: "${appName}"`);

  const [widgetName] = findValues('src/widget/androidWidget.ts', /WIDGET_NAME = '(\w+)'/g);
  assertFileContains(`${KOTLIN_DIRECTORY}/${widgetName}.kt`, `class ${widgetName} `);
  assertFileContains(MANIFEST, `android:name=".${widgetName}"`);

  const [scheme] = findValues('src/navigation/deepLinks.ts', /LINK_PREFIX = '(\w+):/g);
  assertFileContains(MANIFEST, `android:scheme="${scheme}"`);
  const iosSchemes = findValues(INFO_PLIST, /CFBundleURLSchemes<\/key>\s*<array>\s*<string>(\w+)/g);
  assert.deepEqual(iosSchemes, [scheme], `${INFO_PLIST} must declare the scheme ${scheme}.`);

  checkFonts();
  assert.equal(packageJson['op-sqlite'].sqlcipher, true, 'op-sqlite.sqlcipher must be true.');
}

function checkFonts(): void {
  const themeFonts = findValues('src/theme.ts', FONT_NAME_PATTERN);
  const widgetFonts = findValues('src/widget/HoursWidget.tsx', FONT_NAME_PATTERN);
  for (const font of [...themeFonts, ...widgetFonts]) {
    assert.ok(existsSync(`assets/fonts/${font}.ttf`), `assets/fonts must hold ${font}.ttf.`);
  }

  assertFileContains('android/app/build.gradle', 'assets.srcDirs += file("../../assets")');
  for (const font of themeFonts) {
    assertFileContains(XCODE_PROJECT, `${font}.ttf in Resources */,`);
  }
  for (const font of [...themeFonts, 'Ionicons']) {
    assertFileContains(INFO_PLIST, `<string>${font}.ttf</string>`);
  }
}

/** Reads source as text, because Node cannot import a module that imports React Native. */
function findValues(filePath: string, pattern: RegExp): string[] {
  const matches = [...readFileSync(filePath, 'utf8').matchAll(pattern)];
  assert.ok(matches.length > 0, `${filePath} must match ${pattern}.`);
  return matches.flatMap(match => match.slice(1));
}

function assertFileContains(filePath: string, expectedText: string): void {
  const content = readFileSync(filePath, 'utf8');
  assert.ok(content.includes(expectedText), `${filePath} must contain ${expectedText}`);
}
