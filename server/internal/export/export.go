// Package export builds the ZIP archive of everything that an account holds.
package export

import (
	"archive/zip"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"io"
	"strings"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/apperror"
	"fablelamp/server/internal/objectstore"
)

const unavailableMessage = "We couldn't collect your files. Please try again."

// sections holds the keys of account.json. Each query takes the account id and returns one JSON value per row.
var sections = []struct{ name, query string }{
	{"account", "SELECT to_jsonb(users) - 'story_change_number' FROM users WHERE id = ?"},
	{"children", "SELECT to_jsonb(children) FROM children WHERE owner_id = ? ORDER BY created_at"},
	{"groups", `
		SELECT to_jsonb(groups) || jsonb_build_object('child_ids',
			ARRAY(SELECT child_id FROM group_members WHERE group_id = groups.id ORDER BY member_index))
		FROM groups WHERE owner_id = ? ORDER BY created_at`},
	{"stories", `
		SELECT to_jsonb(stories) - '{search_vector,input_hash,idempotency_key,change_number}'::text[]
			|| jsonb_build_object('heroes',
				ARRAY(SELECT to_jsonb(story_heroes) FROM story_heroes WHERE story_id = stories.id ORDER BY hero_index))
		FROM stories WHERE owner_id = ? ORDER BY created_at`},
	{"narrations", "SELECT to_jsonb(narrations) - '{job_id,deadline_at,start_page_index}'::text[] FROM narrations WHERE owner_id = ? ORDER BY story_id, voice"},
	{"parent_reports", "SELECT to_jsonb(parent_reports) FROM parent_reports WHERE owner_id = ? ORDER BY created_at"},
	{"story_histories", "SELECT to_jsonb(story_histories) FROM story_histories WHERE owner_id = ?"},
	{"content_flags", "SELECT to_jsonb(content_flags) FROM content_flags WHERE owner_id = ? ORDER BY created_at"},
	{"usage_counters", "SELECT to_jsonb(usage_counters) FROM usage_counters WHERE user_id = ? ORDER BY month"},
	{"billing_events", "SELECT to_jsonb(billing_events) FROM billing_events WHERE user_id = ? ORDER BY occurred_at"},
	{"waitlist_entries", "SELECT to_jsonb(waitlist_entries) FROM waitlist_entries WHERE user_id = ? ORDER BY joined_at"},
}

// Service exports accounts.
type Service struct {
	DB    *gorm.DB
	Store *objectstore.Store
	Now   func() time.Time
}

// WriteArchive writes account.json and the account's stored files. It holds one row or file in memory at a time.
func (service *Service) WriteArchive(ctx context.Context, userID uuid.UUID, output io.Writer) error {
	archive := zip.NewWriter(output)
	entry, err := archive.CreateHeader(&zip.FileHeader{Name: "account.json", Method: zip.Deflate, Modified: service.Now()})
	if err != nil {
		return err
	}
	if err := service.writeRows(ctx, userID, entry); err != nil {
		return fmt.Errorf("export rows: %w", err)
	}
	if err := service.writeFiles(ctx, userID, archive); err != nil {
		return fmt.Errorf("export files: %w", err)
	}
	return archive.Close()
}

func (service *Service) writeRows(ctx context.Context, userID uuid.UUID, output io.Writer) error {
	separator := "{"
	for _, section := range sections {
		if _, err := fmt.Fprintf(output, "%s\n%q: [", separator, section.name); err != nil {
			return err
		}
		if err := writeSection(service.DB.WithContext(ctx).Raw(section.query, userID), output); err != nil {
			return fmt.Errorf("section %s: %w", section.name, err)
		}
		separator = "],"
	}
	_, err := io.WriteString(output, "]\n}\n")
	return err
}

func writeSection(query *gorm.DB, output io.Writer) error {
	rows, err := query.Rows()
	if err != nil {
		return err
	}
	defer rows.Close()
	for separator := ""; rows.Next(); separator = "," {
		var row []byte
		if err := rows.Scan(&row); err != nil {
			return err
		}
		indented, err := json.MarshalIndent(json.RawMessage(row), "  ", "  ")
		if err != nil {
			return err
		}
		if _, err := fmt.Fprintf(output, "%s\n  %s", separator, indented); err != nil {
			return err
		}
	}
	return rows.Err()
}

func (service *Service) writeFiles(ctx context.Context, userID uuid.UUID, archive *zip.Writer) error {
	keyPrefix := account.GetKeyPrefix(userID)
	keys, err := service.Store.ListKeys(ctx, keyPrefix)
	if err != nil {
		return apperror.NewUnavailable(unavailableMessage, err)
	}
	for _, key := range keys {
		content, err := service.Store.GetObject(ctx, key)
		if errors.Is(err, objectstore.ErrNotFound) {
			continue // Its story was deleted after the listing.
		}
		if err != nil {
			return apperror.NewUnavailable(unavailableMessage, err)
		}
		// MP3 and PDF files are already compressed.
		entry, err := archive.CreateHeader(&zip.FileHeader{Name: strings.TrimPrefix(key, keyPrefix), Method: zip.Store, Modified: service.Now()})
		if err != nil {
			return err
		}
		if _, err := entry.Write(content); err != nil {
			return err
		}
	}
	return nil
}
