package media_test

import (
	"bytes"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"image/png"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"corbel/server/api"
	"corbel/server/internal/media"
	"corbel/server/internal/testserver"
)

// buildPNG returns a fully transparent PNG with 16 bits per channel.
func buildPNG(t *testing.T, width, height int) []byte {
	t.Helper()
	var buffer bytes.Buffer
	require.NoError(t, png.Encode(&buffer, image.NewNRGBA64(image.Rect(0, 0, width, height))))
	return buffer.Bytes()
}

// buildOrientedJPEG returns a black 64×32 JPEG whose stored top left corner is white.
func buildOrientedJPEG(t *testing.T, orientation byte) []byte {
	t.Helper()
	pixels := image.NewGray(image.Rect(0, 0, 64, 32))
	draw.Draw(pixels, image.Rect(0, 0, 16, 16), image.White, image.Point{}, draw.Src)
	var buffer bytes.Buffer
	require.NoError(t, jpeg.Encode(&buffer, pixels, nil))
	segmentHeader := []byte("\xFF\xE1\x00\x22Exif\x00\x00II*\x00\x08\x00\x00\x00")
	directory := []byte{1, 0, 0x12, 0x01, 3, 0, 1, 0, 0, 0, orientation, 0, 0, 0, 0, 0, 0, 0}
	return slices.Concat(buffer.Bytes()[:2], segmentHeader, directory, buffer.Bytes()[2:])
}

func uploadImage(client *testserver.Client, content []byte) (url string) {
	return testserver.Decode[api.MediaUpload](client.Upload("/media", content, nil)).URL
}

func decodeImage(t *testing.T, content []byte) image.Image {
	t.Helper()
	decoded, _, err := image.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	return decoded
}

func TestImageIsBoundedInEachSize(t *testing.T) {
	server := testserver.Start(t)
	client := server.SignIn()

	url := uploadImage(client, buildPNG(t, 5000, 100))

	printImage, err := media.NewService(server.App.Files).ReadPrintImage(client.CompanyID, url)
	require.NoError(t, err)
	assert.Equal(t, image.Pt(2048, 41), decodeImage(t, client.Get(url).Body).Bounds().Size())
	assert.Equal(t, image.Pt(800, 16), decodeImage(t, printImage).Bounds().Size())
	assert.Equal(t, image.Pt(400, 8), decodeImage(t, client.Get(url+"?size=thumbnail").Body).Bounds().Size())
}

func TestTransparentImageBecomesWhiteWith8BitChannels(t *testing.T) {
	client := testserver.Start(t).SignIn()

	url := uploadImage(client, buildPNG(t, 10, 10))

	assert.Equal(t, color.RGBA{R: 255, G: 255, B: 255, A: 255}, decodeImage(t, client.Get(url).Body).At(5, 5))
}

func TestEXIFOrientationIsApplied(t *testing.T) {
	client := testserver.Start(t).SignIn()
	whiteCornerByOrientation := map[byte]image.Point{
		1: image.Pt(0, 0), 2: image.Pt(63, 0), 3: image.Pt(63, 31), 4: image.Pt(0, 31),
		5: image.Pt(0, 0), 6: image.Pt(31, 0), 7: image.Pt(31, 63), 8: image.Pt(0, 63),
	}
	for orientation, corner := range whiteCornerByOrientation {
		upright := decodeImage(t, client.Get(uploadImage(client, buildOrientedJPEG(t, orientation))).Body)

		brightness, _, _, _ := upright.At(corner.X, corner.Y).RGBA()
		assert.Greater(t, brightness, uint32(0xF000), "orientation %d", orientation)
		assert.Equal(t, orientation >= 5, upright.Bounds().Dx() == 32, "orientation %d", orientation)
	}
}

func TestSameIDIsStoredOnce(t *testing.T) {
	client, id := testserver.Start(t).SignIn(), uuid.NewString()
	client.Upload("/media", buildPNG(t, 10, 10), map[string]string{"id": id}).RequireStatus(http.StatusOK)

	client.Upload("/media", buildPNG(t, 20, 20), map[string]string{"id": id}).RequireStatus(http.StatusOK)

	assert.Equal(t, 10, decodeImage(t, client.Get("/media/"+id).Body).Bounds().Dx())
}

func TestReplayWithoutIDReturnsSameURL(t *testing.T) {
	client := testserver.Start(t).SignIn().WithHeader("Idempotency-Key", "key-1")
	expected := uploadImage(client, buildPNG(t, 10, 10))

	assert.Equal(t, expected, uploadImage(client, buildPNG(t, 10, 10)))
}

func TestUnreadableFileIsRejected(t *testing.T) {
	client := testserver.Start(t).SignIn()
	for _, content := range [][]byte{nil, []byte("<svg/>"), buildPNG(t, 100, 100)[:60]} {
		client.Upload("/media", content, nil).RequireFieldError("file")
	}
}

func TestOversizedFileNamesTheLimit(t *testing.T) {
	client := testserver.Start(t).SignIn()
	for _, byteCount := range []int{15<<20 + 1, 16 << 20} {
		problem := client.Upload("/media", make([]byte, byteCount), nil).RequireProblem(http.StatusRequestEntityTooLarge, "too_large")

		assert.Contains(t, problem.Detail, "15 MB")
	}
}

func TestTooManyPixelsAreRejectedFromTheHeader(t *testing.T) {
	client := testserver.Start(t).SignIn()
	headerOf8192By8192 := []byte("GIF89a\x00\x20\x00\x20\x00\x00\x00")

	problem := client.Upload("/media", headerOf8192By8192, nil).RequireProblem(http.StatusRequestEntityTooLarge, "too_large")

	assert.Contains(t, problem.Detail, "50 megapixels")
}

func TestOtherCompanyCannotReadImage(t *testing.T) {
	server := testserver.Start(t)
	url := uploadImage(server.SignIn(), buildPNG(t, 10, 10))

	server.SignIn().Get(url).RequireProblem(http.StatusNotFound, "not_found")
}

func TestOtherCompanyCannotOccupyImageID(t *testing.T) {
	server, id := testserver.Start(t), uuid.NewString()
	owner := server.SignIn()
	server.SignIn().Upload("/media", buildPNG(t, 20, 20), map[string]string{"id": id}).RequireStatus(http.StatusOK)

	owner.Upload("/media", buildPNG(t, 10, 10), map[string]string{"id": id}).RequireStatus(http.StatusOK)

	assert.Equal(t, 10, decodeImage(t, owner.Get("/media/"+id).Body).Bounds().Dx())
}
