import {
  advanceTo,
  createPrediction,
  getChicagoTime,
  renderWithAlarm,
  returnToAppAt,
  TRAIN_840,
} from '../support/alarmApp.js';
import { pressControl } from '../support/controls.js';
import { openLink } from '../support/renderApp.js';

test('acceptance check 11: an alarm fires 10 minutes before the predicted time', async () => {
  const app = await renderWithAlarm({ alarms: [], prepare: null });
  app.changesByTime[TRAIN_840] = createPrediction('08:43');
  await openLink(app, 'catch312://stop/cta:41320');

  await pressControl('button', 'Set an alarm');
  await pressControl('radio', '8:40 AM');
  await pressControl('radio', '10 minutes before');
  await pressControl('button', 'Save alarm');
  await returnToAppAt(app, '08:32');
  await advanceTo('08:34');

  expect(app.getNotifications().delivered).toMatchObject([
    {
      title: 'Red Line to 95th/Dan Ryan in 10 min',
      body: 'Expected at Belmont at 8:43 AM.',
      deliveredAt: getChicagoTime('08:33'),
    },
  ]);
});
