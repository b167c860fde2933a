package templatewriter

import (
	"slices"
	"strings"

	"fablelamp/server/internal/english"
	"fablelamp/server/internal/templatewriter/keyword"
	"fablelamp/server/internal/templatewriter/library"
)

var (
	colors = strings.Fields("red orange yellow green blue purple pink brown black white gold silver teal turquoise violet rainbow")
	shades = strings.Fields("light dark bright hot pale sky sparkly")
	foods  = strings.Fields(`
		apple bacon bagel banana berry blueberry bread broccoli brownie burger cake candy carrot cereal cheese chocolate
		cookie cracker cream cupcake donut dumpling fries fruit grape macaroni mango muffin noodle nugget pancake pasta
		pickle pie pizza popcorn pretzel rice sandwich soup spaghetti strawberry sushi taco toast waffle watermelon yogurt`)
	foodStems = keyword.SplitStems(strings.Join(foods, " "))
	// toyStems name things that a child can hold and take along.
	toyStems = keyword.SplitStems(`
		ball bear blanket blankie blanky block bunny car doll dolly lego lovey plush plushie puppet stuffie stuffy teddy toy truck`)
	toyModifiers = strings.Fields("stuffed toy plush teddy")
	pets         = strings.Fields("cat dog hamster kitten kitty pup puppy rabbit")
	relatives    = strings.Fields("aunt uncle sister brother cousin")
	// characters are people and characters whose names are known not to be a place, a game or a brand.
	characters = strings.Fields(`
		mom mommy mama dad daddy papa grandma grandpa granny nana abuela abuelo auntie
		batman blippi bluey daniel elmo elsa mario mickey minnie moana peppa pikachu sonic spider-man spiderman superman`)
)

// parseFavorite returns the phrase of a favorite thing and its kind, which is a condition.
func parseFavorite(text string) (phrase nounPhrase, kind string) {
	phrase = parseNounPhrase(text)
	phrase.text = strings.TrimPrefix(phrase.text, "the color ")
	words := strings.Fields(phrase.text)
	if len(words) == 0 {
		return phrase, library.OtherKind
	}
	kind = classifyFavorite(words)
	if phrase.takesPossessive || slices.Contains(articles, words[0]) {
		return phrase, kind
	}
	switch {
	case kind == library.CharacterKind && !slices.Contains(relatives, words[len(words)-1]):
		phrase.text = english.Capitalize(phrase.text)
	case kind == library.FoodKind && isSingularCountNoun(words):
		phrase.text = pluralize(phrase.text)
	case slices.Contains(definiteNouns, phrase.text):
		phrase.text = "the " + phrase.text
	default:
		phrase.takesPossessive = kind == library.ToyKind || kind != library.ColorKind && isSingularCountNoun(words)
	}
	return phrase, kind
}

// classifyFavorite decides by the head noun, which comes last: a "pizza blanket" is a toy.
func classifyFavorite(words []string) string {
	firstWord, lastWord := words[0], words[len(words)-1]
	switch {
	case slices.Contains(relatives, lastWord),
		slices.Contains(characters, strings.ToLower(firstWord)) && (len(words) == 1 || isTitle(words)):
		return library.CharacterKind
	case !english.StartsInLowerCase(firstWord) || isGerund(firstWord):
		return library.OtherKind
	case isColor(words):
		return library.ColorKind
	case slices.Contains(toyStems, keyword.Stem(lastWord)) || slices.Contains(toyModifiers, firstWord):
		return library.ToyKind
	case slices.Contains(foodStems, keyword.Stem(lastWord)):
		return library.FoodKind
	case slices.Contains(pets, lastWord) && firstWord != "hot":
		return library.PetKind
	default:
		return library.OtherKind
	}
}

func isNotPet(text string) bool {
	_, kind := parseFavorite(text)
	return kind != library.PetKind
}

func isSingularCountNoun(words []string) bool {
	firstWord, lastWord := words[0], words[len(words)-1]
	return english.StartsInLowerCase(firstWord) && !isGerund(firstWord) && !isGerund(lastWord) &&
		!isPlural(lastWord) && !slices.Contains(bareNouns, lastWord)
}

// isColor is true for "purple" and "light blue".
func isColor(words []string) bool {
	return slices.Contains(colors, words[len(words)-1]) && (len(words) == 1 || len(words) == 2 && slices.Contains(shades, words[0]))
}
