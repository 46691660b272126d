import type { ColumnType } from 'kysely';

/** Every table. A feature adds its own by augmenting this interface in its `tables.ts`. */
export interface Tables {}

/** A jsonb column, written with `JSON.stringify`, since pg would take a bare array for a PostgreSQL one. */
export type Json<Value> = ColumnType<Value, string | Extract<Value, null>, string | Extract<Value, null>>;
