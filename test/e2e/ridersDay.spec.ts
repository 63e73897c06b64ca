import { expect, test } from '../support/browserTest';
import { DOWNTOWN, findBus39, findMetroLine1 } from '../support/cityRoutes';
import { locateBeforeRider, shareTripAt } from '../support/contributions';
import { PASSWORD } from '../support/devServer';

test.use({ locale: 'es-MX' });

test('a rider’s day, from the first launch to deleting the account', async ({
  page,
  launchApp,
  server,
  index,
}) => {
  const press = (name) => page.getByRole('button', { name }).first().click();
  const openTab = (name) => page.getByRole('tab', { name }).click();
  const expectText = (text) =>
    expect(page.getByText(text).filter({ visible: true }).first()).toBeVisible();
  const moveTo = ({ lat, lon }) =>
    page.evaluate((point) => fakes.location.setPosition(point), { lat, lon });

  const bus = findBus39(index);
  const metro = findMetroLine1(index);
  const stations = index.getDirectionStops(metro.directions[0]);
  const boardingStation = stations.find(({ name }) => name === 'Cuauhtémoc');
  const exitStation = stations[boardingStation.index + 2];

  await test.step('find the bus and wait for it', async () => {
    await shareTripAt(server, locateBeforeRider(index, bus.id, DOWNTOWN, 4));
    await launchApp({ permission: 'undetermined', position: DOWNTOWN });
    await press('Usar mi ubicación');
    await press('¿Qué ruta esperas?');
    await page.getByLabel('Buscar ruta').fill('ruta 39');
    await press(bus.name);
    await expectText('a 4 paradas');
  });

  await test.step('register and board', async () => {
    await press('Ya me subí');
    await page.getByRole('radio', { name: 'Es mi primera vez' }).click();
    await page.getByLabel('Nombre').fill('Regina');
    await page.getByLabel('Correo').fill('regina@example.com');
    await page.getByLabel('Contraseña', { exact: true }).fill(PASSWORD);
    await press('Crear cuenta');
    await press('Enviar reporte');
    await expectText('+10 puntos');
  });

  await test.step('share the trip and lose the signal', async () => {
    await press('Compartir viaje');
    await press('Aceptar y compartir');
    await expectText('Próxima parada');
    await page.evaluate(() => fakes.network.setCondition('offline'));
    await expectText('Sin conexión – reportes en pausa');
  });

  await test.step('change to the Metro', async () => {
    await server.advanceClock(120);
    await page.evaluate(() => fakes.network.setCondition('online'));
    await moveTo(boardingStation);
    await press('Buscar otra ruta');
    await page.getByLabel('Buscar ruta').fill('linea 1');
    await press(metro.name);
    await press('Compartir viaje');
    await press('Cambiar al nuevo viaje');
    await expectText('Próxima estación');
  });

  await test.step('get off', async () => {
    await press('¿Dónde te bajas?');
    await page.getByText(exitStation.name, { exact: true }).click();
    await expectText(`Bajas en ${exitStation.name}`);
    await server.advanceClock(240);
    await moveTo(exitStation);
    await press('Sí, terminar viaje');
    await expectText('16 puntos');
    await press('Listo');
  });

  await test.step('plan the way home', async () => {
    await openTab('Planear');
    await expectText(/^Parada a /);
    await page
      .frameLocator('iframe')
      .last()
      .locator('body[aria-busy=false]')
      .waitFor({ state: 'attached' });
    await page.mouse.move(100, 250);
    await page.mouse.down();
    await page.mouse.move(100, 550, { steps: 10 });
    await page.mouse.up();
    await press('Ir aquí');
    await press('Directo');
    await expectText(/^Sube /);
  });

  await test.step('save a favourite, which a relaunch opens with no tap', async () => {
    await openTab('Mapa');
    await press('Guardar en favoritos');
    await press('Cerrar ruta');
    await expectText('Tus favoritas');
    await page.reload();
    await expect(page.getByRole('button', { name: 'Quitar de favoritos' })).toBeVisible();
  });

  await test.step('buy Premium', async () => {
    await openTab('Perfil');
    await press('Hazte Premium');
    await press('Suscribirme');
    await press('Pay with the test card');
    await expectText('Ya eres Premium');
    await press('Cerrar');
  });

  await test.step('delete the account', async () => {
    await press('Eliminar mis datos');
    await press('Eliminar mi cuenta');
    await press('Sí, eliminar para siempre');
    await expectText('Ayuda a quien espera');
  });
});
