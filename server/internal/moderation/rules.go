package moderation

import (
	_ "embed"
	"fmt"
	"slices"

	"github.com/goccy/go-yaml"
)

// allowedMask replaces each word of an allowed phrase.
const allowedMask = "_"

//go:embed rules.yaml
var rulesYAML []byte

var rules = mustParseRules()

type ruleSet struct {
	allowedPhrases phraseIndex
	// groups is in order of precedence.
	groups []ruleGroup
}

type ruleGroup struct {
	name        string
	verdict     Verdict
	isInputOnly bool
	phrases     phraseIndex
}

type rulesFile struct {
	WordSets map[string]string `yaml:"wordSets"`
	Allowed  []string          `yaml:"allowed"`
	Groups   []struct {
		Name      string   `yaml:"name"`
		Verdict   Verdict  `yaml:"verdict"`
		InputOnly bool     `yaml:"inputOnly"`
		Patterns  []string `yaml:"patterns"`
	} `yaml:"groups"`
}

func mustParseRules() ruleSet {
	parsed, err := parseRules(rulesYAML)
	if err != nil {
		panic(fmt.Errorf("parse rules.yaml: %w", err))
	}
	return parsed
}

func parseRules(source []byte) (ruleSet, error) {
	var file rulesFile
	if err := yaml.UnmarshalWithOptions(source, &file, yaml.Strict()); err != nil {
		return ruleSet{}, err
	}
	allowedPhrases, err := compilePhrases(file.Allowed, file.WordSets)
	if err != nil {
		return ruleSet{}, err
	}
	parsed := ruleSet{allowedPhrases: allowedPhrases}
	for _, group := range file.Groups {
		if group.Verdict != ContentRejected && group.Verdict != SafetyConcern {
			return ruleSet{}, fmt.Errorf("group %s has the unknown verdict %q", group.Name, group.Verdict)
		}
		phrases, err := compilePhrases(group.Patterns, file.WordSets)
		if err != nil {
			return ruleSet{}, fmt.Errorf("group %s: %w", group.Name, err)
		}
		parsed.groups = append(parsed.groups, ruleGroup{group.Name, group.Verdict, group.InputOnly, phrases})
	}
	return parsed, nil
}

func (set ruleSet) maskAllowedPhrases(words []string) []string {
	masked := slices.Clone(words)
	for start := range words {
		for offset := range set.allowedPhrases.measureMatch(words[start:]) {
			masked[start+offset] = allowedMask
		}
	}
	return masked
}
