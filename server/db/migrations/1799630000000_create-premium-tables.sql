-- Up Migration

CREATE TABLE entitlements (
  recovery_code_hash bytea PRIMARY KEY,
  store text NOT NULL,
  -- The first store reference of the subscription, from which the recovery code is derived.
  original_reference text NOT NULL,
  -- The reference that is sent to the store. Google Play issues a new one on a re-signup.
  current_reference text NOT NULL,
  is_active boolean NOT NULL,
  will_renew boolean NOT NULL,
  expires_at timestamptz,
  verified_at timestamptz NOT NULL
);
CREATE INDEX ON entitlements (store, current_reference);

-- No column refers to an entitlement, so a trip cannot be traced to a subscriber.
CREATE TABLE shares (
  code_hash bytea PRIMARY KEY,
  secret_hash bytea NOT NULL,
  trip_id text NOT NULL,
  alight_stop_id text NOT NULL,
  alight_sequence double precision NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE failed_attempts (
  client_hash bytea PRIMARY KEY,
  failure_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE TABLE telemetry_counts (
  day date NOT NULL,
  event_name text NOT NULL,
  event_count bigint NOT NULL,
  PRIMARY KEY (day, event_name)
);

-- Down Migration

DROP TABLE telemetry_counts, failed_attempts, shares, entitlements;
