import { parseLink } from './deepLinks';

test.each([
  ['sheaf://log', { name: 'LogEntry', params: {} }],
  ['sheaf://report/2026-03', { name: 'Report', params: { month: '2026-03' } }],
  ['sheaf://report/2026-12', { name: 'Report', params: { month: '2026-12' } }],
  ['sheaf://sign-in?token=ABCD-EFGH', { name: 'SignInLink', params: { token: 'ABCD-EFGH' } }],
])('%s names its screen', (url, expected) => {
  expect(parseLink(url)).toEqual(expected);
});

test.each([
  'sheaf://report/2026-13',
  'sheaf://report',
  'sheaf://Report',
  'sheaf://Settings',
  'sheaf://%E0%A4',
  'sheaf://',
])('%s is ignored', url => {
  expect(parseLink(url)).toBeNull();
});

test('a link cannot pass other parameters to a screen', () => {
  expect(parseLink('sheaf://log?date=never&entryId=1').params).toEqual({});
});

test("a query cannot replace the path's month", () => {
  expect(parseLink('sheaf://report/2026-03?month=never').params).toEqual({ month: '2026-03' });
});
