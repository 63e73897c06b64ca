import type { TFunction } from 'i18next';

/** Groups thousands with commas, as both Mexican Spanish and English do. */
export function formatInteger(value: number): string {
  return String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "40 m" to the nearest 10 m and never less, or "1.2 km". */
export function formatDistance(distanceM: number): string {
  const roundedM = Math.max(1, Math.round(distanceM / 10)) * 10;
  return roundedM < 1000 ? `${roundedM} m` : `${(distanceM / 1000).toFixed(1)} km`;
}

/** "3 min ago", in full minutes. */
export function formatAge(t: TFunction, ageSeconds: number): string {
  const minutes = Math.floor(ageSeconds / 60);
  return minutes < 1 ? t('common.ageNow') : t('common.ageMinutes', { minutes });
}

/** "$17.00", "Free" for 0, or "Fare unknown" for null. */
export function formatFare(t: TFunction, centavos: number | null): string {
  if (centavos === null) return t('common.fareUnknown');
  if (centavos === 0) return t('common.fareFree');
  return `$${formatInteger(Math.floor(centavos / 100))}.${String(centavos % 100).padStart(2, '0')}`;
}

/** "1:05", or "1:02:05" from one hour. */
export function formatDuration(totalSeconds: number): string {
  const wholeSeconds = Math.max(0, Math.floor(totalSeconds));
  const hours = Math.floor(wholeSeconds / 3600);
  const minutes = String(Math.floor(wholeSeconds / 60) % 60);
  const seconds = String(wholeSeconds % 60).padStart(2, '0');
  return hours > 0 ? `${hours}:${minutes.padStart(2, '0')}:${seconds}` : `${minutes}:${seconds}`;
}
