package documentfile

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"corbel/server/internal/apperror"
	"corbel/server/internal/document"
)

func FuzzParseEntry(f *testing.F) {
	f.Add([]byte(`{"document":{"type":"offer","number":"A","positions":[{"id":"0b0e7c0c-58d4-4f0b-9d0e-3f1f6a1c2b01","kind":"item","qty":"4"}]}}`))
	f.Fuzz(func(t *testing.T, content []byte) {
		entry, facts, err := parseEntry(content)

		require.NotEmpty(t, facts.buildLabel(0))
		if err != nil {
			require.ErrorAs(t, err, new(*apperror.Error))
			return
		}
		require.Len(t, document.DecodeDocument(uuid.Nil, &entry.Document).Positions, len(entry.Document.Positions))
	})
}
