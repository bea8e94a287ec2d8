import fc from 'fast-check';
import {
  buildDirectoryUrl,
  findTransferAddressError,
} from '../../src/domain/transferAddress';

describe('findTransferAddressError', () => {
  test.each([
    '192.168.1.20:8080/pat',
    ' HTTP://10.0.0.5 ',
    '172.31.255.254',
    '169.254.10.20',
    '127.0.0.1:5173/receiver',
    'localhost:5173/receiver',
    'office-pc:8080',
    'Office-PC.local/PAT files',
    '[fd00::20]:8080',
    '[::ffff:192.168.1.20]',
    'https://files.example.com/dav/office@example.com',
  ])('accepts %s', address => {
    expect(findTransferAddressError(address)).toBeNull();
  });

  test.each([
    '203.0.113.5',
    '172.32.0.1',
    '100.64.0.1',
    'http://files.example.com',
    '192.168.1.20.example.com',
    'pc.local.example.com',
    '[2001:db8::1]',
    '[::ffff:203.0.113.5]',
  ])('requires HTTPS for %s', address => {
    expect(findTransferAddressError(address)).toContain('https://');
  });

  test.each([
    '3405803781',
    '0xcb007105',
    '010.0.0.1',
    '10.1',
    '192.168.1.256',
    '192.168.1.20:0',
    '192.168.1.20:65536',
    '[1]',
    'ftp://192.168.1.20',
    '\\\\office-pc\\pat',
    'office pc',
    '192.168.1.20/pat?key=1',
    '192.168.1.20/pat#top',
    'http://',
  ])('refuses the syntax of %s', address => {
    expect(findTransferAddressError(address)).toContain('such as');
  });

  test.each([
    'office:secret@192.168.1.20',
    'https://office:secret@files.example.com',
    'http://192.168.1.20@example.com',
  ])('refuses the credentials in %s', address => {
    expect(findTransferAddressError(address)).toContain('out of the address');
  });

  test('asks for a blank address', () => {
    expect(findTransferAddressError(' ')).toBe(
      'Enter the address of the computer',
    );
  });

  test('accepts only hosts that a standard URL parser reads unchanged', () => {
    const hostArbitrary = fc
      .array(fc.constantFrom('10', '010', '0x', '7', '.', 'a', '-', 'local'), {
        minLength: 1,
        maxLength: 8,
      })
      .map(parts => parts.join(''))
      .filter(host => findTransferAddressError(host) === null);
    fc.assert(
      fc.property(
        hostArbitrary,
        host => new URL(buildDirectoryUrl(host)).hostname === host,
      ),
      { seed: 1, numRuns: 500 },
    );
  });
});

test.each([
  ['192.168.1.20:8080/pat', 'http://192.168.1.20:8080/pat/'],
  ['HTTPS://Files.Example.com', 'https://files.example.com/'],
  ['[fd00::20]/PAT files/', 'http://[fd00::20]/PAT%20files/'],
  ['office-pc/PAT%20files/100%', 'http://office-pc/PAT%20files/100%25/'],
])('buildDirectoryUrl converts %s to %s', (address, expectedUrl) => {
  expect(buildDirectoryUrl(address)).toBe(expectedUrl);
});
