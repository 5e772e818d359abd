package main

import (
	"fmt"
	"strconv"
)

type encoding struct {
	sampleRateHz int
	bitrateKbps  int
}

var (
	titleEncoding = encoding{sampleRateHz: sampleRateHz, bitrateKbps: 32}
	// A silent AAC frame has a fixed size, so a timer's size follows its sample rate.
	// 8 kHz still carries the bell's highest partial.
	timerEncoding = encoding{sampleRateHz: 8000, bitrateKbps: 16}
)

// encodeTrack writes AAC-LC with its index first, so that playback can start during the download.
func encodeTrack(track samples, format encoding, outputPath string) error {
	_, err := runFFmpeg(track,
		"-ar", strconv.Itoa(format.sampleRateHz),
		"-c:a", "aac", "-b:a", fmt.Sprintf("%dk", format.bitrateKbps),
		"-movflags", "+faststart", "-map_metadata", "-1", "-bitexact",
		"-y", outputPath)
	if err != nil {
		return fmt.Errorf("encode %s: %w", outputPath, err)
	}
	return nil
}
