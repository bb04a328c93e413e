export function createAttemptRepository(database) {
  return {
    async getFailureCount(clientHash) {
      const rows = await database.query(
        'SELECT failure_count FROM failed_attempts WHERE client_hash = $1',
        [clientHash],
      );
      return rows[0]?.failure_count ?? 0;
    },

    /** Returns the failure count, including this failure. */
    async addFailure(clientHash, expiresAt) {
      const rows = await database.query(
        `INSERT INTO failed_attempts AS stored VALUES ($1, 1, $2)
         ON CONFLICT (client_hash) DO UPDATE SET failure_count = stored.failure_count + 1
         RETURNING failure_count`,
        [clientHash, expiresAt],
      );
      return rows[0].failure_count;
    },

    deleteExpired: (now) =>
      database.query('DELETE FROM failed_attempts WHERE expires_at <= $1', [now]),
  };
}
