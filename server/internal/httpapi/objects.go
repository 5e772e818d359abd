package httpapi

import (
	"context"
	"fmt"
	"net/http"
	"time"

	"tercet/internal/api"
	"tercet/internal/media"
)

// objectWriteTimeout replaces the server's write timeout, since a player reads as slowly as it plays.
const objectWriteTimeout = 30 * time.Minute

func (s *Server) GetObject(ctx context.Context, request api.GetObjectRequestObject) (api.GetObjectResponseObject, error) {
	// The context of the original request has no requestTimeout, which would end a long download.
	httpRequest := getRequest(ctx)
	object, err := s.Media.OpenSignedObject(httpRequest.Context(), request.Token)
	return objectResponse{request: httpRequest, object: object}, err
}

// objectResponse serves range and conditional requests, which the generated response cannot.
type objectResponse struct {
	request *http.Request
	object  media.Object
}

func (r objectResponse) VisitGetObjectResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Cache-Control", "private")
	return serveObject(writer, r.request, r.object)
}

// serveObject sends object and closes it.
func serveObject(writer http.ResponseWriter, request *http.Request, object media.Object) error {
	defer object.Close()
	if err := http.NewResponseController(writer).SetWriteDeadline(time.Now().Add(objectWriteTimeout)); err != nil {
		return fmt.Errorf("extend write deadline: %w", err)
	}
	writer.Header().Set("Content-Type", object.ContentType)
	writer.Header().Set("X-Content-Type-Options", "nosniff")
	http.ServeContent(writer, request, "", object.ModifiedAt, object)
	return nil
}
