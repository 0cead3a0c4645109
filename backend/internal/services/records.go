package services

import (
	"context"
	"time"

	"evenkeel/backend/api"
	"evenkeel/backend/internal/database"
	"evenkeel/backend/internal/models"
)

var pageLimit = database.PageLimit{RecordCount: 1000, ByteCount: 4 << 20}

// Records reads and writes a member's records. Sync and Put share one write path.
type Records struct {
	Database *database.Database
	Writer   *RecordWriter
	Epoch    string
	Now      func() time.Time
}

// Sync applies the valid records of request, then returns the changes after its cursor.
func (r *Records) Sync(ctx context.Context, userID string, request api.SyncRequest) (*api.SyncResponse, error) {
	afterSequence, err := resolveCursor(r.Database.Read(ctx), r.Epoch, userID, request.Cursor)
	if err != nil {
		return nil, err
	}
	storedWinners, rejections, err := r.write(ctx, userID, request.Records)
	if err != nil {
		return nil, err
	}
	storedWinners, afterSequence = limitWinners(storedWinners, afterSequence)
	// Winners and changes together stay within pageLimit.RecordCount.
	limit := pageLimit
	limit.RecordCount -= len(storedWinners)
	changes, err := r.Database.Read(ctx).ListChanges(userID, afterSequence, limit)
	if err != nil {
		return nil, err
	}
	page := r.buildPage(changes, afterSequence)
	return &api.SyncResponse{
		Cursor:     page.Cursor,
		HasMore:    page.HasMore,
		Records:    appendMissingRecords(page.Records, storedWinners),
		Rejected:   rejections,
		ServerTime: models.FormatInstant(r.Now()),
	}, nil
}

// List returns one page of the live records of recordType.
func (r *Records) List(ctx context.Context, userID string, recordType api.RecordType, cursor *string) (*api.RecordPage, error) {
	queries := r.Database.Read(ctx)
	afterSequence, err := resolveCursor(queries, r.Epoch, userID, cursor)
	if err != nil {
		return nil, err
	}
	records, err := queries.ListLiveRecords(userID, recordType, afterSequence, pageLimit)
	if err != nil {
		return nil, err
	}
	return r.buildPage(records, afterSequence), nil
}

// Get returns one live record.
func (r *Records) Get(ctx context.Context, userID string, key models.RecordKey) (*api.Record, error) {
	record, err := r.Database.Read(ctx).FindRecord(userID, key)
	if err != nil {
		return nil, err
	}
	if record == nil || record.Deleted {
		return nil, models.NewError(models.KindNotFound, "not_found", "no record has this type and id")
	}
	return new(record.ToAPI()), nil
}

// Put writes one record and returns the stored version, which is the earlier one when input lost.
func (r *Records) Put(ctx context.Context, userID string, key models.RecordKey, input api.UnvalidatedRecord) (*api.Record, error) {
	if input["type"] != string(key.Type) || input["id"] != key.ID {
		return nil, newInvalidRecordError("record.type and record.id must equal the path's type and id")
	}
	_, rejections, err := r.write(ctx, userID, []api.UnvalidatedRecord{input})
	if err != nil {
		return nil, err
	}
	if len(rejections) > 0 {
		return nil, models.NewError(models.KindInvalid, rejections[0].Code, "%s", rejections[0].Message)
	}
	record, err := r.Database.Read(ctx).FindRecord(userID, key)
	if err != nil || record == nil {
		return nil, err
	}
	return new(record.ToAPI()), nil
}

func (r *Records) write(ctx context.Context, userID string, inputs []api.UnvalidatedRecord) ([]*models.Record, []api.Rejection, error) {
	validRecords, rejections := parseBatch(userID, inputs, r.Now())
	if len(validRecords) == 0 {
		return nil, rejections, nil
	}
	var result writeResult
	err := r.Database.Write(ctx, func(queries *database.Queries) (err error) {
		result, err = r.Writer.applyWrites(queries, userID, validRecords, sourceSync)
		return err
	})
	return result.storedWinners, append(rejections, result.rejections...), err
}

func (r *Records) buildPage(storedPage database.Page, afterSequence int64) *api.RecordPage {
	page := &api.RecordPage{HasMore: storedPage.HasMore, Records: make([]api.Record, len(storedPage.Records))}
	for index, record := range storedPage.Records {
		page.Records[index] = record.ToAPI()
		afterSequence = record.Sequence
	}
	page.Cursor = formatCursor(r.Epoch, afterSequence)
	return page
}

// limitWinners returns the winners that fit pageLimit.ByteCount. It moves afterSequence back to before
// the others, so that paging delivers them.
func limitWinners(winners []*models.Record, afterSequence int64) ([]*models.Record, int64) {
	var fittingWinners []*models.Record
	byteCount := 0
	for _, winner := range winners {
		if byteCount += len(winner.Data); byteCount <= pageLimit.ByteCount {
			fittingWinners = append(fittingWinners, winner)
		} else {
			afterSequence = min(afterSequence, max(winner.Sequence-1, 0))
		}
	}
	return fittingWinners, afterSequence
}

func appendMissingRecords(records []api.Record, candidates []*models.Record) []api.Record {
	if len(candidates) == 0 {
		return records
	}
	includedKeys := make(map[models.RecordKey]bool, len(records))
	for _, record := range records {
		includedKeys[models.RecordKey{Type: record.Type, ID: record.ID}] = true
	}
	for _, candidate := range candidates {
		if !includedKeys[candidate.Key()] {
			includedKeys[candidate.Key()] = true
			records = append(records, candidate.ToAPI())
		}
	}
	return records
}
