import { HttpError } from '../../errors.js';
import { MINUTE_MS } from '../../timetable/serviceDates.js';
import { SHARE, START_TIME, getFailure } from './support/replica.js';
import { setUpCluster } from './support/setUpCluster.js';

const SHARE_NOT_FOUND = { status: 404, code: 'share_not_found' };

const context = setUpCluster();
let recoveryCode;
let share;

beforeEach(async () => {
  recoveryCode = await context.replica.subscribe();
  share = (await context.replica.postShare(recoveryCode)).body;
});

async function countSharesAfterCleanup() {
  await context.replica.services.deleteExpiredRows();
  return (await context.database.query('SELECT * FROM shares')).length;
}

function reportLiveArrival() {
  context.tripService.alightStopTime.passed = true;
}

test('a new share has a code, a secret and an expiry', () => {
  expect(share).toEqual({
    code: expect.stringMatching(/^[0-9A-HJKMNP-TV-Z]{8}$/),
    secret: expect.stringMatching(/^[\w-]{43}$/),
    expiresAt: '2027-01-11T14:50:00.000Z',
  });
});

test('another replica serves the share to a reader without credentials', async () => {
  const { body } = await context.startReplica().getShare(share.code);

  expect(body).toEqual(SHARE);
});

test('a code is accepted as people type it', async () => {
  const typedCode = ` ${share.code.slice(0, 4)}–${share.code.slice(4)} `.toLowerCase();

  expect((await context.replica.getShare(typedCode)).body).toEqual(SHARE);
});

test('the creator ends a share on any replica', async () => {
  await context.startReplica().deleteShare(share).expect(204);

  expect(getFailure(await context.replica.getShare(share.code))).toEqual(SHARE_NOT_FOUND);
});

test('a reader cannot end a share', async () => {
  const response = await context.replica.deleteShare({ code: share.code, secret: share.code });

  expect(getFailure(response)).toEqual({ status: 403, code: 'share_secret_invalid' });
});

test('creating a share requires a recovery code', async () => {
  const response = await context.replica.postShare('WRONG');

  expect(getFailure(response)).toEqual({ status: 401, code: 'recovery_code_invalid' });
});

test('a stop that is not on the trip is refused', async () => {
  const response = await context.replica.postShare(recoveryCode, { ...SHARE, alightSequence: 8 });

  expect(getFailure(response)).toEqual({ status: 400, code: 'stop_not_on_trip' });
});

test('a trip that has ended cannot be shared', async () => {
  reportLiveArrival();

  const response = await context.replica.postShare(recoveryCode);

  expect(getFailure(response)).toEqual({ status: 409, code: 'trip_ended' });
});

test('an oversized body is refused', async () => {
  const body = { ...SHARE, note: 'x'.repeat(2000) };

  const response = await context.replica.postShare(recoveryCode, body);

  expect(getFailure(response)).toEqual({ status: 413, code: 'body_too_large' });
});

test('a share cannot be read once the vehicle passes the alighting stop', async () => {
  reportLiveArrival();

  expect(getFailure(await context.replica.getShare(share.code))).toEqual(SHARE_NOT_FOUND);
});

test('the server deletes a share once the vehicle passes the alighting stop', async () => {
  reportLiveArrival();

  expect(await countSharesAfterCleanup()).toBe(0);
});

test('the server deletes the share of an untracked trip 30 minutes after its arrival time', async () => {
  context.clock.advance(50 * MINUTE_MS);

  expect(await countSharesAfterCleanup()).toBe(0);
});

test('the share of a delayed trip outlasts its first expiry', async () => {
  context.tripService.alightStopTime.predictedAt = new Date(
    START_TIME + 70 * MINUTE_MS,
  ).toISOString();
  context.clock.advance(60 * MINUTE_MS);

  expect(await countSharesAfterCleanup()).toBe(1);
});

test('the share of a delayed trip survives the loss of its prediction', async () => {
  const { alightStopTime } = context.tripService;
  alightStopTime.predictedAt = new Date(START_TIME + 70 * MINUTE_MS).toISOString();
  await context.replica.services.deleteExpiredRows();
  alightStopTime.predictedAt = null;
  context.clock.advance(60 * MINUTE_MS);

  expect(await countSharesAfterCleanup()).toBe(1);
});

test('a replica that has no timetable yet keeps the share', async () => {
  context.tripService.findTrip = () => {
    throw new HttpError(503, 'timetable_unavailable', 'No timetable is loaded');
  };

  expect(await countSharesAfterCleanup()).toBe(1);
});

test('the share of a trip that left the timetable is deleted at its stored expiry', async () => {
  context.tripService.findTrip = () => null;
  context.clock.advance(50 * MINUTE_MS);

  expect(await countSharesAfterCleanup()).toBe(0);
});
