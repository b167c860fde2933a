package main

import (
	"fmt"
	"io"
	"io/fs"
	"path"
	"slices"
	"strings"

	"fablelamp/server/internal/templatewriter/library"
	"fablelamp/server/internal/templatewriter/lint"
)

// runCheck prints the problems of the given files or directories, or of the whole library if there are none.
func runCheck(files fs.FS, paths []string, output io.Writer) error {
	patterns, err := resolvePaths(files, paths)
	if err != nil {
		return err
	}
	content, problems := library.Load(files)
	problems = append(problems, lint.CheckFiles(content)...)
	if len(patterns) == 0 {
		problems = append(problems, lint.CheckCompleteness(content)...)
	} else {
		problems = slices.DeleteFunc(problems, func(problem library.Problem) bool {
			return !slices.Contains(patterns, problem.File) && !slices.Contains(patterns, path.Dir(problem.File))
		})
	}
	for _, problem := range problems {
		fmt.Fprintln(output, problem)
	}
	if len(problems) > 0 {
		return fmt.Errorf("problem count: %d", len(problems))
	}
	fmt.Fprintln(output, "ok")
	return nil
}

// resolvePaths expands glob patterns, and removes any prefix that ends in the content directory.
func resolvePaths(files fs.FS, paths []string) ([]string, error) {
	var resolved []string
	for _, pattern := range paths {
		if _, relativePattern, found := strings.Cut(pattern, "content/"); found {
			pattern = relativePattern
		}
		matches, err := fs.Glob(files, path.Clean(pattern))
		if err != nil || len(matches) == 0 {
			return nil, fmt.Errorf("no content file matches %q", pattern)
		}
		resolved = append(resolved, matches...)
	}
	return resolved, nil
}
