import { confirmStillOnBoard, setExitStop } from '../../../src/stores/tripStore';
import { createTrip } from '../../fixtures/trip';
import { launchEngine, launchSharingEngine } from './engineHarness';

const STOP_COUNT = 5;

describe('exit stop alert', () => {
  test('is shown once, on reaching the stop before the exit stop', async () => {
    const { notifier, moveTo } = await launchSharingEngine();
    setExitStop(2);
    await moveTo(900);
    expect(notifier.shown).toEqual([]);
    await moveTo(1000);
    await moveTo(1300);
    expect(notifier.shown).toEqual([
      { title: 'Get ready to get off', body: 'You are almost at Alameda.', routeId: 'A' },
    ]);
  });

  test('is shown by a relaunched process', async () => {
    const { storageEntries } = await launchSharingEngine();
    setExitStop(2);
    const { engine, notifier, moveTo } = launchEngine(storageEntries);
    await engine.updateTracking();
    await moveTo(1500);
    expect(notifier.shown).toHaveLength(1);
  });

  test('is not raised by an imprecise position', async () => {
    const { notifier, moveTo } = await launchSharingEngine();
    setExitStop(2);
    await moveTo(1800, 15, 2000);
    expect(notifier.shown).toEqual([]);
  });

  test('is removed when the server switches the direction', async () => {
    const { api, moveTo, getState } = await launchSharingEngine();
    setExitStop(2);
    api.sendTripPosition.mockResolvedValue(createTrip({ directionId: 1 }));
    await moveTo(100);
    expect(getState().session).toMatchObject({ exitStopIndex: null, progress: null });
  });
});

describe('"Did you get off?"', () => {
  test('is asked at the exit stop', async () => {
    const { notifier, moveTo, getState } = await launchSharingEngine();
    setExitStop(2);
    await moveTo(1980);
    expect(getState().session.prompt).toBe('exit_stop');
    expect(notifier.shown).toMatchObject([
      { title: 'Did you get off?', body: 'You have reached Alameda.' },
    ]);
  });

  test('is asked at the terminal', async () => {
    const { moveTo, getState } = await launchSharingEngine();
    await moveTo(3990);
    expect(getState().session.prompt).toBe('terminal');
  });

  test.each([null, 2, 4])(
    'is not repeated after "still on board", with exit stop %s',
    async (exitStopIndex) => {
      const { notifier, moveTo, getState } = await launchSharingEngine();
      const east = (exitStopIndex ?? 4) * 1000;
      setExitStop(exitStopIndex);
      await moveTo(east);
      confirmStillOnBoard(STOP_COUNT);
      await moveTo(east);
      expect(getState().session.prompt).toBeNull();
      expect(notifier.shown).toHaveLength(1);
    },
  );

  test('is asked after 8 minutes without 100 m of progress', async () => {
    const { moveTo, getState } = await launchSharingEngine();
    await moveTo(60, 479);
    expect(getState().session.prompt).toBeNull();
    await moveTo(60, 1);
    expect(getState().session.prompt).toBe('stationary');
  });

  test('is withdrawn when a stationary vehicle moves on', async () => {
    const { moveTo, getState } = await launchSharingEngine();
    await moveTo(0, 480);
    await moveTo(200);
    expect(getState().session.prompt).toBeNull();
  });
});
