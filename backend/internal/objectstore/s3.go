// Package objectstore stores files in an S3-compatible bucket.
// No error holds a key, credential or file content, so all are safe to log.
package objectstore

import (
	"context"
	"errors"
	"fmt"
	"io"
	"net/url"
	"time"

	"github.com/aws/aws-sdk-go-v2/aws"
	awshttp "github.com/aws/aws-sdk-go-v2/aws/transport/http"
	"github.com/aws/aws-sdk-go-v2/credentials"
	"github.com/aws/aws-sdk-go-v2/service/s3"
	"github.com/aws/aws-sdk-go-v2/service/s3/types"
	"github.com/aws/smithy-go"

	"evenkeel/backend/internal/apiclient"
)

// requestTimeout covers one attempt, including the transfer of the content.
const requestTimeout = 2 * time.Minute

// ErrNotFound reports that the bucket has no object with the requested key.
var ErrNotFound = errors.New("object does not exist")

// Settings locate an existing bucket.
type Settings struct {
	Endpoint        string `env:"S3_ENDPOINT"`
	Region          string `env:"S3_REGION" envDefault:"us-east-1"`
	Bucket          string `env:"S3_BUCKET"`
	AccessKeyID     string `env:"S3_ACCESS_KEY_ID"`
	SecretAccessKey string `env:"S3_SECRET_ACCESS_KEY"`
}

// IsConfigured reports whether any setting without a default is set.
func (s Settings) IsConfigured() bool {
	return s.Endpoint != "" || s.Bucket != "" || s.AccessKeyID != "" || s.SecretAccessKey != ""
}

// S3Store reads and writes one bucket. It is safe for concurrent use.
type S3Store struct {
	client *s3.Client
	bucket *string
}

// NewS3Store validates settings. It does not connect, and it never reads
// the SDK's environment variables, shared files or instance metadata.
func NewS3Store(settings Settings) (*S3Store, error) {
	endpoint, urlError := apiclient.ParseBaseURL("S3_ENDPOINT", settings.Endpoint)
	err := errors.Join(urlError, apiclient.RequireSettings(map[string]string{
		"S3_REGION":            settings.Region,
		"S3_BUCKET":            settings.Bucket,
		"S3_ACCESS_KEY_ID":     settings.AccessKeyID,
		"S3_SECRET_ACCESS_KEY": settings.SecretAccessKey,
	}))
	if err != nil {
		return nil, err
	}
	client := s3.New(s3.Options{
		BaseEndpoint: aws.String(endpoint),
		UsePathStyle: true,
		Region:       settings.Region,
		Credentials:  credentials.NewStaticCredentialsProvider(settings.AccessKeyID, settings.SecretAccessKey, ""),
		HTTPClient:   awshttp.NewBuildableClient().WithTimeout(requestTimeout),
		// Several S3-compatible stores reject the optional checksums.
		RequestChecksumCalculation: aws.RequestChecksumCalculationWhenRequired,
		ResponseChecksumValidation: aws.ResponseChecksumValidationWhenRequired,
	})
	return &S3Store{client: client, bucket: aws.String(settings.Bucket)}, nil
}

// Put creates or replaces the object at key. content is seekable so that the SDK can sign it and retry.
func (s *S3Store) Put(ctx context.Context, key string, content io.ReadSeeker) error {
	_, err := s.client.PutObject(ctx, &s3.PutObjectInput{Bucket: s.bucket, Key: &key, Body: content})
	return redactError("PutObject", err)
}

// Get returns the content at key, which the caller must close, or ErrNotFound.
func (s *S3Store) Get(ctx context.Context, key string) (io.ReadCloser, error) {
	output, err := s.client.GetObject(ctx, &s3.GetObjectInput{Bucket: s.bucket, Key: &key})
	if _, isMissing := errors.AsType[*types.NoSuchKey](err); isMissing {
		return nil, ErrNotFound
	}
	if err != nil {
		return nil, redactError("GetObject", err)
	}
	return output.Body, nil
}

// Delete removes the object at key. A missing object is not an error.
func (s *S3Store) Delete(ctx context.Context, key string) error {
	_, err := s.client.DeleteObject(ctx, &s3.DeleteObjectInput{Bucket: s.bucket, Key: &key})
	return redactError("DeleteObject", err)
}

// DeleteByPrefix removes every object whose key starts with prefix. It can be repeated after an error.
func (s *S3Store) DeleteByPrefix(ctx context.Context, prefix string) error {
	if prefix == "" {
		return errors.New("prefix must not be empty")
	}
	paginator := s3.NewListObjectsV2Paginator(s.client, &s3.ListObjectsV2Input{Bucket: s.bucket, Prefix: &prefix})
	for paginator.HasMorePages() {
		page, err := paginator.NextPage(ctx)
		if err != nil {
			return redactError("ListObjectsV2", err)
		}
		// The batch operation DeleteObjects requires a checksum that not every store accepts.
		for _, object := range page.Contents {
			if err := s.Delete(ctx, aws.ToString(object.Key)); err != nil {
				return err
			}
		}
	}
	return nil
}

// redactError removes the store's message and the request URL from err, because both can hold the key.
func redactError(operation string, err error) error {
	if apiError, ok := errors.AsType[smithy.APIError](err); ok {
		return fmt.Errorf("object store refused %s: code=%q", operation, apiError.ErrorCode())
	}
	if urlError, ok := errors.AsType[*url.Error](err); ok {
		return fmt.Errorf("object store request %s failed: %w", operation, urlError.Err)
	}
	return err
}
