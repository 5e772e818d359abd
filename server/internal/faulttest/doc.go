// Package faulttest holds the integration tests that stop, empty and restore the server's
// dependencies. They start their own instances, and need pg_config, redis-server and minio on PATH.
package faulttest
