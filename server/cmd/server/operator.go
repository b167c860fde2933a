package main

import (
	"context"
	"database/sql"
	"encoding/json"
	"fmt"
	"io"
	"time"

	"gorm.io/gorm"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/billing"
	"fablelamp/server/internal/config"
	"fablelamp/server/internal/database"
	"fablelamp/server/internal/story"
	"fablelamp/server/internal/waitlist"
)

// operatorCommands holds the subcommands that need only DATABASE_URL.
type operatorCommands struct {
	variables map[string]string
	output    io.Writer
}

func (commands operatorCommands) useDatabase(ctx context.Context, operation func(db *gorm.DB, pool *sql.DB) error) error {
	settings, err := config.LoadDatabase(commands.variables)
	if err != nil {
		return err
	}
	db, pool, err := database.Open(ctx, settings)
	if err != nil {
		return err
	}
	defer pool.Close()
	return operation(db, pool)
}

func (commands operatorCommands) migrateDatabase(ctx context.Context) error {
	return commands.useDatabase(ctx, func(_ *gorm.DB, pool *sql.DB) error { return database.Migrate(ctx, pool) })
}

func (commands operatorCommands) setPlan(ctx context.Context, arguments []string) error {
	if len(arguments) < 2 || len(arguments) > 3 {
		return errUsage
	}
	email, subscription := arguments[0], account.Subscription{Plan: account.Plan(arguments[1])}
	return commands.useDatabase(ctx, func(db *gorm.DB, _ *sql.DB) error {
		user, err := (&account.Service{DB: db, Now: time.Now}).FindUserByEmail(ctx, email)
		if err != nil {
			return fmt.Errorf("find account %s: %w", email, err)
		}
		if len(arguments) == 3 {
			if subscription.EndsAt, err = parseEndDate(arguments[2], user); err != nil {
				return err
			}
		}
		if err := (&billing.Service{DB: db, Now: time.Now}).SetSubscription(ctx, user.ID, subscription); err != nil {
			return err
		}
		_, err = fmt.Fprintf(commands.output, "%s has the plan %s\n", user.Email, subscription.Plan)
		return err
	})
}

// parseEndDate returns the end of the day date in the account's time zone.
func parseEndDate(date string, user account.User) (*time.Time, error) {
	now, err := user.GetLocalTime(time.Now())
	if err != nil {
		return nil, err
	}
	day, err := time.ParseInLocation(time.DateOnly, date, now.Location())
	if err != nil {
		return nil, fmt.Errorf("END_DATE is %q, expected YYYY-MM-DD", date)
	}
	endsAt := day.AddDate(0, 0, 1)
	if endsAt.Before(now) {
		return nil, fmt.Errorf("END_DATE %s is in the past", date)
	}
	return &endsAt, nil
}

func (commands operatorCommands) listFlags(ctx context.Context) error {
	return commands.useDatabase(ctx, func(db *gorm.DB, _ *sql.DB) error {
		flags, err := story.ListContentFlags(ctx, db)
		if err != nil {
			return err
		}
		encoder := json.NewEncoder(commands.output)
		for _, flag := range flags {
			if err := encoder.Encode(flag); err != nil {
				return err
			}
		}
		return nil
	})
}

func (commands operatorCommands) exportWaitlist(ctx context.Context) error {
	return commands.useDatabase(ctx, func(db *gorm.DB, _ *sql.DB) error {
		return (&waitlist.Service{DB: db, Now: time.Now}).WriteCSV(ctx, commands.output)
	})
}
