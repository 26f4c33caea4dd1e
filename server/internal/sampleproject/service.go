// Package sampleproject stores position trees that new documents start from.
package sampleproject

import (
	"errors"
	"strings"

	"corbel/server/internal/apperror"
	"corbel/server/internal/changefeed"
	"corbel/server/internal/collection"
	"corbel/server/internal/position"
)

// rowOverheadBytes approximates the JSON of a position or a component without its free text.
const rowOverheadBytes = 300

// SampleProject is a named snapshot of a position tree. Its product IDs are not references:
// a product may be deleted while a sample still names it. It holds no computed amounts.
type SampleProject struct {
	collection.Base
	Name      string
	Positions []position.Position `gorm:"type:jsonb;serializer:json"`
}

// Service reads and writes sample projects.
type Service struct {
	*collection.Collection[*SampleProject]
}

// NewService returns the service.
func NewService(feed *changefeed.Feed) *Service {
	return &Service{collection.New(feed, collection.Options[*SampleProject]{
		EntityType:      "sampleProject",
		Label:           "sample project",
		BuildSortKey:    func(sample *SampleProject) string { return sample.Name },
		ListSearchTerms: func(sample *SampleProject) []string { return []string{sample.Name} },
		EstimateSize:    estimateSize,
		BeforePut:       prepareSample,
	})}
}

func prepareSample(_ *changefeed.Tx, sample, _ *SampleProject) error {
	sample.Name = strings.TrimSpace(sample.Name)
	if sample.Name == "" {
		return apperror.NewInvalidField("name", "Enter a name for the sample project.")
	}
	for index := range sample.Positions {
		sample.Positions[index].TimeEntryIDs = nil
	}
	_, err := position.BuildTree(sample.Positions)
	if treeError, isTreeError := errors.AsType[*position.TreeError](err); isTreeError {
		return apperror.NewInvalidField(treeError.Field, treeError.Message)
	}
	return err
}

func estimateSize(sample *SampleProject) int {
	size := 0
	for index := range sample.Positions {
		row := &sample.Positions[index]
		size += rowOverheadBytes*(1+len(row.Components)) + len(row.Text) + len(row.Description)
	}
	return size
}
