package purchase_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/internal/api"
	"tercet/internal/apitest"
	"tercet/internal/app"
)

func TestVerifiedReceiptSetsTheTier(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	member.PurchaseTier(api.TierElite)

	assert.Equal(t, api.TierElite, member.GetUser().Tier)
}

func TestUnverifiedReceiptIsAFieldError(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	member.Send(http.MethodPost, "/purchases", api.Purchase{Receipt: "fake:platinum"}).RequireInvalidField("receipt")
}

func TestPurchasesAreClosedWithoutAVerifier(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, func(_ *app.Config, dependencies *app.Dependencies) { dependencies.ReceiptVerifier = nil })

	response := server.CreateMember().Send(http.MethodPost, "/purchases", api.Purchase{Receipt: "fake:elite"})

	response.RequireProblem(http.StatusForbidden, api.ProblemCodePurchasesClosed)
}
