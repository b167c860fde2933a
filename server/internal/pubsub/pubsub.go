// Package pubsub carries notifications between replicas through Redis. Delivery is best effort.
package pubsub

import (
	"context"
	"fmt"
	"time"

	"github.com/redis/go-redis/v9"
)

const commandTimeout = time.Second

// Broker publishes and subscribes to topics.
type Broker struct {
	client    *redis.Client
	keyPrefix string
}

// New returns a Broker whose Redis channels start with keyPrefix.
func New(client *redis.Client, keyPrefix string) *Broker {
	return &Broker{client: client, keyPrefix: keyPrefix}
}

// Publish notifies the current subscribers of topic.
func (broker *Broker) Publish(ctx context.Context, topic string) error {
	ctx, cancel := context.WithTimeout(ctx, commandTimeout)
	defer cancel()
	if err := broker.client.Publish(ctx, broker.getChannel(topic), "").Err(); err != nil {
		return fmt.Errorf("publish %s: %w", topic, err)
	}
	return nil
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

func (broker *Broker) getChannel(topic string) string {
	return broker.keyPrefix + ":" + topic
}
