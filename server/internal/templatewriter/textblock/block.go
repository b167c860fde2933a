package textblock

import (
	"errors"
	"fmt"
	"regexp"
	"slices"
	"strings"

	"go.yaml.in/yaml/v4"
)

const (
	echoDirective = "@echo"
	elseCondition = "else"
)

var linePattern = regexp.MustCompile(`^(\+)?\s*(?:\[([^\]]+)\])?\s*(.*)$`)

// Line is one sentence of a block.
type Line struct {
	Template
	// Conditions must all hold for the line to be selected.
	Conditions []string
}

// IsEcho reports whether the line stands for the situation's echo.
func (line Line) IsEcho() bool { return line.Source == echoDirective }

// choice yields the first of its lines whose conditions hold. Its last line has no conditions.
type choice struct {
	isOptional bool
	lines      []Line
}

// Block is the text of one part of a story in one register.
type Block struct {
	LineNumber int
	choices    []choice
}

// ParseBlock parses source, whose first line is at firstLineNumber in its file.
func ParseBlock(source string, firstLineNumber int) (Block, error) {
	block := Block{LineNumber: firstLineNumber}
	var open choice
	var errs []error
	for offset, sourceLine := range strings.Split(strings.TrimSpace(source), "\n") {
		lineNumber := firstLineNumber + offset
		match := linePattern.FindStringSubmatch(strings.TrimSpace(sourceLine))
		isOptional, condition, text := match[1] != "", match[2], match[3]
		template, err := ParseTemplate(text, lineNumber)
		errs = append(errs, err)

		isOpen := len(open.lines) > 0
		switch {
		case isOpen && condition == "":
			errs = append(errs, fmt.Errorf("line %d: expected [else] after the conditional lines above", lineNumber))
		case isOpen && isOptional && !open.isOptional:
			errs = append(errs, fmt.Errorf("line %d: + belongs on the first line of a conditional set", lineNumber))
		case !isOpen && condition == elseCondition:
			errs = append(errs, fmt.Errorf("line %d: [else] follows no conditional line", lineNumber))
		}

		open.isOptional = open.isOptional || isOptional
		if condition != "" && condition != elseCondition {
			open.lines = append(open.lines, Line{Template: template, Conditions: strings.Fields(condition)})
			continue
		}
		open.lines = append(open.lines, Line{Template: template})
		block.choices = append(block.choices, open)
		open = choice{}
	}
	if len(open.lines) > 0 {
		errs = append(errs, fmt.Errorf("line %d: conditional set has no [else]", open.lines[0].LineNumber))
	}
	return block, errors.Join(errs...)
}

// UnmarshalYAML parses a scalar node.
func (block *Block) UnmarshalYAML(node *yaml.Node) (err error) {
	if node.Kind != yaml.ScalarNode {
		return fmt.Errorf("line %d: expected a block scalar (|)", node.Line)
	}
	firstLineNumber := node.Line
	if node.Style&yaml.LiteralStyle != 0 {
		firstLineNumber++
	}
	*block, err = ParseBlock(node.Value, firstLineNumber)
	return err
}

// Lines returns every line that has text, whatever its conditions.
func (block Block) Lines() []Line {
	var lines []Line
	for _, choice := range block.choices {
		lines = append(lines, choice.lines...)
	}
	return slices.DeleteFunc(lines, func(line Line) bool { return line.Source == "" })
}

// Select returns the lines that apply when exactly the given conditions hold.
func (block Block) Select(conditions []string, includeOptional bool) []Line {
	lines := make([]Line, 0, len(block.choices))
	for _, choice := range block.choices {
		if choice.isOptional && !includeOptional {
			continue
		}
		index := slices.IndexFunc(choice.lines, func(line Line) bool { return containsAll(conditions, line.Conditions) })
		if line := choice.lines[index]; line.Source != "" {
			lines = append(lines, line)
		}
	}
	return lines
}

// CountSlot returns the number of lines that contain the slot.
func CountSlot(lines []Line, slotName string) int {
	count := 0
	for _, line := range lines {
		if line.HasSlot(slotName) {
			count++
		}
	}
	return count
}

func containsAll(set, elements []string) bool {
	return !slices.ContainsFunc(elements, func(element string) bool { return !slices.Contains(set, element) })
}
