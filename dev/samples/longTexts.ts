export const NIGHT_TRAIN_OPENING =
  'Why the night train came back, in one long post. It starts with a timetable nobody wanted to print, and a depot that refused to close';

export const NIGHT_TRAIN_FULL_TEXT = `${NIGHT_TRAIN_OPENING}.

In the winter of the last service, the crew kept two sleeper cars under a roof, oiled and aired, on the chance that someone would ask for them again.

Nobody did for nine years. Then a school booked a coach to the coast, the coach broke down, and a teacher whose father had been a guard made one phone call.

Sixty children woke up beside the sea. By spring there was a waiting list, and by autumn there was a timetable.`;

export const STARTER_OPENING =
  'Everything I know about keeping a sourdough starter alive through a cold winter. First, forget the schedule and watch the jar';

export const STARTER_FULL_TEXT = `${STARTER_OPENING}.

Feed it when it has just begun to sink, with water that feels warm on your wrist. A spoonful of rye wakes up a slow one.

If you go away, make it stiff and leave it in the fridge. It will forgive you within two feeds.`;

const COAST_WALK_DAYS = [
  'Left the harbour before the bakery opened. The path climbs at once, and for an hour the only sound was rigging tapping against the masts below.',
  'Rain from the west, sideways. Sheltered in a boathouse with a man who has painted the same dinghy every January for thirty years.',
  'The tide was out, so I crossed the estuary barefoot and saved four miles. Ask at the post office for the times; the printed table is wrong.',
  'Cliffs all day. Counted eleven stiles, two seals and one other walker, who was going the opposite way and said that it gets easier.',
  'It does not get easier. But the inn at the headland dries your boots on the oven and puts a flask outside your door at six.',
];

export const COAST_WALK_TEXT = [
  'Thirty days on the coast path, one note a day.',
  ...Array.from(
    { length: 30 },
    (_, index) => `Day ${index + 1}. ${COAST_WALK_DAYS[index % COAST_WALK_DAYS.length]}`,
  ),
].join('\n\n');
