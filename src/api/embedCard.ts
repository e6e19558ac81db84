import * as v from 'valibot';

import { nullIfInvalid } from './schemas';
import type { PollChoice } from '../domain/postRecord';

const POLL_CHOICE_NUMBERS = [1, 2, 3, 4];

/** Outputs the card's string values by name. */
export const CardValuesSchema = v.fallback(
  v.pipe(
    v.object({
      binding_values: v.record(v.string(), nullIfInvalid(v.object({ string_value: v.string() }))),
    }),
    v.transform(({ binding_values }) =>
      Object.fromEntries(
        Object.entries(binding_values).map(([name, value]) => [name, value?.string_value]),
      ),
    ),
  ),
  {},
);

const VoteCountSchema = v.fallback(
  v.pipe(v.string(), v.transform(Number), v.safeInteger(), v.minValue(0)),
  0,
);

/** Poll cards have several names, so a poll is recognised by its choices. */
export function getPollChoices(cardValues: v.InferOutput<typeof CardValuesSchema>): PollChoice[] {
  return POLL_CHOICE_NUMBERS.flatMap(choiceNumber => {
    const label = cardValues[`choice${choiceNumber}_label`];
    const voteCount = v.parse(VoteCountSchema, cardValues[`choice${choiceNumber}_count`]);
    return label ? [{ label, voteCount }] : [];
  });
}
