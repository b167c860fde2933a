package main

import (
	"context"
	"errors"
	"flag"
	"fmt"
	"io"
	"io/fs"
	"math/rand/v2"
	"slices"
	"strings"

	"fablelamp/server/internal/templatewriter"
	"fablelamp/server/internal/templatewriter/library"
	"fablelamp/server/internal/writing"
)

// levelSummary totals the sampled stories of one reading level.
type levelSummary struct {
	storyCount, inBandCount int
	readability             writing.Readability
}

// runSample prints stories. It skips invalid files, so that one plot can be tried while another is unfinished.
func runSample(files fs.FS, arguments []string, output io.Writer) error {
	options, err := parseSampleOptions(arguments, output)
	if errors.Is(err, flag.ErrHelp) {
		return nil
	} else if err != nil {
		return err
	}
	content, _ := library.Load(files)
	if content, err = restrictLibrary(content, options); err != nil {
		return err
	}
	writer := templatewriter.NewFromLibrary(content)
	random := rand.New(rand.NewPCG(options.seed, 0))
	summaries := map[writing.ReadingLevel]levelSummary{}
	var request writing.Request
	for index := range options.count {
		if index == 0 || !options.isSeries {
			request = options.buildRequest(content, random)
			if options.hasMixedCasts && !options.isSeries {
				if request.History, err = simulateHistory(writer, content, request, random); err != nil {
					return err
				}
			}
		}
		draft, err := writer.WriteStory(context.Background(), request)
		if err != nil {
			return fmt.Errorf("%w (the check command lists invalid files)", err)
		}
		names := slices.Concat(request.HeroNames(), request.Friends, templatewriter.ListTeamPhrases())
		readability := writing.MeasureReadability(strings.Join(draft.Pages, " "), names)
		summaries[request.ReadingLevel] = summaries[request.ReadingLevel].add(request.ReadingLevel, readability)
		request.History = addToHistory(request.History, draft.PlotID)
		if options.isSummaryOnly {
			continue
		}
		printStory(output, request, draft, readability)
		if request.Session != nil {
			if err := printReport(output, writer, request, draft.PlotID); err != nil {
				return err
			}
		}
	}
	printSummaries(output, options.seed, summaries)
	return nil
}

// restrictLibrary keeps only the plot, the session frame and the follow-up that options name.
func restrictLibrary(content library.Library, options sampleOptions) (library.Library, error) {
	if options.plotID != "" {
		isOtherPlot := func(plot library.Plot) bool { return plot.ID != options.plotID }
		content.Plots, content.GroupPlots = slices.DeleteFunc(content.Plots, isOtherPlot), slices.DeleteFunc(content.GroupPlots, isOtherPlot)
		if len(content.Plots)+len(content.GroupPlots) == 0 {
			return content, fmt.Errorf("plot %q is missing or invalid; the check command tells why", options.plotID)
		}
	}
	if options.frameID != "" {
		content.SessionFrames = slices.DeleteFunc(content.SessionFrames, func(frame library.SessionFrame) bool { return frame.ID != options.frameID })
		if len(content.SessionFrames) == 0 {
			return content, fmt.Errorf("session frame %q is missing or invalid; the check command tells why", options.frameID)
		}
	}
	if options.followUpID != "" && options.followUpID != "random" {
		content.FollowUps = slices.DeleteFunc(content.FollowUps, func(followUp library.FollowUp) bool { return followUp.ID != options.followUpID })
		if len(content.FollowUps) == 0 {
			return content, fmt.Errorf("follow-up %q is missing or invalid; the check command tells why", options.followUpID)
		}
	}
	return content, nil
}

func (summary levelSummary) add(level writing.ReadingLevel, readability writing.Readability) levelSummary {
	summary.storyCount++
	if level.Band().Allows(readability) {
		summary.inBandCount++
	}
	summary.readability = summary.readability.Add(readability)
	return summary
}

func printStory(output io.Writer, request writing.Request, draft writing.Draft, readability writing.Readability) {
	topic := request.Setting
	if request.Session != nil {
		topic = request.Session.SkillID
	}
	fmt.Fprintf(output, "\n# %s\n%s · %s · age %d · %s · %s · %s · interests %q · story %d\n\n",
		draft.Title, draft.PlotID, topic, request.Age, request.ReadingLevel, request.Length, request.Tone, request.Interests,
		request.History.StoryCount)
	for index, page := range draft.Pages {
		fmt.Fprintf(output, "%d. %s\n", index+1, page)
	}
	if draft.JoinInCue != "" {
		fmt.Fprintf(output, "Join in: %s\n", draft.JoinInCue)
	}
	fmt.Fprintf(output, "\n%s\n", formatReadability(readability))
	if err := writing.ValidateDraft(request, draft); err != nil {
		fmt.Fprintln(output, err)
	}
}

func printReport(output io.Writer, writer *templatewriter.Writer, request writing.Request, plotID string) error {
	report, err := writer.WriteReport(context.Background(), writing.ReportRequest{
		Hero: request.Heroes[0], Age: request.Age, ThemeID: request.Session.ThemeID, SkillID: request.Session.SkillID,
		PlotID: plotID, Revision: request.History.StoryCount,
	})
	if err != nil {
		return err
	}
	fmt.Fprintf(output, "Summary: %s\nQuestions: %s\nTip: %s\n", report.Summary, strings.Join(report.Questions[:], " | "), report.HomeTip)
	return nil
}

func printSummaries(output io.Writer, seed uint64, summaries map[writing.ReadingLevel]levelSummary) {
	fmt.Fprintf(output, "\nSeed %d\n", seed)
	for _, level := range writing.ReadingLevels {
		if summary, found := summaries[level]; found {
			fmt.Fprintf(output, "%s: %d of %d stories within the limits; %s\n",
				level, summary.inBandCount, summary.storyCount, formatReadability(summary.readability))
		}
	}
}

func formatReadability(readability writing.Readability) string {
	return fmt.Sprintf("%.1f words per sentence, Flesch-Kincaid grade %.1f", readability.MeanWordCount(), readability.GradeLevel())
}
