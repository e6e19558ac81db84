import { formatBytes, formatCount, formatDate, formatDateTime, formatDuration } from './format';

it.each([
  [0, '0 posts'],
  [1, '1 post'],
  [1_200, '1,200 posts'],
])('formatCount shows %i as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'post')).toBe(expectedText);
});

it.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [412_000, '412 KB'],
  [999_500, '1 MB'],
  [4_140_000, '4.1 MB'],
  [9_990_000, '10 MB'],
  [78_880_000, '79 MB'],
  [999_600_000, '1 GB'],
  [18_240_000_000, '18.2 GB'],
])('formatBytes shows %i as "%s"', (bytes, expectedText) => {
  expect(formatBytes(bytes)).toBe(expectedText);
});

it.each([
  [9_400, '0:09'],
  [59_600, '1:00'],
  [2_467_000, '41:07'],
  [3_723_000, '1:02:03'],
])('formatDuration shows %i ms as "%s"', (durationMs, expectedText) => {
  expect(formatDuration(durationMs)).toBe(expectedText);
});

describe('in June 2027', () => {
  beforeAll(() => jest.useFakeTimers({ now: new Date('2027-06-15T12:00') }));
  afterAll(() => jest.useRealTimers());

  it('formatDate omits the current year', () => {
    expect(formatDate('2027-01-03T12:00')).toBe('3 Jan');
  });

  it('formatDate shows an earlier year', () => {
    expect(formatDate('2026-12-31T12:00')).toBe('31 Dec 2026');
  });

  it('formatDateTime shows the year and the local 24-hour time', () => {
    expect(formatDateTime('2027-01-03T19:02')).toBe('3 Jan 2027, 19:02');
  });
});
