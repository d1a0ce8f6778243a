package httpapi

import (
	"log/slog"
	"strconv"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/promauto"
)

// observeRequests measures and logs each request. It records the route's pattern and never the
// path, which can hold an invite code or a feed token.
func observeRequests(logger *slog.Logger, metrics prometheus.Registerer) gin.HandlerFunc {
	durations := promauto.With(metrics).NewHistogramVec(prometheus.HistogramOpts{
		Name:    "hallway_http_request_duration_seconds",
		Help:    "Duration of HTTP requests by route and status.",
		Buckets: prometheus.ExponentialBuckets(0.001, 2.5, 10),
	}, []string{"route", "status"})

	return func(c *gin.Context) {
		startedAt := time.Now()
		c.Next()
		duration, status := time.Since(startedAt), c.Writer.Status()
		route := "unmatched"
		if c.FullPath() != "" {
			route = c.Request.Method + " " + c.FullPath()
		}
		durations.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
		if failure := c.Errors.Last(); failure != nil {
			logger.Error("request failed", "route", route, "status", status, "duration", duration, "error", failure.Err)
		} else {
			logger.Debug("request", "route", route, "status", status, "duration", duration)
		}
	}
}
