package english_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"fablelamp/server/internal/english"
)

func TestArticleFollowsTheFirstSound(t *testing.T) {
	for _, expected := range []string{"a pebble", "an oar", "an hour", "a unicorn", "an umbrella", "a ukulele", "a one-man band", "an onion"} {
		_, phrase, _ := strings.Cut(expected, " ")
		assert.Equal(t, expected, english.AddIndefiniteArticle(phrase))
	}
}

func TestJoinList(t *testing.T) {
	for items, expected := range map[string]string{"": "", "A": "A", "A B": "A and B", "A B C": "A, B, and C"} {
		assert.Equal(t, expected, english.JoinList(strings.Fields(items)))
	}
}

func TestCapitalizeHandlesAnyScript(t *testing.T) {
	for text, expected := range map[string]string{"": "", "émile": "Émile", "李明": "李明"} {
		assert.Equal(t, expected, english.Capitalize(text))
	}
}
