package templatewriter

import (
	"cmp"
	"slices"

	"fablelamp/server/internal/scene"
	"fablelamp/server/internal/templatewriter/library"
	"fablelamp/server/internal/writing"
)

// maxCloseHeroCount is the number of children that a close-up has room for.
const maxCloseHeroCount = 2

// closePoses read best in a close-up.
var closePoses = []string{"think", "breathe", "sleep"}

// homeRooms are the rooms that a provider's group does not have.
var homeRooms = []string{"bedroom", "living_room"}

const groupRoom = "classroom"

// page is rendered text with the specification of its illustration.
type page struct {
	text string
	spec library.SceneSpec
}

// buildDraft illustrates pages. locationID applies to the pages whose spec has no room.
func (story *story) buildDraft(pages []page, locationID string) writing.Draft {
	var draft writing.Draft
	var previous scene.Scene
	for _, page := range pages {
		current := story.buildScene(page, locationID)
		current.Framing = chooseFraming(current, previous, page.spec.Pose)
		current.Description = scene.Describe(current, story.request.HeroNames())
		draft.Pages, draft.Scenes = append(draft.Pages, page.text), append(draft.Scenes, current)
		previous = current
	}
	return draft
}

func (story *story) buildScene(page page, locationID string) scene.Scene {
	spec := page.spec
	built := scene.Scene{
		Location:  cmp.Or(story.chooseRoom(spec.Room), locationID),
		Backdrop:  max(spec.Place, 1),
		TimeOfDay: scene.Day,
		Heroes:    []scene.Hero{},
		Prop:      story.chooseProp(spec.Prop),
	}
	if slices.Contains(story.conditions, library.NightCondition) {
		built.TimeOfDay = scene.Night
	}
	if art, found := scene.FindLocation(locationID); found && spec.Companion != "" {
		built.Companion = &scene.Companion{ID: art.CompanionID, Expression: spec.Companion}
	}
	for _, heroIndex := range selectHeroIndexes(page.text, story.request.HeroNames()) {
		built.Heroes = append(built.Heroes, scene.Hero{HeroIndex: heroIndex, Pose: spec.Pose, Mood: spec.Mood})
	}
	return built
}

// chooseRoom replaces a home room for a provider's group, except at night, when the story is a sleepover.
func (story *story) chooseRoom(room string) string {
	if story.request.IsGroup && slices.Contains(homeRooms, room) && !slices.Contains(story.conditions, library.NightCondition) {
		return groupRoom
	}
	return room
}

func (story *story) chooseProp(prop string) string {
	if prop == library.FavoriteProp {
		prop = findProp(story.phrases[library.FavoriteSlot].text)
	}
	if !story.excluded.allows(prop) {
		return ""
	}
	return prop
}

// chooseFraming alternates on a repeated backdrop, so that consecutive pictures always differ.
func chooseFraming(current, previous scene.Scene, pose string) string {
	isClose := slices.Contains(closePoses, pose) && len(current.Heroes) <= maxCloseHeroCount
	if current.Location == previous.Location && current.Backdrop == previous.Backdrop {
		isClose = previous.Framing == scene.Wide
	}
	if isClose {
		return scene.Close
	}
	return scene.Wide
}

// selectHeroIndexes returns the heroes that fit in a picture, those that text names first.
func selectHeroIndexes(text string, heroNames []string) []int {
	if len(heroNames) == 0 {
		heroNames = make([]string, scene.UnnamedFigureCount)
	}
	var named, others []int
	for index, name := range heroNames {
		if writing.ContainsTerm(text, name) {
			named = append(named, index)
		} else {
			others = append(others, index)
		}
	}
	return append(named, others...)[:min(len(heroNames), scene.MaxHeroCount)]
}
