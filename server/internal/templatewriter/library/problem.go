package library

import (
	"fmt"
	"slices"
)

// Problem is a broken rule in a content file.
type Problem struct {
	// File is relative to the content directory.
	File string
	// LineNumber is 0 for a problem of the whole file.
	LineNumber int
	Part       string
	Message    string
}

func (problem Problem) Error() string {
	position := problem.File
	if problem.LineNumber > 0 {
		position += fmt.Sprintf(":%d", problem.LineNumber)
	}
	return fmt.Sprintf("%s: %s: %s", position, problem.Part, problem.Message)
}

// Reporter collects the problems of one file.
type Reporter struct {
	File     string
	Problems []Problem
}

// Report records a problem, unless an equal one is already recorded.
func (reporter *Reporter) Report(lineNumber int, part, format string, arguments ...any) {
	problem := Problem{File: reporter.File, LineNumber: lineNumber, Part: part, Message: fmt.Sprintf(format, arguments...)}
	if !slices.Contains(reporter.Problems, problem) {
		reporter.Problems = append(reporter.Problems, problem)
	}
}
