package templatewriter

import (
	"slices"
	"strings"

	"fablelamp/server/internal/english"
	"fablelamp/server/internal/scene"
	"fablelamp/server/internal/templatewriter/keyword"
)

var (
	possessives = strings.Fields("my our your her his their")
	articles    = strings.Fields("a an the")
	colors      = strings.Fields("red orange yellow green blue purple pink brown black white gold silver teal rainbow")
	// bareNouns take no determiner.
	bareNouns = strings.Fields(`
		art bacon ballet baseball basketball bread broccoli cake candy cereal cheese chess chocolate cream dance
		football fruit glitter hockey juice karate macaroni math milk mud music nature pasta pizza popcorn rain
		recess rice science seek slime snow soccer soup space spaghetti sunshine sushi tag tennis toast watermelon yogurt`)
	// commonWords lose the capital letter that a phone keyboard adds. Any other capitalized word may be a name.
	commonWords = slices.Concat(colors, bareNouns, keyword.SplitStems(strings.Join(scene.Props, " ")), strings.Fields(`
		animal bake bear bird blankie board bubble bug build butterfly camp castle color comic cook craft dinosaur
		dragon draw fairy farm fish garden gymnastic hide horse hug ice insect jungle kitten little lovey magic mermaid ocean
		paint pancake pirate play princess puppy puzzle rabbit read robot rocket run scooter shark sing skateboard
		soft sport sticker strawberry stuffed superhero swim swing taco toy tractor train truck unicorn video whale`))
	commonStems = keyword.SplitStems(strings.Join(commonWords, " "))
)

// propSynonyms maps a word to the prop that shows it. Each prop id also maps to itself.
var propSynonyms = map[string]string{
	"bear": "teddy", "stuffie": "teddy", "stuffy": "teddy", "lovey": "teddy", "rabbit": "bunny",
	"blankie": "blanket", "blanky": "blanket", "puppy": "dog", "kitten": "cat", "kitty": "cat",
	"truck": "car", "bicycle": "bike", "lego": "blocks", "cupcake": "cake", "cream": "ice_cream",
	"soccer": "ball", "football": "ball", "basketball": "ball", "baseball": "ball",
	"drawing": "crayons", "coloring": "crayons", "painting": "paintbrush", "reading": "book", "comic": "book",
	"barbie": "doll", "flashlight": "lantern", "cap": "hat",
}

var propsByStem = indexPropsByStem()

func indexPropsByStem() map[string]string {
	props := map[string]string{}
	for _, prop := range scene.Props {
		props[keyword.Stem(prop)] = prop
	}
	for word, prop := range propSynonyms {
		props[keyword.Stem(word)] = prop
	}
	return props
}

// findProp returns the prop that shows a favorite thing, or "". The head noun comes last: a "bunny blanket" is a blanket.
func findProp(favorite string) string {
	for _, stem := range slices.Backward(keyword.SplitStems(favorite)) {
		if prop, found := propsByStem[stem]; found {
			return prop
		}
	}
	return ""
}

// nounPhrase is an interest or a favorite thing, ready to be the object of a verb.
type nounPhrase struct {
	text            string
	takesPossessive bool
}

func (phrase nounPhrase) render(owner subject) string {
	if phrase.takesPossessive {
		return owner.pronouns.possessive + " " + phrase.text
	}
	return phrase.text
}

// parseInterest keeps the text as typed, apart from its capitalization and a leading "my".
func parseInterest(text string) nounPhrase {
	words := strings.Fields(trimPunctuation(text))
	if len(words) > 1 && slices.Contains(possessives, strings.ToLower(words[0])) && !isTitle(words) {
		return nounPhrase{text: strings.Join(words[1:], " "), takesPossessive: true}
	}
	if len(words) > 0 && !isTitle(words) && isCommonWord(words[0]) {
		words[0] = strings.ToLower(words[0])
	}
	return nounPhrase{text: strings.Join(words, " ")}
}

// parseFavorite also gives a singular count noun the determiner that it needs: "teddy" becomes "her teddy".
func parseFavorite(text string) nounPhrase {
	phrase := parseInterest(text)
	words := strings.Fields(phrase.text)
	if len(words) == 0 || phrase.takesPossessive {
		return phrase
	}
	firstWord, lastWord := words[0], words[len(words)-1]
	phrase.takesPossessive = english.StartsInLowerCase(firstWord) && !slices.Contains(articles, firstWord) &&
		!isGerund(firstWord) && !isGerund(lastWord) && !isPlural(lastWord) &&
		!slices.Contains(bareNouns, lastWord) && !slices.Contains(colors, lastWord)
	return phrase
}

func trimPunctuation(text string) string { return strings.TrimRight(text, " .!?,;") }

// isTitle reports whether words are a name such as "My Little Pony".
func isTitle(words []string) bool {
	return len(words) > 1 && !english.StartsInLowerCase(words[0]) && !english.StartsInLowerCase(words[1])
}

func isCommonWord(word string) bool {
	lowerCaseWord := strings.ToLower(word)
	return slices.Contains(articles, lowerCaseWord) || slices.Contains(commonStems, keyword.Stem(lowerCaseWord))
}

// isGerund is true for "swimming" and false for "swing", whose stem has no vowel.
func isGerund(word string) bool {
	stem, found := strings.CutSuffix(word, "ing")
	return found && strings.ContainsAny(stem, "aeiouy")
}

func isPlural(word string) bool {
	return strings.HasSuffix(word, "s") && !strings.HasSuffix(word, "ss") && !strings.HasSuffix(word, "us")
}
