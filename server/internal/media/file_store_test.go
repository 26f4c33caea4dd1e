package media_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/internal/media"
)

func createStoreWithFile(t *testing.T, companyID uuid.UUID, name string) *media.FileStore {
	t.Helper()
	files, err := media.NewFileStore(t.TempDir())
	require.NoError(t, err)
	_, err = files.WriteOnce(companyID, name, []byte("first"))
	require.NoError(t, err)
	return files
}

func TestWriteOnceReturnsFirstContent(t *testing.T) {
	companyID := uuid.New()
	files := createStoreWithFile(t, companyID, "documents/1.pdf")

	stored, err := files.WriteOnce(companyID, "documents/1.pdf", []byte("second"))

	require.NoError(t, err)
	assert.Equal(t, "first", string(stored))
}

func TestFileNameCannotLeaveCompanyDirectory(t *testing.T) {
	companyID := uuid.New()
	files := createStoreWithFile(t, companyID, "1.pdf")

	_, readErr := files.Read(companyID, "../"+companyID.String()+"/1.pdf")
	_, writeErr := files.WriteOnce(companyID, "../2.pdf", nil)

	require.Error(t, readErr)
	require.Error(t, writeErr)
}
