import { useTripLifecycle } from '../../hooks/useTripTracking';
import { useSharingFlowStore } from '../../stores/sharingFlowStore';
import { useTripStore } from '../../stores/tripStore';
import { LevelCelebration } from '../profile/LevelCelebration';
import { ConflictSheet } from './ConflictSheet';
import { GotOffSheet } from './GotOffSheet';
import { SummarySheet } from './SummarySheet';

/** Everything about a trip that can appear over any screen. Mount it once, at the root. */
export function TripOverlays() {
  useTripLifecycle();
  const summary = useTripStore((state) => state.summary);
  const prompt = useTripStore((state) => state.session?.prompt);
  const conflictingTarget = useSharingFlowStore((state) => state.conflictingTarget);
  return (
    <>
      {prompt && <GotOffSheet prompt={prompt} />}
      {conflictingTarget && <ConflictSheet target={conflictingTarget} />}
      {summary && <SummarySheet summary={summary} />}
      <LevelCelebration isDeferred={summary !== null} />
    </>
  );
}
