// Package objectstore keeps audio and PDF files in an S3-compatible bucket.
package objectstore

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"

	"fablelamp/server/internal/config"
)

// ErrNotFound marks a key without an object.
var ErrNotFound = errors.New("object not found")

// Store is one bucket. Its objects are a few megabytes at most, so they are passed as byte slices.
type Store struct {
	client *s3.Client
	bucket *string
	// timeout bounds one call with the SDK's retries.
	timeout time.Duration
}

// New returns a Store with static credentials. The SDK's default chain would query instance metadata.
func New(settings config.Storage) *Store {
	client := s3.New(s3.Options{
		BaseEndpoint:               aws.String(settings.Endpoint),
		Region:                     settings.Region,
		UsePathStyle:               true,
		Credentials:                credentials.NewStaticCredentialsProvider(settings.AccessKeyID, settings.SecretAccessKey, ""),
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
	return &Store{client: client, bucket: aws.String(settings.Bucket), timeout: settings.RequestTimeout}
}

// PutObject creates or replaces the object at key.
func (store *Store) PutObject(ctx context.Context, key, contentType string, content []byte) error {
	ctx, cancel := context.WithTimeout(ctx, store.timeout)
	defer cancel()
	_, err := store.client.PutObject(ctx, &s3.PutObjectInput{
		Bucket: store.bucket, Key: &key, ContentType: &contentType, Body: bytes.NewReader(content),
	})
	if err != nil {
		return fmt.Errorf("put object %s: %w", key, err)
	}
	return nil
}

// GetObject returns the content at key, or an error that wraps ErrNotFound.
func (store *Store) GetObject(ctx context.Context, key string) ([]byte, error) {
	ctx, cancel := context.WithTimeout(ctx, store.timeout)
	defer cancel()
	output, err := store.client.GetObject(ctx, &s3.GetObjectInput{Bucket: store.bucket, Key: &key})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		return nil, fmt.Errorf("get object %s: %w", key, ErrNotFound)
	}
	if err != nil {
		return nil, fmt.Errorf("get object %s: %w", key, err)
	}
	defer output.Body.Close()
	content, err := io.ReadAll(output.Body)
	if err != nil {
		return nil, fmt.Errorf("read object %s: %w", key, err)
	}
	return content, nil
}

// ListKeys returns every key that starts with prefix.
func (store *Store) ListKeys(ctx context.Context, prefix string) ([]string, error) {
	var keys []string
	paginator := s3.NewListObjectsV2Paginator(store.client, &s3.ListObjectsV2Input{Bucket: store.bucket, Prefix: &prefix})
	for paginator.HasMorePages() {
		pageContext, cancel := context.WithTimeout(ctx, store.timeout)
		page, err := paginator.NextPage(pageContext)
		cancel()
		if err != nil {
			return nil, fmt.Errorf("list objects with prefix %s: %w", prefix, err)
		}
		for _, object := range page.Contents {
			keys = append(keys, aws.ToString(object.Key))
		}
	}
	return keys, nil
}

// DeleteObjects deletes every object whose key starts with prefix.
func (store *Store) DeleteObjects(ctx context.Context, prefix string) error {
	keys, err := store.ListKeys(ctx, prefix)
	if err != nil {
		return err
	}
	for _, key := range keys {
		if err := store.deleteObject(ctx, key); err != nil {
			return err
		}
	}
	return nil
}

func (store *Store) deleteObject(ctx context.Context, key string) error {
	ctx, cancel := context.WithTimeout(ctx, store.timeout)
	defer cancel()
	if _, err := store.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: store.bucket, Key: &key}); err != nil {
		return fmt.Errorf("delete object %s: %w", key, err)
	}
	return nil
}
