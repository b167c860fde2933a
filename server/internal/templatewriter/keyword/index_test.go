package keyword_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"fablelamp/server/internal/templatewriter/keyword"
)

var index = keyword.NewIndex([]keyword.Entry{
	{ID: "bedtime", Keywords: []string{"bedtime", "stay in bed"}},
	{ID: "dentist", Keywords: []string{"dentist", "brush teeth"}},
	{ID: "new", Keywords: []string{"nervous", "presentation"}},
	{ID: "birthday", Keywords: []string{"presents", "piñata"}},
	{ID: "missing", Keywords: []string{"misses mom"}},
	{ID: "potty", Keywords: []string{"potty training"}},
	{ID: "sharing", Keywords: []string{"sharing"}},
	{ID: "trains", Keywords: []string{"train"}},
}, []string{"staring"})

func TestSearch(t *testing.T) {
	for name, test := range map[string]struct {
		text     string
		expected []string
	}{
		"ignores case and accents":            {"PINATA", []string{"birthday"}},
		"matches by stem":                     {"she never shares", []string{"sharing"}},
		"skips determiners":                   {"brushing his teeth", []string{"dentist"}},
		"allows two words inside a phrase":    {"stay put all in bed", []string{"bedtime"}},
		"rejects three words inside a phrase": {"stay put all night in bed", nil},
		"relates an informal word":            {"misses her mommy", []string{"missing"}},
		"joins a split word":                  {"bed time", []string{"bedtime"}},
		"corrects a transposition":            {"dentsit", []string{"dentist"}},
		"corrects a misspelled plural":        {"dentsts", []string{"dentist"}},
		"keeps a dictionary word":             {"staring", nil},
		"prefers a phrase to a word in it":    {"potty training", []string{"potty"}},
		"ranks a generic word last":           {"nervous about the dentist", []string{"dentist", "new"}},
		"prefers the exact form of a stem":    {"presentation", []string{"new", "birthday"}},
		"breaks a tie by position":            {"train, dentist", []string{"trains", "dentist"}},
	} {
		t.Run(name, func(t *testing.T) { assert.Equal(t, test.expected, index.Search(test.text, 1)) })
	}
}

func TestSearchOmitsAnEntryBelowMinWordCount(t *testing.T) {
	assert.Equal(t, []string{"new"}, index.Search("nervous about a presentation on trains", 2))
}
