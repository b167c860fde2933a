package lint

import (
	"fmt"
	"regexp"
	"strings"

	"fablelamp/server/internal/templatewriter/library"
	"fablelamp/server/internal/templatewriter/textblock"
	"fablelamp/server/internal/writing"
)

var (
	terminalPunctuationPattern = regexp.MustCompile(`[.!?][”’)]*$`)
	jargonPattern              = regexp.MustCompile(`(?i)\b(casel|coping|self-management|self-regulat\w+|social-emotional|the moral)\b`)
	// A literal article before a slot is wrong for some value of the slot.
	articleBeforeSlotPattern = regexp.MustCompile(`\b[Aa]n? \{([a-z.]+)\}`)
	// The writer merges only "{hero} and {partners}" into one list.
	unmergedListPattern = regexp.MustCompile(`(\{they\}|\{them\}|\{companion\}|\{team\}) and \{(partners|team|helper)\}|\{(partners|party|helper)\} and \{(hero|companion)\}`)
)

// checker applies the rules to one file.
type checker struct {
	library.Reporter
	slots     map[string]string
	sentences map[string]sentence
	// reportedRules keeps a rule that fails for many condition combinations to one problem.
	reportedRules map[string]bool
}

// sentence is a line rendered with the example slot values.
type sentence struct {
	text        string
	readability writing.Readability
}

func newChecker(directory, id string) *checker {
	return &checker{
		Reporter:      library.Reporter{File: library.GetFilePath(directory, id)},
		slots:         library.GetExampleSlots(),
		sentences:     map[string]sentence{},
		reportedRules: map[string]bool{},
	}
}

// reportOnce reports the first condition combination for which a rule fails in a part.
func (checker *checker) reportOnce(lineNumber int, partName string, conditions []string, format string, arguments ...any) {
	key := fmt.Sprint(lineNumber, partName, format)
	if checker.reportedRules[key] {
		return
	}
	checker.reportedRules[key] = true
	message := fmt.Sprintf(format, arguments...)
	if len(conditions) > 0 {
		message += fmt.Sprintf(" (under %v)", conditions)
	}
	checker.Report(lineNumber, partName, "%s", message)
}

func (checker *checker) renderExample(template textblock.Template) sentence {
	rendered, isCached := checker.sentences[template.Source]
	if !isCached {
		text := template.Render(checker.resolveSlot)
		rendered = sentence{text: text, readability: writing.MeasureReadability(text, nil)}
		checker.sentences[template.Source] = rendered
	}
	return rendered
}

func (checker *checker) resolveSlot(slotName string) textblock.Value {
	if singular, _, isNumberSlot := strings.Cut(slotName, "/"); isNumberSlot {
		return textblock.Value{Text: singular}
	}
	return textblock.Value{Text: checker.slots[slotName]}
}

func (checker *checker) checkLine(partName string, line textblock.Line) {
	if line.IsEcho() {
		return
	}
	checker.checkWording(partName, line.Template)
	rendered := checker.renderExample(line.Template)
	if count := rendered.readability.SentenceCount; count != 1 {
		checker.Report(line.LineNumber, partName, "line has %d sentences, expected 1: %s", count, rendered.text)
	}
	if !terminalPunctuationPattern.MatchString(rendered.text) {
		checker.Report(line.LineNumber, partName, "line does not end in . ! or ?: %s", rendered.text)
	}
}

func (checker *checker) checkWording(partName string, templates ...textblock.Template) {
	for _, template := range templates {
		if strings.ContainsAny(template.Source, `"'`) {
			checker.Report(template.LineNumber, partName, "straight quotation mark or apostrophe; use “ ” ’")
		}
		if term := jargonPattern.FindString(template.Source); term != "" && partName != reportPartName {
			checker.Report(template.LineNumber, partName, "%q is therapy vocabulary or a moral", term)
		}
		if match := unmergedListPattern.FindString(template.Source); match != "" {
			checker.Report(template.LineNumber, partName, "%q can give “Mila and Theo and Amir”", match)
		}
		if match := articleBeforeSlotPattern.FindStringSubmatch(template.Source); match != nil {
			checker.Report(template.LineNumber, partName, "write {a %s} in place of %q", match[1], match[0])
		}
	}
}
