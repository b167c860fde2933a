package scene

import (
	"maps"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
)

func TestDescribeCoversSettingHeroAndCompanion(t *testing.T) {
	picture := Scene{
		Location: "dinosaurs", Backdrop: 2, TimeOfDay: Night, Prop: "umbrella",
		Heroes:    []Hero{{Pose: "think", Mood: "worried"}},
		Companion: &Companion{ID: "dinosaur", Expression: "sleepy"},
	}

	assert.Equal(t, "The warm lake at night, with an umbrella. Mila is thinking and looks worried. The dinosaur looks sleepy.",
		Describe(picture, []string{"Mila"}))
}

func TestDescribeNamesOnlyTheHeroesInTheScene(t *testing.T) {
	picture := Scene{Location: "bedroom", Heroes: []Hero{{HeroIndex: 2, Pose: "sleep"}, {HeroIndex: 0, Pose: "sleep"}}}

	assert.Equal(t, "A bedroom. Amir and Mila are asleep.", Describe(picture, []string{"Mila", "Theo", "Amir"}))
}

func TestDescribeHandlesAGroupWithoutNames(t *testing.T) {
	picture := Scene{Location: "classroom", Heroes: []Hero{{Pose: "cheer", Mood: "happy"}}}

	assert.Equal(t, "A classroom. The children are cheering and look happy.", Describe(picture, nil))
}

func TestEveryPoseHasAPhrase(t *testing.T) {
	assert.ElementsMatch(t, Poses, slices.Collect(maps.Keys(posePhrases)))
}
