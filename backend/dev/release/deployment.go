// Package release builds the production binary and runs it on loopback, for the fault run and the benchmark.
package release

import (
	"context"
	"crypto/rand"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"strconv"

	"hallway/backend/internal/mailer/mailertest"
)

// Deployment is the production binary with the settings that its replicas share.
type Deployment struct {
	// Settings are the environment variables of every process started afterwards. A process inherits no others.
	Settings map[string]string
	// LogPath is the file to which all replicas append their output.
	LogPath string

	binaryPath string
	smtp       *mailertest.Server
}

// NewDeployment builds cmd/server as the Dockerfile does and starts an SMTP server for it. The
// binary, the photos and the log go into directory. The working directory must be inside the module.
func NewDeployment(ctx context.Context, directory, databaseURL string) (*Deployment, error) {
	binaryPath := filepath.Join(directory, "hallway-server")
	build := exec.CommandContext(ctx, "go", "build", "-trimpath", "-o", binaryPath, "hallway/backend/cmd/server")
	build.Env = append(os.Environ(), "CGO_ENABLED=0")
	if output, err := build.CombinedOutput(); err != nil {
		return nil, fmt.Errorf("build cmd/server: %w\n%s", err, output)
	}
	smtp, err := mailertest.StartServer(mailertest.AcceptReply)
	if err != nil {
		return nil, err
	}
	return &Deployment{
		Settings: map[string]string{
			"DATABASE_URL":    databaseURL,
			"PUBLIC_URL":      "http://" + loopbackHost,
			"LISTEN_HOST":     loopbackHost,
			"SESSION_SECRET":  rand.Text() + rand.Text(),
			"PHOTO_DIRECTORY": filepath.Join(directory, "photos"),
			"SMTP_HOST":       loopbackHost,
			"SMTP_PORT":       strconv.Itoa(smtp.Port),
			"SMTP_SECURITY":   "none",
			"MAIL_FROM":       "Hallway <hello@example.com>",
			// The benchmark opens thousands of sockets as a few users.
			"SOCKETS_PER_USER": "10000",
		},
		LogPath:    filepath.Join(directory, "server.log"),
		binaryPath: binaryPath,
		smtp:       smtp,
	}, nil
}

// Close stops the SMTP server. The caller stops the replicas.
func (d *Deployment) Close() error {
	return d.smtp.Close()
}

// GetEnvironment returns the settings as NAME=value entries.
func (d *Deployment) GetEnvironment() []string {
	var environment []string
	for name, value := range d.Settings {
		environment = append(environment, name+"="+value)
	}
	return environment
}
