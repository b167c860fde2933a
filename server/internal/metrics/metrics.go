// Package metrics defines the Prometheus metrics of one process.
package metrics

import (
	"net/http"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// Metrics holds the collectors and the handler that serves them.
type Metrics struct {
	RequestDuration *prometheus.HistogramVec
	StoryDuration   *prometheus.HistogramVec
	Handler         http.Handler
}

// New returns Metrics on a registry of their own.
func New() *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	return &Metrics{
		RequestDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name: "fablelamp_http_request_duration_seconds",
			Help: "Duration of API requests by OpenAPI operation id and response status.",
		}, []string{"operation", "status"}),
		StoryDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name:    "fablelamp_story_duration_seconds",
			Help:    "Time from a story request to its outcome: ready or a failure reason.",
			Buckets: []float64{0.05, 0.1, 0.3, 1, 3, 10, 30, 60, 120},
		}, []string{"outcome"}),
		Handler: promhttp.HandlerFor(registry, promhttp.HandlerOpts{}),
	}
}
