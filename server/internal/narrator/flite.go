package narrator

import (
	"context"
	"fmt"
	"maps"
	"os"
	"os/exec"
	"path/filepath"
	"runtime"
	"slices"

	"github.com/gosimple/unidecode"

	"fablelamp/server/internal/narration"
)

// fliteStretch slows flite from a newsreader's pace to a storyteller's.
const fliteStretch = "duration_stretch=1.15"

// fliteVoices holds the programs that flite installs for single voices. Each starts in half the time of
// `flite -voice`, which loads them all, and one is started for every sentence.
var fliteVoices = map[string]string{
	narration.StandardVoiceID:    "flite_cmu_us_slt",
	narration.DeepVoiceID:        "flite_cmu_us_rms",
	narration.StorytellerVoiceID: "flite_cmu_us_awb",
}

// NewFlite returns a Narrator on the local flite programs. Its error wraps exec.ErrNotFound without flite or lame.
func NewFlite() (*Narrator, error) {
	if err := checkPrograms(listFlitePrograms()...); err != nil {
		return nil, err
	}
	return newNarrator(synthesizeWithFlite, fliteVoices, runtime.GOMAXPROCS(0)), nil
}

func listFlitePrograms() []string {
	return append(slices.Sorted(maps.Values(fliteVoices)), lameProgram)
}

// synthesizeWithFlite passes text as a file, where it is neither an option nor visible in the process list.
func synthesizeWithFlite(ctx context.Context, voiceProgram, text string) ([]byte, error) {
	directory, err := os.MkdirTemp("", "fablelamp-flite-")
	if err != nil {
		return nil, err
	}
	defer os.RemoveAll(directory)
	textPath, wavPath := filepath.Join(directory, "text"), filepath.Join(directory, "speech.wav")
	// flite drops letters outside ASCII, which would turn "Zoë" into "Zo".
	if err := os.WriteFile(textPath, []byte(unidecode.Unidecode(text)), 0o600); err != nil {
		return nil, err
	}
	command := exec.CommandContext(ctx, voiceProgram, "--setf", fliteStretch, "-f", textPath, "-o", wavPath)
	if err := command.Run(); err != nil {
		return nil, fmt.Errorf("run %s: %w", voiceProgram, err)
	}
	return os.ReadFile(wavPath)
}
