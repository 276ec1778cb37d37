import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { PROBLEM_STATUS, type ProblemCode } from '../../core/contract/problems';
import { type RouteName, ROUTES } from '../../core/contract/routes';
import { type Request, signUp } from '../testing/client';
import { holdExtractions } from '../testing/heldExtractor';
import { connect } from '../testing/phone';
import { documentForm, furnishRoom, VALID_REQUESTS } from '../testing/requests';
import { makeWav } from '../testing/rooms';
import { startTestServer, type TestServer } from '../testing/testServer';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
const RUNS = Number(process.env.FUZZ_RUNS ?? 40);

const awkward = fc.constantFrom<unknown>(
  ...[
    '',
    ' ',
    '\0',
    '__proto__',
    'constructor',
    '../..',
    '%',
    '%00',
    "'",
    'x'.repeat(300),
    '9'.repeat(30),
    '9999-99-99T00:00:00Z',
  ],
  ...[0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e300, null, true, [], {}, [[]], [null]],
);
const inAddress = fc.oneof({ arbitrary: awkward, weight: 3 }, fc.string({ unit: 'grapheme' }), fc.integer());
const inBody = fc.oneof(
  { arbitrary: inAddress, weight: 4 },
  fc.constantFrom('\ud800', undefined),
  fc.jsonValue({ maxDepth: 2 }),
);

const pathsIn = (value: unknown): string[][] =>
  typeof value === 'object' && value !== null
    ? [[], ...Object.entries(value).flatMap(([key, child]) => pathsIn(child).map((path) => [key, ...path]))]
    : [[]];

const replaceAt = (value: unknown, [key, ...rest]: string[], replacement: unknown): unknown => {
  if (key === undefined) {
    return replacement;
  }
  const copy = structuredClone(value) as Record<string, unknown>;
  return Object.assign(copy, { [key]: replaceAt(copy[key], rest, replacement) });
};

/** The value with one of its parts replaced, which gets past the checks that plain noise would stop at. */
const mutations = (value: unknown, replacement: fc.Arbitrary<unknown>, minDepth = 0): fc.Arbitrary<unknown> => {
  const paths = pathsIn(value).filter((path) => path.length >= minDepth);
  return paths.length === 0
    ? fc.constant(value)
    : fc.tuple(fc.constantFrom(...paths), replacement).map(([path, part]) => replaceAt(value, path, part));
};

const prefixed = (...prefixes: Buffer[]): fc.Arbitrary<Buffer> =>
  fc
    .tuple(fc.constantFrom(...prefixes), fc.nat(60), fc.uint8Array({ maxLength: 80 }))
    .map(([prefix, length, rest]) => Buffer.concat([prefix.subarray(0, length), rest]));

const bytes = prefixed(
  makeWav(10, 'x'),
  Buffer.from('\0\0\0\x08ftyp\0\0\0\0moov\0\0\0\0mvhd\0'),
  Buffer.from('{"a":[1,'),
  Buffer.from('--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n'),
);
const contentType = fc.constantFrom(
  'application/json',
  'text/plain; charset=x',
  'multipart/form-data',
  'multipart/form-data; boundary=b',
  'audio/wav',
  ';',
  '',
);

const requestsLike = (valid: Request): fc.Arbitrary<Request> => {
  const isJson = !(valid.body instanceof Uint8Array || valid.body instanceof FormData);
  const changes = fc.oneof(
    fc.record({ params: mutations(valid.params, inAddress, 1) }),
    fc.record({ query: mutations(valid.query, inAddress, 1) }),
    fc.record({ body: bytes, headers: fc.record({ 'content-type': contentType }) }),
    fc.record({
      key: fc.string(),
      headers: fc.record({ 'accept-encoding': fc.string(), 'content-encoding': fc.constantFrom('gzip', 'x') }),
    }),
    {
      weight: 4,
      arbitrary: fc.record({
        body: isJson
          ? mutations(valid.body, inBody)
          : fc.oneof(
              bytes,
              fc.tuple(bytes, fc.string()).map((file) => documentForm(...file)),
            ),
      }),
    },
  );
  return changes.map((change) => ({ ...valid, ...change }) as Request);
};

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer(holdExtractions());
});
afterAll(() => server.close());

it.each(Object.keys(ROUTES) as RouteName[])(
  '%s answers mangled requests with a code, and never with a fault of its own',
  async (name) => {
    const room = await furnishRoom(server);
    const caller = name.includes('/recordings/') ? room.member : room.owner;
    await fc.assert(
      fc.asyncProperty(requestsLike(VALID_REQUESTS[name](room)), async (request) => {
        // Wrong passwords and codes are forgotten, so that the throttle does not answer for the route.
        server.clock.advance(name.startsWith('POST /auth') || name.endsWith('/join') ? 10 * 60 * 1000 : 0);
        const outcome = await caller.outcome(name, name.startsWith('GET') ? { ...request, body: undefined } : request);
        if (outcome !== 'ok') {
          const [status, code] = outcome.split(' ');
          expect(Number(status)).toBeLessThan(500);
          expect(Number(status)).toBe(PROBLEM_STATUS[code as ProblemCode]);
        }
      }),
      { seed: SEED, numRuns: RUNS },
    );
    expect(server.logLines).toEqual([]);
  },
);

it('closes or answers a socket that sends mangled messages, and serves the next', async () => {
  const { id: projectId, owner } = await furnishRoom(server);
  const valid = [
    { type: 'start', projectId, sceneId: 'scene-0', lineId: 'line-0' },
    { type: 'cue', projectId, step: 1, lineId: 'line-1' },
    { type: 'enter', projectId },
    { type: 'hello', token: owner.token, deviceId: 'phone' },
  ];
  const frame = fc.oneof(
    bytes,
    fc.constant('x'.repeat(5000)),
    ...valid.map((message) => mutations(message, inBody).map((json) => JSON.stringify(json) ?? '')),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(frame, { maxLength: 3 }), async (frames) => {
      const phone = await connect(owner);
      frames.forEach((data) => phone.socket.send(data));
      phone.send({ type: 'ping' });
      await Promise.any([phone.next('pong'), phone.closed]);
      phone.socket.terminate();
    }),
    { seed: SEED, numRuns: 2 * RUNS },
  );
  await connect(await signUp(server));
  expect(server.logLines).toEqual([]);
});
