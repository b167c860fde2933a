package narrator

import (
	"encoding/binary"
	"errors"
	"fmt"
	"time"
)

const (
	bytesPerSample  = 2
	riffHeaderSize  = 12
	chunkHeaderSize = 8
	formatChunkSize = 16
)

// clip is mono, 16-bit, little-endian PCM.
type clip struct {
	samples    []byte
	sampleRate int
}

func (clip clip) getDuration() time.Duration {
	return time.Duration(len(clip.samples)/bytesPerSample) * time.Second / time.Duration(clip.sampleRate)
}

func buildSilence(duration time.Duration, sampleRate int) clip {
	return clip{make([]byte, int(duration.Seconds()*float64(sampleRate))*bytesPerSample), sampleRate}
}

// parseWAV reads the data chunk to the end of the file when its length is 0 or too large, as in a streamed WAV.
func parseWAV(wav []byte) (clip, error) {
	if len(wav) < riffHeaderSize || string(wav[:4]) != "RIFF" || string(wav[8:12]) != "WAVE" {
		return clip{}, errors.New("audio is not a WAV file")
	}
	sampleRate := 0
	for remainder := wav[riffHeaderSize:]; len(remainder) >= chunkHeaderSize; {
		chunkID, size, body := string(remainder[:4]), int(binary.LittleEndian.Uint32(remainder[4:])), remainder[chunkHeaderSize:]
		switch {
		case chunkID == "fmt " && len(body) >= formatChunkSize:
			channelCount, bitDepth := binary.LittleEndian.Uint16(body[2:]), binary.LittleEndian.Uint16(body[14:])
			if channelCount != 1 || bitDepth != 8*bytesPerSample {
				return clip{}, fmt.Errorf("WAV has %d channels of %d bits, expected 1 of 16", channelCount, bitDepth)
			}
			sampleRate = int(binary.LittleEndian.Uint32(body[4:]))
		case chunkID == "data" && sampleRate > 0 && len(body) >= bytesPerSample:
			if size == 0 || size > len(body) {
				size = len(body)
			}
			return clip{body[:size-size%bytesPerSample], sampleRate}, nil
		}
		// Chunks are padded to an even size.
		remainder = body[min(size+size%2, len(body)):]
	}
	return clip{}, errors.New("WAV has no samples")
}
