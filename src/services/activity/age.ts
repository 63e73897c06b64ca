import { RULES } from '../../constants/rules.generated';

export function getAgeSeconds(observedAt: string, serverNowMs: number): number {
  return Math.max(0, (serverNowMs - Date.parse(observedAt)) / 1000);
}

export function isExpired(observedAt: string, serverNowMs: number): boolean {
  return getAgeSeconds(observedAt, serverNowMs) >= RULES.reportLifetimeSeconds;
}

export function isFaded(ageSeconds: number): boolean {
  return ageSeconds >= RULES.markerFadeSeconds;
}
