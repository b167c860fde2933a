// Package filecleanup deletes stored files after their rows, and retries until the bucket confirms it.
package filecleanup

import (
	"context"
	"errors"
	"fmt"
	"time"

	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"fablelamp/server/internal/objectstore"
	"fablelamp/server/internal/queue"
)

const (
	// FinalAttemptDelay outlasts any task, so the final attempt also removes what a running task uploads later.
	FinalAttemptDelay = 2 * queue.MaxTaskDuration

	retryDelay = time.Minute
	batchSize  = 100
)

type fileDeletion struct {
	KeyPrefix      string `gorm:"primaryKey"`
	NextAttemptAt  time.Time
	FinalAttemptAt time.Time
}

// ScheduleDeletion records, in the transaction that deletes the rows, that the objects under keyPrefixes must go.
// A prefix may be a whole key. It must never be written again, because it is deleted a second time later.
func ScheduleDeletion(tx *gorm.DB, now time.Time, keyPrefixes ...string) error {
	deletions := make([]fileDeletion, len(keyPrefixes))
	for index, keyPrefix := range keyPrefixes {
		deletions[index] = fileDeletion{KeyPrefix: keyPrefix, NextAttemptAt: now, FinalAttemptAt: now.Add(FinalAttemptDelay)}
	}
	return tx.Clauses(clause.OnConflict{UpdateAll: true}).CreateInBatches(deletions, batchSize).Error
}

// Service carries out scheduled deletions.
type Service struct {
	DB    *gorm.DB
	Store *objectstore.Store
	Now   func() time.Time
}

// DeleteDueFiles makes one attempt at a batch of due deletions. Replicas may call it at once.
func (service *Service) DeleteDueFiles(ctx context.Context) error {
	now := service.Now()
	var deletions []fileDeletion
	// Postponing the rows first makes a failure or a crash retry after retryDelay.
	err := service.DB.WithContext(ctx).Raw(`
		UPDATE file_deletions SET next_attempt_at = ?
		WHERE key_prefix IN (
			SELECT key_prefix FROM file_deletions WHERE next_attempt_at <= ?
			ORDER BY next_attempt_at LIMIT ? FOR UPDATE SKIP LOCKED)
		RETURNING *`, now.Add(retryDelay), now, batchSize).Scan(&deletions).Error
	if err != nil {
		return fmt.Errorf("claim file deletions: %w", err)
	}
	var failures []error
	for _, deletion := range deletions {
		failures = append(failures, service.attemptDeletion(ctx, deletion, now))
	}
	return errors.Join(failures...)
}

func (service *Service) attemptDeletion(ctx context.Context, deletion fileDeletion, startedAt time.Time) error {
	if err := service.Store.DeleteObjects(ctx, deletion.KeyPrefix); err != nil {
		return err
	}
	db := service.DB.WithContext(ctx)
	if startedAt.Before(deletion.FinalAttemptAt) {
		return db.Model(&deletion).Update("next_attempt_at", deletion.FinalAttemptAt).Error
	}
	return db.Delete(&deletion).Error
}
