package main

import (
	"bytes"
	"encoding/binary"
	"math"
)

const sampleRateHz = 24000

// samples is mono audio at sampleRateHz, with full scale at ±1.
type samples []float32

func newSilence(durationSec float64) samples {
	return make(samples, countSamples(durationSec))
}

func countSamples(durationSec float64) int {
	return int(math.Round(durationSec * sampleRateHz))
}

// decodeSamples reads little-endian 32-bit float PCM.
func decodeSamples(pcm []byte) (samples, error) {
	decoded := make([]float32, len(pcm)/4)
	err := binary.Read(bytes.NewReader(pcm), binary.LittleEndian, decoded)
	return decoded, err
}

// addClip mixes clip into s. The clip must end within s.
func (s samples) addClip(clip samples, startSec float64) {
	offset := countSamples(startSec)
	for index, value := range clip {
		s[offset+index] += value
	}
}
