import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { connect } from 'node:net';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { createBusTrip, createCtaTables, createService } from './support/fixtures.js';
import { cleanUp, startAgencies, waitUntil } from './support/testServer.js';

const runFile = promisify(execFile);
const getPath = (relativePath) => fileURLToPath(new URL(relativePath, import.meta.url));

let serverPid;
afterEach(async () => {
  if (serverPid) process.kill(serverPid, 'SIGKILL');
  serverPid = undefined;
  await cleanUp();
});

test('SIGTERM to npm start finishes the request in flight, then exits with code 0', async () => {
  const cta = createCtaTables(undefined, {
    calendar: [createService('daily', '1111111', '20200101', '20991231')],
  });
  const { env } = await startAgencies({ cta });
  const child = spawn('npm', ['start', '--silent'], {
    cwd: getPath('../..'),
    env: { ...env, PATH: process.env.PATH, npm_config_update_notifier: 'false' },
  });
  const logEntries = [];
  createInterface(child.stdout).on('line', (line) => logEntries.push(JSON.parse(line)));
  const findLogEntry = (message) => logEntries.find(({ msg }) => msg === message);
  await waitUntil(() => findLogEntry('Listening'));
  const { port, pid } = findLogEntry('Listening');
  serverPid = pid;
  const isHealthy = async () => (await fetch(`http://127.0.0.1:${port}/health`)).ok;

  const socket = connect(port, '127.0.0.1');
  await promisify(socket.write).call(
    socket,
    'GET /v1/departures?stopIds=cta:1 HTTP/1.1\r\nHost: localhost\r\n',
  );
  await waitUntil(isHealthy);
  const exit = once(child, 'exit');
  child.kill('SIGTERM');
  await waitUntil(() => findLogEntry('Shutting down'));
  socket.write('\r\n');

  expect(await text(socket)).toMatch(/^HTTP\/1.1 200.*"hasTimetable":true/s);
  expect(await exit).toEqual([0, null]);
  serverPid = undefined;
});

test('an invalid variable stops the server with a message that names it', async () => {
  const { env } = await startAgencies();

  const run = runFile(process.execPath, [getPath('../index.js')], {
    env: { ...env, PORT: 'eighty' },
  });

  await expect(run).rejects.toMatchObject({ code: 1, stderr: expect.stringContaining('PORT') });
});

test.each(['UTC', 'America/Chicago', 'Europe/London', 'Pacific/Kiritimati'])(
  'a server in the time zone %s gives Chicago times around both clock changes',
  async (timeZone) => {
    const { env } = await startAgencies({
      cta: createCtaTables([createBusTrip('early', '01:30'), createBusTrip('late', '23:30')]),
    });
    const times = [
      '2027-03-14T06:00Z',
      '2027-03-15T04:00Z',
      '2027-11-07T07:00Z',
      '2027-11-08T05:00Z',
    ];

    const { stdout } = await runFile(
      process.execPath,
      [getPath('support/printDepartures.js'), 'cta:1', ...times],
      {
        env: { ...env, TZ: timeZone },
      },
    );

    expect(JSON.parse(stdout)).toMatchObject([
      { tripId: 'cta:20270314:22:1:5400', scheduledAt: '2027-03-14T06:30:00.000Z' },
      { tripId: 'cta:20270314:22:1:84600', scheduledAt: '2027-03-15T04:30:00.000Z' },
      { tripId: 'cta:20271107:22:1:5400', scheduledAt: '2027-11-07T07:30:00.000Z' },
      { tripId: 'cta:20271107:22:1:84600', scheduledAt: '2027-11-08T05:30:00.000Z' },
    ]);
  },
);
