import type { Compilable, CompiledQuery } from 'kysely';
import type { Db } from './schema';

class Slot {
  constructor(readonly name: string | symbol) {}
}

const SLOTS = new Proxy({}, { get: (_, name) => new Slot(name) });

/**
 * A query that is built and compiled once, since doing so costs more than SQLite takes to run it.
 * `build` gets placeholders: it may pass them on as values, but not look at them.
 */
export function prepared<Values extends object, Row>(
  build: (db: Db, values: Values) => Compilable<Row>,
): (db: Db, values: Values) => Promise<Row[]> {
  const byDialect = new WeakMap<object, CompiledQuery<Row>>();
  return async (db, values) => {
    const executor = db.getExecutor();
    let query = byDialect.get(executor.adapter);
    if (!query) byDialect.set(executor.adapter, (query = build(db, SLOTS as Values).compile()));
    const parameters = query.parameters.map((parameter) =>
      parameter instanceof Slot ? values[parameter.name as keyof Values] : parameter,
    );
    return (await executor.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

/** The named values, for the `values` or `set` of a prepared query. */
export function columns<Values, Name extends keyof Values>(
  values: Values,
  ...names: Name[]
): Pick<Values, Name> {
  return Object.fromEntries(names.map((name) => [name, values[name]])) as Pick<Values, Name>;
}
