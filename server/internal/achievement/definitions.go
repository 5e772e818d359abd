package achievement

import (
	"fmt"
	"slices"
	"strconv"

	"tercet/internal/api"
	"tercet/internal/convert"
	"tercet/internal/notification"
)

var definitions = []api.BadgeDefinition{
	defineBadge(api.BadgeCategoryWorkouts, 1, "First workout", "Finish your first workout."),
	defineBadge(api.BadgeCategoryWorkouts, 10, "10 workouts", "Finish 10 workouts."),
	defineBadge(api.BadgeCategoryWorkouts, 25, "25 workouts", "Finish 25 workouts."),
	defineBadge(api.BadgeCategoryWorkouts, 50, "50 workouts", "Finish 50 workouts."),
	defineBadge(api.BadgeCategoryWorkouts, 100, "100 workouts", "Finish 100 workouts."),
	defineBadge(api.BadgeCategoryProgramWeeks, 4, "Week 4", "Train in week 4 of your programme or later."),
	defineBadge(api.BadgeCategoryProgramWeeks, 8, "Week 8", "Train in week 8 of your programme or later."),
	defineBadge(api.BadgeCategoryProgramWeeks, 12, "Week 12", "Train in week 12 of your programme or later."),
	defineBadge(api.BadgeCategoryProgramWeeks, 16, "Week 16", "Train in week 16 of your programme or later."),
	defineBadge(api.BadgeCategoryRecords, 1, "New ground", "Beat one of your personal records."),
	defineBadge(api.BadgeCategoryRecords, 10, "Climbing", "Beat your personal records 10 times."),
	defineBadge(api.BadgeCategoryRecords, 25, "High ridge", "Beat your personal records 25 times."),
	defineBadge(api.BadgeCategoryRecords, 50, "Summit", "Beat your personal records 50 times."),
	defineBadge(api.BadgeCategoryPhysicalStreak, 7, "Spark", "Complete the physical pillar 7 days in a row."),
	defineBadge(api.BadgeCategoryPhysicalStreak, 30, "Flame", "Complete the physical pillar 30 days in a row."),
	defineBadge(api.BadgeCategoryPhysicalStreak, 100, "Forge", "Complete the physical pillar 100 days in a row."),
	defineBadge(api.BadgeCategoryMentalStreak, 7, "Page", "Write 7 days in a row."),
	defineBadge(api.BadgeCategoryMentalStreak, 30, "Chapter", "Write 30 days in a row."),
	defineBadge(api.BadgeCategoryMentalStreak, 100, "Book", "Write 100 days in a row."),
	defineBadge(api.BadgeCategorySpiritStreak, 7, "Seed", "Complete the spirit pillar 7 days in a row."),
	defineBadge(api.BadgeCategorySpiritStreak, 30, "Leaf", "Complete the spirit pillar 30 days in a row."),
	defineBadge(api.BadgeCategorySpiritStreak, 100, "Tree", "Complete the spirit pillar 100 days in a row."),
	defineBadge(api.BadgeCategoryCompleteDays, 1, "First tercet", "Complete all three pillars in one day."),
	defineBadge(api.BadgeCategoryCompleteDays, 7, "In step", "Complete all three pillars on 7 days."),
	defineBadge(api.BadgeCategoryCompleteDays, 30, "In balance", "Complete all three pillars on 30 days."),
	defineBadge(api.BadgeCategoryCompleteDays, 100, "Full circle", "Complete all three pillars on 100 days."),
}

// maxTarget is the total beyond which no badge changes.
var maxTarget = slices.Max(convert.Slice(definitions, func(definition api.BadgeDefinition) int { return definition.Target }))

func defineBadge(category api.BadgeCategory, target int, title, description string) api.BadgeDefinition {
	return api.BadgeDefinition{
		Type: api.BadgeType(string(category) + strconv.Itoa(target)), Category: category, Target: target, Title: title, Description: description,
	}
}

// FindDefinition returns nil for an unknown badgeType.
func FindDefinition(badgeType api.BadgeType) *api.BadgeDefinition {
	for index, definition := range definitions {
		if definition.Type == badgeType {
			return &definitions[index]
		}
	}
	return nil
}

// describeMilestone returns the notification of a badge, and false for a badge that has none.
func describeMilestone(definition api.BadgeDefinition) (notification.Message, bool) {
	message := notification.Message{
		Title:  "Milestone: " + definition.Title,
		Target: api.NotificationTarget{Type: api.NotificationTargetTypeBadge, ID: string(definition.Type)},
	}
	switch {
	case definition.Category == api.BadgeCategoryWorkouts && definition.Target > 1:
		message.Kind, message.Body = api.NotificationKindWorkoutMilestone, fmt.Sprintf("You have finished %d workouts.", definition.Target)
	case definition.Category == api.BadgeCategoryProgramWeeks:
		message.Kind, message.Body = api.NotificationKindProgramWeek, fmt.Sprintf("You have reached week %d of your programme.", definition.Target)
	}
	return message, message.Kind != ""
}
