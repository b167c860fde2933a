// Command stories checks the built-in writer's content and prints sample stories.
// Run it from the server directory; it reads the content files from disk.
package main

import (
	"errors"
	"fmt"
	"io"
	"os"
)

const contentDirectory = "internal/templatewriter/content"

var errUsage = errors.New("usage: stories check [file...] | stories sample [flags] | stories match [text...]")

func main() {
	if err := run(os.Args[1:], contentDirectory, os.Stdout); err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func run(arguments []string, directory string, output io.Writer) error {
	if len(arguments) == 0 {
		return errUsage
	}
	if _, err := os.Stat(directory); err != nil {
		return fmt.Errorf("open content directory (run from server/): %w", err)
	}
	files := os.DirFS(directory)
	switch command, commandArguments := arguments[0], arguments[1:]; command {
	case "check":
		return runCheck(files, commandArguments, output)
	case "sample":
		return runSample(files, commandArguments, output)
	case "match":
		return runMatch(files, commandArguments, output)
	default:
		return errUsage
	}
}
