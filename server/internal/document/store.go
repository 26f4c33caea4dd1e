package document

import (
	"encoding/json"
	"errors"
	"fmt"
	"runtime"

	"github.com/google/uuid"
	"golang.org/x/sync/errgroup"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/database"
	"corbel/server/internal/design"
	"corbel/server/internal/printable"
)

// PositionList holds the positions of a document as one JSON array. It has its own table so that
// lists, payments and reports never read it.
type PositionList struct {
	CompanyID  uuid.UUID `gorm:"type:uuid;primaryKey"`
	DocumentID uuid.UUID `gorm:"type:uuid;primaryKey"`
	Positions  string    `gorm:"type:json;not null"`
}

// TableName implements schema.Tabler.
func (PositionList) TableName() string { return "document_positions" }

// Snapshot holds everything that a document prints. The logo is a URL of immutable media.
type Snapshot struct {
	CompanyID  uuid.UUID          `gorm:"type:uuid;primaryKey"`
	DocumentID uuid.UUID          `gorm:"type:uuid;primaryKey"`
	Template   design.Template    `gorm:"type:json;serializer:json"`
	Data       printable.Document `gorm:"type:json;serializer:json"`
}

// TableName implements schema.Tabler.
func (Snapshot) TableName() string { return "document_snapshots" }

func findHeader(db *gorm.DB, companyID, id uuid.UUID) (*Document, error) {
	var document Document
	err := db.Where("company_id = ? AND id = ?", companyID, id).Take(&document).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return nil, apperror.NewNotFound(label)
	}
	if err != nil {
		return nil, fmt.Errorf("load document %s: %w", id, err)
	}
	return &document, nil
}

// LoadPositions sets the Positions of documents, which are at least one and of one company.
func LoadPositions(db *gorm.DB, documents []*Document) error {
	ids := make(database.UUIDArray, len(documents))
	documentsByID := make(map[uuid.UUID]*Document, len(documents))
	for index, document := range documents {
		ids[index], documentsByID[document.ID] = document.ID, document
	}
	var lists []PositionList
	if err := db.Where("company_id = ? AND document_id = ANY(?)", documents[0].CompanyID, ids).Find(&lists).Error; err != nil {
		return fmt.Errorf("load positions of %d documents: %w", len(ids), err)
	}
	var decoders errgroup.Group
	decoders.SetLimit(runtime.GOMAXPROCS(0))
	for _, list := range lists {
		decoders.Go(func() error {
			if err := json.Unmarshal([]byte(list.Positions), &documentsByID[list.DocumentID].Positions); err != nil {
				return fmt.Errorf("decode positions of document %s: %w", list.DocumentID, err)
			}
			return nil
		})
	}
	return decoders.Wait()
}

func storePositions(tx *changefeed.Tx, document, _ *Document) error {
	list := &PositionList{CompanyID: tx.CompanyID, DocumentID: document.ID, Positions: string(document.encodedPositions)}
	if err := tx.DB.Clauses(clause.OnConflict{UpdateAll: true}).Create(list).Error; err != nil {
		return fmt.Errorf("store positions of document %s: %w", document.ID, err)
	}
	return nil
}

func findSnapshot(db *gorm.DB, document *Document) (*Snapshot, error) {
	var snapshot Snapshot
	if err := db.Where("company_id = ? AND document_id = ?", document.CompanyID, document.ID).Take(&snapshot).Error; err != nil {
		return nil, fmt.Errorf("load snapshot of document %s: %w", document.ID, err)
	}
	return &snapshot, nil
}
