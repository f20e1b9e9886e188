import pg from 'pg';

export function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
}

/** Connects to the `postgres` database of the same server, and passes on the database's name. */
async function withAdminClient(
  databaseUrl: string,
  run: (client: pg.Client, databaseName: string) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, 'postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect();
  try {
    await run(client, decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  return withAdminClient(databaseUrl, async (client, name) => {
    const { rowCount } = await client.query('SELECT FROM pg_database WHERE datname = $1', [name]);
    if (rowCount !== 0) return;
    await client.query(
      `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE template0`,
    );
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return withAdminClient(databaseUrl, (client, name) =>
    client.query(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(name)} WITH (FORCE)`),
  );
}
