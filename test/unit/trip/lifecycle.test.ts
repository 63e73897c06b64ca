import { NetworkError } from '../../../src/services/api/errors';
import { createPosition, createTrip } from '../../fixtures/trip';
import { advanceSeconds, launchEngine, launchSharingEngine, TARGET } from './engineHarness';

describe('Stop', () => {
  test('carries no elapsedSeconds when it is sent at once', async () => {
    const { api, engine, getState } = await launchSharingEngine();
    await engine.stop();
    expect(api.stopTrip).toHaveBeenCalledWith('trip-1', undefined);
    expect(getState()).toMatchObject({ pendingStop: null, summary: { isPending: false } });
  });

  test('ends location updates before the server answers', async () => {
    const { api, engine, location } = await launchSharingEngine();
    api.stopTrip.mockReturnValue(new Promise(() => {}));
    void engine.stop();
    await jest.advanceTimersByTimeAsync(0);
    expect(location.isBackgroundRunning()).toBe(false);
  });

  test('made offline is sent after a relaunch, with the duration at the time of the tap', async () => {
    const first = await launchSharingEngine();
    first.api.stopTrip.mockRejectedValue(new NetworkError('timeout'));
    advanceSeconds(300);
    await first.engine.stop();
    advanceSeconds(3000);

    const { api, engine } = launchEngine(first.storageEntries);
    await engine.synchronize();
    expect(api.stopTrip.mock.calls).toEqual([['trip-1', 300]]);
  });

  test('is not undone by the response to an earlier position', async () => {
    const { api, engine, moveTo, getState } = await launchSharingEngine();
    api.sendTripPosition.mockImplementation(async () => {
      await engine.stop();
      return createTrip();
    });
    await moveTo(100);
    expect(getState().session).toBeNull();
  });

  test('that is still pending keeps the trip from being restored', async () => {
    const { api, engine, getState } = await launchSharingEngine();
    api.stopTrip.mockRejectedValue(new NetworkError('timeout'));
    await engine.stop();
    await engine.synchronize();
    expect(getState().session).toBeNull();
  });
});

describe('start', () => {
  test('stops the current trip first, without a summary', async () => {
    const { api, engine, getState } = await launchSharingEngine();
    api.startTrip.mockResolvedValue(createTrip({ id: 'trip-2' }));
    await engine.start(TARGET, createPosition(0));
    expect(api.stopTrip).toHaveBeenCalledWith('trip-1', undefined);
    expect(getState()).toMatchObject({ session: { trip: { id: 'trip-2' } }, summary: null });
  });

  test('starts no location updates when the request fails', async () => {
    const { api, engine, location } = launchEngine();
    api.startTrip.mockRejectedValue(new NetworkError('timeout'));
    await expect(engine.start(TARGET, createPosition(0))).rejects.toThrow(NetworkError);
    expect(location.isBackgroundRunning()).toBe(false);
  });
});

describe('relaunch', () => {
  test('continues the stored trip', async () => {
    const { storageEntries } = await launchSharingEngine();
    const { api, engine, moveTo } = launchEngine(storageEntries);
    await engine.updateTracking();
    await moveTo(100);
    expect(api.sendTripPosition).toHaveBeenCalledWith('trip-1', expect.anything());
  });

  test('stores no coordinates', async () => {
    const { storageEntries, moveTo } = await launchSharingEngine();
    await moveTo(100);
    expect(storageEntries.get('trip.v1')).not.toMatch(/25\.6[67]|-100\.3/);
  });

  test('shows the summary of a trip that expired while the app was closed', async () => {
    const { storageEntries } = await launchSharingEngine();
    const { api, engine, getState } = launchEngine(storageEntries);
    api.getUser.mockResolvedValue({ activeTrip: null });
    api.getTrip.mockResolvedValue(createTrip({ state: 'expired', endReason: 'time_limit' }));
    await engine.synchronize();
    expect(getState()).toMatchObject({
      session: null,
      summary: { trip: { endReason: 'time_limit' } },
    });
  });

  test('keeps the trip when the server is unreachable', async () => {
    const { storageEntries } = await launchSharingEngine();
    const { api, engine, getState } = launchEngine(storageEntries);
    api.getUser.mockRejectedValue(new NetworkError('timeout'));
    await engine.synchronize();
    expect(getState().session).not.toBeNull();
  });

  test('tracks a trip found on the server only after the rider resumes it', async () => {
    const { engine, location, getStatus } = launchEngine();
    await engine.synchronize();
    await engine.updateTracking();
    expect([getStatus(), location.isBackgroundRunning()]).toEqual(['paused', false]);
    await engine.resume();
    expect([getStatus(), location.isBackgroundRunning()]).toEqual(['sharing', true]);
  });

  test('ignores a GET /me response that predates the trip', async () => {
    const { api, engine, getState } = launchEngine();
    api.getUser.mockImplementation(async () => {
      await engine.start(TARGET, createPosition(0));
      return { activeTrip: null };
    });
    await engine.synchronize();
    expect(getState().session).toMatchObject({ isPaused: false });
    expect(api.getTrip).not.toHaveBeenCalled();
  });

  test('discards a corrupt stored trip', () => {
    const { getState } = launchEngine(new Map([['trip.v1', '{"session":{"trip":7}}']]));
    expect(getState().session).toBeNull();
  });
});
