import { ApiError, NetworkError } from '../../../src/services/api/errors';
import { createPosition, createTrip } from '../../fixtures/trip';
import { advanceSeconds, launchEngine, launchSharingEngine, TARGET } from './engineHarness';

describe('position uploads', () => {
  test('one position is sent every 15 s of 1 Hz updates', async () => {
    const { api, moveTo } = await launchSharingEngine();
    for (let second = 1; second <= 60; second++) await moveTo(second * 5, 1);
    expect(api.sendTripPosition).toHaveBeenCalledTimes(4);
  });

  test('updates slightly under 5 s apart keep the 15 s interval', async () => {
    const { api, moveTo } = await launchSharingEngine();
    for (let count = 1; count <= 12; count++) await moveTo(count * 25, 4.98);
    expect(api.sendTripPosition).toHaveBeenCalledTimes(4);
  });

  test('of positions 400, 61 and 45 s old only the last is sent, on the same trip', async () => {
    const { api, location, getStatus } = await launchSharingEngine();
    advanceSeconds(420);
    await location.deliverBackgroundPositions(
      [45, 400, 61].map((age) =>
        createPosition(500 - age, 0, { timestampMs: Date.now() - age * 1000 }),
      ),
    );
    expect(api.sendTripPosition.mock.calls).toEqual([
      ['trip-1', expect.objectContaining({ ageSeconds: 45 })],
    ]);
    expect(getStatus()).toBe('interrupted');
  });

  test.each([
    [60, 2],
    [61, 1],
  ])(
    'a failed position queued for %d s makes %d requests in all',
    async (seconds, requestCount) => {
      const { api, engine, moveTo } = await launchSharingEngine();
      api.sendTripPosition.mockRejectedValueOnce(new NetworkError('timeout'));
      await moveTo(100);
      advanceSeconds(seconds);
      await engine.synchronize();
      expect(api.sendTripPosition).toHaveBeenCalledTimes(requestCount);
    },
  );

  test.each([-780, 540])(
    'uploads continue after the device clock jumps by %d s',
    async (seconds) => {
      const { api, moveTo } = await launchSharingEngine();
      jest.setSystemTime(Date.now() + seconds * 1000);
      await moveTo(100);
      expect(api.sendTripPosition).toHaveBeenCalledWith(
        'trip-1',
        expect.objectContaining({ ageSeconds: 0 }),
      );
    },
  );

  test('in the background, a response without a body keeps the trip', async () => {
    const { api, appState, moveTo, getStatus } = await launchSharingEngine();
    appState.isActive = false;
    await moveTo(100);
    expect(api.sendTripPositionMinimal).toHaveBeenCalledTimes(1);
    expect(getStatus()).toBe('sharing');
  });

  test('an expired response ends tracking, keeps a summary and notifies the rider', async () => {
    const { api, location, notifier, moveTo, getState } = await launchSharingEngine();
    const expiredTrip = createTrip({ state: 'expired', endReason: 'off_route', pointsEarned: 4 });
    api.sendTripPosition.mockResolvedValue(expiredTrip);
    await moveTo(100);
    expect(getState()).toMatchObject({ session: null, summary: { trip: expiredTrip } });
    expect(location.isBackgroundRunning()).toBe(false);
    expect(notifier.shown).toMatchObject([{ body: expect.stringContaining('left the route') }]);
  });

  test('a trip that the server does not know ends tracking', async () => {
    const { api, location, moveTo, getState } = await launchSharingEngine();
    api.sendTripPosition.mockRejectedValue(
      new ApiError(404, { code: 'trip_not_found', message: '' }),
    );
    await moveTo(100);
    expect(getState()).toMatchObject({ session: null, summary: null });
    expect(location.isBackgroundRunning()).toBe(false);
  });

  test('the device ends tracking after 3 hours even while offline', async () => {
    const { api, location, moveTo } = await launchSharingEngine();
    api.stopTrip.mockRejectedValue(new NetworkError('timeout'));
    await moveTo(100, 3 * 3600);
    expect(location.isBackgroundRunning()).toBe(false);
  });
});

describe('sharing status', () => {
  test('is offline from a failed upload until the next successful one', async () => {
    const { api, moveTo, getStatus } = await launchSharingEngine();
    api.sendTripPosition.mockRejectedValueOnce(new NetworkError('timeout'));
    await moveTo(100);
    expect(getStatus()).toBe('offline');
    await moveTo(200);
    expect(getStatus()).toBe('sharing');
  });

  test('is off_route while the server says so', async () => {
    const { api, moveTo, getStatus } = await launchSharingEngine();
    api.sendTripPosition.mockResolvedValue(createTrip({ isOffRoute: true }));
    await moveTo(100);
    expect(getStatus()).toBe('off_route');
  });

  test('is weak_signal after 30 s of imprecise positions', async () => {
    const { moveTo, getStatus } = await launchSharingEngine();
    await moveTo(100, 31, 900);
    expect(getStatus()).toBe('weak_signal');
  });

  test('is foreground_only, with uploads from the watcher, when background is refused', async () => {
    const { api, engine, location, moveTo, getStatus } = launchEngine();
    location.setPermission('background', 'denied');
    await engine.start(TARGET, createPosition(0));
    await moveTo(100);
    expect(getStatus()).toBe('foreground_only');
    expect(location.isBackgroundRunning()).toBe(false);
    expect(api.sendTripPosition).toHaveBeenCalledTimes(1);
  });

  test('is paused when the phone locks before the trip starts, until the next foreground', async () => {
    const { api, engine, location, getStatus } = launchEngine();
    api.startTrip.mockImplementation(async () => {
      location.setLocked(true);
      return createTrip();
    });
    await engine.start(TARGET, createPosition(0));
    expect(getStatus()).toBe('paused');

    location.setLocked(false);
    await engine.updateTracking();
    expect(getStatus()).toBe('sharing');
    expect(location.isBackgroundRunning()).toBe(true);
  });

  test('is paused after the location permission is revoked', async () => {
    const { engine, location, getStatus } = await launchSharingEngine();
    location.setPermission('foreground', 'blocked');
    location.setPermission('background', 'blocked');
    await engine.updateTracking();
    expect(getStatus()).toBe('paused');
  });
});
