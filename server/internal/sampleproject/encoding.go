package sampleproject

import (
	"github.com/google/uuid"

	"corbel/server/api"
	"corbel/server/internal/collection"
	"corbel/server/internal/document"
	"corbel/server/internal/httpapi"
)

func decodeSample(id uuid.UUID, input *api.SampleProjectInput) *SampleProject {
	return &SampleProject{
		Base:      collection.Base{ID: id, Version: input.Version},
		Name:      input.Name,
		Positions: httpapi.ConvertSlice(input.Positions, document.DecodePosition),
	}
}

func encodeSample(sample *SampleProject) api.SampleProject {
	return api.SampleProject{
		ID:        sample.ID,
		Version:   sample.Version,
		CreatedAt: sample.CreatedAt,
		UpdatedAt: sample.UpdatedAt,
		Name:      sample.Name,
		Positions: httpapi.ConvertSlice(sample.Positions, document.EncodePosition),
	}
}
