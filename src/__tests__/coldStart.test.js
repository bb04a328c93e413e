import { screen } from '@testing-library/react-native';
import { createDeparture } from './support/records.js';
import { renderApp, restartApp } from './support/renderApp.js';
import { createDeparturesHandler } from './support/testApi.js';

// Every map component imports MapCanvas, and the canvas imports the style and the renderer.
jest.mock('../components/map/MapCanvas.js', () => {
  throw new Error('MapCanvas.js was loaded during a cold start');
});

test('a cold start paints the saved board before any response, and loads no map code', async () => {
  const app = await renderApp({
    handlers: { 'GET /v1/departures': createDeparturesHandler([createDeparture()]) },
  });
  const loadSystemMap = jest.spyOn(app.services.bundledData, 'loadSystemMap');
  const getRenderer = jest.spyOn(app.services.map, 'getRenderer');

  await restartApp(app, (services) => {
    services.api.defaults.adapter = () => new Promise(() => {});
  });

  expect(
    screen.getByRole('button', { name: /^Red Line to 95th\/Dan Ryan, 10 minutes/ }),
  ).toBeOnTheScreen();
  expect(loadSystemMap).not.toHaveBeenCalled();
  expect(getRenderer).not.toHaveBeenCalled();
});
