// Package metrics collects one replica's Prometheus metrics. No label identifies a member.
package metrics

import (
	"context"
	"net/http"
	"strconv"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"tercet/internal/jobs"
)

// Recorder holds the metrics. A scrape reads only memory, so it works while PostgreSQL is down.
type Recorder struct {
	// Handler serves GET /metrics without authentication.
	Handler http.Handler

	requestCounts    *prometheus.CounterVec
	requestDurations *prometheus.HistogramVec
	pendingJobCounts *prometheus.GaugeVec
}

// NewRecorder reads pool and calls countLiveConnections on every scrape.
func NewRecorder(pool *pgxpool.Pool, countLiveConnections func() int) *Recorder {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	registerPoolMetrics(factory, pool)
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "tercet_live_connections", Help: "Authenticated WebSockets."},
		func() float64 { return float64(countLiveConnections()) })

	mux := http.NewServeMux()
	mux.Handle("GET /metrics", promhttp.HandlerFor(registry, promhttp.HandlerOpts{}))
	return &Recorder{
		Handler: mux,
		requestCounts: factory.NewCounterVec(
			prometheus.CounterOpts{Name: "tercet_http_requests_total", Help: "Answered requests."}, []string{"route", "status"}),
		requestDurations: factory.NewHistogramVec(
			prometheus.HistogramOpts{Name: "tercet_http_request_duration_seconds", Help: "Request latency."}, []string{"route"}),
		pendingJobCounts: factory.NewGaugeVec(
			prometheus.GaugeOpts{Name: "tercet_pending_jobs", Help: "Pending ids at the last scheduled check."}, []string{"job_name"}),
	}
}

// ObserveRequest counts a completed request. route is the ServeMux pattern, never the URL.
func (r *Recorder) ObserveRequest(route string, status int, duration time.Duration) {
	r.requestCounts.WithLabelValues(route, strconv.Itoa(status)).Inc()
	r.requestDurations.WithLabelValues(route).Observe(duration.Seconds())
}

// InstrumentJob returns job with a ListPendingIDs that also records how many ids it found.
func (r *Recorder) InstrumentJob(job jobs.Job) jobs.Job {
	listPendingIDs := job.ListPendingIDs
	job.ListPendingIDs = func(ctx context.Context) ([]string, error) {
		ids, err := listPendingIDs(ctx)
		if err == nil {
			r.pendingJobCounts.WithLabelValues(job.Name).Set(float64(len(ids)))
		}
		return ids, err
	}
	return job
}

func registerPoolMetrics(factory promauto.Factory, pool *pgxpool.Pool) {
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "tercet_pool_acquired_connections", Help: "PostgreSQL connections in use."},
		func() float64 { return float64(pool.Stat().AcquiredConns()) })
	factory.NewGaugeFunc(
		prometheus.GaugeOpts{Name: "tercet_pool_max_connections", Help: "Size limit of the PostgreSQL pool."},
		func() float64 { return float64(pool.Stat().MaxConns()) })
	factory.NewCounterFunc(
		prometheus.CounterOpts{Name: "tercet_pool_wait_seconds_total", Help: "Time spent waiting for a PostgreSQL connection."},
		func() float64 { return pool.Stat().EmptyAcquireWaitTime().Seconds() })
}
