DROP TABLE body_metrics, photos, uploads;
