package narrator

import (
	"bytes"
	"context"
	"fmt"
	"os/exec"
	"strconv"
	"time"
)

const (
	lameProgram = "lame"
	// kilobitsPerSecond is constant so that players seek exactly.
	kilobitsPerSecond = 48
)

// encodeMP3 omits the info frame (-t), which would misstate the length of concatenated files.
func encodeMP3(ctx context.Context, audio clip) ([]byte, error) {
	kilohertz := strconv.FormatFloat(float64(audio.sampleRate)/1000, 'f', -1, 64)
	command := exec.CommandContext(ctx, lameProgram,
		"--quiet", "-r", "-s", kilohertz, "-m", "m", "--cbr", "-b", strconv.Itoa(kilobitsPerSecond), "-q", "7", "--noreplaygain", "-t", "-", "-")
	command.Stdin = bytes.NewReader(audio.samples)
	mp3, err := command.Output()
	if err != nil {
		return nil, fmt.Errorf("run %s: %w", lameProgram, err)
	}
	return mp3, nil
}

func getMP3Duration(mp3 []byte) time.Duration {
	return time.Duration(8*len(mp3)) * time.Millisecond / kilobitsPerSecond
}

func checkPrograms(programs ...string) error {
	for _, program := range programs {
		if _, err := exec.LookPath(program); err != nil {
			return fmt.Errorf("narration needs the program %s: %w", program, err)
		}
	}
	return nil
}
