package lint

import (
	"fmt"
	"strings"

	"fablelamp/server/internal/templatewriter/library"
	"fablelamp/server/internal/templatewriter/textblock"
	"fablelamp/server/internal/writing"
)

type countRange struct{ min, max int }

// The sizes of the parts that share a page add up to the sentence band of each level.
var (
	openingSizes = map[writing.ReadingLevel]countRange{
		writing.PreReader: {1, 1}, writing.Early: {2, 2}, writing.Developing: {3, 4}, writing.Fluent: {4, 5},
	}
	departureSizes = map[writing.ReadingLevel]countRange{
		writing.PreReader: {1, 2}, writing.Early: {1, 2}, writing.Developing: {2, 2}, writing.Fluent: {3, 3},
	}
	endingSizes = map[writing.ReadingLevel]countRange{
		writing.PreReader: {2, 2}, writing.Early: {3, 3}, writing.Developing: {3, 4}, writing.Fluent: {4, 5},
	}
	returnSizes = map[writing.ReadingLevel]countRange{
		writing.PreReader: {1, 1}, writing.Early: {1, 1}, writing.Developing: {2, 2}, writing.Fluent: {3, 3},
	}
)

var levelNames = map[writing.ReadingLevel]string{
	writing.PreReader:  "simple, required lines",
	writing.Early:      "simple, all lines",
	writing.Developing: "rich, required lines",
	writing.Fluent:     "rich, all lines",
}

func getSentenceRange(kind library.PartKind, level writing.ReadingLevel) countRange {
	switch kind {
	case library.OpeningPart:
		return openingSizes[level]
	case library.DeparturePart:
		return departureSizes[level]
	case library.ReturnPart:
		return returnSizes[level]
	case library.EndingPart:
		return endingSizes[level]
	case library.EchoPart:
		return countRange{1, 1}
	default:
		return countRange{level.Band().MinSentenceCount, level.Band().MaxSentenceCount}
	}
}

// checkParts applies the rules that hold for each part alone.
func (checker *checker) checkParts(parts []library.Part, band library.AgeBand) {
	for _, part := range parts {
		for _, line := range part.Lines() {
			checker.checkLine(part.Name, line)
		}
		for _, conditions := range listCombinations([]library.Part{part}, band, true) {
			for _, level := range writing.ReadingLevels {
				checker.checkSelection(part, level, conditions)
			}
		}
	}
}

func (checker *checker) checkSelection(part library.Part, level writing.ReadingLevel, conditions []string) {
	lines := part.SelectLines(level, conditions)
	lineNumber, name := part.GetBlock(level).LineNumber, fmt.Sprintf("%s (%s)", part.Name, levelNames[level])

	if size := getSentenceRange(part.Kind, level); len(lines) < size.min || len(lines) > size.max {
		checker.reportOnce(lineNumber, name, conditions, "has %d sentences, expected %d to %d", len(lines), size.min, size.max)
	}
	if !hasBalancedQuotations(lines) {
		checker.reportOnce(lineNumber, name, conditions, "quotation marks are unbalanced, or enclose @echo")
	}
	namesHero := textblock.CountSlot(lines, library.HeroSlot)+textblock.CountSlot(lines, library.TeamSlot) > 0
	if !namesHero && part.HasScene() {
		checker.reportOnce(lineNumber, name, conditions, "no line contains {hero}")
	}
}

func hasBalancedQuotations(lines []textblock.Line) bool {
	depth := 0
	for _, line := range lines {
		depth += strings.Count(line.Source, "“") - strings.Count(line.Source, "”")
		if depth < 0 || depth > 1 || (depth == 1 && line.IsEcho()) {
			return false
		}
	}
	return depth == 0
}

// selection is the text of several parts for one level and one combination of conditions.
type selection struct {
	level      writing.ReadingLevel
	conditions []string
	lines      []textblock.Line
}

func listSelections(parts []library.Part, band library.AgeBand) []selection {
	var selections []selection
	for _, conditions := range listCombinations(parts, band, false) {
		for _, level := range writing.ReadingLevels {
			var lines []textblock.Line
			for _, part := range parts {
				lines = append(lines, part.SelectLines(level, conditions)...)
			}
			selections = append(selections, selection{level: level, conditions: conditions, lines: lines})
		}
	}
	return selections
}

// checkSequence applies the rules that hold for parts which are read together.
func (checker *checker) checkSequence(name string, parts []library.Part, band library.AgeBand) {
	for _, selection := range listSelections(parts, band) {
		checker.checkRepetition(selection)
		checker.checkReadability(name, selection)
	}
}

func (checker *checker) checkRepetition(selection selection) {
	firstLineNumbers := make(map[string]int, len(selection.lines))
	for _, line := range selection.lines {
		text := checker.renderExample(line.Template).text
		if firstLineNumber, isRepeated := firstLineNumbers[text]; isRepeated && !line.HasSlot(library.RefrainSlot) {
			checker.reportOnce(line.LineNumber, "repetition", nil, "sentence repeats line %d: %s", firstLineNumber, text)
		}
		firstLineNumbers[text] = line.LineNumber
	}
}

func (checker *checker) checkReadability(name string, selection selection) {
	var total writing.Readability
	for _, line := range selection.lines {
		if !line.IsEcho() {
			total = total.Add(checker.renderExample(line.Template).readability)
		}
	}
	if band := selection.level.Band(); !band.Allows(total) {
		checker.reportOnce(0, fmt.Sprintf("%s (%s)", name, levelNames[selection.level]), selection.conditions,
			"readability: %.2f words per sentence and grade %.2f, expected %g to %g words and grade %g at most",
			total.MeanWordCount(), total.GradeLevel(), band.MinMeanWordCount, band.MaxMeanWordCount, band.MaxGradeLevel)
	}
}
