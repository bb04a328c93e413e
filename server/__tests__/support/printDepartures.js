/** Prints a stop's departures at each given time. Tests run it in a process with another TZ. */
import pino from 'pino';
import { loadConfig } from '../../config.js';
import { createServer } from '../../createServer.js';

const [stopId, ...times] = process.argv.slice(2);
let now = Date.parse(times[0]);
const server = createServer({
  config: loadConfig(process.env),
  clock: { now: () => now },
  logger: pino({ level: 'silent' }),
});
await server.start();
await server.ready;

const departures = times.flatMap((time) => {
  now = Date.parse(time);
  return server.services.departureService.getDepartures({ stopIds: [stopId] }).departures;
});
console.log(JSON.stringify(departures));
await server.stop();
