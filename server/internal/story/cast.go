package story

import (
	"cmp"
	"slices"
	"strings"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fablelamp/server/internal/apperror"
	"fablelamp/server/internal/profile"
	"fablelamp/server/internal/scene"
	"fablelamp/server/internal/validation"
	"fablelamp/server/internal/writing"
)

const quickGroupHistoryKey = "quick_group"

// cast is the list of children in a story, lead first. It is never empty.
// The members of a quick group are profiles without an id, and without a name when none was typed.
type cast struct {
	children []profile.Child
	isGroup  bool
	// historyKey identifies the child, the siblings or the group whose earlier stories the writer varies from.
	historyKey string
}

func findCast(tx *gorm.DB, ownerID uuid.UUID, input Input) (cast, error) {
	switch {
	case input.QuickGroup != nil:
		return buildQuickGroupCast(*input.QuickGroup), nil
	case input.GroupID != nil:
		return findGroupCast(tx, ownerID, *input.GroupID, input.ChildIDs)
	case input.ChildID != nil:
		return findChildCast(tx, ownerID, []uuid.UUID{*input.ChildID})
	default:
		return findChildCast(tx, ownerID, input.ChildIDs)
	}
}

func buildQuickGroupCast(quickGroup QuickGroup) cast {
	names := quickGroup.Names
	if len(names) == 0 {
		names = make([]string, scene.UnnamedFigureCount)
	}
	children := make([]profile.Child, len(names))
	for index, name := range names {
		children[index].ChildDetails = profile.ChildDetails{
			HeroFirstName: profile.GetFirstWord(profile.CapitalizeName(name)), Age: quickGroup.Age, ReadingLevel: quickGroup.ReadingLevel,
		}
	}
	return cast{children: children, isGroup: true, historyKey: quickGroupHistoryKey}
}

func findGroupCast(tx *gorm.DB, ownerID, groupID uuid.UUID, presentIDs []uuid.UUID) (cast, error) {
	group, err := profile.FindGroup(tx, ownerID, groupID)
	if err != nil {
		return cast{}, err
	}
	if len(group.Members) < 2 {
		return cast{}, apperror.NewInvalidField("groupId", "Add another child to this group first.")
	}
	if len(presentIDs) == 0 {
		presentIDs = group.GetChildIDs()
	}
	children, err := profile.FindChildren(tx, ownerID, presentIDs)
	return cast{children: children, isGroup: len(children) > 1, historyKey: groupID.String()}, err
}

func findChildCast(tx *gorm.DB, ownerID uuid.UUID, childIDs []uuid.UUID) (cast, error) {
	// Sorting gives the same siblings one history and one rotation, in whichever order they are picked.
	sortedIDs := slices.SortedFunc(slices.Values(childIDs), func(a, b uuid.UUID) int { return slices.Compare(a[:], b[:]) })
	children, err := profile.FindChildren(tx, ownerID, sortedIDs)
	historyKey := strings.Join(uuid.UUIDs(sortedIDs).Strings(), ",")
	return cast{children: children, isGroup: len(children) > scene.MaxHeroCount, historyKey: historyKey}, err
}

// rotateLead returns the cast with the next child as the lead for each earlier story.
func (members cast) rotateLead(storyCount int) cast {
	leadIndex := storyCount % len(members.children)
	members.children = slices.Concat(members.children[leadIndex:], members.children[:leadIndex])
	return members
}

func (members cast) buildHeroes() []Hero {
	heroes := make([]Hero, len(members.children))
	for index, child := range members.children {
		heroes[index] = Hero{
			HeroIndex: index, Name: child.HeroFirstName, Age: child.Age,
			Pronouns: child.Pronouns, Pronunciation: child.Pronunciation, Appearance: child.Appearance,
		}
		if child.ID != uuid.Nil {
			heroes[index].ChildID = &child.ID
		}
	}
	return heroes
}

// buildRequest applies the group rules: the youngest age, the lowest level, shared interests and all excluded topics.
func (members cast) buildRequest(input Input) writing.Request {
	lead := members.children[0]
	request := writing.Request{
		IsGroup: members.isGroup, Age: lead.Age, ReadingLevel: lead.ReadingLevel,
		Length: cmp.Or(input.Length, writing.Short), Tone: cmp.Or(input.Tone, writing.Calm), Setting: input.Setting,
	}
	var interestLists, favoriteLists [][]string
	for _, child := range members.children {
		if child.HeroFirstName != "" {
			request.Heroes = append(request.Heroes, writing.Hero{FirstName: child.HeroFirstName, Pronouns: child.Pronouns})
		}
		request.Age = min(request.Age, child.Age)
		if slices.Index(writing.ReadingLevels, child.ReadingLevel) < slices.Index(writing.ReadingLevels, request.ReadingLevel) {
			request.ReadingLevel = child.ReadingLevel
		}
		request.ExcludedTopics = append(request.ExcludedTopics, child.ExcludedTopics...)
		interestLists, favoriteLists = append(interestLists, child.Interests), append(favoriteLists, child.Favorites)
	}
	request.ReadingLevel = cmp.Or(input.ReadingLevel, request.ReadingLevel)
	request.ExcludedTopics = validation.RemoveDuplicates(request.ExcludedTopics)
	request.Interests, request.Favorites = findSharedItems(interestLists), findSharedItems(favoriteLists)

	if input.isCounselorStory() {
		// A counselor story goes home, so it names no real classmate.
		request.Session = &writing.Session{ThemeID: input.ThemeID, SkillID: input.SkillID, Note: input.Note}
	} else if len(members.children) == 1 {
		for _, friend := range lead.Friends {
			request.Friends = append(request.Friends, profile.GetFirstWord(friend))
		}
		request.Friends = validation.RemoveDuplicates(request.Friends)
	}
	return request
}

// findSharedItems returns the items of two or more lists, most common first, or the first list when none is shared.
func findSharedItems(lists [][]string) []string {
	allItems := slices.Concat(lists...)
	counts := map[string]int{}
	for _, item := range allItems {
		counts[strings.ToLower(item)]++
	}
	getCount := func(item string) int { return counts[strings.ToLower(item)] }
	shared := slices.DeleteFunc(validation.RemoveDuplicates(allItems), func(item string) bool { return getCount(item) < 2 })
	if len(shared) == 0 {
		return lists[0]
	}
	slices.SortStableFunc(shared, func(a, b string) int { return cmp.Compare(getCount(b), getCount(a)) })
	return shared
}
