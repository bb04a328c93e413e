import { z } from 'zod';
import { SECOND_MS } from '../../config/constants.js';

/** iOS rejects a trigger that is not in the future, so one this close is shown at once. */
const MIN_DELAY_MS = 2 * SECOND_MS;

/**
 * A notification that was handed to the system. It is kept until expiresAt, which is what stops a
 * second delivery of the same id. Times are epoch ms.
 */
export const notificationRecordSchema = z.object({
  id: z.string(),
  channel: z.string(),
  title: z.string(),
  body: z.string(),
  url: z.string(),
  fireAt: z.number(),
  expiresAt: z.number(),
  isDelivered: z.boolean(),
  /** An alarm's only: the scheduled time of the departure that it announces. */
  scheduledTime: z.number().optional(),
});

const isSameNotification = (first, second) =>
  ['fireAt', 'title', 'body'].every((field) => first[field] === second[field]);

/**
 * Compares the planned notifications with the records. Returns what brings the system in line:
 * - toPresent, toSchedule: notifications to show now, and at their fireAt
 * - toCancel: records that are no longer planned, or have expired
 * - toConfirm: records that the system has delivered by itself
 * pendingIds are the ids that the system holds. A due one among them is late, as Android's inexact
 * alarms are, and so has not been delivered. With `rescheduleAll`, unchanged ones are sent again.
 */
export function getNotificationChanges({ planned, records, pendingIds, now, rescheduleAll }) {
  const changes = { toPresent: [], toSchedule: [], toCancel: [], toConfirm: [] };
  const plannedById = new Map(planned.map((notification) => [notification.id, notification]));

  for (const record of Object.values(records)) {
    const isDue = record.fireAt <= now + MIN_DELAY_MS;
    const hasFired = record.isDelivered || (isDue && !pendingIds.includes(record.id));
    if (!plannedById.has(record.id) && (!hasFired || record.expiresAt <= now))
      changes.toCancel.push(record);
    else if (hasFired && !record.isDelivered) changes.toConfirm.push(record);
    // Replacing one in the moment that it fires could deliver both.
    const isFiring = Math.abs(record.fireAt - now) <= MIN_DELAY_MS;
    if (hasFired || isFiring) plannedById.delete(record.id);
  }

  for (const notification of plannedById.values()) {
    const record = records[notification.id];
    const isCurrent =
      record && isSameNotification(record, notification) && pendingIds.includes(record.id);
    if (notification.fireAt <= now + MIN_DELAY_MS) changes.toPresent.push(notification);
    else if (!isCurrent || rescheduleAll) changes.toSchedule.push(notification);
  }
  return changes;
}
