import type { TFunction } from 'i18next';

function getLocale(language: string): string {
  return language === 'es' ? 'es-MX' : 'en-US';
}

/** "7:12", on the 24-hour clock of the device's time zone. */
export function formatTime(instant: string): string {
  const date = new Date(instant);
  return `${date.getHours()}:${String(date.getMinutes()).padStart(2, '0')}`;
}

/** "Today", "Yesterday" or a short date, with the year only when it is not that of `nowMs`. */
export function formatDay(t: TFunction, language: string, instant: string, nowMs: number): string {
  const date = new Date(instant);
  const today = new Date(nowMs);
  const yesterday = new Date(today.getFullYear(), today.getMonth(), today.getDate() - 1);
  if (date.toDateString() === today.toDateString()) return t('profile.history.today');
  if (date.toDateString() === yesterday.toDateString()) return t('profile.history.yesterday');
  return date.toLocaleDateString(getLocale(language), {
    day: 'numeric',
    month: 'short',
    year: date.getFullYear() === today.getFullYear() ? undefined : 'numeric',
  });
}

/** "January 2027", from a calendar date such as `2027-01-01`, which has no time zone. */
export function formatMonth(language: string, calendarDate: string): string {
  return new Date(calendarDate).toLocaleDateString(getLocale(language), {
    month: 'long',
    year: 'numeric',
    timeZone: 'UTC',
  });
}
