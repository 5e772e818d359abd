package apitest

import (
	"bytes"
	"errors"
	"image"
	"mime/multipart"
	"net/http"
	"net/textproto"
	"testing"

	"github.com/disintegration/imaging"
	"github.com/stretchr/testify/require"

	"tercet/internal/api"
)

// EncodeImage returns a gray image in format.
func EncodeImage(t testing.TB, format imaging.Format, width, height int) []byte {
	t.Helper()
	var encoded bytes.Buffer
	require.NoError(t, imaging.Encode(&encoded, image.NewGray(image.Rect(0, 0, width, height)), format))
	return encoded.Bytes()
}

// SendUpload posts content to /media, declared as contentType.
func (m *Member) SendUpload(purpose api.MediaPurpose, contentType string, content []byte, headers ...Header) Response {
	t := m.server.t
	t.Helper()
	var body bytes.Buffer
	writer := multipart.NewWriter(&body)
	require.NoError(t, writer.WriteField("purpose", string(purpose)))
	part, err := writer.CreatePart(textproto.MIMEHeader{
		"Content-Disposition": {multipart.FileContentDisposition("file", "upload")},
		"Content-Type":        {contentType},
	})
	require.NoError(t, err)
	_, err = part.Write(content)
	require.NoError(t, errors.Join(err, writer.Close()))
	return m.Send(http.MethodPost, "/media", body.Bytes(), append(headers, Header{"Content-Type", writer.FormDataContentType()})...)
}

// UploadPhoto stores a small JPEG and returns its storage key.
func (m *Member) UploadPhoto(purpose api.MediaPurpose, headers ...Header) string {
	m.server.t.Helper()
	return Decode[api.Media](m.SendUpload(purpose, "image/jpeg", EncodeImage(m.server.t, imaging.JPEG, 30, 40), headers...)).StorageKey
}

// MultipartHeader declares a body of EncodeFilePart.
var MultipartHeader = Header{"Content-Type", "multipart/form-data; boundary=test-boundary"}

// EncodeFilePart returns a multipart body whose only part is the file.
func EncodeFilePart(content string) []byte {
	return []byte("--test-boundary\r\nContent-Disposition: form-data; name=file\r\n\r\n" + content + "\r\n--test-boundary--\r\n")
}

// SendImport posts content to /imports with a query string.
func (m *Member) SendImport(query, content string) Response {
	m.server.t.Helper()
	return m.Send(http.MethodPost, "/imports?"+query, EncodeFilePart(content), MultipartHeader)
}
