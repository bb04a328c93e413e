export function createTelemetryRepository(database) {
  return {
    /** Adds `counts`, by event name, to the Chicago day of `receivedAt`. */
    addCounts: (receivedAt, counts) =>
      database.query(
        // ORDER BY locks the rows in one order, so concurrent batches cannot deadlock.
        `INSERT INTO telemetry_counts AS stored (day, event_name, event_count)
         SELECT ($1::timestamptz AT TIME ZONE 'America/Chicago')::date, name, count
         FROM unnest($2::text[], $3::integer[]) AS batch (name, count)
         ORDER BY name
         ON CONFLICT (day, event_name)
         DO UPDATE SET event_count = stored.event_count + excluded.event_count`,
        [receivedAt, Object.keys(counts), Object.values(counts)],
      ),
  };
}
