package release

import (
	"context"
	"errors"
	"fmt"
	"net"
	"net/http"
	"os"
	"os/exec"
	"strconv"
	"syscall"
	"time"
)

const (
	loopbackHost = "127.0.0.1"
	readyTimeout = time.Minute
	pollInterval = 50 * time.Millisecond
)

// Server is one replica. It keeps its addresses when it is started again.
type Server struct {
	// URL is the base URL of the API.
	URL string
	// MetricsURL is the URL of the Prometheus metrics.
	MetricsURL string

	deployment     *Deployment
	port           int
	metricsAddress string
	process        *os.Process
	// exited is closed once the process has ended and exitError is set.
	exited    chan struct{}
	exitError error
}

// FindFreePort returns a loopback port on which nothing listens.
func FindFreePort() (int, error) {
	listener, err := net.Listen("tcp", loopbackHost+":0")
	if err != nil {
		return 0, err
	}
	return listener.Addr().(*net.TCPAddr).Port, listener.Close()
}

// StartServer starts a replica on free ports and waits until it is ready. It is killed when ctx ends.
func (d *Deployment) StartServer(ctx context.Context) (*Server, error) {
	port, portErr := FindFreePort()
	metricsPort, metricsErr := FindFreePort()
	if err := errors.Join(portErr, metricsErr); err != nil {
		return nil, err
	}
	metricsAddress := net.JoinHostPort(loopbackHost, strconv.Itoa(metricsPort))
	server := &Server{
		URL:            "http://" + net.JoinHostPort(loopbackHost, strconv.Itoa(port)),
		MetricsURL:     "http://" + metricsAddress + "/metrics",
		deployment:     d,
		port:           port,
		metricsAddress: metricsAddress,
	}
	if err := server.Start(ctx); err != nil {
		return nil, err
	}
	return server, nil
}

// Start starts the process of a stopped replica and waits until it is ready. It is killed when ctx ends.
func (s *Server) Start(ctx context.Context) error {
	log, err := os.OpenFile(s.deployment.LogPath, os.O_WRONLY|os.O_CREATE|os.O_APPEND, 0o600)
	if err != nil {
		return err
	}
	defer log.Close()
	command := exec.CommandContext(ctx, s.deployment.binaryPath)
	command.Env = append(s.deployment.GetEnvironment(), "PORT="+strconv.Itoa(s.port), "METRICS_ADDRESS="+s.metricsAddress)
	command.Stdout, command.Stderr = log, log
	if err := command.Start(); err != nil {
		return err
	}
	s.process, s.exited = command.Process, make(chan struct{})
	go func() {
		s.exitError = command.Wait()
		close(s.exited)
	}()
	if err := s.WaitUntilReady(ctx); err != nil {
		s.Kill()
		output, _ := os.ReadFile(s.deployment.LogPath)
		return fmt.Errorf("%w; its log:\n%s", err, output)
	}
	return nil
}

// WaitUntilReady polls /readyz until it succeeds. It fails at once if the process exits.
func (s *Server) WaitUntilReady(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, readyTimeout)
	defer cancel()
	client := NewClient(s.URL)
	defer client.HTTP.CloseIdleConnections()
	for {
		err := client.SendJSON(ctx, http.MethodGet, "/readyz", nil, nil)
		if err == nil {
			return nil
		}
		select {
		case <-s.exited:
			return fmt.Errorf("the server at %s exited: %w", s.URL, s.exitError)
		case <-ctx.Done():
			return fmt.Errorf("the server at %s is not ready: %w", s.URL, err)
		case <-time.After(pollInterval):
		}
	}
}

// GetPID returns the id of the current process.
func (s *Server) GetPID() int {
	return s.process.Pid
}

// Stop sends SIGTERM and waits. It returns an error unless the process exits with status 0.
func (s *Server) Stop() error {
	if err := s.process.Signal(syscall.SIGTERM); err != nil {
		return fmt.Errorf("stop the server at %s: %w", s.URL, err)
	}
	<-s.exited
	return s.exitError
}

// Kill sends SIGKILL and waits. It does nothing if the process has ended.
func (s *Server) Kill() {
	_ = s.process.Kill()
	<-s.exited
}
