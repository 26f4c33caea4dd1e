package note

import (
	"github.com/google/uuid"

	"corbel/server/api"
	"corbel/server/internal/collection"
)

func decodeNote(id uuid.UUID, input *api.NoteInput) *Note {
	return &Note{
		Base:       collection.Base{ID: id, Version: input.Version},
		TargetType: TargetType(input.TargetType),
		TargetID:   input.TargetID,
		Text:       input.Text,
		WrittenAt:  input.WrittenAt,
	}
}

func encodeNote(note *Note) api.Note {
	return api.Note{
		ID:         note.ID,
		Version:    note.Version,
		CreatedAt:  note.CreatedAt,
		UpdatedAt:  note.UpdatedAt,
		TargetType: api.NoteTargetType(note.TargetType),
		TargetID:   note.TargetID,
		Text:       note.Text,
		WrittenAt:  note.WrittenAt.UTC(),
	}
}
