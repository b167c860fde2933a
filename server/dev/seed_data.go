package main

import (
	"time"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/profile"
	"fablelamp/server/internal/story"
	"fablelamp/server/internal/writing"
)

type testLogin struct {
	email       string
	description string
	role        account.Role
	plan        account.Plan
	children    []profile.ChildDetails
	// groupName names a group of all the children.
	groupName string
	// stories is ordered from oldest to newest.
	stories []seedStory
}

type seedStory struct {
	// heroes holds first names, or the group's name alone.
	heroes []string
	input  story.Input
	// A story dates from dayOfMonth of monthsAgo when that is set, and from daysAgo otherwise.
	monthsAgo, dayOfMonth, daysAgo int
	isFavorite                     bool
}

func (entry seedStory) getCreationTime(now time.Time) time.Time {
	now = now.UTC()
	if entry.monthsAgo > 0 {
		return time.Date(now.Year(), now.Month()-time.Month(entry.monthsAgo), entry.dayOfMonth, 19, 30, 0, 0, time.UTC)
	}
	return now.AddDate(0, 0, -entry.daysAgo)
}

var testLogins = []testLogin{parentLogin, providerLogin, counselorLogin}

// The parent's stories are all from earlier months, which leaves this month's three free stories.
var parentLogin = testLogin{
	email: "parent@fablelamp.test", description: "Parent on the free plan, with three children", role: account.Parent, plan: account.Free,
	children: []profile.ChildDetails{
		{
			Name: "Mila", Age: 5, ReadingLevel: writing.PreReader, Pronouns: "she/her",
			Interests: []string{"dinosaurs", "the ocean"}, Friends: []string{"Noah"}, Favorites: []string{"pancakes"},
			Appearance: buildAppearance("bronze", "puffs", "dark_brown", "yellow"),
		},
		{
			Name: "Theo", Age: 7, ReadingLevel: writing.Early, Pronouns: "he/him",
			Interests: []string{"space", "trains"}, Friends: []string{"Lucas", "Ivy"}, Favorites: []string{"red scooter"},
			Appearance: &profile.Appearance{SkinTone: "tan", HairStyle: "tousled", HairColor: "brown", ClothingColor: "teal", Glasses: true},
		},
		{
			Name: "Amir", Age: 12, ReadingLevel: writing.Fluent, Pronouns: "he/him",
			Interests: []string{"robots", "soccer"}, Friends: []string{"Jonah"}, Favorites: []string{"mango juice"},
			Appearance: buildAppearance("tan", "coils", "black", "blue"),
		},
	},
	stories: []seedStory{
		{heroes: []string{"Theo"}, input: buildInput("First day", writing.Medium, writing.Brave), monthsAgo: 3, dayOfMonth: 4},
		{heroes: []string{"Mila"}, input: buildInput("The dark", writing.Short, writing.Brave), monthsAgo: 3, dayOfMonth: 12, isFavorite: true},
		{heroes: []string{"Amir"}, input: buildInput("Trying something new", writing.Medium, writing.Curious), monthsAgo: 3, dayOfMonth: 23},
		{heroes: []string{"Mila", "Theo"}, input: buildInput("Sharing a castle", writing.Medium, writing.Funny), monthsAgo: 2, dayOfMonth: 6},
		{heroes: []string{"Mila"}, input: buildInput("Dentist", writing.Short, writing.Calm), monthsAgo: 2, dayOfMonth: 15},
		{heroes: []string{"Theo"}, input: buildInput("A birthday in the snow", writing.Long, writing.Funny), monthsAgo: 2, dayOfMonth: 26},
		{heroes: []string{"Amir"}, input: buildInput("Hard day", writing.Long, writing.Calm), monthsAgo: 1, dayOfMonth: 8},
		{heroes: []string{"Theo"}, input: buildInput("Bedtime in space", writing.Short, writing.Curious), monthsAgo: 1, dayOfMonth: 19},
		{heroes: []string{"Mila"}, input: buildInput("Bedtime with dinosaurs", writing.Short, writing.Calm), monthsAgo: 1, dayOfMonth: 27, isFavorite: true},
	},
}

const sunflowerRoom = "Sunflower Room"

