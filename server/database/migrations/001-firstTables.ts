import { type Kysely, sql } from 'kysely';

// Plain SQL that SQLite and PostgreSQL read alike.
const STATEMENTS = `
create table "users" (
  "id" text primary key, "usernameKey" text not null unique, "username" text not null, "displayName" text not null,
  "passwordHash" text not null, "uiLanguage" text not null,
  "premiumSince" bigint, "premiumUntil" bigint, "trialEndsAt" bigint, "announceAt" bigint,
  "freeCharsUsed" integer not null, "periodStart" bigint, "periodCharsUsed" integer not null,
  "createdAt" bigint not null
);
create index "usersByAnnouncement" on "users" ("announceAt");

create table "sessions" (
  "tokenHash" text primary key, "userId" text not null references "users" on delete cascade,
  "createdAt" bigint not null
);
create index "sessionsByUser" on "sessions" ("userId");

create table "throttles" ("key" text primary key, "failures" integer not null, "endsAt" bigint not null);

create table "replies" (
  "userId" text not null references "users" on delete cascade, "key" text not null, "reply" text not null,
  "createdAt" bigint not null, primary key ("userId", "key")
);
create index "repliesByAge" on "replies" ("createdAt");

create table "projects" (
  "id" text primary key, "ownerId" text not null references "users", "details" text not null,
  "epoch" bigint not null, "revision" integer not null, "cursor" bigint not null, "membersCursor" bigint not null,
  "lineCount" integer not null, "scriptSize" integer not null, "roomCode" text unique,
  "createdAt" bigint not null, "updatedAt" bigint not null
);
create index "projectsByOwner" on "projects" ("ownerId");

create table "deletedProjects" ("id" text primary key, "deletedAt" bigint not null);

create table "memberships" (
  "projectId" text not null, "userId" text not null references "users" on delete cascade,
  "characterIds" text not null, "joinedAt" bigint not null, "endReason" text, "barredAt" bigint,
  primary key ("projectId", "userId")
);
create index "membershipsByUser" on "memberships" ("userId");

create table "sources" (
  "projectId" text primary key references "projects" on delete cascade, "charCount" integer not null,
  "source" text not null
);

create table "scriptItems" (
  "projectId" text not null references "projects" on delete cascade, "kind" text not null, "id" text not null,
  "revision" integer not null, "item" text, primary key ("projectId", "kind", "id")
);
create index "scriptItemsByRevision" on "scriptItems" ("projectId", "revision");

create table "revisions" (
  "projectId" text not null references "projects" on delete cascade, "id" text not null,
  "revision" integer not null, "summary" text not null, primary key ("projectId", "id")
);

create table "personalItems" (
  "projectId" text not null references "projects" on delete cascade, "userId" text not null, "kind" text not null,
  "id" text not null, "item" text not null, "cursor" bigint not null, primary key ("projectId", "userId", "kind", "id")
);

create table "takeIds" ("id" text primary key, "userId" text not null references "users" on delete cascade);
create index "takeIdsByUser" on "takeIds" ("userId");

create table "recordings" (
  "id" text primary key, "projectId" text not null references "projects" on delete cascade, "userId" text not null,
  "lineId" text not null, "details" text not null, "audioKey" text, "byteCount" integer not null,
  "cursor" bigint not null
);
create index "recordingsByCursor" on "recordings" ("projectId", "cursor", "byteCount");

create table "looseAudio" ("key" text primary key, "removeAt" bigint not null);

create table "jobs" (
  "id" text primary key, "projectId" text not null references "projects" on delete cascade, "userId" text not null,
  "state" text not null, "percent" integer not null, "charCount" integer not null, "periodStart" bigint,
  "error" text, "instanceId" text, "attempts" integer not null, "createdAt" bigint not null,
  "cast" text not null, "result" text
);
create index "jobsByState" on "jobs" ("state", "createdAt");
create index "jobsByProject" on "jobs" ("projectId");

create table "jobSources" ("jobId" text primary key references "jobs" on delete cascade, "source" text not null);

create table "instances" ("id" text primary key, "seenAt" bigint not null);

create table "liveScenes" (
  "projectId" text primary key references "projects" on delete cascade, "state" text not null, "emptySince" bigint
)`;

export const createFirstTables = async (db: Kysely<unknown>): Promise<void> => {
  for (const statement of STATEMENTS.split(';')) {
    await sql.raw(statement).execute(db);
  }
};
