package main

import (
	"bytes"
	"encoding/binary"
	"fmt"
	"os/exec"
	"strconv"
)

// runCommand returns the command's standard output. Its standard error goes into the returned error.
func runCommand(stdin []byte, name string, args ...string) ([]byte, error) {
	var stderr bytes.Buffer
	command := exec.Command(name, args...)
	command.Stdin = bytes.NewReader(stdin)
	command.Stderr = &stderr
	stdout, err := command.Output()
	if err != nil {
		return nil, fmt.Errorf("run %s: %w\n%s", name, err, stderr.Bytes())
	}
	return stdout, nil
}

func runFFmpeg(input samples, outputArgs ...string) ([]byte, error) {
	pcm, err := binary.Append(nil, binary.LittleEndian, []float32(input))
	if err != nil {
		return nil, fmt.Errorf("encode PCM: %w", err)
	}
	inputArgs := []string{"-v", "error", "-f", "f32le", "-ar", strconv.Itoa(sampleRateHz), "-ac", "1", "-i", "-"}
	return runCommand(pcm, "ffmpeg", append(inputArgs, outputArgs...)...)
}
