package scene

import (
	"fmt"
	"strings"

	"fablelamp/server/internal/english"
)

var posePhrases = map[string]string{
	"stand":   "standing",
	"wave":    "waving",
	"walk":    "on the move",
	"cheer":   "cheering",
	"think":   "thinking",
	"hold":    "reaching out",
	"sit":     "sitting",
	"breathe": "taking a slow breath",
	"sleep":   "asleep",
}

// propPhrases holds the props whose id is not a singular count noun.
var propPhrases = map[string]string{"blocks": "blocks", "crayons": "crayons", "ice_cream": "an ice cream", "teddy": "a teddy bear"}

// Describe returns the text alternative of a scene. heroNames is indexed by Hero.HeroIndex,
// and is empty for a group without names.
func Describe(scene Scene, heroNames []string) string {
	sentences := []string{describeSetting(scene)}
	if len(scene.Heroes) > 0 {
		sentences = append(sentences, describeHeroes(scene.Heroes, heroNames))
	}
	if scene.Companion != nil {
		sentences = append(sentences, fmt.Sprintf("The %s looks %s.", scene.Companion.ID, scene.Companion.Expression))
	}
	return strings.Join(sentences, " ")
}

func describeSetting(scene Scene) string {
	setting := vocabulary.Rooms[scene.Location]
	if location, found := FindLocation(scene.Location); found {
		setting = location.Backdrops[min(max(scene.Backdrop, 1), BackdropCount)-1]
	}
	if scene.TimeOfDay == Night {
		setting += " at night"
	}
	if scene.Prop != "" {
		setting += ", with " + describeProp(scene.Prop)
	}
	return english.Capitalize(setting) + "."
}

func describeProp(prop string) string {
	if phrase, found := propPhrases[prop]; found {
		return phrase
	}
	return english.AddIndefiniteArticle(prop)
}

func describeHeroes(heroes []Hero, heroNames []string) string {
	var names []string
	for _, hero := range heroes {
		if hero.HeroIndex >= 0 && hero.HeroIndex < len(heroNames) {
			names = append(names, heroNames[hero.HeroIndex])
		}
	}
	subject, linkingVerb, lookVerb := english.JoinList(names), "are", "look"
	switch len(names) {
	case 0:
		subject = "The children"
	case 1:
		linkingVerb, lookVerb = "is", "looks"
	}
	lead := heroes[0]
	if lead.Pose == "sleep" {
		return fmt.Sprintf("%s %s %s.", subject, linkingVerb, posePhrases[lead.Pose])
	}
	return fmt.Sprintf("%s %s %s and %s %s.", subject, linkingVerb, posePhrases[lead.Pose], lookVerb, lead.Mood)
}
