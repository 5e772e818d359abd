package httpapi

import (
	"context"
	"net"
	"net/http"
	"net/netip"
	"strings"

	"tercet/internal/member"
)

type (
	memberKey  struct{}
	requestKey struct{}
)

// identifyCaller adds the request itself to ctx and, unless the operation is public, the authenticated member.
func (s *Server) identifyCaller(ctx context.Context, request *http.Request, isPublic bool) (context.Context, error) {
	ctx = context.WithValue(ctx, requestKey{}, request)
	if isPublic {
		return ctx, nil
	}
	scheme, accessToken, _ := strings.Cut(request.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		accessToken = ""
	}
	caller, err := s.Auth.Authenticate(ctx, accessToken)
	return context.WithValue(ctx, memberKey{}, caller), err
}

// resolveClientAddress reads only the X-Forwarded-For entry that the outermost trusted proxy
// appended. Entries before it come from the client.
func (s *Server) resolveClientAddress(ctx context.Context) string {
	request := getRequest(ctx)
	forwardedAddresses := strings.FieldsFunc(strings.Join(request.Header.Values("X-Forwarded-For"), ","),
		func(character rune) bool { return character == ',' || character == ' ' })
	if s.TrustedProxyCount > 0 && len(forwardedAddresses) >= s.TrustedProxyCount {
		return normalizeClientAddress(forwardedAddresses[len(forwardedAddresses)-s.TrustedProxyCount])
	}
	return normalizeClientAddress(request.RemoteAddr)
}

// normalizeClientAddress drops what a client can vary at will: the port, and the last 64 bits of an IPv6 address.
func normalizeClientAddress(address string) string {
	if host, _, err := net.SplitHostPort(address); err == nil {
		address = host
	}
	if parsed, err := netip.ParseAddr(address); err == nil && parsed.Unmap().Is6() {
		return netip.PrefixFrom(parsed, 64).Masked().String()
	}
	return address
}

func getMember(ctx context.Context) member.Member {
	return ctx.Value(memberKey{}).(member.Member)
}

func getRequest(ctx context.Context) *http.Request {
	return ctx.Value(requestKey{}).(*http.Request)
}
