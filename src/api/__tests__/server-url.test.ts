import { normalizeServerUrl } from '@/api/server-url';

it.each([
  [' Base.Example.org ', 'https://base.example.org'],
  ['https://10.0.0.2:8443/', 'https://10.0.0.2:8443'],
  ['https://example.org/Sectormark/api/v1', 'https://example.org/Sectormark'],
  ['[fd00::1]:8443', 'https://[fd00::1]:8443'],
])('reads %j as %s', (text, expected) => {
  expect(normalizeServerUrl(text, false)).toBe(expected);
});

it.each([
  '',
  'two words',
  'ftp://example.org',
  'https://user:secret@example.org',
  'example.org:99999',
  'example.org?a=1',
])('refuses %j', (text) => {
  expect(() => normalizeServerUrl(text, true)).toThrow('invalid_server_url');
});

it('refuses http in a release build', () => {
  expect(() => normalizeServerUrl('HTTP://10.0.0.2', false)).toThrow('insecure_server_url');
});

it('accepts http in a development build', () => {
  expect(normalizeServerUrl('http://10.0.0.2:8000', true)).toBe('http://10.0.0.2:8000');
});
