package narrator

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"os/exec"
	"strconv"
)

const lameProgram = "lame"

// encodeMP3 encodes the PCM that writeSamples produces. The bitrate is constant so that players seek exactly.
func encodeMP3(ctx context.Context, sampleRate int, writeSamples func(encoder io.Writer) error) ([]byte, error) {
	kilohertz := strconv.FormatFloat(float64(sampleRate)/1000, 'f', -1, 64)
	command := exec.CommandContext(ctx, lameProgram,
		"--quiet", "-r", "-s", kilohertz, "-m", "m", "--cbr", "-b", "48", "-q", "7", "--noreplaygain", "-t", "-", "-")
	var mp3 bytes.Buffer
	command.Stdout = &mp3
	input, err := command.StdinPipe()
	if err != nil {
		return nil, err
	}
	if err := command.Start(); err != nil {
		return nil, fmt.Errorf("start lame: %w", err)
	}
	if err := errors.Join(writeSamples(input), input.Close(), command.Wait()); err != nil {
		return nil, fmt.Errorf("encode MP3: %w", err)
	}
	return mp3.Bytes(), nil
}

func checkPrograms(programs ...string) error {
	for _, program := range programs {
		if _, err := exec.LookPath(program); err != nil {
			return fmt.Errorf("narration needs the program %s: %w", program, err)
		}
	}
	return nil
}
