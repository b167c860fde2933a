// Package scene defines the illustration of a page and the ids that the app has art for.
package scene

// MaxHeroCount is the number of children that one illustration shows.
const MaxHeroCount = 6

// UnnamedFigureCount is the number of children drawn for a group without names.
const UnnamedFigureCount = 4

// Scene describes the illustration of one page.
type Scene struct {
	// Location is a location id or a room id from vocabulary.json.
	Location string `json:"location"`
	// Backdrop is 1 to 3 for a location and 1 for a room.
	Backdrop  int        `json:"backdrop"`
	TimeOfDay string     `json:"timeOfDay"`
	Framing   string     `json:"framing"`
	Heroes    []Hero     `json:"heroes"`
	Companion *Companion `json:"companion,omitempty"`
	Prop      string     `json:"prop,omitempty"`
	// Description is the text alternative for screen readers.
	Description string `json:"description"`
}

// Hero is one child in a scene.
type Hero struct {
	// HeroIndex refers to the story's list of heroes.
	HeroIndex int    `json:"heroIndex"`
	Pose      string `json:"pose"`
	Mood      string `json:"mood"`
}

// Companion is the location's character in a scene.
type Companion struct {
	ID         string `json:"id"`
	Expression string `json:"expression"`
}
