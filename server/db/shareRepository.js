const COLUMNS = `
  code_hash AS "codeHash",
  secret_hash AS "secretHash",
  trip_id AS "tripId",
  alight_stop_id AS "alightStopId",
  alight_sequence AS "alightSequence",
  expires_at AS "expiresAt"`;

export function createShareRepository(database) {
  return {
    /** Returns false when the code is already in use. */
    async insertShare({ codeHash, secretHash, tripId, alightStopId, alightSequence, expiresAt }) {
      const rows = await database.query(
        `INSERT INTO shares
           (code_hash, secret_hash, trip_id, alight_stop_id, alight_sequence, expires_at)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT DO NOTHING RETURNING 1`,
        [codeHash, secretHash, tripId, alightStopId, alightSequence, expiresAt],
      );
      return rows.length > 0;
    },

    async findByCodeHash(codeHash) {
      const rows = await database.query(`SELECT ${COLUMNS} FROM shares WHERE code_hash = $1`, [
        codeHash,
      ]);
      return rows[0] ?? null;
    },

    listShares: () => database.query(`SELECT ${COLUMNS} FROM shares`),

    updateExpiry: (codeHash, expiresAt) =>
      database.query('UPDATE shares SET expires_at = $2 WHERE code_hash = $1', [
        codeHash,
        expiresAt,
      ]),

    deleteShare: (codeHash) =>
      database.query('DELETE FROM shares WHERE code_hash = $1', [codeHash]),
  };
}
