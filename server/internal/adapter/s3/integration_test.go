//go:build integration

package s3_test

import (
	"net/url"
	"testing"

	"github.com/stretchr/testify/require"

	"tercet/internal/apitest"
)

func TestObjectStoreContractOnAnS3Server(t *testing.T) {
	serverURL, err := url.Parse(apitest.RequireEnvironment(t, "TEST_S3_URL"))
	require.NoError(t, err)
	secretAccessKey, _ := serverURL.User.Password()

	apitest.RunObjectStoreTests(t, openTestStore(t, serverURL.Host, serverURL.User.Username(), secretAccessKey))
}
