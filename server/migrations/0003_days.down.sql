DROP TABLE check_ins, streaks, pillar_days;
