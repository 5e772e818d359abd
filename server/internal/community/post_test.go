package community_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"tercet/internal/api"
	"tercet/internal/apitest"
)

const postsPath = "/community/posts"

func createAuthor(server *apitest.Server) *apitest.Member {
	author := server.CreateMember()
	author.UpdateProfile(api.UserPatch{HasAcceptedGuidelines: new(true)})
	return author
}

func createPost(member *apitest.Member, body string) api.Post {
	return apitest.Decode[api.Post](member.Send(http.MethodPost, postsPath, api.PostInput{ID: uuid.New(), Body: body}))
}

func listPosts(member *apitest.Member, query string) api.PostPage {
	return apitest.Decode[api.PostPage](member.Send(http.MethodGet, postsPath+"?"+query, nil))
}

func TestFeedPagesEveryMembersPostsNewestFirst(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := createAuthor(server)
	older := createPost(createAuthor(server), "older")
	server.Clock.Advance(time.Minute)
	newer := createPost(member, "newer")

	firstPage := listPosts(member, "limit=1")
	require.NotNil(t, firstPage.NextCursor)
	lastPage := listPosts(member, "limit=1&cursor="+*firstPage.NextCursor)

	assert.Equal(t, []api.Post{newer, older}, append(firstPage.Items, lastPage.Items...))
}

func TestPostNamesItsAuthor(t *testing.T) {
	t.Parallel()
	member := createAuthor(apitest.NewServer(t))
	member.UpdateProfile(api.UserPatch{DisplayName: new("Maya")})

	assert.Equal(t, api.Author{ID: member.User.ID, DisplayName: "Maya"}, createPost(member, "Hello").Author)
}

func TestRepeatedIDReturnsTheExistingPost(t *testing.T) {
	t.Parallel()
	member := createAuthor(apitest.NewServer(t))
	expected := createPost(member, "first")

	actual := apitest.Decode[api.Post](member.Send(http.MethodPost, postsPath, api.PostInput{ID: expected.ID, Body: "second"}))

	assert.Equal(t, expected, actual)
}

func TestRetryDoesNotRestoreADeletedPost(t *testing.T) {
	t.Parallel()
	member := createAuthor(apitest.NewServer(t))
	post := createPost(member, "Hello")
	member.Send(http.MethodDelete, postsPath+"/"+post.ID.String(), nil).RequireStatus(http.StatusNoContent)

	member.Send(http.MethodPost, postsPath, post).RequireProblem(http.StatusGone, api.ProblemCodeRecordDeleted)

	assert.Empty(t, listPosts(member, "").Items)
}

func TestWriteToAnotherMembersPostReturnsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	member := createAuthor(server)
	post := createPost(createAuthor(server), "Hello")

	member.Send(http.MethodPost, postsPath, api.PostInput{ID: post.ID, Body: "overwritten"}).RequireStatus(http.StatusNotFound)
	member.Send(http.MethodDelete, postsPath+"/"+post.ID.String(), nil).RequireStatus(http.StatusNotFound)

	assert.Equal(t, []api.Post{post}, listPosts(member, "").Items)
}

func TestBodyHolds1To1000CodePoints(t *testing.T) {
	t.Parallel()
	member := createAuthor(apitest.NewServer(t))

	createPost(member, strings.Repeat("🌿", 1000))
	for _, body := range []string{"", " \n", strings.Repeat("🌿", 1001)} {
		member.Send(http.MethodPost, postsPath, api.PostInput{ID: uuid.New(), Body: body}).RequireInvalidField("body")
	}
}

func TestPostsPast30InAnHourAreThrottled(t *testing.T) {
	t.Parallel()
	member := createAuthor(apitest.NewServer(t))
	for range 30 {
		createPost(member, "Hello")
	}

	response := member.Send(http.MethodPost, postsPath, api.PostInput{ID: uuid.New(), Body: "Hello"})

	response.RequireProblem(http.StatusTooManyRequests, api.ProblemCodeRateLimited)
}
