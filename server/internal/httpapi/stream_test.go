package httpapi_test

import (
	"errors"
	"io"
	"net/http/httptest"
	"testing"

	"github.com/gin-gonic/gin"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/internal/httpapi"
)

func TestFailedStreamBreaksTheConnection(t *testing.T) {
	router := gin.New()
	router.GET("/", func(c *gin.Context) {
		_ = httpapi.NewStream(c, "application/zip", func(body io.Writer) error {
			_, err := body.Write(make([]byte, 1<<16))
			return errors.Join(err, errors.New("read failed"))
		})(c.Writer)
	})
	server := httptest.NewServer(router)
	defer server.Close()
	response, err := server.Client().Get(server.URL)
	require.NoError(t, err)

	_, err = io.ReadAll(response.Body)

	assert.ErrorIs(t, errors.Join(err, response.Body.Close()), io.ErrUnexpectedEOF)
}
