import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportRequest } from '../models/api';
import { ApiError } from '../services/api/errors';
import { readPrecisePosition, type PositionFailure } from '../services/location/precisePosition';
import { selectDirection } from '../stores/selectionStore';
import { showToast } from '../stores/toastStore';
import { useRefreshActivity } from './useActivity';
import { useAdapters } from './useAdapters';
import { useRefreshLocationPermission } from './useRiderLocation';
import { useServices } from './useServices';
import { useRefreshUser } from './useUser';

export type ReportDraft = Pick<ReportRequest, 'routeId' | 'directionId' | 'type' | 'crowding'>;

export type ReportRejection =
  | { reason: PositionFailure | 'off_route' | 'wrong_direction' }
  | { reason: 'rate_limited'; retryAtMs: number };

interface SendReportCallbacks {
  onSent: () => void;
  onSessionExpired: () => void;
}

function getRejection(error: unknown): ReportRejection | null {
  if (!(error instanceof ApiError)) return null;
  const { code, retryAfterSeconds } = error;
  if (code === 'off_route' || code === 'wrong_direction') return { reason: code };
  if (code !== 'rate_limited') return null;
  return { reason: code, retryAtMs: Date.now() + (retryAfterSeconds ?? 0) * 1000 };
}

/** Sends one report. Every attempt carries the same id, so a retry cannot count twice. */
export function useSendReport({ onSent, onSessionExpired }: SendReportCallbacks) {
  const { t } = useTranslation();
  const { device, haptics, location } = useAdapters();
  const { api } = useServices();
  const refreshActivity = useRefreshActivity();
  const refreshUser = useRefreshUser();
  const refreshPermission = useRefreshLocationPermission();
  const [reportId] = useState(device.createUuid);
  const [isSending, setIsSending] = useState(false);
  const [rejection, setRejection] = useState<ReportRejection | null>(null);

  async function submitDraft(draft: ReportDraft): Promise<void> {
    const result = await readPrecisePosition(location);
    void refreshPermission();
    if ('failure' in result) return setRejection({ reason: result.failure });

    const { lat, lon } = result.position;
    const { pointsAwarded } = await api.createReport({ ...draft, id: reportId, lat, lon });
    haptics.notifySuccess();
    const points = t('common.pointsAwarded', { count: pointsAwarded });
    showToast({
      tone: 'success',
      message: pointsAwarded > 0 ? points : t('report.dailyCap', { points }),
    });
    selectDirection(draft.directionId);
    void refreshActivity();
    void refreshUser();
    onSent();
  }

  function handleFailure(error: unknown): void {
    if (error instanceof ApiError && error.status === 401) return onSessionExpired();
    haptics.notifyError();
    const nextRejection = getRejection(error);
    if (nextRejection) setRejection(nextRejection);
    else showToast({ tone: 'error', message: t('common.sendFailed') });
  }

  async function sendReport(draft: ReportDraft): Promise<void> {
    setRejection(null);
    setIsSending(true);
    await submitDraft(draft).catch(handleFailure);
    setIsSending(false);
  }

  return { sendReport, isSending, rejection, clearRejection: () => setRejection(null) };
}
