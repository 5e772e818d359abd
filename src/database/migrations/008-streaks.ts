export const STREAKS_MIGRATION = `
  -- The cached streaks are derived from pillar_days, so any change there deletes them.
  CREATE TRIGGER pillar_days_inserted AFTER INSERT ON pillar_days BEGIN
    DELETE FROM stored_values WHERE scope = 'cache' AND name = 'streaks';
  END;
  CREATE TRIGGER pillar_days_updated AFTER UPDATE ON pillar_days BEGIN
    DELETE FROM stored_values WHERE scope = 'cache' AND name = 'streaks';
  END;
  CREATE TRIGGER pillar_days_deleted AFTER DELETE ON pillar_days BEGIN
    DELETE FROM stored_values WHERE scope = 'cache' AND name = 'streaks';
  END`;
