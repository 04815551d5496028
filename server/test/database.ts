import { sql } from 'kysely';
import type { TestServer } from '../testing';

/** The rows that hold any of the given words, from every table that the schema lists. */
export function rowsMentioning(server: TestServer, words: string[]) {
  return server.services.store.snapshot(async (db) => {
    const found = [];
    for (const { name } of await db.introspection.getTables()) {
      const { rows } = await sql`select * from ${sql.table(name)}`.execute(db);
      const holdsOne = (row: unknown) => words.some((word) => JSON.stringify(row).includes(word));
      found.push(...rows.filter(holdsOne).map((row) => ({ table: name, row })));
    }
    return found;
  });
}
