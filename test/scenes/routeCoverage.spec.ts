import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from '@playwright/test';

function listMatches(filePath: string, pattern: RegExp): string[] {
  return readFileSync(path.join(__dirname, filePath), 'utf8').match(pattern) ?? [];
}

test('every route has a scene', () => {
  const routeNames = listMatches('../../src/navigation/RootStack.tsx', /(?<=\sname=")\w+/g);
  const sceneRouteNames = readdirSync(__dirname)
    .filter(fileName => fileName.endsWith('.scenes.ts'))
    .flatMap(fileName => listMatches(fileName, /(?<=inspectScene\(\s*phone,\s*')\w+(?=\/)/g));

  expect(routeNames).toContain('Home');
  expect(new Set(sceneRouteNames)).toEqual(new Set(routeNames));
});
