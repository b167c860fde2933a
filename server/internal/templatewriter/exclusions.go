package templatewriter

import (
	"regexp"
	"slices"
	"strings"

	"fablelamp/server/internal/templatewriter/keyword"
	"fablelamp/server/internal/templatewriter/textblock"
)

// topicSeparatorPattern splits "spiders and snakes" and "death of a pet" into their noun phrases.
var topicSeparatorPattern = regexp.MustCompile(`(?i)[,;/&]|\s(and|or|of)\s`)

// synonymGroups hold the stems of words that mean one topic.
var synonymGroups = [][]string{
	keyword.SplitStems("death dead die died dying funeral"),
	keyword.SplitStems("dog puppy pup"),
	keyword.SplitStems("cat kitten kitty"),
	keyword.SplitStems("mom mother mommy mama mum"),
	keyword.SplitStems("dad father daddy papa"),
	keyword.SplitStems("grandma grandmother granny nana"),
	keyword.SplitStems("grandpa grandfather granddad"),
	keyword.SplitStems("storm stormy thunder thunderstorm lightning"),
	keyword.SplitStems("doctor hospital clinic nurse"),
	keyword.SplitStems("needle shot vaccine injection"),
	keyword.SplitStems("fire flame campfire"),
	keyword.SplitStems("bug insect beetle bee ant"),
	keyword.SplitStems("ghost haunted"),
	keyword.SplitStems("rabbit bunny"),
}

// exclusions holds the topics that a story must not mention.
type exclusions struct {
	lexicon     *lexicon
	stems       map[string]bool
	locationIDs []string
}

// newExclusions reduces each topic to its head nouns, their synonyms and the location that it belongs to.
func (writer *Writer) newExclusions(topics []string) exclusions {
	excluded := exclusions{lexicon: writer.lexicon, stems: map[string]bool{}}
	for _, topic := range topics {
		for _, phrase := range topicSeparatorPattern.Split(topic, -1) {
			stems := keyword.SplitStems(phrase)
			if len(stems) == 0 {
				continue
			}
			excluded.addWithSynonyms(stems[len(stems)-1])
			if locationID := writer.matchLocationID(phrase); locationID != "" {
				excluded.locationIDs = append(excluded.locationIDs, locationID)
			}
		}
	}
	return excluded
}

func (excluded exclusions) addWithSynonyms(stem string) {
	excluded.stems[stem] = true
	for _, group := range synonymGroups {
		if slices.Contains(group, stem) {
			for _, synonym := range group {
				excluded.stems[synonym] = true
			}
		}
	}
}

// allows reports whether texts mention no excluded topic.
func (excluded exclusions) allows(texts ...string) bool {
	if len(excluded.stems) == 0 {
		return true
	}
	return !slices.ContainsFunc(keyword.SplitWords(strings.Join(texts, " ")), func(word string) bool {
		return excluded.stems[excluded.lexicon.getStem(word)]
	})
}

// allowsLine reports whether the text outside the slots of line mentions no excluded topic.
func (excluded exclusions) allowsLine(line textblock.Line) bool {
	return !slices.ContainsFunc(excluded.lexicon.stemsByLine[line.Source], func(stem string) bool { return excluded.stems[stem] })
}
