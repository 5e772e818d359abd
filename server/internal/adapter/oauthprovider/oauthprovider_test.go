package oauthprovider

import (
	"net/http"
	"strconv"
	"testing"
	"time"

	"github.com/stretchr/testify/require"
)

func FuzzRetryAfterIsWholeSecondsOrZero(f *testing.F) {
	for _, header := range []string{"120", "", "-5", "5m", "1h5", "99999999999999999999"} {
		f.Add(header)
	}
	f.Fuzz(func(t *testing.T, header string) {
		if _, err := http.ParseTime(header); err == nil {
			return
		}
		if delay := parseRetryAfter(header); delay != 0 {
			require.Regexp(t, `^0*`+strconv.Itoa(int(delay/time.Second))+`$`, header)
			require.Positive(t, delay)
		}
	})
}
