import { runInTransaction, selectOneRow, type SqlConnection } from './connection';

/** The script at index N upgrades schema version N to N + 1. Never edit a released script. */
const MIGRATIONS = [
  `
  CREATE TABLE entries (
    sequence INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    amount_ml INTEGER NOT NULL CHECK (amount_ml BETWEEN 1 AND 5000),
    logged_at TEXT NOT NULL,
    local_date TEXT NOT NULL CHECK (local_date = substr(logged_at, 1, 10)),
    instant_ms INTEGER NOT NULL,
    source TEXT NOT NULL CHECK (source IN ('app', 'custom', 'notification')),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;
  CREATE INDEX entries_by_date ON entries (local_date, instant_ms);
  CREATE INDEX custom_entries_by_amount ON entries (amount_ml) WHERE source = 'custom';

  CREATE TABLE goals (
    effective_date TEXT PRIMARY KEY,
    goal_ml INTEGER NOT NULL CHECK (goal_ml BETWEEN 250 AND 10000)
  ) STRICT, WITHOUT ROWID;

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    goal_ml INTEGER NOT NULL DEFAULT 2000 CHECK (goal_ml BETWEEN 250 AND 10000),
    quick_amount_1 INTEGER NOT NULL DEFAULT 150 CHECK (quick_amount_1 BETWEEN 1 AND 5000),
    quick_amount_2 INTEGER NOT NULL DEFAULT 250 CHECK (quick_amount_2 BETWEEN 1 AND 5000),
    quick_amount_3 INTEGER NOT NULL DEFAULT 500 CHECK (quick_amount_3 BETWEEN 1 AND 5000),
    onboarding_done INTEGER NOT NULL DEFAULT 0 CHECK (onboarding_done IN (0, 1)),
    locale TEXT NOT NULL DEFAULT 'system' CHECK (locale IN ('system', 'en', 'ko')),
    reminders_enabled INTEGER NOT NULL DEFAULT 0 CHECK (reminders_enabled IN (0, 1)),
    window_start TEXT NOT NULL DEFAULT '09:00',
    window_end TEXT NOT NULL DEFAULT '21:00' CHECK (window_end > window_start),
    interval_minutes INTEGER NOT NULL DEFAULT 90 CHECK (interval_minutes BETWEEN 30 AND 240),
    reminder_problem TEXT,
    consent_shown INTEGER NOT NULL DEFAULT 0 CHECK (consent_shown IN (0, 1)),
    personalized_ads INTEGER NOT NULL DEFAULT 0 CHECK (personalized_ads IN (0, 1)),
    diagnostics INTEGER NOT NULL DEFAULT 0 CHECK (diagnostics IN (0, 1))
  ) STRICT;
  INSERT INTO settings (id) VALUES (1);

  CREATE TABLE handled_actions (action_key TEXT PRIMARY KEY) STRICT, WITHOUT ROWID;
  `,
];

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number) {
    super(`user_version=${schemaVersion} is newer than the supported ${MIGRATIONS.length}`);
    this.name = 'NewerSchemaError';
  }
}

/** Applies each pending migration in its own transaction. */
export async function migrateSchema(connection: SqlConnection): Promise<void> {
  const { user_version: schemaVersion } = await selectOneRow<{ user_version: number }>(
    connection,
    'PRAGMA user_version',
  );
  if (schemaVersion > MIGRATIONS.length) throw new NewerSchemaError(schemaVersion);

  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < schemaVersion) continue;
    await runInTransaction(connection, () =>
      connection.executeScript(`${script} PRAGMA user_version = ${index + 1};`),
    );
  }
}
