package assistant

import (
	"context"
	"regexp"
	"strings"

	"tercet/internal/api"
	"tercet/internal/words"
)

const (
	capabilities = "I can tell you what is left today, your energy, your last sets and record for a lift, " +
		"your streaks and your week, suggest an audio session, and recall what you have told me."
	// questionExpression has the same meaning in Go and in PostgreSQL.
	questionExpression = `^[^.!]*\?\s*$|^\s*(what|when|where|which|who|why|how|did|does|is|are|am|can|could|should|do (i|you)|tell me|remind me)(['’]?s)?\s`
)

var (
	questionPattern = regexp.MustCompile(`(?i)` + questionExpression)
	recallPattern   = compilePhrases(
		`(?:when|where)(?:s| is| are| am| do| does)`, `what (?:date|day|time)`, `remind me`, `(?:you|u) (?:remember|recall)`,
		`(?:i|coach) (?:say|said|tell|told|mention|mentioned)`, `my (?:\w+ )?(?:goal|target)`,
	)
	notePattern = compilePhrases(`^(?:please )?(?:remember|note|fyi|just so you know|dont forget)`, `^my(?: \w+){1,4} (?:is|starts) (?:on|in|at|to|next)`)
	liftPattern = compilePhrases(
		`last`, `previous`, `best`, `records?`, `prs?`, `pbs?`, `max`, `e?1 ?rm`, `heaviest`, `how (?:much|many|heavy|strong)`,
		`weights?`, `reps`, `numbers`, `progress\w*`, `history`, `(?:hows|how is|how are|whats|what is) my`, `did i`,
		`next (?:time|session|workout)`,
	)
)

// answerFunc is a read-only function. text is the member's message, or the model's argument.
type answerFunc func(q inquiry, ctx context.Context, text string) (Reply, error)

// intents are tried in order. An answer without text passes the message on to the next.
var intents = []struct {
	pattern *regexp.Regexp
	answer  answerFunc
}{
	{recallPattern, inquiry.recallMessage},
	{compilePhrases(`hurts?`, `hurting`, `pains?`, `painful`, `injur\w+`, `aches?`, `aching`, `twinge`, `niggle`, `tweaked`, `swollen`, `dizzy`), inquiry.composePainReply},
	{notePattern, inquiry.acknowledgeNote},
	{compilePhrases(`form`, `technique`, `videos?`), inquiry.offerFormReview},
	{compilePhrases(`coach`, `human`, `real person`, `trainer`), inquiry.offerCoach},
	{compilePhrases(`eat\w*`, `diet`, `protein`, `calories?`, `supplements?`, `creatine`, `medic\w+`, `nutrition`), inquiry.answerUnmatched},
	{compilePhrases(`streaks?`, `in a row`, `consisten\w+`, `consecutive`), inquiry.describeStreaks},
	{liftPattern, inquiry.describeNamedLift},
	{compilePhrases(`records?`, `prs?`, `pbs?`, `personal bests?`, `best lifts?`, `strongest`), inquiry.describeRecords},
	{compilePhrases(`(?:last|latest|previous|recent) (?:workout|training|gym session)`, `last (?:train|trained|work out|worked out|lift|exercise)`), inquiry.describeLastWorkout},
	{compilePhrases(
		`meditat\w+`, `breath\w*`, `unwind`, `wind down`, `relax\w*`, `calm\w*`, `stress\w*`, `anxi\w+`, `nervous`, `overwhelmed`, `listen`, `audio`,
		`reflect\w*`, `mindful\w*`, `(?:cant|cannot|help me|trouble|struggling to) (?:sleep\w*|focus\w*|concentrat\w+|switch off)`,
		`fall(?:ing)? asleep`, `insomnia`, `before bed`, `(?:suggest|recommend|pick|which)(?: me)?(?: a)? session`, `(?:bad|rough|hard) day`,
	), inquiry.suggestAudioSession},
	{compilePhrases(`(?:my|this|last|past|the) week`, `weekly`, `(?:7|seven) days`, `recap`, `summar\w+`, `how (?:am i|have i been) doing`, `progress\w*`, `lately`), inquiry.reviewWeek},
	{compilePhrases(
		`energy`, `recover\w*`, `hrv`, `readiness`, `ready`, `sleep`, `slept`, `resting`, `heart rate`, `tired`, `exhausted`, `fatigued?`, `drained`,
		`knackered`, `sore`, `rest`, `rested`, `(?:go|train|push) (?:hard|heavy|it)`, `take it easy`, `should i (?:push|skip)`,
	), inquiry.describeEnergy},
	{compilePhrases(
		`(?:left|for|do|done|doing|about|hows|how is) today`, `^today`, `todays`, `(?:whats|what is|anything) (?:left|next)`, `remaining`, `to ?do list`, `tasks?`,
		`pillars?`, `score`, `alignment`, `my day`, `the plan`, `what (?:should|shall|can) i (?:do|train)`, `where (?:do|should) i start`, `am i done`,
	), inquiry.describeToday},
	{compilePhrases(`^\w+(?: \w+){0,2}$`, `^(?:and|what about|how about)`), inquiry.describeNamedLift},
	{compilePhrases(`^(?:thanks|thank you|thx|cheers|ok|okay|great|got it|perfect)(?: \w+){0,2}$`), newFixedAnswer("Any time.")},
	{compilePhrases(`^(?:hi|hello|hey|good (?:morning|afternoon|evening)|help)(?: \w+)?$`, `what (?:can|do) you do`, `(?:who|what) are you`), newFixedAnswer("Hello. " + capabilities)},
}

