package library

import (
	"fmt"

	"fablelamp/server/internal/templatewriter/textblock"
	"fablelamp/server/internal/writing"
)

// DefaultSituationID is the situation of a setting that matches none.
const DefaultSituationID = "everyday"

// ComfortNeed is the need of a sad situation, which ranks gentle plots first.
const ComfortNeed = "comfort"

// Needs lists what a situation can ask of a plot.
var Needs = []string{"settle", "courage", "switch", "together", ComfortNeed, "cool_down", "celebrate"}

// AgeRange is an inclusive range of ages in years.
type AgeRange struct {
	Min int `yaml:"min"`
	Max int `yaml:"max"`
}

// GetDistance returns the number of years by which age is outside the range.
func (ages AgeRange) GetDistance(age int) int {
	return max(ages.Min-age, age-ages.Max, 0)
}

// Plot is the adventure between a situation's opening and its ending.
type Plot struct {
	ID        string             `yaml:"-"`
	Ages      AgeBand            `yaml:"ages"`
	BestAges  AgeRange           `yaml:"best_ages"`
	IsGentle  bool               `yaml:"gentle"`
	Structure string             `yaml:"structure"`
	Tones     []writing.Tone     `yaml:"tones"`
	Needs     []string           `yaml:"needs"`
	Topics    []string           `yaml:"topics"`
	Title     textblock.Template `yaml:"title"`
	Refrain   string             `yaml:"refrain"`
	// Feat is what the hero did, as a past-tense verb phrase that daytime endings refer to.
	Feat string `yaml:"feat"`
	// JoinIn is set for group plots only.
	JoinIn    textblock.Template `yaml:"join_in"`
	Departure Passage            `yaml:"departure"`
	Pages     []PlotPage         `yaml:"pages"`
	Return    Passage            `yaml:"return"`
	// Bedtime replaces the ending of a night situation. Group plots have none.
	Bedtime Passage `yaml:"bedtime"`
}

// BedtimePart returns the plot's own ending for a night situation.
func (plot Plot) BedtimePart() Part {
	return Part{Passage: plot.Bedtime, Name: "bedtime", Kind: EndingPart}
}

// PlotPage is a page of a plot.
type PlotPage struct {
	Passage `yaml:",inline"`
	Length  writing.Length `yaml:"length"`
}

// Parts returns the departure, the pages and the return, in story order.
func (plot Plot) Parts() []Part {
	parts := []Part{{Passage: plot.Departure, Name: "departure", Kind: DeparturePart}}
	for index, page := range plot.Pages {
		parts = append(parts, Part{Passage: page.Passage, Name: fmt.Sprintf("page %d", index+1), MinLength: page.Length})
	}
	return append(parts, Part{Passage: plot.Return, Name: "return", Kind: ReturnPart})
}

// Location fills a plot's slots.
type Location struct {
	ID       string   `yaml:"-"`
	Label    string   `yaml:"label"`
	Keywords []string `yaml:"keywords"`
	// Interest is the location's subject as a noun phrase.
	Interest       string            `yaml:"interest"`
	AlternateNames []string          `yaml:"alternate_names"`
	Slots          map[string]string `yaml:"slots"`
}

// Situation is the real-life frame around a plot.
type Situation struct {
	ID       string   `yaml:"-"`
	Label    string   `yaml:"label"`
	Need     string   `yaml:"need"`
	IsNight  bool     `yaml:"night"`
	Keywords []string `yaml:"keywords"`
	// Hints are ambiguous words, which count for less than keywords.
	Hints    []string  `yaml:"hints"`
	Openings []Variant `yaml:"openings"`
	Echoes   []Variant `yaml:"echoes"`
	Endings  []Variant `yaml:"endings"`
}

// Variant is one opening, echo or ending.
type Variant struct {
	Passage `yaml:",inline"`
	Ages    AgeBand `yaml:"ages"`
}

// Parts returns the openings, echoes and endings for an age band, or all of them for AnyAge.
func (situation Situation) Parts(band AgeBand) []Part {
	var parts []Part
	appendVariants := func(name string, kind PartKind, variants []Variant) {
		for index, variant := range variants {
			if band == AnyAge || variant.Ages.Includes(band) {
				parts = append(parts, Part{Passage: variant.Passage, Name: fmt.Sprintf("%s %d", name, index+1), Kind: kind})
			}
		}
	}
	appendVariants("opening", OpeningPart, situation.Openings)
	appendVariants("echo", EchoPart, situation.Echoes)
	appendVariants("ending", EndingPart, situation.Endings)
	return parts
}

// GroupByKind returns the parts of each kind, in their original order.
func GroupByKind(parts []Part) map[PartKind][]Part {
	groups := map[PartKind][]Part{}
	for _, part := range parts {
		groups[part.Kind] = append(groups[part.Kind], part)
	}
	return groups
}
