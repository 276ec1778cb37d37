import { expect, it } from 'vitest';
import { serverAddressSchema } from './serverAddress';

it.each([
  [' Drama.Example.org ', 'https://drama.example.org'],
  ['https://drama.example.org/join/ABC234', 'https://drama.example.org'],
  ['192.168.1.20:8080', 'http://192.168.1.20:8080'],
  ['http://stage-laptop.local:8080/', 'http://stage-laptop.local:8080'],
  ['https://10.0.0.5', 'https://10.0.0.5'],
  ['', ''],
])('reads "%s" as "%s"', (typed, origin) => {
  expect(serverAddressSchema.parse(typed)).toBe(origin);
});

it.each(['http://drama.example.org', 'http://10.0.0.5.example.org', 'ftp://localhost', 'not an address', 'https://'])(
  'refuses "%s"',
  (typed) => {
    expect(serverAddressSchema.safeParse(typed).success).toBe(false);
  },
);
