package main

import (
	"cmp"
	"flag"
	"io"
	"math/rand/v2"
	"slices"
	"strings"

	"fablelamp/server/internal/templatewriter/library"
	"fablelamp/server/internal/writing"
)

// noValue as the value of a list flag gives an empty list, where an unset flag gives a random one.
const noValue = "none"

var (
	sampleNames = strings.Fields(`Mila Amir Theo Sasha Priya Diego Zoe Kwame Hana Liam Nora Omar Ivy Jonah Leila Mateo
		Ruby Finn Aisha Ben Chloe Dev Elena Gus Imani Kai Lucy Noah Opal Wren`)
	samplePronouns  = []string{"she/her", "he/him", "she/her", "he/him", "they/them", noValue}
	sampleInterests = []string{"dinosaurs", "space", "sharks", "foxes", "dragons", "horses", "trucks", "monkeys",
		"penguins", "soccer", "ballet", "robots", "Minecraft", "baking", noValue}
	sampleFriends   = []string{"Sam", "Jordan", "Tess", noValue}
	sampleFavorites = []string{"teddy", "my blue blanket", "pancakes", "Bluey", "purple", "my dog", "the beach", noValue}
)

type sampleOptions struct {
	plotID, setting, level, length, tone                     string
	names, pronouns, interests, friends, favorites, excluded string
	themeID, skillID, frameID, followUpID                    string
	age, groupSize, count                                    int
	seed                                                     uint64
	isSummaryOnly, isSeries, hasMixedCasts                   bool
}

func parseSampleOptions(arguments []string, output io.Writer) (sampleOptions, error) {
	var options sampleOptions
	flags := flag.NewFlagSet("sample", flag.ContinueOnError)
	flags.SetOutput(output)
	flags.StringVar(&options.plotID, "plot", "", "plot or group plot id")
	flags.StringVar(&options.setting, "setting", "", "free text, or a situation id")
	flags.IntVar(&options.age, "age", 0, "2 to 14")
	flags.StringVar(&options.level, "level", "", "pre_reader, early, developing or fluent")
	flags.StringVar(&options.length, "length", "", "short, medium or long")
	flags.StringVar(&options.tone, "tone", "", "calm, funny, brave or curious")
	flags.StringVar(&options.names, "names", "", "comma-separated heroes, lead first")
	flags.StringVar(&options.pronouns, "pronouns", "", "the lead's pronouns, or none")
	flags.StringVar(&options.interests, "interests", "", "comma-separated, or none")
	flags.StringVar(&options.friends, "friends", "", "comma-separated, or none")
	flags.StringVar(&options.favorites, "favorites", "", "comma-separated, or none")
	flags.StringVar(&options.excluded, "excluded", noValue, "comma-separated excluded topics")
	flags.IntVar(&options.groupSize, "group", -1, "size of a provider's group, 0 for one without names")
	flags.StringVar(&options.themeID, "theme", "", "theme id or random; prints a counselor story and its report")
	flags.StringVar(&options.skillID, "skill", "", "skill id; prints a counselor story and its report")
	flags.StringVar(&options.frameID, "frame", "", "session frame id; prints a counselor story and its report")
	flags.StringVar(&options.followUpID, "follow-up", "", "follow-up id or random; prints a later counselor story and its report")
	flags.Uint64Var(&options.seed, "seed", rand.Uint64N(1_000_000), "seed for every unset flag")
	flags.IntVar(&options.count, "count", 1, "number of stories")
	flags.BoolVar(&options.isSummaryOnly, "summary", false, "print only the readability summary")
	flags.BoolVar(&options.isSeries, "series", false, "print the consecutive stories of one new profile")
	flags.BoolVar(&options.hasMixedCasts, "mixed", false, "give a fifth of the stories co-heroes, and a fifth a group, each after 0 to 20 earlier stories")
	return options, flags.Parse(arguments)
}

func (options sampleOptions) isSession() bool {
	return options.themeID != "" || options.skillID != "" || options.frameID != "" || options.followUpID != ""
}

