package profile

import (
	"regexp"
	"slices"
	"strings"

	"github.com/google/uuid"
	"golang.org/x/text/cases"
	"golang.org/x/text/language"
	"gorm.io/gorm"
)

// Names holds the identifying text of an account's profiles.
type Names struct {
	// FirstNames holds the hero first names and the friends' first words.
	FirstNames []string
	// PrivateTerms holds each studentRef and every other name part.
	PrivateTerms []string
}

var lowerCaseNamePattern = regexp.MustCompile(`^[\p{Ll} '’-]+$`)

// CapitalizeName turns "mary-kate" into "Mary-Kate". A name with any capital letter or symbol stays as typed.
func CapitalizeName(name string) string {
	if !lowerCaseNamePattern.MatchString(name) {
		return name
	}
	return cases.Title(language.Und).String(name)
}

// GetFirstWord returns the part of a normalized name that stories use by default.
func GetFirstWord(name string) string {
	firstWord, _, _ := strings.Cut(name, " ")
	return strings.TrimRight(firstWord, ",")
}

// FindNames returns the names in all profiles of the account, sorted and without duplicates.
func FindNames(db *gorm.DB, ownerID uuid.UUID) (Names, error) {
	var children []Child
	if err := db.Select("name", "hero_first_name", "friends", "student_ref").Find(&children, "owner_id = ?", ownerID).Error; err != nil {
		return Names{}, err
	}
	var names Names
	for _, child := range children {
		names.addName(child.Name, child.HeroFirstName)
		for _, friend := range child.Friends {
			names.addName(friend, GetFirstWord(friend))
		}
		if child.StudentRef != "" {
			names.PrivateTerms = append(names.PrivateTerms, child.StudentRef)
		}
	}
	slices.Sort(names.FirstNames)
	slices.Sort(names.PrivateTerms)
	return Names{FirstNames: slices.Compact(names.FirstNames), PrivateTerms: slices.Compact(names.PrivateTerms)}, nil
}

func (names *Names) addName(fullName, firstName string) {
	names.FirstNames = append(names.FirstNames, firstName)
	firstNameWords := strings.Fields(firstName)
	for word := range strings.FieldsSeq(strings.ReplaceAll(fullName, ",", " ")) {
		if !slices.Contains(firstNameWords, word) {
			names.PrivateTerms = append(names.PrivateTerms, word)
		}
	}
}
