package app

import (
	"context"
	"net"
	"net/http"
	"time"

	"github.com/klauspost/compress/gzhttp"
	"github.com/klauspost/compress/gzip"
)

const (
	readHeaderTimeout = 10 * time.Second
	// transferTimeout lets a photo through on a slow connection.
	transferTimeout = 2 * time.Minute
	idleTimeout     = 2 * time.Minute
	shutdownTimeout = 20 * time.Second
	maxHeaderBytes  = 16 << 10
	// minCompressedBytes is the size below which compression saves less than it costs.
	minCompressedBytes = 32 << 10
)

// Serve answers requests on listener until ctx ends, then lets those in flight finish.
func Serve(ctx context.Context, listener net.Listener, handler http.Handler) error {
	// Stateless gzip keeps no megabyte-sized encoder for each response in flight.
	compress, err := gzhttp.NewWrapper(gzhttp.MinSize(minCompressedBytes), gzhttp.CompressionLevel(gzip.StatelessCompression), gzhttp.EnableZstd(false))
	if err != nil {
		return err
	}
	server := &http.Server{
		Handler:           compress(handler),
		ReadHeaderTimeout: readHeaderTimeout,
		ReadTimeout:       transferTimeout,
		WriteTimeout:      transferTimeout,
		IdleTimeout:       idleTimeout,
		MaxHeaderBytes:    maxHeaderBytes,
	}
	failures := make(chan error, 1)
	go func() { failures <- server.Serve(listener) }()
	select {
	case err := <-failures:
		return err
	case <-ctx.Done():
		shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
		defer cancel()
		return server.Shutdown(shutdownCtx)
	}
}
