package main

import (
	"context"
	"fmt"
	"os"
	"slices"
	"time"

	"github.com/google/uuid"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/app"
	"fablelamp/server/internal/moderation"
	"fablelamp/server/internal/profile"
	"fablelamp/server/internal/story"
)

// The table of finished steps keeps a restart from undoing what a developer changed in a test login.
const createSeedStepsTable = `CREATE TABLE IF NOT EXISTS dev_seed_steps (
	user_id uuid REFERENCES users ON DELETE CASCADE, name text, PRIMARY KEY (user_id, name))`

// seeder fills one test login through the real services.
type seeder struct {
	replica *app.App
	login   testLogin
	user    account.User
}

func printTestLogins() {
	fmt.Println("Test logins (sign in as usual; the code is printed here):")
	for _, login := range testLogins {
		fmt.Printf("  %-26s %s\n", login.email, login.description)
	}
}

// seedTestLogins must run before the worker starts, because it generates each story itself, at a past time.
func seedTestLogins(ctx context.Context, replica *app.App) error {
	db := replica.DB.WithContext(ctx)
	if err := db.Exec(createSeedStepsTable).Error; err != nil {
		return fmt.Errorf("create dev_seed_steps: %w", err)
	}
	for _, login := range testLogins {
		user, err := account.FindOrCreateUser(db, login.email, login.role, "UTC", replica.API.Now().AddDate(0, -4, 0))
		if err == nil {
			err = seeder{replica: replica, login: login, user: user}.seedAccount(ctx)
		}
		if err != nil {
			return fmt.Errorf("seed %s: %w", login.email, err)
		}
	}
	return nil
}

func (seeder seeder) seedAccount(ctx context.Context) error {
	if err := seeder.runStepOnce(ctx, "profiles", seeder.saveProfiles); err != nil {
		return err
	}
	for index, entry := range seeder.login.stories {
		name := fmt.Sprintf("story %d", index+1)
		if err := seeder.runStepOnce(ctx, name, func(ctx context.Context) error { return seeder.writeStory(ctx, entry) }); err != nil {
			fmt.Fprintf(os.Stderr, "Seed %s of %s failed and is retried on the next start: %v\n", name, seeder.login.email, err)
		}
	}
	return nil
}

func (seeder seeder) runStepOnce(ctx context.Context, name string, runStep func(context.Context) error) error {
	db := seeder.replica.DB.WithContext(ctx)
	var finishedCount int64
	err := db.Table("dev_seed_steps").Where("user_id = ? AND name = ?", seeder.user.ID, name).Count(&finishedCount).Error
	if err != nil || finishedCount > 0 {
		return err
	}
	if err := runStep(ctx); err != nil {
		return err
	}
	return db.Exec("INSERT INTO dev_seed_steps VALUES (?, ?)", seeder.user.ID, name).Error
}

func (seeder seeder) saveProfiles(ctx context.Context) error {
	services := seeder.replica.API.Services
	if err := services.Billing.SetSubscription(ctx, seeder.user.ID, account.Subscription{Plan: seeder.login.plan}); err != nil {
		return err
	}
	children := make([]profile.ChildEdit, len(seeder.login.children))
	childIDs := make([]uuid.UUID, len(children))
	for index, details := range seeder.login.children {
		childIDs[index] = seeder.deriveID(profile.GetFirstWord(details.Name))
		children[index] = profile.ChildEdit{ID: childIDs[index], Details: details}
	}
	var group *profile.GroupEdit
	if name := seeder.login.groupName; name != "" {
		group = &profile.GroupEdit{ID: seeder.deriveID(name), Name: name, ChildIDs: childIDs}
	}
	return services.Profiles.SaveRoster(ctx, seeder.user.ID, children, group)
}

func (seeder seeder) writeStory(ctx context.Context, entry seedStory) error {
	createdAt := entry.getCreationTime(seeder.replica.API.Now())
	stories := *seeder.replica.API.Stories
	stories.Now = func() time.Time { return createdAt }
	stories.Writer, stories.Moderator = seeder.replica.API.TemplateWriter, moderation.New(nil)

	input := entry.input
	switch {
	case slices.Equal(entry.heroes, []string{seeder.login.groupName}):
		input.GroupID = new(seeder.deriveID(seeder.login.groupName))
	case len(entry.heroes) == 1:
		input.ChildID = new(seeder.deriveID(entry.heroes[0]))
	default:
		for _, name := range entry.heroes {
			input.ChildIDs = append(input.ChildIDs, seeder.deriveID(name))
		}
	}
	created, err := stories.CreateStory(ctx, seeder.user.ID, input, "")
	if err != nil {
		return err
	}
	if err := stories.RunJob(ctx, created.ID.String()); err != nil {
		return err
	}
	// UpdateStory refuses a story that failed, which RunJob has logged with its cause.
	_, err = stories.UpdateStory(ctx, seeder.user.ID, created.ID, story.Patch{Favorite: &entry.isFavorite})
	return err
}

// deriveID gives a seeded child or group the same id on every start.
func (seeder seeder) deriveID(name string) uuid.UUID {
	return uuid.NewSHA1(seeder.user.ID, []byte(name))
}
