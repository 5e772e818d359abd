package fake_test

import (
	"testing"

	"tercet/dev/fake"
	"tercet/internal/apitest"
)

func TestObjectStoreContract(t *testing.T) {
	t.Parallel()

	apitest.RunObjectStoreTests(t, fake.ObjectStore{Directory: t.TempDir()})
}
