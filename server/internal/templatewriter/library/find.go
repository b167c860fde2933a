package library

import "slices"

// FindLocation returns the location with the given id.
func (library Library) FindLocation(id string) (Location, bool) {
	return findFirst(library.Locations, func(location Location) bool { return location.ID == id })
}

// FindSituation returns the situation with the given id.
func (library Library) FindSituation(id string) (Situation, bool) {
	return findFirst(library.Situations, func(situation Situation) bool { return situation.ID == id })
}

// FindTheme returns the theme with the given id.
func (library Library) FindTheme(id string) (Theme, bool) {
	return findFirst(library.Themes, func(theme Theme) bool { return theme.ID == id })
}

// FindSkill returns the skill with the given id.
func (library Library) FindSkill(id string) (Skill, bool) {
	return findFirst(library.Skills, func(skill Skill) bool { return skill.ID == id })
}

func findFirst[Item any](items []Item, matches func(Item) bool) (item Item, found bool) {
	if index := slices.IndexFunc(items, matches); index >= 0 {
		return items[index], true
	}
	return item, false
}

// Parts returns every passage in the library.
func (library Library) Parts() []Part {
	var parts []Part
	for _, plot := range slices.Concat(library.Plots, library.GroupPlots) {
		parts = append(parts, plot.Parts()...)
	}
	for _, plot := range library.Plots {
		parts = append(parts, plot.BedtimePart())
	}
	for _, situation := range library.Situations {
		parts = append(parts, situation.Parts(AnyAge)...)
	}
	for _, theme := range library.Themes {
		parts = append(parts, slices.Concat(theme.Young.Parts(), theme.Older.Parts())...)
	}
	for _, skill := range library.Skills {
		parts = append(parts, skill.Parts()...)
	}
	for _, frame := range library.SessionFrames {
		parts = append(parts, frame.Parts()...)
	}
	for _, followUp := range library.FollowUps {
		parts = append(parts, followUp.Parts()...)
	}
	return parts
}
