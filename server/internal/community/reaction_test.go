package community_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

// postFixture is a post with its author and another member.
type postFixture struct {
	*apitest.Server
	author, reader *apitest.Member
	postID         uuid.UUID
	path           string
}

func newPostFixture(t *testing.T) postFixture {
	t.Helper()
	server := apitest.NewServer(t)
	author := createAuthor(server)
	postID := createPost(author, "Hello").ID
	return postFixture{Server: server, author: author, reader: createAuthor(server), postID: postID, path: postsPath + "/" + postID.String()}
}

func (f postFixture) sendComment(commenter *apitest.Member) apitest.Response {
	return commenter.Send(http.MethodPost, f.path+"/comments", api.CommentInput{ID: uuid.New(), Body: "Well done"})
}

func (f postFixture) listComments(viewer *apitest.Member) []api.Comment {
	return apitest.Decode[api.CommentPage](viewer.Send(http.MethodGet, f.path+"/comments", nil)).Items
}

func (f postFixture) getPost(viewer *apitest.Member) api.Post {
	return apitest.Decode[api.Post](viewer.Send(http.MethodGet, f.path, nil))
}

func TestPublishingNeedsAcceptedGuidelines(t *testing.T) {
	t.Parallel()
	f := newPostFixture(t)
	newMember := f.CreateMember()

	sendPost(newMember, api.PostInput{}).RequireProblem(http.StatusForbidden, api.ProblemCodeGuidelinesNotAccepted)
	f.sendComment(newMember).RequireProblem(http.StatusForbidden, api.ProblemCodeGuidelinesNotAccepted)
}

func TestLikeCountsOncePerMember(t *testing.T) {
	t.Parallel()
	f := newPostFixture(t)

	for range 2 {
		assert.True(t, apitest.Decode[api.Post](f.reader.Send(http.MethodPut, f.path+"/like", nil)).IsLiked)
	}

	assert.Equal(t, 1, f.getPost(f.author).LikeCount)
	assert.False(t, f.getPost(f.author).IsLiked)
}

func TestUnlikeRemovesTheLike(t *testing.T) {
	t.Parallel()
	f := newPostFixture(t)
	f.reader.Send(http.MethodPut, f.path+"/like", nil).RequireStatus(http.StatusOK)

	assert.Zero(t, apitest.Decode[api.Post](f.reader.Send(http.MethodDelete, f.path+"/like", nil)).LikeCount)
}

func TestRetriedCommentAppearsOnce(t *testing.T) {
	t.Parallel()
	f := newPostFixture(t)
	comment := apitest.Decode[api.Comment](f.sendComment(f.reader))

	f.reader.Send(http.MethodPost, f.path+"/comments", comment).RequireStatus(http.StatusOK)

	assert.Equal(t, []api.Comment{comment}, f.listComments(f.author))
	assert.Equal(t, 1, f.getPost(f.author).CommentCount)
}

func TestOnlyItsAuthorDeletesAComment(t *testing.T) {
	t.Parallel()
	f := newPostFixture(t)
	commentPath := "/community/comments/" + apitest.Decode[api.Comment](f.sendComment(f.reader)).ID.String()

	f.author.Send(http.MethodDelete, commentPath, nil).RequireStatus(http.StatusNotFound)
	f.reader.Send(http.MethodDelete, commentPath, nil).RequireStatus(http.StatusNoContent)

	assert.Empty(t, f.listComments(f.author))
}
