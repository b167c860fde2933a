package narrator

import (
	"context"
	"fmt"
	"os"
	"os/exec"
	"path/filepath"
	"runtime"

	"github.com/gosimple/unidecode"

	"fablelamp/server/internal/narration"
)

const (
	fliteProgram = "flite"
	// fliteStretch slows flite from a newsreader's pace to a storyteller's.
	fliteStretch = "duration_stretch=1.15"
)

var fliteVoices = map[string]string{
	narration.StandardVoiceID:    "slt",
	narration.DeepVoiceID:        "rms",
	narration.StorytellerVoiceID: "awb",
}

// NewFlite returns a Narrator on the local flite program. Its error wraps exec.ErrNotFound without flite or lame.
func NewFlite() (*Narrator, error) {
	if err := checkPrograms(fliteProgram, lameProgram); err != nil {
		return nil, err
	}
	return newNarrator(synthesizeWithFlite, fliteVoices, runtime.GOMAXPROCS(0)), nil
}

// synthesizeWithFlite passes text as a file, where it is neither an option nor visible in the process list.
func synthesizeWithFlite(ctx context.Context, engineVoice, text string) ([]byte, error) {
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
	command := exec.CommandContext(ctx, fliteProgram, "-voice", engineVoice, "--setf", fliteStretch, "-f", textPath, "-o", wavPath)
	if err := command.Run(); err != nil {
		return nil, fmt.Errorf("run flite: %w", err)
	}
	return os.ReadFile(wavPath)
}