// buildRequest fills each unset option at random, within what content offers.
func (options sampleOptions) buildRequest(content library.Library, random *rand.Rand) writing.Request {
	if options.hasMixedCasts {
		options = options.chooseCast(random)
	}
	age := cmp.Or(options.age, chooseRandom(random, listSupportedAges(content, options)))
	request := writing.Request{
		IsGroup:        options.groupSize >= 0 || len(content.Plots) == 0 && !options.isSession(),
		Age:            age,
		ReadingLevel:   cmp.Or(writing.ReadingLevel(options.level), chooseLevel(random, age)),
		Length:         cmp.Or(writing.Length(options.length), chooseRandom(random, writing.Lengths)),
		Tone:           cmp.Or(writing.Tone(options.tone), chooseRandom(random, writing.Tones)),
		Setting:        cmp.Or(options.setting, chooseRandom(random, content.Situations).ID),
		Interests:      splitList(cmp.Or(options.interests, chooseRandom(random, sampleInterests))),
		Friends:        splitList(cmp.Or(options.friends, chooseRandom(random, sampleFriends))),
		Favorites:      splitList(cmp.Or(options.favorites, chooseRandom(random, sampleFavorites))),
		ExcludedTopics: splitList(options.excluded),
		History:        writing.History{StoryCount: random.IntN(1000)},
		Seed:           random.Uint64(),
	}
	if options.isSeries {
		request.History = writing.History{}
	}
	if situation, found := content.FindSituation(request.Setting); found {
		request.Setting = situation.Label
	}
	for _, name := range options.chooseNames(random, request.IsGroup) {
		request.Heroes = append(request.Heroes, writing.Hero{FirstName: name, Pronouns: cmp.Or(options.pronouns, chooseRandom(random, samplePronouns))})
	}
	if options.isSession() {
		request.Setting = ""
		request.Session = &writing.Session{
			ThemeID: cmp.Or(strings.TrimPrefix(options.themeID, "random"), chooseRandom(random, content.Themes).ID),
			SkillID: cmp.Or(options.skillID, chooseRandom(random, content.Skills).ID),
		}
		if options.followUpID != "" {
			request.History.PlotIDs = []string{request.Session.ThemeID}
		}
	}
	return request
}

// chooseCast returns options with two to four co-heroes, with a group, or unchanged.
func (options sampleOptions) chooseCast(random *rand.Rand) sampleOptions {
	switch random.IntN(5) {
	case 0:
		start := random.IntN(len(sampleNames) - 4)
		options.names = strings.Join(sampleNames[start:start+2+random.IntN(3)], ",")
	case 1:
		options.groupSize = chooseRandom(random, []int{0, 6, 12, 24})
	}
	return options
}

func (options sampleOptions) chooseNames(random *rand.Rand, isGroup bool) []string {
	if options.names != "" {
		return splitList(options.names)
	}
	count := 1
	if options.groupSize >= 0 {
		count = options.groupSize
	} else if isGroup {
		count = random.IntN(len(sampleNames) + 1)
	}
	names := make([]string, count)
	start := random.IntN(len(sampleNames))
	for index := range names {
		names[index] = sampleNames[(start+index)%len(sampleNames)]
	}
	return names
}

// chooseLevel returns a level that is common at age.
func chooseLevel(random *rand.Rand, age int) writing.ReadingLevel {
	switch {
	case age <= 5:
		return chooseRandom(random, []writing.ReadingLevel{writing.PreReader, writing.Early})
	case age <= 8:
		return chooseRandom(random, []writing.ReadingLevel{writing.Early, writing.Developing})
	default:
		return chooseRandom(random, []writing.ReadingLevel{writing.Developing, writing.Fluent})
	}
}

// listSupportedAges returns the ages that the selected plot, frame or follow-up is written for.
func listSupportedAges(content library.Library, options sampleOptions) []int {
	band := library.AnyAge
	if plots := slices.Concat(content.Plots, content.GroupPlots); options.plotID != "" {
		band = plots[0].Ages
	} else if options.frameID != "" {
		band = content.SessionFrames[0].Ages
	} else if len(content.FollowUps) == 1 {
		band = content.FollowUps[0].Ages
	}
	var ages []int
	for age := 2; age <= 14; age++ {
		if band.Includes(library.GetAgeBand(age)) {
			ages = append(ages, age)
		}
	}
	return ages
}

func chooseRandom[Item any](random *rand.Rand, items []Item) (item Item) {
	if len(items) == 0 {
		return item
	}
	return items[random.IntN(len(items))]
}

func splitList(text string) []string {
	if text == noValue {
		return nil
	}
	items := strings.Split(text, ",")
	for index, item := range items {
		items[index] = strings.TrimSpace(item)
	}
	return items
}
