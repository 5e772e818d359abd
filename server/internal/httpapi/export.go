package httpapi

import (
	"context"
	"errors"
	"net/http"
	"time"

	"tercet/internal/api"
	"tercet/internal/datarights"
	"tercet/internal/media"
	"tercet/internal/spool"
)

// exportTimeout replaces requestTimeout, which a long history can exceed on a busy server.
const exportTimeout = 5 * time.Minute

// ExportRecords spools the export to disk, so that a slow download holds no database connection and a
// failure is a problem instead of a truncated file.
func (s *Server) ExportRecords(ctx context.Context, _ api.ExportRecordsRequestObject) (api.ExportRecordsResponseObject, error) {
	file, err := spool.Create()
	if err != nil {
		return nil, err
	}
	response := exportResponse{request: getRequest(ctx), file: file}
	exporter := datarights.Exporter{Media: s.Media, Origin: s.resolveOrigin(response.request)}
	exportContext, cancel := context.WithTimeout(response.request.Context(), exportTimeout)
	defer cancel()
	if err := exporter.WriteExport(exportContext, file, getMember(ctx)); err != nil {
		return nil, errors.Join(err, file.Close())
	}
	return response, nil
}

// resolveOrigin returns the address under which request reached the server. A proxy terminates TLS.
func (s *Server) resolveOrigin(request *http.Request) string {
	if s.TrustedProxyCount > 0 {
		return "https://" + request.Host
	}
	return "http://" + request.Host
}

type exportResponse struct {
	request *http.Request
	file    spool.File
}

func (r exportResponse) VisitExportRecordsResponse(writer http.ResponseWriter) error {
	writer.Header().Set("Content-Disposition", `attachment; filename="tercet-export.json"`)
	// Every request makes a new file, so a range of it would not continue an earlier download.
	r.request.Header.Del("Range")
	return serveObject(writer, r.request, media.Object{ReadSeekCloser: r.file, ContentType: jsonMediaType})
}
