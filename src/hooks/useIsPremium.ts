import { useSessionStore } from '../stores/sessionStore';
import { useNow } from './useNow';

const EXPIRY_CHECK_INTERVAL_MS = 60_000;

/** Reads the stored user, so the answer holds offline. */
export function useIsPremium(): boolean {
  const premiumUntil = useSessionStore((state) => state.user?.premiumUntil ?? null);
  const nowMs = useNow(EXPIRY_CHECK_INTERVAL_MS, premiumUntil !== null);
  return premiumUntil !== null && Date.parse(premiumUntil) > nowMs;
}
