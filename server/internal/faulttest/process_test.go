//go:build integration

package faulttest_test

import (
	"net"
	"os/exec"
	"strconv"
	"strings"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/require"

	"tercet/internal/apitest"
)

// firstPort is below the ephemeral range, so no outgoing connection takes a stopped service's port.
const firstPort = 18210

var allocatedPortCount atomic.Int32

func allocatePort(t *testing.T) string {
	t.Helper()
	for range 80 {
		port := strconv.Itoa(firstPort + int(allocatedPortCount.Add(1)))
		if listener, err := net.Listen("tcp", "127.0.0.1:"+port); err == nil {
			require.NoError(t, listener.Close())
			return port
		}
	}
	t.Fatalf("no port after %d is free", firstPort)
	return ""
}

// runCommand returns the trimmed standard output of command, and fails the test unless it succeeds.
func runCommand(t *testing.T, command *exec.Cmd) string {
	t.Helper()
	command.Stderr = t.Output()
	output, err := command.Output()
	require.NoError(t, err, "%s\n%s", command, output)
	return strings.TrimSpace(string(output))
}

// service is a child process that listens on address, and that can be started again after a kill.
type service struct {
	t          *testing.T
	address    string
	newCommand func() *exec.Cmd
	command    *exec.Cmd
}

func startService(t *testing.T, address string, newCommand func() *exec.Cmd) *service {
	t.Helper()
	started := &service{t: t, address: address, newCommand: newCommand}
	t.Cleanup(started.killProcess)
	started.startProcess()
	return started
}

func (s *service) startProcess() {
	s.t.Helper()
	s.command = s.newCommand()
	s.command.Stderr = s.t.Output()
	require.NoError(s.t, s.command.Start())
	waitForListener(s.t, s.address)
}

func waitForListener(t *testing.T, address string) {
	t.Helper()
	apitest.WaitUntil(t, func() bool {
		connection, err := net.Dial("tcp", address)
		return err == nil && connection.Close() == nil
	})
}

func (s *service) killProcess() {
	if s.command.Process != nil && s.command.Process.Kill() == nil {
		// The error reports the signal.
		_ = s.command.Wait()
	}
}
