import { getVideoByteLimit, selectVideoVariant } from './videoSelection';
import { buildVideo } from '../../test/support/records';
import { BYTES_PER_MB as MB } from '../domain/limits';

/** Selects among variants estimated at `estimatesMb`. By default a prompt is dismissed. */
async function runSelection(estimatesMb, overrides = {}) {
  const request = {
    variants: buildVideo('a', estimatesMb).variants,
    isGif: false,
    freeBytes: 10_000 * MB,
    autoVideoLimitMb: 50,
    isRetry: false,
    promptForVariant: jest.fn(async () => null),
    ...overrides,
  };
  const selection = await selectVideoVariant(request);
  return { selection, prompt: request.promptForVariant.mock.calls[0]?.[0] };
}

describe('selectVideoVariant', () => {
  it.each([
    [[80, 40, 10], 40],
    [[10, 80, 40], 40],
    [[51, 50], 50],
  ])(
    'selects from %j MB the variant of %i MB without a prompt',
    async (estimatesMb, selectedMb) => {
      expect(await runSelection(estimatesMb)).toMatchObject({
        selection: { variant: { estimatedBytes: selectedMb * MB }, autoLimitBytes: 50 * MB },
        prompt: undefined,
      });
    },
  );

  it('selects a smaller variant when the free space requires it', async () => {
    const { selection } = await runSelection([40, 10], { freeBytes: 210 * MB });

    expect(selection.variant.estimatedBytes).toBe(10 * MB);
  });

  it.each([
    ['no variant fits the auto limit', [80], {}, 'overAutoLimit'],
    ['the setting is "Always ask"', [1], { autoVideoLimitMb: null }, 'alwaysAsk'],
    [
      'it is "Always ask" and there is no estimate',
      [null],
      { autoVideoLimitMb: null },
      'alwaysAsk',
    ],
    ['it is a retry', [1], { isRetry: true }, 'retry'],
  ])('prompts when %s', async (_description, estimatesMb, overrides, cause) => {
    expect((await runSelection(estimatesMb, overrides)).prompt.cause).toBe(cause);
  });

  it('gives the prompt the reason for each disabled variant', async () => {
    const { prompt } = await runSelection([501, 500, 100], { freeBytes: 300 * MB });

    expect(prompt.options.map(option => option.refusal)).toEqual([
      'overCap',
      'overFreeSpace',
      null,
    ]);
  });

  it('does not apply the auto limit to the answer of a prompt', async () => {
    const promptForVariant = jest.fn(async ({ options }) => options[0].variant);

    expect((await runSelection([80], { promptForVariant })).selection.autoLimitBytes).toBeNull();
  });

  it.each([
    [50, 'overAutoLimit'],
    [null, 'notSelected'],
  ])('records a dismissal under the limit %s as %s', async (autoVideoLimitMb, skipReason) => {
    expect((await runSelection([80], { autoVideoLimitMb })).selection).toEqual({ skipReason });
  });

  it.each([
    [[900, 600], 10_000, 'overCap'],
    [[900, 100], 299, 'overFreeSpace'],
    [[], 10_000, 'noVariant'],
  ])('skips %j MB with %i MB free as %s', async (estimatesMb, freeMb, skipReason) => {
    expect(await runSelection(estimatesMb, { freeBytes: freeMb * MB })).toEqual({
      selection: { skipReason },
      prompt: undefined,
    });
  });

  it.each([
    [50, 50 * MB],
    [null, null],
  ])(
    'selects a GIF under the limit %s without a prompt',
    async (autoVideoLimitMb, autoLimitBytes) => {
      expect(await runSelection([null], { isGif: true, autoVideoLimitMb })).toMatchObject({
        selection: { autoLimitBytes },
        prompt: undefined,
      });
    },
  );
});

describe('getVideoByteLimit', () => {
  it.each([
    [10_000 * MB, null, 500 * MB, 'overCap'],
    [10_000 * MB, 50 * MB, 50 * MB, 'overAutoLimit'],
    [230 * MB, 50 * MB, 30 * MB, 'overFreeSpace'],
  ])(
    'limits %i free bytes and the auto limit %s to %i',
    (freeBytes, autoLimit, maxBytes, skipReason) => {
      expect(getVideoByteLimit(freeBytes, autoLimit)).toEqual({ maxBytes, skipReason });
    },
  );
});
