DROP TABLE database_epoch, deletions, idempotency_keys;
