import { execFileSync } from 'node:child_process';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

/** Metro refuses a release bundle without an https address. */
const API_URL = 'https://sheaf.example.org';

/** Returns the command's standard output, and throws if its exit code is not 0. */
export function runReactNative(command: string, options: Record<string, string> = {}): string {
  const optionArguments = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  return execFileSync(
    process.execPath,
    ['node_modules/react-native/cli.js', command, ...optionArguments],
    { encoding: 'utf8', env: { ...process.env, API_URL } },
  );
}
