// Package tier holds the one table of what each paid tier includes.
package tier

import (
	"slices"

	"tercet/internal/api"
	"tercet/internal/problem"
)

// Entitlements lists the paid features. Everything that it does not list is free.
var Entitlements = []api.Entitlement{
	{Feature: api.FeatureFullLibrary, Tiers: []api.Tier{api.TierAligned, api.TierElite}},
	{Feature: api.FeatureWearables, Tiers: []api.Tier{api.TierAligned, api.TierElite}},
	{Feature: api.FeatureProgressPhotos, Tiers: []api.Tier{api.TierAligned, api.TierElite}},
	{Feature: api.FeatureCoaching, Tiers: []api.Tier{api.TierElite}},
	{Feature: api.FeatureFormVideos, Tiers: []api.Tier{api.TierElite}},
	{Feature: api.FeatureConcierge, Tiers: []api.Tier{api.TierElite}},
}

// ListTiers returns the tiers that include a paid feature.
func ListTiers(feature api.Feature) []api.Tier {
	for _, entitlement := range Entitlements {
		if entitlement.Feature == feature {
			return entitlement.Tiers
		}
	}
	return nil
}

// RequireFeature returns a tierRequired problem unless memberTier includes feature.
func RequireFeature(memberTier api.Tier, feature api.Feature) error {
	if slices.Contains(ListTiers(feature), memberTier) {
		return nil
	}
	return problem.New(api.ProblemCodeTierRequired, "tier %s does not include feature %s", memberTier, feature)
}
