package httpapi

import (
	"context"
	"errors"
	"fmt"
	"io"
	"mime"
	"mime/multipart"
	"net"
	"net/http"
	"time"

	"github.com/getkin/kin-openapi/openapi3"

	"tercet/internal/api"
	"tercet/internal/media"
	"tercet/internal/problem"
)

const (
	// maxUploadBytes leaves room for the multipart framing around the largest file.
	maxUploadBytes  = media.MaxVideoBytes + maxBodyBytes
	uploadTimeout   = 15 * time.Minute
	maxPurposeBytes = 32
)

// isUpload reports whether operation takes a multipart body, which its handler streams and checks.
func isUpload(operation *openapi3.Operation) bool {
	return operation.RequestBody != nil && operation.RequestBody.Value.Content.Get("multipart/form-data") != nil
}

// extendDeadlines replaces the connection's read and write timeouts with uploadTimeout.
func (s *Server) extendDeadlines(handle http.HandlerFunc) http.HandlerFunc {
	return func(writer http.ResponseWriter, request *http.Request) {
		controller, deadline := http.NewResponseController(writer), time.Now().Add(uploadTimeout)
		if err := errors.Join(controller.SetReadDeadline(deadline), controller.SetWriteDeadline(deadline)); err != nil {
			s.writeError(writer, request, fmt.Errorf("extend upload deadlines: %w", err))
			return
		}
		handle(writer, request)
	}
}

func (s *Server) UploadMedia(ctx context.Context, request api.UploadMediaRequestObject) (api.UploadMediaResponseObject, error) {
	defer discardParts(request.Body)
	upload, err := readUpload(request.Body)
	if err != nil {
		return nil, err
	}
	upload.IdempotencyKey = request.Params.IdempotencyKey
	stored, err := s.Media.SaveUpload(ctx, getMember(ctx), upload)
	return api.UploadMedia200JSONResponse(stored), err
}

func readUpload(reader *multipart.Reader) (media.Upload, error) {
	purposePart, err := openPart(reader, "purpose")
	if err != nil {
		return media.Upload{}, err
	}
	purpose, err := io.ReadAll(io.LimitReader(purposePart, maxPurposeBytes))
	if err != nil {
		return media.Upload{}, problem.ErrIncompleteBody
	}
	if !api.MediaPurpose(purpose).Valid() {
		return media.Upload{}, problem.NewInvalidField("purpose", "must be progressPhoto, postPhoto or formVideo, got %q", purpose)
	}
	filePart, err := openPart(reader, "file")
	if err != nil {
		return media.Upload{}, err
	}
	declaredType, _, _ := mime.ParseMediaType(filePart.Header.Get("Content-Type"))
	return media.Upload{Purpose: api.MediaPurpose(purpose), DeclaredType: declaredType, Content: filePart}, nil
}

func openPart(reader *multipart.Reader, name string) (*multipart.Part, error) {
	part, err := reader.NextPart()
	if _, isNetworkError := errors.AsType[net.Error](err); isNetworkError || errors.Is(err, io.ErrUnexpectedEOF) {
		return nil, problem.ErrIncompleteBody
	}
	if err != nil || part.FormName() != name {
		return nil, problem.NewInvalidField(name, "must be the next part of the multipart body")
	}
	return part, nil
}

// discardParts reads the rest of the body. A client that is still sending when the connection
// closes sees a network error in place of the response, and would retry without end.
func discardParts(reader *multipart.Reader) {
	for {
		if _, err := reader.NextPart(); err != nil {
			return
		}
	}
}
