import { type Compilable, type CompiledQuery, type Expression, type RawBuilder, sql } from 'kysely';
import type { Database } from './database.ts';

/** One expression for each value that a prepared query takes. */
export type Placeholders<Values> = { [Name in keyof Values]-?: RawBuilder<Values[Name]> };

/** For a query fragment that serves both prepared and plain queries. */
export type ValueOrPlaceholder<Value> = Value | RawBuilder<Value>;

export type PreparedQuery<Values, Row> = (ctx: { db: Database }, values: Values) => Promise<Row[]>;

class Placeholder {
  readonly name: string;

  constructor(name: string) {
    this.name = name;
  }
}

function createPlaceholders<Values extends object>(values: Values): Placeholders<Values> {
  const entries = Object.keys(values).map((name) => [name, sql.val(new Placeholder(name))]);
  return Object.fromEntries(entries) as Placeholders<Values>;
}

/**
 * For a list or a range bound. PostgreSQL plans a statement again on every call while the actual value makes
 * it look cheaper than the cached plan does, and that planning takes longer than the statement itself.
 */
export function hideFromPlanner<Value>(
  placeholder: Expression<Value>,
  type: 'uuid[]' | 'text[]' | 'date[]' | 'timestamptz',
): RawBuilder<Value> {
  return sql`(select ${placeholder}::${sql.raw(type)})::${sql.raw(type)}`;
}

let statementCount = 0;

/**
 * For a query on a hot path: Kysely compiles it once, and PostgreSQL parses it once per connection. Every
 * call must pass the same keys. Name the columns, because `select *` fails once a migration adds one.
 */
export function prepareQuery<Values extends object, Row>(
  buildQuery: (db: Database, placeholders: Placeholders<Values>) => Compilable<Row>,
): PreparedQuery<Values, Row> {
  const name = `statement_${++statementCount}`;
  let compiledQuery: CompiledQuery | undefined;
  return ({ db }, values) => {
    compiledQuery ??= buildQuery(db, createPlaceholders(values)).compile();
    const parameters = compiledQuery.parameters.map((parameter) =>
      parameter instanceof Placeholder ? values[parameter.name as keyof Values] : parameter,
    );
    return db.executePrepared<Row>({ name, text: compiledQuery.sql, values: parameters });
  };
}
