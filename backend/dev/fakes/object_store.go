package fakes

import (
	"bytes"
	"context"
	"io"
	"strings"
	"sync"

	"evenkeel/backend/internal/objectstore"
)

// ObjectStore holds objects in memory.
type ObjectStore struct {
	contentByKey sync.Map
}

// Put stores content at key.
func (s *ObjectStore) Put(_ context.Context, key string, content io.ReadSeeker) error {
	data, err := io.ReadAll(content)
	s.contentByKey.Store(key, data)
	return err
}

// Get returns the content at key.
func (s *ObjectStore) Get(_ context.Context, key string) (io.ReadCloser, error) {
	data, exists := s.contentByKey.Load(key)
	if !exists {
		return nil, objectstore.ErrNotFound
	}
	return io.NopCloser(bytes.NewReader(data.([]byte))), nil
}

// Delete removes the object at key.
func (s *ObjectStore) Delete(_ context.Context, key string) error {
	s.contentByKey.Delete(key)
	return nil
}

// DeleteByPrefix removes every object whose key starts with prefix.
func (s *ObjectStore) DeleteByPrefix(_ context.Context, prefix string) error {
	for _, key := range s.ListKeys() {
		if strings.HasPrefix(key, prefix) {
			s.contentByKey.Delete(key)
		}
	}
	return nil
}

// ListKeys returns the key of every object.
func (s *ObjectStore) ListKeys() []string {
	var keys []string
	for key := range s.contentByKey.Range {
		keys = append(keys, key.(string))
	}
	return keys
}
