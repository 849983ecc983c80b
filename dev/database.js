import pg from 'pg';
import { databaseConnection } from '../server/cli/settings.js';

/** DATABASE_URL, or else the local PostgreSQL as the current user. */
export const localConnection = () =>
  databaseConnection(process.env.DATABASE_URL || 'postgres:///tidyround_dev');

/** Runs a statement that concerns whole databases. */
export const onCluster = async (sql, values) => {
  const client = new pg.Client({
    ...localConnection(),
    database: 'postgres',
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  return client.query(sql, values).finally(() => client.end());
};

export const createDatabaseIfMissing = async name => {
  const found = await onCluster('select from pg_database where datname = $1', [
    name,
  ]);
  if (found.rowCount === 0)
    await onCluster(`create database ${pg.escapeIdentifier(name)}`);
};
