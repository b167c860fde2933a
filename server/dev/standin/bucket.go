package standin

import (
	"fmt"
	"net/http/httptest"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3afero"
)

const bucketName = "fablelamp"

// Bucket is an S3 server with one bucket. It does not check credentials.
type Bucket struct {
	server *httptest.Server
}

// StartBucket starts a Bucket that keeps its files in directory.
func StartBucket(directory string) (*Bucket, error) {
	fileSystem, err := s3afero.FsPath(directory, s3afero.FsPathCreateAll)
	if err != nil {
		return nil, fmt.Errorf("open bucket directory: %w", err)
	}
	backend, err := s3afero.MultiBucket(fileSystem)
	if err != nil {
		return nil, fmt.Errorf("start S3 stand-in: %w", err)
	}
	return &Bucket{server: httptest.NewServer(gofakes3.New(backend, gofakes3.WithAutoBucket(true)).Server())}, nil
}

// GetVariables returns the S3 variables that point to the bucket.
func (bucket *Bucket) GetVariables() map[string]string {
	return map[string]string{
		"S3_ENDPOINT": bucket.server.URL, "S3_BUCKET": bucketName, "S3_ACCESS_KEY_ID": "stand-in", "S3_SECRET_ACCESS_KEY": "stand-in",
	}
}

// Close stops the server.
func (bucket *Bucket) Close() { bucket.server.Close() }
