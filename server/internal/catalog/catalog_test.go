package catalog_test

import (
	"net/http"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet"
	"tercet/internal/api"
	"tercet/internal/apitest"
	"tercet/internal/app"
	"tercet/internal/calendar"
	"tercet/internal/catalog"
	"tercet/internal/tier"
)

func TestDailyIndexRuleCases(t *testing.T) {
	t.Parallel()
	type indexCase struct {
		LocalDate calendar.Date
		ItemCount int
		Expected  int
	}
	apitest.RunRuleCases(t, "dailyIndex", func(t *testing.T, ruleCase indexCase) {
		assert.Equal(t, ruleCase.Expected, catalog.GetDailyIndex(ruleCase.LocalDate, ruleCase.ItemCount))
	})
}

func TestCatalogMatchesItsSchema(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	document, err := openapi3.NewLoader().LoadFromData(tercet.OpenAPIDocument)
	require.NoError(t, err)

	actual := apitest.Decode[map[string]any](member.Send(http.MethodGet, "/catalog", nil))

	require.NoError(t, document.Components.Schemas["Catalog"].Value.VisitJSON(actual))
}

func TestUnchangedCatalogReturnsNotModified(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	entityTag := member.Send(http.MethodGet, "/catalog", nil).Header.Get("ETag")

	member.Send(http.MethodGet, "/catalog", nil, apitest.Header{Name: "If-None-Match", Value: entityTag}).RequireStatus(http.StatusNotModified)
}

func TestCatalogListsTheEnforcedEntitlements(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	assert.Equal(t, tier.Entitlements, apitest.Decode[api.Catalog](member.Send(http.MethodGet, "/catalog", nil)).Entitlements)
}

func TestContactEmailChangesTheCatalogAndItsETag(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	replica := server.StartReplica(func(config *app.Config, _ *app.Dependencies) { config.ContactEmail = "help@example.com" })

	assert.Equal(t, new("help@example.com"), apitest.Get[api.Catalog](replica.CreateMember(), "/catalog").ContactEmail)
	assert.NotEqual(t, server.Catalog.ETag, replica.Catalog.ETag)
}

func TestOneAudioSessionOfEachKindIsFree(t *testing.T) {
	t.Parallel()
	content, err := catalog.Load()
	require.NoError(t, err)

	var actual []string
	for _, session := range content.AudioSessions {
		if session.IsFree {
			actual = append(actual, string(session.Kind))
		}
	}

	assert.ElementsMatch(t, []string{"meditation", "breathwork", "reflection"}, actual)
}