var providerLogin = testLogin{
	email: "provider@fablelamp.test", description: "Childcare provider on Pro, with a room of 14", role: account.Provider, plan: account.Pro,
	groupName: sunflowerRoom,
	children: []profile.ChildDetails{
		buildPreschooler("Ava", 4, "farm animals", buildAppearance("peach", "pigtails", "blond", "pink")),
		buildPreschooler("Mateo", 4, "trains", buildAppearance("golden", "short", "black", "red")),
		buildPreschooler("Zuri", 3, "music", buildAppearance("deep_brown", "puffs", "black", "yellow")),
		buildPreschooler("Liam", 4, "dinosaurs", buildAppearance("porcelain", "tousled", "red", "green")),
		buildPreschooler("Hana", 3, "the ocean", buildAppearance("sand", "bob", "black", "teal")),
		buildPreschooler("Elijah", 5, "dinosaurs", buildAppearance("brown", "coils", "black", "orange")),
		buildPreschooler("Priya", 4, "music", buildAppearance("tan", "braids", "black", "purple")),
		buildPreschooler("Owen", 3, "trains", buildAppearance("peach", "buzz", "dark_blond", "blue")),
		buildPreschooler("Sofía", 5, "the ocean", buildAppearance("golden", "curls", "dark_brown", "red")),
		buildPreschooler("Kai", 4, "dinosaurs", buildAppearance("bronze", "tousled", "dark_brown", "teal")),
		buildPreschooler("Nora", 3, "farm animals", buildAppearance("porcelain", "ponytail", "auburn", "green")),
		buildPreschooler("Arjan", 5, "space", buildAppearance("tan", "patka", "black", "blue")),
		buildPreschooler("Imani", 4, "the jungle", buildAppearance("deepest_brown", "locs", "black", "pink")),
		buildPreschooler("Finn", 4, "the jungle", buildAppearance("peach", "short", "brown", "orange")),
	},
	stories: []seedStory{
		{heroes: []string{sunflowerRoom}, input: buildInput("Group time", writing.Medium, writing.Curious), daysAgo: 13},
		{heroes: []string{"Zuri"}, input: buildInput("Drop-off", writing.Short, writing.Calm), daysAgo: 9},
		{heroes: []string{sunflowerRoom}, input: buildInput("Going outside", writing.Short, writing.Brave), daysAgo: 7},
		{heroes: []string{sunflowerRoom}, input: buildInput("Washing up", writing.Short, writing.Funny), daysAgo: 4},
		{heroes: []string{sunflowerRoom}, input: buildInput("Nap time", writing.Short, writing.Calm), daysAgo: 2, isFavorite: true},
		{heroes: []string{sunflowerRoom}, input: buildInput("Tidy up", writing.Short, writing.Funny), daysAgo: 1},
	},
}

var counselorLogin = testLogin{
	email: "counselor@fablelamp.test", description: "School counselor on Counselor Pro, with five students",
	role: account.Counselor, plan: account.CounselorPro,
	children: []profile.ChildDetails{
		buildStudent("Jordan", "2B-07", 7, writing.Early, "he/him", "soccer", buildAppearance("brown", "coils", "black", "green")),
		buildStudent("Layla", "6A-14", 11, writing.Fluent, "she/her", "art", buildAppearance("golden", "hijab", "black", "purple")),
		buildStudent("Sam", "4C-03", 9, writing.Developing, "they/them", "space", buildAppearance("peach", "tousled", "auburn", "blue")),
		buildStudent("Emi", "KA-11", 5, writing.PreReader, "she/her", "the ocean", buildAppearance("sand", "pigtails", "black", "pink")),
		buildStudent("Diego", "8B-21", 13, writing.Developing, "he/him", "robots", buildAppearance("tan", "short", "dark_brown", "red")),
	},
	stories: []seedStory{
		buildSession("Jordan", "cooling-anger", "squeeze-and-release", 34),
		buildSession("Layla", "big-worries", "belly-breathing", 29),
		buildSession("Emi", "hard-goodbyes", "finger-breathing", 22),
		buildSession("Jordan", "cooling-anger", "count-down-slowly", 20),
		buildSession("Sam", "making-friends", "five-senses", 15),
		buildSession("Diego", "peer-pressure", "think-it-through", 12),
		buildSession("Layla", "rumors-and-gossip", "check-the-facts", 8),
		buildSession("Sam", "losing-a-pet", "hand-on-heart", 5),
		buildSession("Jordan", "losing-a-game", "count-down-slowly", 1),
	},
}

func buildAppearance(skinTone, hairStyle, hairColor, clothingColor string) *profile.Appearance {
	return &profile.Appearance{SkinTone: skinTone, HairStyle: hairStyle, HairColor: hairColor, ClothingColor: clothingColor}
}

func buildPreschooler(name string, age int, interest string, appearance *profile.Appearance) profile.ChildDetails {
	return profile.ChildDetails{Name: name, Age: age, ReadingLevel: writing.PreReader, Interests: []string{interest}, Appearance: appearance}
}

func buildStudent(
	name, studentRef string, age int, level writing.ReadingLevel, pronouns, interest string, appearance *profile.Appearance,
) profile.ChildDetails {
	return profile.ChildDetails{
		Name: name, StudentRef: studentRef, Age: age, ReadingLevel: level, Pronouns: pronouns, Interests: []string{interest}, Appearance: appearance,
	}
}

func buildInput(setting string, length writing.Length, tone writing.Tone) story.Input {
	return story.Input{Setting: setting, Length: length, Tone: tone}
}

func buildSession(studentName, themeID, skillID string, daysAgo int) seedStory {
	return seedStory{heroes: []string{studentName}, input: story.Input{ThemeID: themeID, SkillID: skillID, Length: writing.Medium}, daysAgo: daysAgo}
}
