import { printable } from './printable';
import { MalformedError, SshReader } from './sshReader';
import { SshWriter } from './sshWriter';

const bytes = (hex: string) => Buffer.from(hex, 'hex');
const hex = (data: Uint8Array) => Buffer.from(data).toString('hex');

// The examples of RFC 4251 section 5.
describe.each([
  ['', '00000000'],
  ['09a378f9b2e332a7', '0000000809a378f9b2e332a7'],
  ['80', '000000020080'],
])('the mpint 0x%s', (number, wire) => {
  it('is written in its shortest form', () => {
    expect(hex(new SshWriter().mpint(bytes(`0000${number}`)).finish())).toBe(wire);
  });

  it('is read', () => {
    expect(hex(new SshReader(bytes(wire)).mpint())).toBe(number);
  });
});

it('refuses a negative mpint', () => {
  expect(() => new SshReader(bytes('00000002edcc')).mpint()).toThrow(MalformedError);
});

it('refuses a string that claims more bytes than there are', () => {
  expect(() => new SshReader(bytes('ffffffff00')).string()).toThrow(MalformedError);
});

it('keeps the lines and letters of a server’s text, and drops its terminal codes', () => {
  expect(printable('\u001b[1;31mZürich 東京 🔒\u001b[0m\r\n\tnext\u0007')).toBe('Zürich 東京 🔒\n\tnext');
});
