package library

import (
	"maps"
	"slices"
)

// The conditions that are not a tone, an age band or a location id.
const (
	TeamCondition     = "team"
	GroupCondition    = "group"
	FriendCondition   = "friend"
	FavoriteCondition = "favorite"
	InterestCondition = "interest"
	NightCondition    = "night"
	// DarkCondition holds in the situation of the same id.
	DarkCondition  = "the-dark"
	ShortCondition = "short"
)

// The kinds of favorite thing. Each is a condition that implies FavoriteCondition.
const (
	ToyKind       = "toy"
	PetKind       = "pet"
	FoodKind      = "food"
	ColorKind     = "color"
	CharacterKind = "character"
	// OtherKind is any favorite that is not recognized.
	OtherKind = "other"
)

// FavoriteKinds lists the kinds of favorite thing.
var FavoriteKinds = []string{ToyKind, PetKind, FoodKind, ColorKind, CharacterKind, OtherKind}

// The slots that code refers to by name.
const (
	HeroSlot          = "hero"
	PartnersSlot      = "partners"
	TeamSlot          = "team"
	PartySlot         = "party"
	HelperSlot        = "helper"
	FeatSlot          = "feat"
	FriendSlot        = "friend"
	FavoriteSlot      = "favorite"
	InterestSlot      = "interest"
	RefrainSlot       = "refrain"
	CompanionSlot     = "companion"
	AdultSlot         = "adult"
	AdultWithRoleSlot = "adult.with_role"
	PremiseSlot       = "premise"
	OutcomeSlot       = "outcome"
)

// SlotGuards maps each slot that can be absent to the condition under which it has a value.
var SlotGuards = map[string]string{
	PartnersSlot: TeamCondition,
	FriendSlot:   FriendCondition,
	FavoriteSlot: FavoriteCondition,
	InterestSlot: InterestCondition,
}

// The example maps define the slot names. The linter renders with their values, so it needs no other file.
var (
	heroExamples = map[string]string{
		"hero": "Jo", "they": "she", "them": "her", "their": "her", "theirs": "hers", "themself": "herself",
		"were": "was", "was": "was",
	}
	profileExamples = map[string]string{"interest": "dinosaurs", "favorite": "her teddy"}
	plotExamples    = map[string]string{
		"partners": "Max", "team": "Max", "friend": "Sam", "party": "Jo and her friend Sam", "helper": "Sam",
		"refrain": "Slow and low", "feat": "saved a kite",
	}
	scenarioExamples = map[string]string{
		"adult": "Ms. Lee", "feeling": "worry", "trouble": "the class play",
		"thought": "I will forget it all", "step": "say just the first line",
	}
	recapExamples = map[string]string{
		"adult.with_role": "her teacher Ms. Lee",
		"premise":         "Jo had a line in the class play and kept forgetting it.",
		"outcome":         "At the next practice, Jo said one word, and the rest came.",
	}
	locationExamples = map[string]string{
		"land": "Dinosaur Valley", "place1": "the fern meadow", "place2": "the warm lake", "place3": "the nest cave",
		"companion": "Fern", "companion.kind": "dinosaur",
		"companion.they": "she", "companion.them": "her", "companion.their": "her",
		"companion.glimpse": "a long green neck", "companion.part": "tail", "companion.feet": "toes",
		"companion.moved": "stomped", "sound": "thump", "crowd": "baby raptors", "local": "baby raptor",
		"food": "sweet berries", "thing": "pebble", "things": "pebbles", "cover": "giant leaf", "rope": "vine",
		"stick": "branch", "container": "eggshell", "boulder": "boulder", "tall": "the tallest palm",
		"treasure": "speckled egg", "knack": "push low, like a triceratops", "fact": "big dinosaurs took small bites",
	}
)

// The slots that each kind of text may use.
var (
	titleSlots     = listKeys(heroExamples, locationExamples)
	groupPlotSlots = append(listKeys(heroExamples, locationExamples), InterestSlot, RefrainSlot, TeamSlot)
	situationSlots = append(listKeys(heroExamples, locationExamples, profileExamples), RefrainSlot, FriendSlot, FeatSlot)
	plotSlots      = append(slices.Clone(situationSlots), PartnersSlot, PartySlot, HelperSlot)
	sessionSlots   = listKeys(heroExamples, scenarioExamples, profileExamples)
	followUpSlots  = listKeys(heroExamples, scenarioExamples, profileExamples, recapExamples)
	reportSlots    = listKeys(heroExamples, scenarioExamples)
)

// GetExampleSlots returns a typical value for every slot.
func GetExampleSlots() map[string]string {
	return mergeMaps(heroExamples, profileExamples, plotExamples, scenarioExamples, recapExamples, locationExamples)
}

func listKeys[Value any](sources ...map[string]Value) []string {
	return slices.Sorted(maps.Keys(mergeMaps(sources...)))
}

func mergeMaps[Value any](sources ...map[string]Value) map[string]Value {
	merged := map[string]Value{}
	for _, source := range sources {
		maps.Copy(merged, source)
	}
	return merged
}
