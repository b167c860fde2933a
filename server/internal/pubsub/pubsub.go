// Package pubsub carries notifications between replicas through Redis. Delivery is best effort.
package pubsub

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/redis/go-redis/v9"
)

const (
	commandTimeout = time.Second
	// pollInterval bounds the delay after a notification that Redis lost.
	pollInterval = 2 * time.Second
)

// Broker publishes and subscribes to topics.
type Broker struct {
	client    *redis.Client
	keyPrefix string
	logger    *slog.Logger
}

// New returns a Broker whose Redis channels start with keyPrefix.
func New(client *redis.Client, keyPrefix string, logger *slog.Logger) *Broker {
	return &Broker{client: client, keyPrefix: keyPrefix, logger: logger}
}

// Publish notifies the current subscribers of topic, even after ctx has ended.
// It only logs a failure, because WaitUntil also polls.
func (broker *Broker) Publish(ctx context.Context, topic string) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), commandTimeout)
	defer cancel()
	if err := broker.client.Publish(ctx, broker.getChannel(topic), "").Err(); err != nil {
		broker.logger.WarnContext(ctx, "change not published", "topic", topic, "error", err)
	}
}

// Subscribe returns after Redis has confirmed the subscription, which lasts until ctx ends.
func (broker *Broker) Subscribe(ctx context.Context, topic string) (<-chan *redis.Message, error) {
	subscription := broker.client.Subscribe(ctx, broker.getChannel(topic))
	context.AfterFunc(ctx, func() { _ = subscription.Close() })
	if _, err := subscription.ReceiveTimeout(ctx, commandTimeout); err != nil {
		return nil, fmt.Errorf("subscribe to %s: %w", topic, err)
	}
	return subscription.Channel(), nil
}

// WaitUntil calls checkCondition at once, at each notification of topic and every pollInterval,
// until it returns true or an error, or ctx ends.
func (broker *Broker) WaitUntil(ctx context.Context, topic string, checkCondition func() (bool, error)) error {
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()
	// Subscribing before the first check leaves no gap. A nil channel leaves the polling below.
	notifications, err := broker.Subscribe(ctx, topic)
	if err != nil {
		broker.logger.WarnContext(ctx, "waiting without notifications", "topic", topic, "error", err)
	}
	for {
		if isMet, err := checkCondition(); isMet || err != nil {
			return err
		}
		select {
		case <-ctx.Done():
			return ctx.Err()
		case <-notifications:
		case <-time.After(pollInterval):
		}
	}
}

func (broker *Broker) getChannel(topic string) string {
	return broker.keyPrefix + ":" + topic
}
