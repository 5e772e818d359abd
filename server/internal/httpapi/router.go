package httpapi

import (
	"context"
	"net/http"
	"strings"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/routers"

	"tercet/internal/api"
	"tercet/internal/problem"
)

const (
	maxBodyBytes    = 1 << 20
	requestTimeout  = 30 * time.Second
	fallbackPattern = "/"
	coachPathPrefix = "/coach/"
)

var apiMethods = []string{http.MethodGet, http.MethodPost, http.MethodPut, http.MethodPatch, http.MethodDelete}

// router is a ServeMux that guards each generated handler as its OpenAPI operation declares.
type router struct {
	*http.ServeMux
	server   *Server
	document *openapi3.T
}

func newRouter(server *Server, document *openapi3.T) *router {
	r := &router{ServeMux: http.NewServeMux(), server: server, document: document}
	r.ServeMux.HandleFunc(fallbackPattern, r.handleUnmatchedRequest)
	r.ServeMux.HandleFunc("GET /delete-account", server.showDeletionPage)
	r.ServeMux.HandleFunc("POST /delete-account", server.submitDeletionPage)
	return r
}

// HandleFunc puts the body limit, authentication and validation, in that order, before handle.
func (r *router) HandleFunc(pattern string, handle func(http.ResponseWriter, *http.Request)) {
	method, path, _ := strings.Cut(pattern, " ")
	pathItem := r.document.Paths.Value(path)
	operation := pathItem.GetOperation(method)
	route := &routers.Route{Spec: r.document, Path: path, PathItem: pathItem, Method: method, Operation: operation}
	isPublic := operation.Security != nil && len(*operation.Security) == 0
	bodyLimitBytes, timeout := int64(maxBodyBytes), requestTimeout
	if isUpload(operation) {
		bodyLimitBytes, timeout, handle = maxUploadBytes, uploadTimeout, r.server.extendDeadlines(handle)
	}

	r.ServeMux.HandleFunc(pattern, func(writer http.ResponseWriter, request *http.Request) {
		ctx, cancel := context.WithTimeout(request.Context(), timeout)
		defer cancel()
		request.Body = http.MaxBytesReader(writer, request.Body, bodyLimitBytes)
		// A phone's HTTP cache would keep a member's records on disk after sign-out.
		writer.Header().Set("Cache-Control", "no-store")

		ctx, err := r.server.identifyCaller(ctx, request, isPublic)
		if err == nil && strings.HasPrefix(path, coachPathPrefix) && getMember(ctx).Role != api.RoleCoach {
			err = problem.New(api.ProblemCodeRoleRequired, "the role must be coach")
		}
		if err != nil {
			r.server.writeError(writer, request, err)
			return
		}
		request = request.WithContext(ctx)
		if err := validateRequest(request, route); err != nil {
			r.server.writeError(writer, request, err)
			return
		}
		handle(writer, request)
	})
}

func (r *router) handleUnmatchedRequest(writer http.ResponseWriter, request *http.Request) {
	var allowedMethods []string
	for _, method := range apiMethods {
		if _, pattern := r.Handler(&http.Request{Method: method, URL: request.URL}); pattern != fallbackPattern {
			allowedMethods = append(allowedMethods, method)
		}
	}
	if len(allowedMethods) == 0 {
		r.server.writeError(writer, request, problem.ErrNotFound)
		return
	}
	allowHeader := strings.Join(allowedMethods, ", ")
	writer.Header().Set("Allow", allowHeader)
	r.server.writeError(writer, request,
		problem.New(api.ProblemCodeMethodNotAllowed, "method must be one of %s, got %s", allowHeader, request.Method))
}
