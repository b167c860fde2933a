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
	// bareNouns take no determiner.
	bareNouns = strings.Fields(`
		art bacon ballet baseball basketball bread broccoli cake candy cereal cheese chess chocolate cream dance
		football fruit glitter hockey juice karate macaroni math milk mud music nature pasta pizza popcorn rain
		recess rice science seek slime snow soccer soup space spaghetti sunshine sushi tag tennis toast watermelon yogurt`)
	// definiteNouns take "the" when they name a subject.
	definiteNouns = strings.Fields("ocean sea beach forest woods jungle farm zoo moon outdoors park circus weather piano guitar violin")
	// countNouns take the plural when they name a subject.
	countNouns = strings.Fields(`
		airplane alien animal ball bear bike bird boat book bug bunny bus butterfly car castle cat cow digger dino dinosaur
		dog doll dolphin dragon elephant excavator fairy flower fox frog game horse insect kitten knight lion mermaid monkey
		owl penguin pirate plane planet pony princess puppy puzzle rabbit robot rocket shark snake sport star superhero tiger
		tractor train truck turtle unicorn vehicle whale`)
	// commonWords lose the capital letter that a phone keyboard adds. Any other capitalized word may be a name.
	commonWords = slices.Concat(colors, shades, foods, bareNouns, definiteNouns, countNouns, keyword.SplitStems(strings.Join(scene.Props, " ")), strings.Fields(`
		bake blankie board bubble build camp color comic cook craft draw fire fish garden gymnastic hide hug ice little
		lego lovey magic paint play read run scooter sing skateboard soft sticker stuffed stuffie swim swing toy video`))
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

// parseNounPhrase keeps the text as typed, apart from its capitalization and a leading "my".
func parseNounPhrase(text string) nounPhrase {
	words := strings.Fields(trimPunctuation(text))
	if len(words) > 1 && slices.Contains(possessives, strings.ToLower(words[0])) && !isTitle(words) {
		return nounPhrase{text: strings.Join(words[1:], " "), takesPossessive: true}
	}
	if len(words) > 0 && !isTitle(words) && isCommonWord(words[0]) {
		words[0] = strings.ToLower(words[0])
	}
	return nounPhrase{text: strings.Join(words, " ")}
}

// parseInterest also turns a known singular noun into a subject: "ocean" becomes "the ocean", and "shark" becomes "sharks".
func parseInterest(text string) nounPhrase {
	phrase := parseNounPhrase(text)
	words := strings.Fields(phrase.text)
	if len(words) == 0 || phrase.takesPossessive || slices.Contains(articles, words[0]) || !english.StartsInLowerCase(words[0]) {
		return phrase
	}
	if len(words) == 1 && slices.Contains(definiteNouns, words[0]) {
		phrase.text = "the " + phrase.text
	} else if slices.Contains(countNouns, words[len(words)-1]) {
		phrase.text = pluralize(phrase.text)
	}
	return phrase
}

// pluralize applies the regular rules, which cover every word of countNouns and foods.
func pluralize(noun string) string {
	if stem, found := strings.CutSuffix(noun, "y"); found && !strings.HasSuffix(stem, "e") {
		return stem + "ies"
	}
	if slices.ContainsFunc([]string{"s", "x", "ch", "hero"}, func(suffix string) bool { return strings.HasSuffix(noun, suffix) }) {
		return noun + "es"
	}
	return noun + "s"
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
