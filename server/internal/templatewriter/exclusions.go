package templatewriter

import (
	"regexp"
	"slices"
	"strings"

	"fablelamp/server/internal/templatewriter/keyword"
)

// topicSeparatorPattern splits "spiders and snakes" and "death of a pet" into their noun phrases.
var topicSeparatorPattern = regexp.MustCompile(`(?i)[,;/&]|\s(and|or|of)\s`)

// synonymGroups hold the words of one topic that share no stem.
var synonymGroups = [][]string{
	{"death", "dead", "die", "died", "dying", "funeral"},
	{"dog", "puppy", "pup"},
	{"cat", "kitten", "kitty"},
	{"mom", "mother", "mommy", "mama", "mum"},
	{"dad", "father", "daddy", "papa"},
	{"grandma", "grandmother", "granny", "nana"},
	{"grandpa", "grandfather", "granddad"},
	{"storm", "stormy", "thunder", "thunderstorm", "lightning"},
	{"doctor", "hospital", "clinic", "nurse"},
	{"needle", "shot", "vaccine", "injection"},
	{"fire", "flame", "campfire"},
	{"bug", "insect", "beetle", "bee", "ant"},
	{"ghost", "haunted"},
	{"rabbit", "bunny"},
}

// exclusions holds the topics that a story must not mention.
type exclusions struct {
	stems       []string
	locationIDs []string
}

// newExclusions reduces each topic to its head nouns, their synonyms and the location that it belongs to.
func (writer *Writer) newExclusions(topics []string) exclusions {
	var excluded exclusions
	for _, topic := range topics {
		for _, phrase := range topicSeparatorPattern.Split(topic, -1) {
			stems := keyword.SplitStems(phrase)
			if len(stems) == 0 {
				continue
			}
			excluded.stems = append(excluded.stems, expandSynonyms(stems[len(stems)-1])...)
			if locationID := writer.matchLocationID(phrase); locationID != "" {
				excluded.locationIDs = append(excluded.locationIDs, locationID)
			}
		}
	}
	return excluded
}

func expandSynonyms(stem string) []string {
	for _, group := range synonymGroups {
		if stems := keyword.SplitStems(strings.Join(group, " ")); slices.Contains(stems, stem) {
			return stems
		}
	}
	return []string{stem}
}

// allows reports whether texts mention no excluded topic.
func (excluded exclusions) allows(texts ...string) bool {
	if len(excluded.stems) == 0 {
		return true
	}
	for _, word := range keyword.SplitWords(strings.Join(texts, " ")) {
		// A word and its stem share the first letter, and comparing it is much cheaper than stemming.
		mayMatch := slices.ContainsFunc(excluded.stems, func(stem string) bool { return stem[0] == word[0] })
		if mayMatch && slices.Contains(excluded.stems, keyword.Stem(word)) {
			return false
		}
	}
	return true
}
