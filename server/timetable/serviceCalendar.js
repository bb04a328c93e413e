import { DAY_MS, parseGtfsDate } from './serviceDates.js';

const WEEKDAYS = ['sunday', 'monday', 'tuesday', 'wednesday', 'thursday', 'friday', 'saturday'];
const SERVICE_ADDED = '1';
const SERVICE_REMOVED = '2';

function parseDateColumn(record, columnName) {
  const dayNumber = parseGtfsDate(record[columnName]);
  if (dayNumber === null) throw new Error(`${columnName} "${record[columnName]}" is not YYYYMMDD`);
  return dayNumber;
}

function parsePeriod(record) {
  const invalidWeekday = WEEKDAYS.find((weekday) => !['0', '1'].includes(record[weekday]));
  if (invalidWeekday)
    throw new Error(`${invalidWeekday} "${record[invalidWeekday]}" is not 0 or 1`);
  return {
    serviceId: record.service_id,
    weekdays: WEEKDAYS.map((weekday) => record[weekday] === '1'),
    firstDay: parseDateColumn(record, 'start_date'),
    lastDay: parseDateColumn(record, 'end_date'),
  };
}

function parseException(record) {
  if (![SERVICE_ADDED, SERVICE_REMOVED].includes(record.exception_type)) {
    throw new Error(`exception_type "${record.exception_type}" is not 1 or 2`);
  }
  return {
    serviceId: record.service_id,
    day: parseDateColumn(record, 'date'),
    isAdded: record.exception_type === SERVICE_ADDED,
  };
}

/** Reads calendar.txt and calendar_dates.txt, either of which GTFS allows to be absent. */
export async function parseCalendar(archive, usedServiceIds) {
  async function readUsed(fileName, columns, parseRecord) {
    if (!archive.hasFile(fileName)) return [];
    const records = await archive.readRecords(fileName, ['service_id', ...columns], parseRecord);
    return records.filter(({ serviceId }) => usedServiceIds.has(serviceId));
  }

  const periods = await readUsed(
    'calendar.txt',
    [...WEEKDAYS, 'start_date', 'end_date'],
    parsePeriod,
  );
  const exceptions = await readUsed(
    'calendar_dates.txt',
    ['date', 'exception_type'],
    parseException,
  );
  const boundaryDays = [
    ...periods.flatMap(({ firstDay, lastDay }) => [firstDay, lastDay]),
    ...exceptions.filter(({ isAdded }) => isAdded).map(({ day }) => day),
  ].sort((a, b) => a - b);
  if (boundaryDays.length === 0) throw new Error('No trip has a service_id with a service date');

  return { periods, exceptions, firstDay: boundaryDays[0], lastDay: boundaryDays.at(-1) };
}

export function getActiveServiceIds({ periods, exceptions }, dayNumber) {
  const weekday = new Date(dayNumber * DAY_MS).getUTCDay();
  const serviceIds = new Set();
  for (const { serviceId, weekdays, firstDay, lastDay } of periods) {
    if (weekdays[weekday] && firstDay <= dayNumber && dayNumber <= lastDay) {
      serviceIds.add(serviceId);
    }
  }
  for (const { serviceId, day, isAdded } of exceptions) {
    if (day !== dayNumber) continue;
    if (isAdded) serviceIds.add(serviceId);
    else serviceIds.delete(serviceId);
  }
  return serviceIds;
}
