// Package ratelimit counts requests in Redis, so that a limit holds across replicas.
package ratelimit

import (
	"context"
	"log/slog"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"fablelamp/server/internal/apperror"
)

const commandTimeout = time.Second

// Rule allows a burst of Count requests, and then Count for each Period.
type Rule struct {
	Name   string
	Count  int
	Period time.Duration
	// Message is the text for a user who exceeds the limit.
	Message string
	// IsMandatory refuses requests while Redis is unreachable. Other rules then allow them.
	IsMandatory bool
}

// Limiter applies rules.
type Limiter struct {
	limiter   *redis_rate.Limiter
	keyPrefix string
	logger    *slog.Logger
}

// New returns a Limiter whose Redis keys contain keyPrefix.
func New(client *redis.Client, keyPrefix string, logger *slog.Logger) *Limiter {
	return &Limiter{limiter: redis_rate.NewLimiter(client), keyPrefix: keyPrefix, logger: logger}
}

// CountRequest counts one request of subject and returns a rate_limited error when it exceeds rule.
func (limiter *Limiter) CountRequest(ctx context.Context, rule Rule, subject string) error {
	ctx, cancel := context.WithTimeout(ctx, commandTimeout)
	defer cancel()
	result, err := limiter.limiter.Allow(ctx, limiter.keyPrefix+":"+rule.Name+":"+subject,
		redis_rate.Limit{Rate: rule.Count, Burst: rule.Count, Period: rule.Period})
	if err != nil {
		if rule.IsMandatory {
			return apperror.NewUnavailable("We can't do that right now. Please try again in a moment.", err)
		}
		limiter.logger.WarnContext(ctx, "rate limit not applied", "rule", rule.Name, "error", err)
		return nil
	}
	if result.Allowed == 0 {
		return &apperror.Error{Code: apperror.RateLimited, Message: rule.Message, RetryAfter: result.RetryAfter}
	}
	return nil
}
