// Package textblock parses and renders the text format of story content: slots, conditions and optional lines.
package textblock

import (
	"fmt"
	"regexp"
	"slices"
	"strings"

	"go.yaml.in/yaml/v4"

	"fablelamp/server/internal/english"
)

var slotPattern = regexp.MustCompile(`\{([^{}]+)\}`)

// noBreakSpace follows a value such as "J.J." inside a sentence, so that its period ends no sentence.
const noBreakSpace = "\u00a0"

const openingQuotationMarks = "“‘"

// sentenceEndings omits "!”" and "?”", after which a dialogue tag continues the sentence.
var sentenceEndings = []string{". ", "! ", "? ", ".” "}

// Template is a line of text with slots.
type Template struct {
	Source     string
	LineNumber int
	segments   []segment
}

// segment is literal text or, when slotName is set, a slot.
type segment struct {
	literal    string
	slotName   string
	hasArticle bool
}

// Value fills a slot. Its text is never parsed.
type Value struct {
	Text string
	// KeepsCase is true for names, which are never capitalized.
	KeepsCase bool
	// EndsInPluralS is true for a value such as "the kids", whose possessive is an apostrophe alone.
	EndsInPluralS bool
}

// Resolver returns the value of a slot. It is called once per slot, in reading order.
type Resolver func(slotName string) Value

// ParseTemplate parses source. lineNumber is its position in the file.
func ParseTemplate(source string, lineNumber int) (Template, error) {
	template := Template{Source: source, LineNumber: lineNumber}
	start := 0
	for _, match := range slotPattern.FindAllStringSubmatchIndex(source, -1) {
		slotName, hasArticle := source[match[2]:match[3]], false
		if !IsNumberSlot(slotName) {
			slotName, hasArticle = strings.CutPrefix(slotName, "a ")
		}
		template.segments = append(template.segments,
			segment{literal: source[start:match[0]]}, segment{slotName: slotName, hasArticle: hasArticle})
		start = match[1]
	}
	template.segments = append(template.segments, segment{literal: source[start:]})
	if strings.ContainsAny(template.LiteralText(), "{}[]") {
		return Template{}, fmt.Errorf("line %d: stray brace or bracket in %q", lineNumber, source)
	}
	return template, nil
}

// UnmarshalYAML parses a scalar node.
func (template *Template) UnmarshalYAML(node *yaml.Node) (err error) {
	if node.Kind != yaml.ScalarNode {
		return fmt.Errorf("line %d: expected a string; quote text that starts with { or contains a colon", node.Line)
	}
	*template, err = ParseTemplate(strings.TrimSpace(node.Value), node.Line)
	return err
}

// IsNumberSlot reports whether slotName has the form "nose/noses".
func IsNumberSlot(slotName string) bool { return strings.Count(slotName, "/") == 1 }

// SlotNames returns the name of each slot, in reading order.
func (template Template) SlotNames() []string {
	var names []string
	for _, segment := range template.segments {
		if segment.slotName != "" {
			names = append(names, segment.slotName)
		}
	}
	return names
}

// HasSlot reports whether the template contains the slot.
func (template Template) HasSlot(slotName string) bool {
	return slices.ContainsFunc(template.segments, func(segment segment) bool { return segment.slotName == slotName })
}

// LiteralText returns the text outside the slots, and both forms of each number slot.
func (template Template) LiteralText() string {
	var text strings.Builder
	for _, segment := range template.segments {
		text.WriteString(segment.literal)
		if IsNumberSlot(segment.slotName) {
			text.WriteString(segment.slotName)
		}
	}
	return text.String()
}

// MapLiterals returns a copy of the template with transform applied to the text outside the slots.
func (template Template) MapLiterals(transform func(string) string) Template {
	template.segments = slices.Clone(template.segments)
	for index, segment := range template.segments {
		template.segments[index].literal = transform(segment.literal)
	}
	return template
}

// Render fills the slots and capitalizes the start of each sentence, also behind an opening quotation mark.
func (template Template) Render(resolve Resolver) string {
	return template.render(resolve, keepCase, capitalizeAfterQuotationMarks)
}

// RenderTitle is Render with slot values in title case.
func (template Template) RenderTitle(resolve Resolver) string {
	return template.render(resolve, english.ToTitleCase, capitalizeAfterQuotationMarks)
}

// RenderPhrase fills the slots of text that becomes part of a sentence.
func (template Template) RenderPhrase(resolve Resolver) string {
	return template.render(resolve, keepCase, keepCase)
}

func (template Template) render(resolve Resolver, convertValueCase, convertStartCase func(string) string) string {
	var output strings.Builder
	var previousValue Value
	for _, segment := range template.segments {
		value := Value{Text: joinAfterValue(previousValue, segment.literal)}
		if segment.slotName != "" {
			value = resolveSegment(segment, resolve, convertValueCase)
			previousValue = value
		}
		if !value.KeepsCase && isAtSentenceStart(output.String()) {
			value.Text = convertStartCase(value.Text)
		}
		output.WriteString(value.Text)
	}
	return output.String()
}

// isAtSentenceStart is also true after a period, because a line of report text holds several sentences.
func isAtSentenceStart(precedingText string) bool {
	text := strings.TrimRight(precedingText, openingQuotationMarks)
	return text == "" || slices.ContainsFunc(sentenceEndings, func(ending string) bool { return strings.HasSuffix(text, ending) })
}

func keepCase(text string) string { return text }

func capitalizeAfterQuotationMarks(text string) string {
	body := strings.TrimLeft(text, openingQuotationMarks)
	return text[:len(text)-len(body)] + english.Capitalize(body)
}

func resolveSegment(slot segment, resolve Resolver, convertCase func(string) string) Value {
	value := resolve(slot.slotName)
	if slot.hasArticle {
		value = Value{Text: english.AddIndefiniteArticle(value.Text)}
	}
	if !value.KeepsCase {
		value.Text = convertCase(value.Text)
	}
	return value
}

// joinAfterValue adapts the start of literal to a preceding value that ends in a plural s or in terminal punctuation.
func joinAfterValue(value Value, literal string) string {
	if remainder, found := strings.CutPrefix(literal, "’s"); found && value.EndsInPluralS {
		return "’" + remainder
	}
	if strings.TrimRight(value.Text, ".!?") == value.Text {
		return literal
	}
	if remainder, found := strings.CutPrefix(literal, " "); found && !english.StartsInLowerCase(remainder) {
		return noBreakSpace + remainder
	}
	return strings.TrimPrefix(literal, ".")
}
