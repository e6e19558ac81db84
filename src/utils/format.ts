const LOCALE = 'en-GB';
const DAY_AND_MONTH = { day: 'numeric', month: 'short' } as const;

const numberFormat = new Intl.NumberFormat(LOCALE);
const dayFormat = new Intl.DateTimeFormat(LOCALE, DAY_AND_MONTH);
const dayAndYearFormat = new Intl.DateTimeFormat(LOCALE, { ...DAY_AND_MONTH, year: 'numeric' });
const timeFormat = new Intl.DateTimeFormat(LOCALE, { hour: '2-digit', minute: '2-digit' });

export function formatNumber(value: number): string {
  return numberFormat.format(value);
}

/** "1 post", "1,200 posts". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${noun}${count === 1 ? '' : 's'}`;
}

/** Decimal units, as the phone's own settings use: "412 KB", "4.1 MB", "79 MB", "18.2 GB". */
export function formatBytes(bytes: number): string {
  const kilobytes = Math.ceil(bytes / 1e3);
  if (kilobytes < 1000) {
    return `${kilobytes} KB`;
  }
  const megabytes = Number((bytes / 1e6).toFixed(bytes < 1e7 ? 1 : 0));
  return megabytes < 1000 ? `${megabytes} MB` : `${Number((bytes / 1e9).toFixed(1))} GB`;
}

/** "0:09", "41:07", "1:02:03". */
export function formatDuration(durationMs: number): string {
  const totalSeconds = Math.round(durationMs / 1000);
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = String(Math.floor(totalSeconds / 60) % 60);
  const seconds = String(totalSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}

/** "3 Jan" in the current year, otherwise "3 Jan 2025". */
export function formatDate(time: string | number): string {
  const date = new Date(time);
  const isCurrentYear = date.getFullYear() === new Date().getFullYear();
  return (isCurrentYear ? dayFormat : dayAndYearFormat).format(date);
}

/** "3 Jan 2027, 07:12". */
export function formatDateTime(time: string | number): string {
  const date = new Date(time);
  return `${dayAndYearFormat.format(date)}, ${timeFormat.format(date)}`;
}
