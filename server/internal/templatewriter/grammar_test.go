package templatewriter

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"fablelamp/server/internal/templatewriter/library"
	"fablelamp/server/internal/writing"
)

var mila = newHeroSubject(writing.Hero{FirstName: "Mila", Pronouns: "she/her"})

func TestParsePronouns(t *testing.T) {
	for text, expected := range map[string][2]string{
		"": {"they", "their"}, "she/her": {"she", "her"}, "He / Him": {"he", "his"}, "she/they": {"she", "her"},
		"they/he": {"they", "their"}, "him": {"he", "his"}, "xe/xem": {"xe", "xyr"}, "ze/hir": {"ze", "hir"},
		"thon/thon/thons": {"thon", "thons"}, "any": {"they", "their"}, "n/a": {"they", "their"},
	} {
		pronouns := parsePronouns(writing.Hero{Pronouns: text})
		assert.Equal(t, expected, [2]string{pronouns.subject, pronouns.possessive}, text)
	}
}

func TestVerbSlotsAgreeWithTheirSubject(t *testing.T) {
	sasha := newHeroSubject(writing.Hero{FirstName: "Sasha"})
	siblings := newCastSubject(writing.Request{Heroes: []writing.Hero{{FirstName: "Mila"}, {FirstName: "Theo"}}})
	for _, test := range []struct {
		subject            subject
		slotName, expected string
	}{
		{mila, "were", "was"}, {sasha, "were", "were"}, {siblings, "were", "were"},
		{mila, "was", "was"}, {sasha, "was", "was"}, {siblings, "was", "were"},
		{sasha, "nose/noses", "nose"}, {siblings, "nose/noses", "noses"},
		{sasha, "themself", "themself"}, {siblings, "themself", "themselves"},
	} {
		value, _ := test.subject.resolveSlot(test.slotName)
		assert.Equal(t, test.expected, value.Text, "%s, {%s}", test.subject.name.Text, test.slotName)
	}
}

func TestFavoriteBecomesANounPhrase(t *testing.T) {
	for text, expected := range map[string]string{
		"teddy": "her teddy", "Teddy bear": "her teddy bear", "my blue blanket": "her blue blanket",
		"My blue blanket": "her blue blanket", "stuffed giraffe": "her stuffed giraffe", "swing": "her swing",
		"pancakes": "pancakes", "Pancakes!": "pancakes", "Bluey": "Bluey", "My Little Pony": "My Little Pony",
		"purple": "purple", "ice cream": "ice cream", "the beach": "the beach", "playing outside": "playing outside",
		"Mr. Snuggles": "Mr. Snuggles", "Ice cream": "ice cream", "iPad": "her iPad",
		"Legos": "her legos", "cookie": "cookies", "grandma": "Grandma", "sister": "her sister", "beach": "the beach",
	} {
		phrase, _ := parseFavorite(text)
		assert.Equal(t, expected, phrase.render(mila))
	}
}

func TestFavoriteHasAKind(t *testing.T) {
	for expected, texts := range map[string][]string{
		library.ToyKind:       {"teddy", "my blue blanket", "stuffed giraffe", "Legos", "toy dog"},
		library.PetKind:       {"my dog", "our cat", "puppy"},
		library.FoodKind:      {"Pancakes!", "ice cream", "mac and cheese", "cookie"},
		library.ColorKind:     {"Purple", "light blue", "the color green"},
		library.CharacterKind: {"Bluey", "grandma", "Peppa Pig", "my big sister"},
		library.OtherKind:     {"the beach", "Minecraft", "puppies", "baking cookies", "hot dog", "Blue Man Group"},
	} {
		for _, text := range texts {
			_, kind := parseFavorite(text)
			assert.Equal(t, expected, kind, text)
		}
	}
}

func TestSingularInterestBecomesASubject(t *testing.T) {
	for text, expected := range map[string]string{
		"ocean": "the ocean", "Ocean": "the ocean", "the ocean": "the ocean", "dinosaur": "dinosaurs", "Dinos": "dinos",
		"fire truck": "fire trucks", "Princess": "princesses", "pony": "ponies", "monkey": "monkeys", "space": "space",
	} {
		assert.Equal(t, expected, parseInterest(text).render(mila))
	}
}

func TestInterestStaysAsTypedApartFromKeyboardCapitals(t *testing.T) {
	for text, expected := range map[string]string{
		"Dinosaurs": "dinosaurs", "origami": "origami", "Minecraft": "Minecraft", "Star Wars": "Star Wars",
		"my dog": "her dog", "Video games": "video games",
	} {
		assert.Equal(t, expected, parseInterest(text).render(mila))
	}
}

func TestFavoriteMapsToAProp(t *testing.T) {
	for text, expected := range map[string]string{
		"teddy": "teddy", "bunny blanket": "blanket", "puppies": "dog", "ice cream": "ice_cream", "Legos": "blocks", "Bluey": "",
	} {
		assert.Equal(t, expected, findProp(text), text)
	}
}
