package tier_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"

	"tercet/internal/api"
	"tercet/internal/tier"
)

func TestEachTierIncludesItsFeatures(t *testing.T) {
	t.Parallel()
	alignedFeatures := []api.Feature{api.FeatureFullLibrary, api.FeatureWearables, api.FeatureProgressPhotos}
	allFeatures := slices.Concat(alignedFeatures, []api.Feature{api.FeatureCoaching, api.FeatureFormVideos, api.FeatureConcierge})

	for memberTier, expected := range map[api.Tier][]api.Feature{api.TierFree: {}, api.TierAligned: alignedFeatures, api.TierElite: allFeatures} {
		actual := slices.DeleteFunc(slices.Clone(allFeatures), func(feature api.Feature) bool {
			return tier.RequireFeature(memberTier, feature) != nil
		})
		assert.Equal(t, expected, actual, memberTier)
	}
}
