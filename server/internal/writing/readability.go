package writing

import (
	"regexp"
	"strings"
	"unicode"
)

// Readability holds the counts behind the readability figures of a text.
type Readability struct {
	SentenceCount, WordCount, SyllableCount int
}

// nameMask is a one-syllable word that stands for a name or a list of names.
const nameMask = "Xx"

var (
	nameListPattern   = regexp.MustCompile(nameMask + `((,| and|, and) ` + nameMask + `)+`)
	vowelGroupPattern = regexp.MustCompile(`[aeiouy]+`)
	// silentEPattern matches the silent e of "cake", "cakes", "jumped" and "lonely".
	silentEPattern = regexp.MustCompile(`([^aeiouy]e|[^aeiouycgsxzh]es|[^aeiouytd]ed|[aeiouy][^aeiouy]e(ly|ful|less|ment))$`)
	// syllabicLPattern matches the ending of "little" and "tumbled", whose e is the only vowel letter of a syllable.
	syllabicLPattern = regexp.MustCompile(`[^aeiouylr]le[sd]?$`)
	// silentCompoundPattern matches the silent e inside "something" and "everyone".
	silentCompoundPattern = regexp.MustCompile(`^(some[^aeiouy]|home[^aeiouyds]|every[^o])`)
)

var possessiveRemover = strings.NewReplacer("’s", "", "'s", "")

// MeasureReadability counts the sentences, words and syllables of text.
// A name counts as one syllable, and a list of names as one word.
func MeasureReadability(text string, names []string) Readability {
	readability := Readability{SentenceCount: len(SplitSentences(text, names...))}
	masked := nameListPattern.ReplaceAllString(maskTerms(text, names, nameMask), nameMask)
	for _, word := range strings.Fields(masked) {
		if syllableCount := countSyllables(word); syllableCount > 0 {
			readability.WordCount++
			readability.SyllableCount += syllableCount
		}
	}
	return readability
}

// Add returns the counts of both texts together.
func (readability Readability) Add(other Readability) Readability {
	return Readability{
		SentenceCount: readability.SentenceCount + other.SentenceCount,
		WordCount:     readability.WordCount + other.WordCount,
		SyllableCount: readability.SyllableCount + other.SyllableCount,
	}
}

// MeanWordCount returns the mean number of words per sentence.
func (readability Readability) MeanWordCount() float64 {
	return float64(readability.WordCount) / float64(max(readability.SentenceCount, 1))
}

// GradeLevel returns the Flesch-Kincaid grade level.
func (readability Readability) GradeLevel() float64 {
	syllablesPerWord := float64(readability.SyllableCount) / float64(max(readability.WordCount, 1))
	return 0.39*readability.MeanWordCount() + 11.8*syllablesPerWord - 15.59
}

// Allows reports whether the mean sentence length and the grade level are within the band.
func (band Band) Allows(readability Readability) bool {
	meanWordCount := readability.MeanWordCount()
	return meanWordCount >= band.MinMeanWordCount && meanWordCount <= band.MaxMeanWordCount &&
		readability.GradeLevel() <= band.MaxGradeLevel
}

// countSyllables estimates from vowel groups. It returns 0 for punctuation.
func countSyllables(word string) int {
	word = possessiveRemover.Replace(strings.ToLower(word))
	count := 0
	for _, part := range strings.FieldsFunc(word, isWordSeparator) {
		partCount := len(vowelGroupPattern.FindAllStringIndex(part, -1))
		if silentEPattern.MatchString(part) && !syllabicLPattern.MatchString(part) {
			partCount--
		}
		if silentCompoundPattern.MatchString(part) {
			partCount--
		}
		count += max(partCount, 1)
	}
	return count
}

func isWordSeparator(character rune) bool {
	return !unicode.IsLetter(character) && !unicode.IsDigit(character) && character != '’' && character != '\''
}
