// Package waitlist records interest in the upcoming story modes.
package waitlist

import (
	"context"
	"encoding/csv"
	"io"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"
)

// Entry is one account on the waitlist of one mode.
type Entry struct {
	UserID   uuid.UUID `gorm:"primaryKey"`
	Mode     string    `gorm:"primaryKey"`
	JoinedAt time.Time
}

// TableName implements gorm's Tabler.
func (Entry) TableName() string { return "waitlist_entries" }

// Service stores waitlist entries.
type Service struct {
	DB  *gorm.DB
	Now func() time.Time
}

// JoinWaitlist adds the account to the waitlist of mode. Joining again returns the first entry.
func (service *Service) JoinWaitlist(ctx context.Context, userID uuid.UUID, mode string) (Entry, error) {
	db := service.DB.WithContext(ctx)
	entry := Entry{UserID: userID, Mode: mode, JoinedAt: service.Now()}
	if err := db.Clauses(clause.OnConflict{DoNothing: true}).Create(&entry).Error; err != nil {
		return Entry{}, err
	}
	err := db.Take(&entry).Error
	return entry, err
}

// ListEntries returns the account's entries, oldest first.
func (service *Service) ListEntries(ctx context.Context, userID uuid.UUID) ([]Entry, error) {
	var entries []Entry
	err := service.DB.WithContext(ctx).Order("joined_at").Find(&entries, "user_id = ?", userID).Error
	return entries, err
}

// WriteCSV writes the entries of all accounts, oldest first.
func (service *Service) WriteCSV(ctx context.Context, output io.Writer) error {
	var rows []struct {
		Email, Role, Mode string
		JoinedAt          time.Time
	}
	err := service.DB.WithContext(ctx).Raw(`
		SELECT email, role, mode, joined_at FROM waitlist_entries JOIN users ON users.id = user_id
		ORDER BY joined_at`).Scan(&rows).Error
	if err != nil {
		return err
	}
	records := [][]string{{"email", "role", "mode", "joined_at"}}
	for _, row := range rows {
		records = append(records, []string{escapeFormula(row.Email), row.Role, row.Mode, row.JoinedAt.UTC().Format(time.RFC3339)})
	}
	return csv.NewWriter(output).WriteAll(records)
}

// escapeFormula stops a spreadsheet from evaluating a cell such as "=1+1@example.com".
func escapeFormula(cell string) string {
	if strings.IndexAny(cell, "=+-@") == 0 {
		return "'" + cell
	}
	return cell
}
