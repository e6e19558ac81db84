import type { SqlValue } from '../../src/services/database';

const TYPED_STATEMENT = /^\s*(INSERT|UPDATE|DELETE)\s/i;

/** Android binds typed values to INSERT, UPDATE and DELETE, and text to every other statement. */
export function bindLikeAndroid(sql: string, parameters: SqlValue[]): SqlValue[] {
  return TYPED_STATEMENT.test(sql) ? parameters : parameters.map(value => String(value ?? ''));
}
