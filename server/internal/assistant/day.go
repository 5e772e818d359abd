package assistant

import (
	"context"
	"fmt"
	"slices"

	"tercet/internal/api"
	"tercet/internal/convert"
	"tercet/internal/pillarday"
	"tercet/internal/postgres/db"
	"tercet/internal/today"
)

const weekDayCount = 7

var (
	physicalAction = api.ChatAction{Type: api.ChatActionTypeOpenPhysical, Label: "Plan a workout"}
	todayAction    = api.ChatAction{Type: api.ChatActionTypeOpenToday, Label: "Open Today"}
	insightsAction = api.ChatAction{Type: api.ChatActionTypeOpenInsights, Label: "See insights"}

	pillarTasks = []struct {
		pillar      api.Pillar
		isDone      func(api.PillarDay) bool
		description string
		action      api.ChatAction
	}{
		{api.PillarPhysical, func(day api.PillarDay) bool { return day.PhysicalDone }, "a workout or the daily challenge", physicalAction},
		{
			api.PillarMental, func(day api.PillarDay) bool { return day.MentalDone }, "a few lines in your journal",
			api.ChatAction{Type: api.ChatActionTypeOpenMental, Label: "Write an entry"},
		},
		{
			api.PillarSpirit, func(day api.PillarDay) bool { return day.SpiritDone }, "a meditation or breathing session",
			api.ChatAction{Type: api.ChatActionTypeOpenSpirit, Label: "Choose a session"},
		},
	}

	adviceByEnergyState = map[api.EnergyState]string{
		api.EnergyStatePush:    "You are well recovered, so today is a day to push.",
		api.EnergyStateSteady:  "Your energy is middling, so train steady today.",
		api.EnergyStateRecover: "Your body is still recovering, so make today a mobility day.",
	}
)

func (q inquiry) describeToday(ctx context.Context, _ string) (Reply, error) {
	day, err := today.Get(ctx, q.Store, q.owner, q.Catalog.Quotes)
	if err != nil {
		return Reply{}, err
	}
	var (
		descriptions []string
		actions      []api.ChatAction
	)
	for _, task := range pillarTasks {
		if !task.isDone(day.PillarDay) {
			descriptions, actions = append(descriptions, task.description), append(actions, task.action)
		}
	}
	score := fmt.Sprintf(" Your alignment score is %d.", day.PillarDay.Score)
	if len(descriptions) == 0 {
		return newReply("All three pillars are done today."+score, todayAction), nil
	}
	return newReply("Still open today: "+convert.JoinWithAnd(descriptions)+"."+score, actions...), nil
}

func (q inquiry) describeEnergy(ctx context.Context, _ string) (Reply, error) {
	day, err := today.Get(ctx, q.Store, q.owner, q.Catalog.Quotes)
	if err != nil {
		return Reply{}, err
	}
	readings := convert.ValueOrZero(day.RecoveryDay)
	if readings.Energy == nil {
		return newReply("I have no recovery readings for today, so go by how you feel. If you are sore or short of sleep, mobility is a good choice.",
			api.ChatAction{Type: api.ChatActionTypeOpenWearables, Label: "Check wearables"}, physicalAction), nil
	}
	return newReply(adviceByEnergyState[readings.Energy.State]+" That comes from "+formatReadings(readings)+".", physicalAction), nil
}

func formatReadings(day api.RecoveryDay) string {
	var phrases []string
	if day.RecoveryPct != nil {
		phrases = append(phrases, fmt.Sprintf("recovery of %d%%", *day.RecoveryPct))
	}
	if day.HrvMs != nil {
		phrase := fmt.Sprintf("HRV of %.0f ms", *day.HrvMs)
		if day.Energy.BaselineHrvMs != nil {
			phrase += fmt.Sprintf(" (usually %.0f)", *day.Energy.BaselineHrvMs)
		}
		phrases = append(phrases, phrase)
	}
	if day.SleepMin != nil {
		phrases = append(phrases, fmt.Sprintf("%d h %d min of sleep", *day.SleepMin/60, *day.SleepMin%60))
	}
	if day.RestingHr != nil {
		phrases = append(phrases, fmt.Sprintf("a resting heart rate of %d", *day.RestingHr))
	}
	return convert.JoinWithAnd(phrases)
}

func (q inquiry) describeStreaks(ctx context.Context, _ string) (Reply, error) {
	rows, err := q.Store.ListStreaks(ctx, q.owner.ID)
	phrases := convert.Slice(pillarday.ToStreaks(rows, q.getLocalDate()), func(run api.Streak) string {
		return fmt.Sprintf("%s %s (best %d)", run.Pillar, formatCount(run.Current, "day"), run.Best)
	})
	return newReply("Your streaks: "+convert.JoinWithAnd(phrases)+".", insightsAction), err
}

func (q inquiry) reviewWeek(ctx context.Context, _ string) (Reply, error) {
	lastDate := q.getLocalDate()
	firstDate := lastDate - weekDayCount + 1
	rows, err := q.Store.ListPillarDays(ctx, db.ListPillarDaysParams{UserID: q.owner.ID, FirstDate: firstDate, LastDate: lastDate})
	if err != nil {
		return Reply{}, fmt.Errorf("list pillar days: %w", err)
	}
	totals, err := q.Store.GetPracticeTotals(ctx, db.GetPracticeTotalsParams{UserID: q.owner.ID, LocalDate: firstDate})
	if err != nil {
		return Reply{}, fmt.Errorf("get practice totals: %w", err)
	}

	scoreTotal, doneCounts := 0, make([]int, len(pillarTasks))
	for _, day := range convert.Slice(rows, pillarday.ToPillarDay) {
		scoreTotal += day.Score
		for index, task := range pillarTasks {
			if task.isDone(day) {
				doneCounts[index]++
			}
		}
	}
	if slices.Max(doneCounts) == 0 && totals.WorkoutCount == 0 {
		return newReply("No pillar is logged for the last 7 days. One small practice today is enough to begin.", todayAction), nil
	}
	var phrases []string
	for index, task := range pillarTasks {
		phrases = append(phrases, fmt.Sprintf("%s on %s", task.pillar, formatCount(doneCounts[index], "day")))
	}
	reply := newReply(fmt.Sprintf("In the last 7 days you completed %s, with %s and %s of stillness. Your alignment score averaged %.0f.",
		convert.JoinWithAnd(phrases), formatCount(totals.WorkoutCount, "workout"), formatCount(totals.SpiritMin, "minute"),
		float64(scoreTotal)/weekDayCount), insightsAction)
	if lowestCount := slices.Min(doneCounts); lowestCount < slices.Max(doneCounts) {
		task := pillarTasks[slices.Index(doneCounts, lowestCount)]
		reply.Text += fmt.Sprintf(" The %s pillar has the most room to grow.", task.pillar)
		reply.Actions = append(reply.Actions, task.action)
	}
	return reply, nil
}
