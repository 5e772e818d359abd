package main

import (
	"fmt"
	"os"
	"path/filepath"
	"strconv"
	"strings"

	"tercet/internal/api"
)

// phraseEffects is the SoX chain that follows resampling.
var phraseEffects = strings.Fields(`
	silence 1 0.01 0.2% reverse silence 1 0.01 0.2% reverse
	highpass 70
	equalizer 3200 1q -3
	compand 0.005,0.15 6:-70,-70,-26,-26,0,-12 0 -20 0.005
	pad 0 0.15 reverb 18 60 25 100 0 -6`)

// phraseClips maps a phrase to its audio in one voice.
type phraseClips map[string]samples

// speechEngine writes each phrase to its WAV file.
type speechEngine func(pathsByPhrase map[string]string) error

var speechEngines = map[api.Voice]speechEngine{
	api.VoiceCoach: runFlite,
	api.VoiceGuide: runFestival,
}

func runFlite(pathsByPhrase map[string]string) error {
	for phrase, path := range pathsByPhrase {
		_, err := runCommand(nil, "flite", "-voice", "rms", "--setf", "duration_stretch=1.15", "-t", phrase, "-o", path)
		if err != nil {
			return err
		}
	}
	return nil
}

// runFestival uses one process for all phrases, because loading the voice is slow.
func runFestival(pathsByPhrase map[string]string) error {
	args := []string{
		"--batch",
		"(voice_cmu_us_slt_arctic_hts)",
		`(set! hts_engine_params (append hts_engine_params '(("-r" 0.8))))`,
		// Break at punctuation. The default statistical model skips commas and breaks inside clauses.
		"(Parameter.set 'Phrase_Method 'cart_tree)",
		"(set! phrase_cart_tree simple_phrase_cart_tree)",
		// The tagger can take a capital "A" for the letter; pronounce that as the article too.
		`(lex.add.entry '("a" n (((ax) 0))))`,
	}
	for phrase, path := range pathsByPhrase {
		args = append(args, fmt.Sprintf("(utt.save.wave (SynthText %q) %q 'riff)", phrase, path))
	}
	_, err := runCommand(nil, "festival", args...)
	return err
}

func synthesizeVoices(phrases []string) (map[api.Voice]phraseClips, error) {
	clipsByVoice := map[api.Voice]phraseClips{}
	for voice, engine := range speechEngines {
		clips, err := synthesizePhrases(engine, phrases)
		if err != nil {
			return nil, fmt.Errorf("synthesize voice %s: %w", voice, err)
		}
		clipsByVoice[voice] = clips
	}
	return clipsByVoice, nil
}

func synthesizePhrases(engine speechEngine, phrases []string) (phraseClips, error) {
	tempDirectory, err := os.MkdirTemp("", "renderaudio")
	if err != nil {
		return nil, err
	}
	defer os.RemoveAll(tempDirectory)

	pathsByPhrase := map[string]string{}
	for index, phrase := range phrases {
		pathsByPhrase[phrase] = filepath.Join(tempDirectory, fmt.Sprintf("%d.wav", index))
	}
	if err := engine(pathsByPhrase); err != nil {
		return nil, err
	}
	clips := phraseClips{}
	for phrase, path := range pathsByPhrase {
		if clips[phrase], err = applyPhraseEffects(path); err != nil {
			return nil, fmt.Errorf("process phrase %q: %w", phrase, err)
		}
	}
	return clips, nil
}

func applyPhraseEffects(wavPath string) (samples, error) {
	// -D disables dither, so the same script gives the same bytes.
	args := []string{"-D", wavPath, "-t", "f32", "-L", "-", "gain", "-3", "rate", strconv.Itoa(sampleRateHz)}
	pcm, err := runCommand(nil, "sox", append(args, phraseEffects...)...)
	if err != nil {
		return nil, err
	}
	return decodeSamples(pcm)
}

// measureLongestClips returns each phrase's duration in its slower voice, so both fit one timeline.
func measureLongestClips(clipsByVoice map[api.Voice]phraseClips) map[string]float64 {
	durationsSec := map[string]float64{}
	for _, clips := range clipsByVoice {
		for phrase, clip := range clips {
			durationsSec[phrase] = max(durationsSec[phrase], float64(len(clip))/sampleRateHz)
		}
	}
	return durationsSec
}
