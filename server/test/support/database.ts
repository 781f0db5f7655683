import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import { Client, escapeIdentifier } from 'pg';

/** Linux packages let a local user in without a password only by this socket. Homebrew's does so on localhost. */
const SOCKET = '/var/run/postgresql';
const user = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
const LOCAL_SERVER = `postgres://${user}@localhost/postgres${existsSync(SOCKET) ? `?host=${SOCKET}` : ''}`;
const SERVER = process.env.DATABASE_URL || LOCAL_SERVER;

export async function queryAt(connectionString: string, text: string, values?: unknown[]) {
  const client = new Client({ connectionString, connectionTimeoutMillis: 10_000 });
  await client.connect();
  return (await client.query(text, values).finally(() => client.end())).rows;
}

/** Makes an empty database on the server at DATABASE_URL, or on the local one. */
export async function createTestDatabase() {
  const name = `tintkeep_test_${randomBytes(8).toString('hex')}`;
  await queryAt(SERVER, `create database ${name} encoding 'UTF8' template template0`).catch((error) => {
    throw new Error(
      `The tests need PostgreSQL (${error.message || error.code}). Start it and run ` +
        '"sudo -u postgres createuser --createdb $USER" once, or set DATABASE_URL to a role that can create databases.'
    );
  });
  const url = Object.assign(new URL(SERVER), { pathname: name }).href;
  const query = (text: string, values?: unknown[]) => queryAt(url, text, values);

  /** Drops every connection and refuses new ones, as a stopped server would. Gives the way back. */
  async function cutOff() {
    await queryAt(SERVER, `alter database ${name} allow_connections false`);
    const own = 'from pg_stat_activity where datname = $1 and usename = current_user';
    await queryAt(SERVER, `select pg_terminate_backend(pid, 5000) ${own}`, [name]);
    return () => queryAt(SERVER, `alter database ${name} allow_connections true`);
  }

  return {
    url,
    query,
    /** Every row of every table, by table name. */
    async dump() {
      const rows: Record<string, unknown[]> = {};
      for (const { tablename } of await query(`select tablename from pg_tables where schemaname = 'public'`)) {
        rows[tablename] = await query(`select * from ${escapeIdentifier(tablename)} order by 1, 2`);
      }
      return rows;
    },
    cutOff,
    // `with (force)` is refused while autovacuum is in the database, unless the role is a superuser.
    drop: () => cutOff().then(() => queryAt(SERVER, `drop database ${name}`)),
  };
}
