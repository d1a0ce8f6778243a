package app

import (
	"database/sql"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"

	"hallway/backend/internal/realtime"
)

func newMetrics(pool *sql.DB, hub *realtime.Hub) *prometheus.Registry {
	registry := prometheus.NewRegistry()
	registry.MustRegister(
		collectors.NewGoCollector(),
		collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}),
		collectors.NewDBStatsCollector(pool, "hallway"),
		prometheus.NewGaugeFunc(
			prometheus.GaugeOpts{Name: "hallway_open_sockets", Help: "Authenticated sockets on this replica."},
			func() float64 { return float64(hub.CountSockets()) }))
	return registry
}
