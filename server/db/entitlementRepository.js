const COLUMNS = `
  store,
  original_reference AS "originalReference",
  current_reference AS "reference",
  is_active AS "isActive",
  will_renew AS "willRenew",
  expires_at AS "expiresAt",
  verified_at AS "verifiedAt"`;

export function createEntitlementRepository(database) {
  async function findByCodeHash(codeHash) {
    const rows = await database.query(
      `SELECT ${COLUMNS} FROM entitlements WHERE recovery_code_hash = $1`,
      [codeHash],
    );
    return rows[0] ?? null;
  }

  async function findByReferences(store, references) {
    const rows = await database.query(
      `SELECT ${COLUMNS} FROM entitlements WHERE store = $1 AND current_reference = ANY($2)`,
      [store, references],
    );
    return rows[0] ?? null;
  }

  /**
   * Saves a store's answer and returns the resulting record. An inactive answer about another
   * reference than the stored one concerns a superseded purchase, and changes nothing.
   */
  async function saveRecord(codeHash, record) {
    const rows = await database.query(
      `INSERT INTO entitlements AS stored (recovery_code_hash, store, original_reference,
         current_reference, is_active, will_renew, expires_at, verified_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
       ON CONFLICT (recovery_code_hash) DO UPDATE
       SET (current_reference, is_active, will_renew, expires_at, verified_at) = ($4, $5, $6, $7, $8)
       WHERE stored.current_reference = $4 OR $5
       RETURNING ${COLUMNS}`,
      [
        codeHash,
        record.store,
        record.originalReference,
        record.reference,
        record.isActive,
        record.willRenew,
        record.expiresAt,
        record.verifiedAt,
      ],
    );
    return rows[0] ?? findByCodeHash(codeHash);
  }

  return { findByCodeHash, findByReferences, saveRecord };
}
