package journal_test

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
	"tercet/internal/convert"
)

func newEntryInput(body string) api.JournalEntryInput {
	return api.JournalEntryInput{
		ID: uuid.New(), Kind: api.JournalKindJournal, CreatedAt: apitest.MustParseTime(apitest.StartTime), Body: body,
	}
}

func newEdit(entry api.JournalEntry, body string) api.JournalEntryInput {
	return api.JournalEntryInput{ID: entry.ID, Kind: entry.Kind, CreatedAt: entry.CreatedAt, Body: body, BaseRevision: &entry.Revision}
}

func saveEntry(member *apitest.Member, input api.JournalEntryInput, headers ...apitest.Header) api.JournalEntry {
	return apitest.Decode[api.JournalEntry](member.Send(http.MethodPost, "/journal", input, headers...))
}

func deleteEntry(member *apitest.Member, entryID uuid.UUID) apitest.Response {
	return member.Send(http.MethodDelete, "/journal/"+entryID.String(), nil)
}

func listBodies(member *apitest.Member) []string {
	page := apitest.Decode[api.JournalEntryPage](member.Send(http.MethodGet, "/journal", nil))
	return convert.Slice(page.Items, func(entry api.JournalEntry) string { return entry.Body })
}

func TestSavingAnEntryCompletesTheMentalPillar(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	saveEntry(member, newEntryInput("A slow morning."))

	assert.True(t, member.GetToday().PillarDay.MentalDone)
}

func TestDeletingAnEntryKeepsItsDayDone(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	entry := saveEntry(member, newEntryInput("A slow morning."))

	deleteEntry(member, entry.ID).RequireStatus(http.StatusNoContent)

	assert.True(t, member.GetToday().PillarDay.MentalDone)
}

func TestEditKeepsLocalDate(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	edit := newEdit(saveEntry(member, newEntryInput("first")), "second")
	edit.CreatedAt = edit.CreatedAt.Add(-72 * time.Hour)

	actual := saveEntry(member, edit)

	assert.Equal(t, "2026-10-26", actual.LocalDate.String())
}

func TestStaleEditKeepsBothTexts(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	original := saveEntry(member, newEntryInput("original"))
	saveEntry(member, newEdit(original, "from the phone"))

	saveEntry(member, newEdit(original, "from the tablet"))

	assert.ElementsMatch(t, []string{"from the phone", "from the tablet"}, listBodies(member))
}

func TestEditOfADeletedEntryBecomesACopy(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	original := saveEntry(member, newEntryInput("original"))
	deleteEntry(member, original.ID).RequireStatus(http.StatusNoContent)

	actual := saveEntry(member, newEdit(original, "edited offline"))

	assert.Equal(t, &original.ID, actual.CopyOfID)
}

func TestRepeatedCreateDoesNotRestoreADeletedEntry(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	input := newEntryInput("original")
	deleteEntry(member, saveEntry(member, input).ID).RequireStatus(http.StatusNoContent)

	member.Send(http.MethodPost, "/journal", input).RequireProblem(http.StatusGone, api.ProblemCodeRecordDeleted)
}

func TestReplayReturnsTheOriginalResponseAndChangesNothing(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	input := newEntryInput("original")
	expected := saveEntry(member, input, apitest.WithIdempotencyKey("key"))
	saveEntry(member, newEdit(expected, "edited later"))

	actual := saveEntry(member, input, apitest.WithIdempotencyKey("key"))

	assert.Equal(t, expected, actual)
	assert.Equal(t, []string{"edited later"}, listBodies(member))
}

func TestReplayOfAConflictMakesOneCopy(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	original := saveEntry(member, newEntryInput("original"))
	saveEntry(member, newEdit(original, "from the phone"))
	expected := saveEntry(member, newEdit(original, "from the tablet"), apitest.WithIdempotencyKey("key"))

	actual := saveEntry(member, newEdit(original, "from the tablet"), apitest.WithIdempotencyKey("key"))

	assert.Equal(t, expected, actual)
	assert.Len(t, listBodies(member), 2)
}

func TestAnotherMembersEntryReturnsNotFound(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, otherMember := server.CreateMember(), server.CreateMember()
	entry := saveEntry(owner, newEntryInput("private"))

	otherMember.Send(http.MethodPost, "/journal", newEdit(entry, "overwritten")).RequireStatus(http.StatusNotFound)
	deleteEntry(otherMember, entry.ID).RequireStatus(http.StatusNotFound)

	assert.Equal(t, []string{"private"}, listBodies(owner))
}

func TestEmojiAndRightToLeftTextRoundTripUnchanged(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	expected := "  👩🏽‍🚀 שלום עולם\nمرحبا <b>'; --  "

	saveEntry(member, newEntryInput(expected))

	assert.Equal(t, []string{expected}, listBodies(member))
}

func TestBodyLimitCountsCodePoints(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()

	member.Send(http.MethodPost, "/journal", newEntryInput(strings.Repeat("🌿", 50_000))).RequireStatus(http.StatusOK)
	member.Send(http.MethodPost, "/journal", newEntryInput(strings.Repeat("🌿", 50_001))).RequireInvalidField("body")
}

func TestListPagesThroughEntriesWithTheSameTime(t *testing.T) {
	t.Parallel()
	member := apitest.NewServer(t).CreateMember()
	expected := convert.Slice([]string{"one", "two", "three"}, func(body string) api.JournalEntry {
		return saveEntry(member, newEntryInput(body))
	})

	firstPage := apitest.Decode[api.JournalEntryPage](member.Send(http.MethodGet, "/journal?limit=2", nil))
	require.NotNil(t, firstPage.NextCursor)
	lastPage := apitest.Decode[api.JournalEntryPage](member.Send(http.MethodGet, "/journal?limit=2&cursor="+*firstPage.NextCursor, nil))

	assert.ElementsMatch(t, expected, append(firstPage.Items, lastPage.Items...))
	assert.Nil(t, lastPage.NextCursor)
}
