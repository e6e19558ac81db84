import * as v from 'valibot';

export const IdSchema = v.pipe(v.string(), v.regex(/^\d{1,19}$/));
export const HandleSchema = v.pipe(v.string(), v.regex(/^\w+$/));

/** Outputs null for a value that is absent or does not match `schema`. */
export function nullIfInvalid<Schema extends v.GenericSchema>(schema: Schema) {
  return v.fallback(v.nullable(schema), null);
}

/** Outputs the items that match `itemSchema`, and an empty array for a value that is not an array. */
export function validItemsOf<Schema extends v.GenericSchema>(itemSchema: Schema) {
  return v.fallback(
    v.pipe(
      v.array(nullIfInvalid(itemSchema)),
      v.transform(items => items.filter(item => item !== null)),
    ),
    [],
  );
}
