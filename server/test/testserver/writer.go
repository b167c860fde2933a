package testserver

import (
	"context"
	"slices"
	"sync"
	"testing"

	"fablelamp/server/dev/fake"
	"fablelamp/server/internal/writing"
)

// RecordingWriter records its requests. Its zero value returns fixed pages.
type RecordingWriter struct {
	// Write replaces the fixed pages. attemptIndex counts all calls from 0.
	Write    func(ctx context.Context, request writing.Request, attemptIndex int) (writing.Draft, error)
	mutex    sync.Mutex
	requests []writing.Request
}

// NewBlockedWriter returns a writer that waits until release is called or its context ends.
func NewBlockedWriter(t *testing.T) (writer *RecordingWriter, release func()) {
	releaseContext, release := context.WithCancel(t.Context())
	return &RecordingWriter{Write: func(ctx context.Context, request writing.Request, _ int) (writing.Draft, error) {
		select {
		case <-releaseContext.Done():
			return fake.BuildFixedDraft(request), nil
		case <-ctx.Done():
			return writing.Draft{}, ctx.Err()
		}
	}}, release
}

// WriteStory is the value for Options.WriteStory.
func (writer *RecordingWriter) WriteStory(ctx context.Context, request writing.Request) (writing.Draft, error) {
	writer.mutex.Lock()
	writer.requests = append(writer.requests, request)
	attemptIndex := len(writer.requests) - 1
	writer.mutex.Unlock()
	if writer.Write == nil {
		return fake.BuildFixedDraft(request), nil
	}
	return writer.Write(ctx, request, attemptIndex)
}

// GetRequests returns the requests so far, in order.
func (writer *RecordingWriter) GetRequests() []writing.Request {
	writer.mutex.Lock()
	defer writer.mutex.Unlock()
	return slices.Clone(writer.requests)
}

// WaitForRequest returns once the writer has been called.
func (writer *RecordingWriter) WaitForRequest(t *testing.T) {
	t.Helper()
	WaitUntil(t, "the writer is called", func() bool { return len(writer.GetRequests()) > 0 })
}
