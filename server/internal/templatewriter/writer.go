// Package templatewriter is the built-in story writer. It assembles stories from the YAML files in content/,
// with no model and no network. docs/story-engine.md describes its rules.
package templatewriter

import (
	"context"
	"embed"
	"errors"
	"fmt"
	"io/fs"
	"maps"
	"slices"

	"fablelamp/server/internal/templatewriter/keyword"
	"fablelamp/server/internal/templatewriter/library"
	"fablelamp/server/internal/writing"
)

const (
	maxCoHeroCount = 4
	maxHeroCount   = 30
)

// ErrNoContent means that the library has no content for a request, or that its excluded topics rule all of it out.
var ErrNoContent = errors.New("no story content fits the request")

//go:embed content
var embeddedFiles embed.FS

// Writer implements writing.StoryWriter. It is safe for concurrent use.
type Writer struct {
	content      library.Library
	lexicon      *lexicon
	keywordIndex *keyword.Index
}

var _ writing.StoryWriter = (*Writer)(nil)

// New returns a Writer for the embedded content. It fails if the structure of any file is invalid.
func New() (*Writer, error) {
	files, err := fs.Sub(embeddedFiles, "content")
	if err != nil {
		return nil, fmt.Errorf("open story content: %w", err)
	}
	content, problems := library.Load(files)
	if len(problems) > 0 {
		return nil, fmt.Errorf("load story content: %d problems, first: %w", len(problems), problems[0])
	}
	return NewFromLibrary(content), nil
}

// NewFromLibrary returns a Writer for content that the caller loaded.
func NewFromLibrary(content library.Library) *Writer {
	lexicon := buildLexicon(content)
	// The library's own prose is a dictionary of the everyday words that parents type.
	keywordIndex := keyword.NewIndex(listKeywordEntries(content), slices.Collect(maps.Keys(lexicon.stemsByWord)))
	return &Writer{content: content, lexicon: lexicon, keywordIndex: keywordIndex}
}

// WriteStory assembles a story. Equal requests give equal drafts.
func (writer *Writer) WriteStory(ctx context.Context, request writing.Request) (writing.Draft, error) {
	if err := errors.Join(ctx.Err(), validateRequest(request)); err != nil {
		return writing.Draft{}, err
	}
	if request.Session != nil {
		return writer.writeSessionStory(request)
	}
	return writer.writeAdventure(request)
}

func validateRequest(request writing.Request) error {
	heroCount := len(request.Heroes)
	switch {
	case !slices.Contains(writing.ReadingLevels, request.ReadingLevel):
		return fmt.Errorf("unknown ReadingLevel %q", request.ReadingLevel)
	case !slices.Contains(writing.Lengths, request.Length):
		return fmt.Errorf("unknown Length %q", request.Length)
	case heroCount > maxHeroCount:
		return fmt.Errorf("hero count is %d, expected %d at most", heroCount, maxHeroCount)
	case heroCount == 0 && !request.IsGroup:
		return errors.New("hero count is 0, but IsGroup is false")
	case request.Session != nil && (heroCount != 1 || request.IsGroup):
		return fmt.Errorf("a Session needs one hero and no group; hero count is %d, IsGroup is %t", heroCount, request.IsGroup)
	case slices.Contains(request.HeroNames(), ""):
		return errors.New("a hero's FirstName is empty")
	}
	return nil
}

func usesGroupPlot(request writing.Request) bool {
	return request.IsGroup || len(request.Heroes) > maxCoHeroCount
}