func (q inquiry) askBuiltInResponder(ctx context.Context) (Reply, error) {
	normalizedText := words.Normalize(q.message.Text)
	for _, intent := range intents {
		if !intent.pattern.MatchString(normalizedText) {
			continue
		}
		if reply, err := intent.answer(q, ctx, q.message.Text); err != nil || reply.Text != "" {
			return reply, err
		}
	}
	return q.answerUnmatched(ctx, q.message.Text)
}

func (q inquiry) answerUnmatched(ctx context.Context, text string) (Reply, error) {
	if !questionPattern.MatchString(text) {
		return newReply("Noted, and I can recall it later. I have no answer of my own to that, but your coach may.", q.newCoachAction()), nil
	}
	reply := newReply("I cannot answer that one, but your coach can. "+capabilities, q.newCoachAction())
	recalled, err := q.recallMessage(ctx, text)
	if recalled.Text != "" {
		reply.Text = "This is the closest I have. " + recalled.Text
	}
	return reply, err
}

func (inquiry) acknowledgeNote(_ context.Context, text string) (Reply, error) {
	if strings.Contains(text, "?") {
		return Reply{}, nil
	}
	return newReply("Noted. Ask me about it whenever you need it."), nil
}

func (q inquiry) composePainReply(context.Context, string) (Reply, error) {
	return newReply("Stop anything that hurts. During a workout, tap Hurts to swap the exercise. "+
		"I cannot give medical advice, so see a doctor or physiotherapist if it lasts or gets worse. Your coach can adjust your training.",
		q.newCoachAction()), nil
}

func (q inquiry) offerFormReview(context.Context, string) (Reply, error) {
	return newReply("Your coach can check your form from a clip of up to 60 seconds. Their feedback appears with the video.",
		api.ChatAction{Type: api.ChatActionTypeOpenFormVideos, Label: "Open form videos"}, q.newCoachAction()), nil
}

func (q inquiry) offerCoach(context.Context, string) (Reply, error) {
	return newReply("I can pass this to your coach. They will see this message and anything you add, and nothing else from our chat.",
		q.newCoachAction()), nil
}

func newFixedAnswer(text string) answerFunc {
	return func(inquiry, context.Context, string) (Reply, error) { return newReply(text), nil }
}
