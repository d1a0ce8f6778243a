package main

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"strings"

	"hallway/backend/dev/release"
)

// serviceAccount runs PostgreSQL when the caller is root, which PostgreSQL refuses to run as.
const serviceAccount = "postgres"

// cluster is a PostgreSQL server with a data directory and a loopback port of its own.
type cluster struct {
	binaryDirectory string
	directory       string
	port            int
	password        string
	isRunning       bool
}

// createCluster runs initdb in a new subdirectory of parentDirectory.
func createCluster(ctx context.Context, parentDirectory string) (*cluster, error) {
	binaryDirectory, err := findBinaryDirectory(ctx)
	if err != nil {
		return nil, err
	}
	port, err := release.FindFreePort()
	if err != nil {
		return nil, err
	}
	c := &cluster{binaryDirectory: binaryDirectory, directory: filepath.Join(parentDirectory, "postgres"), port: port, password: rand.Text()}
	if err := os.Mkdir(c.directory, 0o700); err != nil {
		return nil, err
	}
	if err := os.WriteFile(filepath.Join(c.directory, "password"), []byte(c.password), 0o600); err != nil {
		return nil, err
	}
	if isRoot() {
		err := errors.Join(os.Chmod(parentDirectory, 0o711), runCommand(exec.CommandContext(ctx, "chown", "-R", serviceAccount, c.directory)))
		if err != nil {
			return nil, err
		}
	}
	return c, c.runTool("initdb", "--username=hallway", "--pwfile=password", "--auth=scram-sha-256", "--encoding=UTF8", "--no-locale", "--no-sync")
}

// findBinaryDirectory asks pg_config when initdb is not on PATH, as with Debian's packages.
func findBinaryDirectory(ctx context.Context) (string, error) {
	if path, err := exec.LookPath("initdb"); err == nil {
		path, err = filepath.EvalSymlinks(path)
		return filepath.Dir(path), err
	}
	output, err := exec.CommandContext(ctx, "pg_config", "--bindir").Output()
	if err != nil {
		return "", fmt.Errorf("find PostgreSQL's server programs; put initdb or pg_config on PATH: %w", err)
	}
	return strings.TrimSpace(string(output)), nil
}

func (c *cluster) getURL(databaseName string) string {
	return fmt.Sprintf("postgres://hallway:%s@127.0.0.1:%d/%s?sslmode=disable", c.password, c.port, databaseName)
}

// start returns once the server accepts connections, which is after any crash recovery.
func (c *cluster) start() error {
	options := fmt.Sprintf("-c port=%d -c listen_addresses=127.0.0.1 -c unix_socket_directories=''", c.port)
	c.isRunning = true
	return c.runTool("pg_ctl", "start", "--wait", "--log=postgres.log", "--options="+options)
}

// stopImmediately aborts the server without a checkpoint, so the next start must replay the write-ahead log.
func (c *cluster) stopImmediately() error {
	if !c.isRunning {
		return nil
	}
	c.isRunning = false
	return c.runTool("pg_ctl", "stop", "--wait", "--mode=immediate")
}

// runTool takes no context, because the cluster must be stopped after an interrupt too. pg_ctl has its own timeout.
func (c *cluster) runTool(name string, arguments ...string) error {
	line := append([]string{filepath.Join(c.binaryDirectory, name), "--pgdata=" + filepath.Join(c.directory, "data")}, arguments...)
	if isRoot() {
		line = append([]string{"runuser", "-u", serviceAccount, "--"}, line...)
	}
	command := exec.Command(line[0], line[1:]...)
	command.Dir = c.directory
	return runCommand(command)
}

func isRoot() bool {
	return os.Geteuid() == 0
}

func runCommand(command *exec.Cmd) error {
	if output, err := command.CombinedOutput(); err != nil {
		return fmt.Errorf("%s: %w\n%s", command, err, output)
	}
	return nil
}
