// Package archive encodes and decodes a member's export: a ZIP with versioned JSON and one CSV per record type.
package archive

import "evenkeel/backend/internal/models"

const (
	// MaxArchiveBytes limits the ZIP file.
	MaxArchiveBytes = 32 << 20
	// MaxDocumentBytes limits the JSON document after decompression.
	MaxDocumentBytes = 100 << 20

	documentName   = "evenkeel.json"
	formatName     = "evenkeel-archive"
	currentVersion = 1
)

// ErrTooLarge reports an archive over MaxArchiveBytes or MaxDocumentBytes.
var ErrTooLarge = models.NewError(models.KindTooLarge, "archive_too_large",
	"archive exceeds %d MiB, or %d MiB after decompression", MaxArchiveBytes>>20, MaxDocumentBytes>>20)

type document[Records any] struct {
	Format     string  `json:"format"`
	Version    int     `json:"version"`
	ExportedAt string  `json:"exportedAt"`
	Records    Records `json:"records"`
}
