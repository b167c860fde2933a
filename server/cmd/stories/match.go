package main

import (
	"fmt"
	"io"
	"io/fs"

	"fablelamp/server/internal/templatewriter"
	"fablelamp/server/internal/templatewriter/library"
)

func runMatch(files fs.FS, texts []string, output io.Writer) error {
	content, _ := library.Load(files)
	writer := templatewriter.NewFromLibrary(content)
	for _, text := range texts {
		match := writer.MatchSetting(text)
		fmt.Fprintf(output, "%q: situation %q, location %q\n", text, match.SituationID, match.LocationID)
	}
	return nil
}
