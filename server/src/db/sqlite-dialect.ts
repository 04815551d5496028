import type { Database, Statement } from 'better-sqlite3';
import {
  SqliteDialect,
  SqliteQueryCompiler,
  type QueryCompiler,
  type SelectModifierNode,
} from 'kysely';
import { LRUCache } from 'lru-cache';

/** SQLite has one writer at a time, so a row lock is already held and needs no clause. */
class CompilerWithoutRowLocks extends SqliteQueryCompiler {
  protected override visitSelectModifier(node: SelectModifierNode): void {
    if (!node.modifier?.startsWith('For')) super.visitSelectModifier(node);
  }
}

/** Runs the same queries as PostgreSQL does, and parses each only once. */
export class EmbeddedDialect extends SqliteDialect {
  constructor(database: Database) {
    const statements = new LRUCache<string, Statement>({
      max: 500,
      memoMethod: (sql) => database.prepare(sql),
    });
    super({ database: { prepare: (sql) => statements.memo(sql), close: () => database.close() } });
  }

  override createQueryCompiler(): QueryCompiler {
    return new CompilerWithoutRowLocks();
  }
}
