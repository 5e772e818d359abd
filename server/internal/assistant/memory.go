package assistant

import (
	"context"
	"fmt"

	"tercet/internal/api"
	"tercet/internal/postgres/db"
	"tercet/internal/words"
)

// recallWordPattern matches the stop words of a recall question, which are not search terms.
var recallWordPattern = compilePhrases(`remind`, `remember`, `recall`, `say`, `said`, `tell`, `told`, `mention(?:ed)?`, `coach`, `date`, `day`, `time`, `last`, `today`)

// searchMessages returns the earlier statements of the member and their coach that best match text.
func (q inquiry) searchMessages(ctx context.Context, text string) ([]db.SearchChatMessagesRow, error) {
	rows, err := q.Store.SearchChatMessages(ctx, db.SearchChatMessagesParams{
		UserID: q.owner.ID, Query: recallWordPattern.ReplaceAllString(words.Normalize(text), ""), ExcludedPattern: questionExpression,
	})
	if err != nil {
		return nil, fmt.Errorf("search chat messages: %w", err)
	}
	return rows, nil
}

// recallMessage quotes the best match, and has no text when there is none.
func (q inquiry) recallMessage(ctx context.Context, text string) (Reply, error) {
	if !questionPattern.MatchString(text) {
		return Reply{}, nil
	}
	rows, err := q.searchMessages(ctx, text)
	if len(rows) == 0 {
		return Reply{}, err
	}
	return newReply(q.quoteMessage(rows[0])), nil
}

func (q inquiry) quoteMessage(row db.SearchChatMessagesRow) string {
	source := "You told me"
	if api.ChatRole(row.Role) == api.ChatRoleCoach {
		source = "Your coach wrote"
	}
	return fmt.Sprintf("%s %s: “%s”", source, q.formatDate(q.owner.Zones.DateAt(row.CreatedAt)), row.Text)
}
