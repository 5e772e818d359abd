DROP TABLE deletions, idempotency_keys;
