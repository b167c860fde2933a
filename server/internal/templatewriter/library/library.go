// Package library loads story content from YAML files and validates its structure.
// docs/story-content.md describes the format.
package library

import (
	"io/fs"
	"path"
	"strings"

	"go.yaml.in/yaml/v4"
)

// The directories of the content tree.
const (
	PlotDirectory         = "plots"
	GroupPlotDirectory    = "group-plots"
	LocationDirectory     = "locations"
	SituationDirectory    = "situations"
	ThemeDirectory        = "themes"
	SkillDirectory        = "skills"
	SessionFrameDirectory = "session-frames"
	FollowUpDirectory     = "follow-ups"
)

const fileExtension = ".yaml"

// Library is all loaded content. Each list is sorted by file name.
type Library struct {
	Plots         []Plot
	GroupPlots    []Plot
	Locations     []Location
	Situations    []Situation
	Themes        []Theme
	Skills        []Skill
	SessionFrames []SessionFrame
	FollowUps     []FollowUp
}

// GetFilePath returns the path of a content file, relative to the content directory.
func GetFilePath(directory, id string) string { return path.Join(directory, id+fileExtension) }

// Load reads the content tree. A file with a problem is left out of the library.
func Load(content fs.FS) (Library, []Problem) {
	loader := &loader{content: content}
	library := Library{
		Plots:         loadDirectory(loader, PlotDirectory, func(plot *Plot) *string { return &plot.ID }, validatePlot),
		GroupPlots:    loadDirectory(loader, GroupPlotDirectory, func(plot *Plot) *string { return &plot.ID }, validateGroupPlot),
		Locations:     loadDirectory(loader, LocationDirectory, func(location *Location) *string { return &location.ID }, validateLocation),
		Situations:    loadDirectory(loader, SituationDirectory, func(situation *Situation) *string { return &situation.ID }, validateSituation),
		Themes:        loadDirectory(loader, ThemeDirectory, func(theme *Theme) *string { return &theme.ID }, validateTheme),
		Skills:        loadDirectory(loader, SkillDirectory, func(skill *Skill) *string { return &skill.ID }, validateSkill),
		SessionFrames: loadDirectory(loader, SessionFrameDirectory, func(frame *SessionFrame) *string { return &frame.ID }, validateSessionFrame),
		FollowUps:     loadDirectory(loader, FollowUpDirectory, func(followUp *FollowUp) *string { return &followUp.ID }, validateFollowUp),
	}
	return library, loader.problems
}

type loader struct {
	content  fs.FS
	problems []Problem
}

func loadDirectory[Item any](loader *loader, directory string, getIDField func(*Item) *string, validate func(*Reporter, Item)) []Item {
	// Glob fails only for a malformed pattern.
	filePaths, _ := fs.Glob(loader.content, GetFilePath(directory, "*"))
	var items []Item
	for _, filePath := range filePaths {
		reporter := &Reporter{File: filePath}
		var item Item
		if err := decodeFile(loader.content, filePath, &item); err != nil {
			reporter.Report(0, "syntax", "%v", err)
		} else {
			*getIDField(&item) = strings.TrimSuffix(path.Base(filePath), fileExtension)
			validate(reporter, item)
		}
		if len(reporter.Problems) == 0 {
			items = append(items, item)
		}
		loader.problems = append(loader.problems, reporter.Problems...)
	}
	return items
}

func decodeFile(content fs.FS, filePath string, target any) error {
	source, err := fs.ReadFile(content, filePath)
	if err != nil {
		return err
	}
	return yaml.Load(source, target, yaml.WithKnownFields())
}
