import { randomUUID } from 'node:crypto';
import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';
import { inBatches } from './batches';
import type { Engine, Notice } from './engine';

const CHANNEL = 'rehearsal_notices';
/** A payload must stay under 8,000 bytes. */
const NOTICES_PER_PAYLOAD = 40;
const RECONNECT_MS = 1000;
const KEEP_ALIVE_MS = 10_000;
const CONNECT_TIMEOUT_MS = 10_000;
/** An instance that freezes must not hold a room's lock for good. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

interface Payload {
  sender: string;
  notices: Notice[];
}

const types = new pg.TypeOverrides();
// Times, counts and sums all fit a double.
types.setTypeParser(pg.types.builtins.INT8, Number);

/** A lost connection shows in the query that next uses it. Without a listener it would end the process. */
const ignoreError = (): void => {};

/** Listens until the function that it resolves with is called, and connects again after a loss. */
const keepListening = async (
  config: pg.ClientConfig,
  onPayload: (payload: Payload) => void,
  onBack: () => void,
): Promise<() => Promise<void>> => {
  let client: pg.Client;
  let retry: NodeJS.Timeout | undefined;
  let isStopped = false;

  const connect = async (): Promise<void> => {
    client = new pg.Client(config);
    client.on('error', ignoreError);
    client.on('notification', ({ payload }) => payload && onPayload(JSON.parse(payload) as Payload));
    client.once('end', () => {
      if (!isStopped) {
        retry = setTimeout(() => connect().then(onBack, () => client.end()), RECONNECT_MS).unref();
      }
    });
    await client.connect();
    await client.query(`listen ${CHANNEL}`);
  };

  await connect();
  return async () => {
    isStopped = true;
    clearTimeout(retry);
    await client.end();
  };
};

export const openPostgres = (connectionString: string): Engine => {
  const sender = randomUUID();
  const config: pg.ClientConfig = {
    connectionString,
    types,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_MS,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
  };
  const pool = new pg.Pool(config).on('error', ignoreError).on('connect', (client) => client.on('error', ignoreError));
  const db: Engine['db'] = new Kysely({ dialect: new PostgresDialect({ pool }) });
  let stopListening: (() => Promise<void>) | undefined;

  return {
    db,
    isShared: true,
    tellOthers: async (transaction, notices) => {
      for (const batch of inBatches(notices, NOTICES_PER_PAYLOAD)) {
        const payload: Payload = { sender, notices: batch };
        await sql`select pg_notify(${CHANNEL}, ${JSON.stringify(payload)})`.execute(transaction);
      }
    },
    hearOthers: async (hear) => {
      const onPayload = (payload: Payload): void => {
        if (payload.sender !== sender) {
          payload.notices.forEach(hear);
        }
      };
      stopListening = await keepListening(config, onPayload, () => hear({ type: 'gap' }));
    },
    close: async () => {
      await stopListening?.();
      await db.destroy();
    },
  };
};
