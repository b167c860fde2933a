// Package keyword matches free text against keyword lists, through stemming and with typos.
package keyword

import (
	"slices"
	"strings"
	"unicode"

	"github.com/gosimple/unidecode"
	"github.com/kljensen/snowball/english"
)

// determiners are dropped, so that "brush her teeth" equals "brush teeth".
var determiners = []string{"a", "an", "the", "my", "our", "your", "her", "his", "their", "its"}

// baseForms maps the informal and irregular forms that stemming cannot relate.
var baseForms = indexVariants(map[string]string{
	"mom": "mommy mama momma mum mummy mother", "dad": "daddy dada papa father",
	"grandma": "granny nana gran grammy grandmother abuela oma", "grandpa": "granddad grandad gramps grandfather abuelo opa",
	"brother": "bro", "sister": "sis", "kids": "children kiddos", "scared": "afraid terrified frightened",
	"wont": "wouldnt refuses refused refusing", "tv": "television telly", "throw": "thrown", "take": "took",
	"cat": "kitty kitten", "dog": "doggy doggie puppy pup", "died": "dead dies dying", "pee": "peed",
	"wake": "woke", "sleep": "slept", "eat": "ate", "fight": "fought", "wear": "wore",
})

func indexVariants(variantsByBaseForm map[string]string) map[string]string {
	index := map[string]string{}
	for baseForm, variants := range variantsByBaseForm {
		for _, variant := range strings.Fields(variants) {
			index[variant] = baseForm
		}
	}
	return index
}

var apostropheRemover = strings.NewReplacer("'", "", "’", "")

// SplitWords returns the words of text in lower-case ASCII, without apostrophes and determiners.
func SplitWords(text string) []string {
	normalized := strings.ToLower(unidecode.Unidecode(apostropheRemover.Replace(text)))
	words := strings.FieldsFunc(normalized, func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character)
	})
	return slices.DeleteFunc(words, func(word string) bool { return slices.Contains(determiners, word) })
}

// Stem returns the Snowball stem of a lower-case word.
func Stem(word string) string { return english.Stem(word, true) }

// SplitStems returns the stem of each word of text.
func SplitStems(text string) []string {
	words := SplitWords(text)
	for index, word := range words {
		words[index] = Stem(word)
	}
	return words
}
