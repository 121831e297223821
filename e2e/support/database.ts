import {randomBytes} from 'node:crypto';
import {Client} from 'pg';

const SERVER_URL =
  process.env.DATABASE_URL || 'postgres://postgres@127.0.0.1:5432/postgres';

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(SERVER_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

export function generateDatabaseName(): string {
  return `tonaseki_e2e_${randomBytes(6).toString('hex')}`;
}

export async function executeSql(
  databaseUrl: string,
  sql: string,
  values: unknown[] = [],
) {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(sql, values)).rows;
  } finally {
    await client.end();
  }
}

/** Returns the name of a new copy of `templateName`. */
export async function copyDatabase(templateName: string): Promise<string> {
  const name = generateDatabaseName();
  await executeSql(
    getDatabaseUrl('postgres'),
    `CREATE DATABASE ${name} TEMPLATE ${templateName}`,
  );
  return name;
}

export async function dropDatabase(name: string): Promise<void> {
  await executeSql(
    getDatabaseUrl('postgres'),
    `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`,
  );
}
