package community_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

func sendReport(reporter *apitest.Member, kind api.ContentKind, contentID uuid.UUID) apitest.Response {
	return reporter.Send(http.MethodPost, "/community/reports", api.ReportInput{Kind: kind, ContentID: contentID, Reason: api.ReportReasonSpam})
}

func sendBlock(method string, owner, blocked *apitest.Member) {
	owner.Send(method, "/community/blocks/"+blocked.User.ID.String(), nil).RequireStatus(http.StatusNoContent)
}

func TestRepeatedReportHidesAPostOnlyFromItsReporter(t *testing.T) {
	t.Parallel()
	f := newPostFixture(t)

	for range 3 {
		sendReport(f.reader, api.ContentKindPost, f.postID).RequireStatus(http.StatusNoContent)
	}

	assert.Empty(t, listPosts(f.reader, "").Items)
	assert.Len(t, listPosts(f.CreateMember(), "").Items, 1)
}

func TestThirdReportHidesAPostFromEveryone(t *testing.T) {
	t.Parallel()
	f := newPostFixture(t)

	for range 3 {
		require.Len(t, listPosts(f.reader, "").Items, 1)
		sendReport(f.CreateMember(), api.ContentKindPost, f.postID).RequireStatus(http.StatusNoContent)
	}

	assert.Empty(t, listPosts(f.reader, "").Items)
}

func TestThirdReportHidesACommentFromEveryone(t *testing.T) {
	t.Parallel()
	f := newPostFixture(t)
	comment := apitest.Decode[api.Comment](f.sendComment(f.reader))

	for range 3 {
		sendReport(f.CreateMember(), api.ContentKindComment, comment.ID).RequireStatus(http.StatusNoContent)
	}

	assert.Empty(t, f.listComments(f.author))
	assert.Zero(t, f.getPost(f.author).CommentCount)
}

func TestReportsPast20InAnHourAreThrottled(t *testing.T) {
	t.Parallel()
	f := newPostFixture(t)
	for range 20 {
		sendReport(f.reader, api.ContentKindPost, uuid.New()).RequireStatus(http.StatusNotFound)
	}

	sendReport(f.reader, api.ContentKindPost, f.postID).RequireProblem(http.StatusTooManyRequests, api.ProblemCodeRateLimited)
}

func TestBlockHidesBothMembersFromEachOther(t *testing.T) {
	t.Parallel()
	f := newPostFixture(t)
	f.sendComment(f.reader).RequireStatus(http.StatusOK)

	sendBlock(http.MethodPut, f.author, f.reader)

	assert.Empty(t, listPosts(f.reader, "").Items)
	assert.Empty(t, f.listComments(f.author))
}

func TestBlockedMemberCannotReactToAPost(t *testing.T) {
	t.Parallel()
	f := newPostFixture(t)

	sendBlock(http.MethodPut, f.author, f.reader)

	f.sendComment(f.reader).RequireStatus(http.StatusNotFound)
	f.reader.Send(http.MethodPut, f.path+"/like", nil).RequireStatus(http.StatusNotFound)
}

func TestOnlyTheBlockerRemovesABlock(t *testing.T) {
	t.Parallel()
	f := newPostFixture(t)
	listBlocked := func() api.Authors {
		return apitest.Decode[api.Authors](f.author.Send(http.MethodGet, "/community/blocks", nil))
	}
	sendBlock(http.MethodPut, f.author, f.reader)

	sendBlock(http.MethodDelete, f.reader, f.author)
	assert.Equal(t, api.Authors{{ID: f.reader.User.ID}}, listBlocked())
	sendBlock(http.MethodDelete, f.author, f.reader)
	assert.Empty(t, listBlocked())
}
