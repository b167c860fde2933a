package main

import (
	"os"
	"path/filepath"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

const testContentDirectory = "../../" + contentDirectory

func runCommand(directory string, arguments ...string) (string, error) {
	var output strings.Builder
	err := run(arguments, directory, &output)
	return output.String(), err
}

// copyContentWithBrokenPlot returns a content directory that also holds plots/broken.yaml.
func copyContentWithBrokenPlot(t *testing.T) string {
	directory := t.TempDir()
	require.NoError(t, os.CopyFS(directory, os.DirFS(testContentDirectory)))
	require.NoError(t, os.WriteFile(filepath.Join(directory, "plots", "broken.yaml"), []byte("pages: 3"), 0o600))
	return directory
}

func TestCheckFailsOnABrokenFile(t *testing.T) {
	output, err := runCommand(copyContentWithBrokenPlot(t), "check", "plots")

	assert.Error(t, err)
	assert.Contains(t, output, "plots/broken.yaml")
}

func TestCheckIgnoresOtherFiles(t *testing.T) {
	_, err := runCommand(copyContentWithBrokenPlot(t), "check", "locations/ocean.yaml")

	assert.NoError(t, err)
}

func TestCheckRejectsAnUnknownFile(t *testing.T) {
	_, err := runCommand(testContentDirectory, "check", "plots/unknown.yaml")

	assert.ErrorContains(t, err, `no content file matches "plots/unknown.yaml"`)
}

func TestSamplePrintsThePlotWithItsReadabilityDespiteABrokenFile(t *testing.T) {
	output, err := runCommand(copyContentWithBrokenPlot(t), "sample", "-plot", "sleepy-giant", "-names", "Mila")

	require.NoError(t, err)
	assert.Regexp(t, `(?s)# Mila.*sleepy-giant.*Flesch-Kincaid`, output)
}

func TestSampleIsRepeatableWithASeed(t *testing.T) {
	first, err := runCommand(testContentDirectory, "sample", "-seed", "7")
	require.NoError(t, err)
	second, err := runCommand(testContentDirectory, "sample", "-seed", "7")
	require.NoError(t, err)

	assert.Equal(t, first, second)
}

func TestMatchPrintsTheRecognizedIDs(t *testing.T) {
	output, err := runCommand(testContentDirectory, "match", "bedtime in space")

	require.NoError(t, err)
	assert.Contains(t, output, `situation "bedtime", location "space"`)
}
