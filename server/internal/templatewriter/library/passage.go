package library

import (
	"slices"

	"fablelamp/server/internal/templatewriter/textblock"
	"fablelamp/server/internal/writing"
)

// AgeBand is the audience of a plot, a variant or a frame. Young and Older are also conditions.
type AgeBand string

// The age bands.
const (
	Young  AgeBand = "young"
	Older  AgeBand = "older"
	AnyAge AgeBand = "any"
)

const minOlderAge = 9

// AgeBands lists the bands that a child can be in.
var AgeBands = []AgeBand{Young, Older}

// GetAgeBand returns the band of a child of the given age.
func GetAgeBand(age int) AgeBand {
	if age >= minOlderAge {
		return Older
	}
	return Young
}

// Includes reports whether content for this band suits a child in childBand.
func (band AgeBand) Includes(childBand AgeBand) bool { return band == AnyAge || band == childBand }

// FavoriteProp is the prop id that stands for the child's favorite thing.
const FavoriteProp = "favorite"

// SceneSpec is the illustration of a passage.
type SceneSpec struct {
	Place     int    `yaml:"place"`
	Room      string `yaml:"room"`
	Pose      string `yaml:"pose"`
	Mood      string `yaml:"mood"`
	Companion string `yaml:"companion"`
	Prop      string `yaml:"prop"`
}

// Passage is a page or a part of a page, in both registers.
type Passage struct {
	Scene  SceneSpec       `yaml:"scene"`
	Simple textblock.Block `yaml:"simple"`
	Rich   textblock.Block `yaml:"rich"`
}

// GetBlock returns the register of a reading level.
func (passage Passage) GetBlock(level writing.ReadingLevel) textblock.Block {
	if level == writing.PreReader || level == writing.Early {
		return passage.Simple
	}
	return passage.Rich
}

// SelectLines returns the lines of the passage for a reading level.
func (passage Passage) SelectLines(level writing.ReadingLevel, conditions []string) []textblock.Line {
	return passage.GetBlock(level).Select(conditions, level == writing.Early || level == writing.Fluent)
}

// Lines returns every line of both registers.
func (passage Passage) Lines() []textblock.Line {
	return slices.Concat(passage.Simple.Lines(), passage.Rich.Lines())
}

// PartKind is the role of a passage in a story.
type PartKind int

// The part kinds.
const (
	// PagePart is a whole page.
	PagePart PartKind = iota
	// OpeningPart and DeparturePart share the first page.
	OpeningPart
	DeparturePart
	// ReturnPart and EndingPart share the last page.
	ReturnPart
	EndingPart
	EchoPart
)

// Part is a passage with its position in a file.
type Part struct {
	Passage
	Name string
	Kind PartKind
	// MinLength is the shortest story that includes the part. Empty means every story.
	MinLength writing.Length
}

// HasScene reports whether the part decides the illustration of its page.
func (part Part) HasScene() bool {
	return part.Kind == PagePart || part.Kind == OpeningPart || part.Kind == EndingPart
}

// FilterParts returns the parts that a story of the given length includes.
func FilterParts(parts []Part, length writing.Length) []Part {
	return slices.DeleteFunc(slices.Clone(parts), func(part Part) bool {
		return part.MinLength.PageCount() > length.PageCount()
	})
}
