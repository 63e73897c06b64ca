import { createMapBridge } from '../../src/services/map/mapBridge';
import { createPoint } from '../fixtures/catalogue';
import { createMapScene, createMapVehicle } from '../fixtures/mapScene';

function setUpBridge(readTileRange = async () => Uint8Array.of(1, 2, 3)) {
  const bridge = createMapBridge(readTileRange);
  const emit = (message) => bridge.receiveMessage(JSON.stringify(message));
  function mountPage() {
    const messages = [];
    bridge.attachHost({ postMessage: (text) => messages.push(JSON.parse(text)) });
    return messages;
  }
  function loadPage() {
    const messages = mountPage();
    emit({ type: 'ready' });
    return messages;
  }
  return { bridge, emit, mountPage, loadPage };
}

const flushPromises = () => new Promise(setImmediate);
const pannedView = { center: createPoint(900, 0), zoom: 13 };
const tileRequest = { type: 'readTileRange', requestId: 7, offset: 0, length: 3 };

test('scenes set before the page is ready are sent once, as the latest', () => {
  const { bridge, emit, mountPage } = setUpBridge();
  const messages = mountPage();
  const latestScene = createMapScene({ vehicles: [createMapVehicle()] });
  bridge.setScene(createMapScene());
  bridge.setScene(latestScene);

  emit({ type: 'ready' });

  expect(messages).toEqual([{ type: 'scene', changes: latestScene }]);
});

test('only the properties whose value changed are sent', () => {
  const { bridge, loadPage } = setUpBridge();
  bridge.setScene(createMapScene());
  const messages = loadPage();
  const vehicles = [createMapVehicle()];

  bridge.setScene(createMapScene());
  bridge.setScene(createMapScene({ vehicles }));

  expect(messages.slice(1)).toEqual([{ type: 'scene', changes: { vehicles } }]);
});

test('a new page opens where the rider had moved the map', () => {
  const { bridge, emit, loadPage } = setUpBridge();
  bridge.setScene(createMapScene());
  loadPage();
  emit({ type: 'userMove' });
  emit({ type: 'cameraIdle', ...pannedView });

  expect(loadPage()[0].changes.camera).toEqual({ type: 'center', ...pannedView });
});

test('a new page follows a camera that was set after the rider moved the map', () => {
  const { bridge, emit, loadPage } = setUpBridge();
  bridge.setScene(createMapScene({ camera: null }));
  loadPage();
  emit({ type: 'userMove' });
  emit({ type: 'cameraIdle', ...pannedView });
  bridge.setScene(createMapScene());

  expect(loadPage()[0].changes.camera).toEqual(createMapScene().camera);
});

test('a tile range is answered in base64', async () => {
  const { emit, loadPage } = setUpBridge();
  const messages = loadPage();

  emit(tileRequest);
  await flushPromises();

  expect(messages).toEqual([{ type: 'tileRange', requestId: 7, base64: 'AQID' }]);
});

test('a failed read is answered with null', async () => {
  const { emit, loadPage } = setUpBridge(() => Promise.reject(new Error('Unreadable')));
  const messages = loadPage();

  emit(tileRequest);
  await flushPromises();

  expect(messages).toEqual([{ type: 'tileRange', requestId: 7, base64: null }]);
});

test("a new page does not receive the previous page's tile range", async () => {
  const { emit, loadPage } = setUpBridge();
  loadPage();
  emit(tileRequest);

  const messages = loadPage();
  await flushPromises();

  expect(messages).toEqual([]);
});
