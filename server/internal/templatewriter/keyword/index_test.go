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
	{ID: "outside", Hints: []string{"hat", "scarf"}},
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
		"accepts one hint alone":              {"a hat", []string{"outside"}},
		"ignores one hint beside a keyword":   {"a train with a hat", []string{"trains"}},
		"accepts two hints beside a keyword":  {"train, hat, scarf", []string{"trains", "outside"}},
		"joins a split word":                  {"bed time", []string{"bedtime"}},
		"corrects a transposition":            {"dentsit", []string{"dentist"}},
		"corrects a misspelled plural":        {"dentsts", []string{"dentist"}},
		"keeps a dictionary word":             {"staring", nil},
		"prefers a phrase to a word in it":    {"potty training", []string{"potty"}},
		"ranks a generic word last":           {"nervous about the dentist", []string{"dentist", "new"}},
		"keeps the suffix -ation":             {"presentation", []string{"new"}},
		"breaks a tie by position":            {"train, dentist", []string{"trains", "dentist"}},
	} {
		t.Run(name, func(t *testing.T) { assert.Equal(t, test.expected, index.Search(test.text)) })
	}
}
