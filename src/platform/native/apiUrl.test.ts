import { resolveApiUrl } from './apiUrl';

describe('in a debug build', () => {
  test('defaults to the dev server', () => {
    expect(resolveApiUrl(undefined, true)).toBe('http://localhost:8000');
  });

  test('accepts an http address', () => {
    expect(resolveApiUrl('http://laptop.local:8000', true)).toBe('http://laptop.local:8000');
  });
});

describe('in a release build', () => {
  test('accepts an https address', () => {
    expect(resolveApiUrl('https://sheaf.example.org', false)).toBe('https://sheaf.example.org');
  });

  test.each([undefined, '', 'http://sheaf.example.org', 'sheaf.example.org'])('refuses %p', url => {
    expect(() => resolveApiUrl(url, false)).toThrow('API_URL must start with https://');
  });
});
