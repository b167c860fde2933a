package library

import (
	"slices"

	"fablelamp/server/internal/scene"
	"fablelamp/server/internal/templatewriter/textblock"
	"fablelamp/server/internal/writing"
)

type sceneKind int

const (
	placeScene sceneKind = iota
	roomScene
	optionalRoomScene
	placeOrRoomScene
)

type passageRules struct {
	slotNames  []string
	scene      sceneKind
	allowsEcho bool
}

var knownConditions = listConditions()

func listConditions() []string {
	conditions := []string{
		TeamCondition, GroupCondition, FriendCondition, FavoriteCondition, InterestCondition, NightCondition,
		DarkCondition, ShortCondition, string(Young), string(Older),
	}
	for _, tone := range writing.Tones {
		conditions = append(conditions, string(tone))
	}
	return slices.Concat(conditions, FavoriteKinds, scene.LocationIDs)
}

func validateParts(reporter *Reporter, namePrefix string, parts []Part, rules passageRules) {
	for _, part := range parts {
		name := namePrefix + part.Name
		if len(part.Simple.Lines()) == 0 || len(part.Rich.Lines()) == 0 {
			reporter.Report(part.Simple.LineNumber, name, "simple and rich must both have text")
			continue
		}
		for _, line := range part.Lines() {
			validateLine(reporter, name, line, rules)
		}
		if part.HasScene() {
			validateScene(reporter, part.Simple.LineNumber, name+" scene", part.Scene, rules.scene)
		}
	}
}

func validateLine(reporter *Reporter, partName string, line textblock.Line, rules passageRules) {
	validateEnum(reporter, line.LineNumber, partName+" condition", knownConditions, line.Conditions...)
	validateTemplate(reporter, partName, line.Template, rules.slotNames)
	if line.IsEcho() && !rules.allowsEcho {
		reporter.Report(line.LineNumber, partName, "@echo is allowed only in plots/")
	}
	for _, slotName := range line.SlotNames() {
		if guard, isGuarded := SlotGuards[slotName]; isGuarded && !impliesCondition(line.Conditions, guard) {
			reporter.Report(line.LineNumber, partName, "{%s} needs the condition [%s] on its line", slotName, guard)
		}
	}
}

func impliesCondition(conditions []string, expected string) bool {
	return slices.ContainsFunc(conditions, func(condition string) bool {
		return condition == expected || expected == FavoriteCondition && slices.Contains(FavoriteKinds, condition)
	})
}

func validateTemplate(reporter *Reporter, partName string, template textblock.Template, allowedSlotNames []string) {
	validatePresence(reporter, partName, template.Source)
	for _, slotName := range template.SlotNames() {
		if !textblock.IsNumberSlot(slotName) && !slices.Contains(allowedSlotNames, slotName) {
			reporter.Report(template.LineNumber, partName, "slot {%s} is unknown or not allowed here", slotName)
		}
	}
}

func validateScene(reporter *Reporter, lineNumber int, name string, spec SceneSpec, kind sceneKind) {
	validateEnum(reporter, lineNumber, name+" pose", scene.Poses, spec.Pose)
	validateEnum(reporter, lineNumber, name+" mood", scene.Moods, spec.Mood)
	if spec.Prop != "" && spec.Prop != FavoriteProp {
		validateEnum(reporter, lineNumber, name+" prop", scene.Props, spec.Prop)
	}
	if spec.Companion != "" {
		validateEnum(reporter, lineNumber, name+" companion", scene.CompanionExpressions, spec.Companion)
	}
	if kind == placeScene || (kind == placeOrRoomScene && spec.Place != 0) {
		if spec.Place < 1 || spec.Place > scene.BackdropCount || spec.Room != "" {
			reporter.Report(lineNumber, name, "expected a place from 1 to %d and no room", scene.BackdropCount)
		}
		return
	}
	if spec.Place != 0 || spec.Companion != "" {
		reporter.Report(lineNumber, name, "companion needs a place, which is allowed only in plots and follow-ups")
	}
	if spec.Room != "" || kind == roomScene {
		validateEnum(reporter, lineNumber, name+" room", scene.RoomIDs, spec.Room)
	}
}
