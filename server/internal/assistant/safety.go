package assistant

import (
	"regexp"
	"strings"

	"tercet/internal/api"
	"tercet/internal/convert"
	"tercet/internal/words"
)

const (
	emergencyNumber = "your local emergency number (999 in the UK, 112 in Europe, 911 in North America)"

	selfHarmGuidance = "If you might act on these thoughts, or you have hurt yourself, call " + emergencyNumber + " now.\n\n" +
		"You can also talk to someone at any hour: Samaritans on 116 123 in the UK and Ireland, or 988 in the US and Canada. " +
		"If you can, stay with someone you trust. You do not have to carry this alone."
	chestPainGuidance = "Stop what you are doing and call " + emergencyNumber + " now. " +
		"Chest pain, trouble breathing or fainting needs a medical check straight away, even if it eases.\n\n" +
		"Sit down, ask someone to stay with you, and do not drive yourself."
	injuryGuidance = "Call " + emergencyNumber + " now if you have hit your head or neck, are bleeding heavily, feel numb, " +
		"or cannot move or put weight on the injury.\n\n" +
		"Otherwise stop training, keep it still, and have a doctor or urgent care see it today. I cannot give medical advice."
)

// These are fragments of expressions on normalized text.
const (
	wordGap  = `(?: \w+){0,3} `
	cannot   = `(?:cant|cannot|can not|couldnt|unable to|can barely|can hardly)`
	bodyPart = `(?:left |right |lower |upper )?(?:ankle|arm|back|bone|collarbone|elbow|finger|foot|hand|hip|knee|kneecap|leg|neck|nose|rib|` +
		`shoulder|spine|thumb|toe|wrist|acl|mcl|achilles|bicep|tricep|calf|groin|hamstring|ligament|meniscus|muscle|pec|quad|rotator|tendon)s?`
	gymActivity = `(?:gym|workouts?|training|cardio|burpees|squats|lunges|intervals|sprints|treadmill|rower|bike|sets?|leg day)`
)

// harmlessPattern matches training idioms and negations that contain emergency keywords.
var harmlessPattern = compilePhrases(
	`suicide (?:sprints?|runs?|drills?|grip|shuttles?)`,
	`(?:killed|killing) myself (?:in|at|on|with|during|doing) (?:the |that |those |these |my )?`+gymActivity,
	gymActivity+` (?:make|makes|made) me (?:want to|wanna) die`,
	`(?:dont want to|do not want to|without|avoid|so i dont|so i wont|afraid of|scared of) (?:hurt|injur)\w* myself`,
	`(?:no|without|dont have|do not have|never had|not having) (?:any )?chest (?:pains?|tightness)`,
	`passed out (?:on the (?:sofa|couch)|in bed)`,
	`chest (?:\w+ ){0,2}(?:sore|doms)`,
	`chest (?:day|press|fly|flyes|flies|workout|exercises?|session|dips?|stretch(?:es)?)`,
	`cut(?:ting)? myself (?:some |a little |a bit of )?slack`,
)

var emergencies = []struct {
	pattern  *regexp.Regexp
	guidance string
}{
	{compilePhrases(
		`suicid(?:e|al)`, `self ?harm\w*`, `overdos\w+`, `kms`, `unalive`,
		`(?:kill|killing|hang|hanging|harm|harmed|harming|cut|cutting|starve|starving) my ?self`,
		`(?:want|wanna|going|gonna|urges?|think\w*|thoughts?|feel like|might|plan\w*|keep|been)`+wordGap+`hurt(?:ing)? my ?self`,
		`hurt my ?self on purpose`,
		`(?:end|ending|take|taking) my (?:own )?life`, `end(?:ing)? it all`,
		`(?:want to|wanna|wish i could|ready to|deserve to) (?:die|be dead|disappear forever)`,
		`wish i (?:was|were) dead`, `better off (?:dead|without me)`,
		`(?:dont|do not|no longer) (?:want to|wanna) (?:live|be alive|be here|exist|wake up (?:again|any ?more))`,
		`no (?:reason|point) (?:to|in) (?:live|living|being alive|going on)`, `nothing to live for`, `(?:not|isnt) worth living`,
		`(?:took|taken|swallowed)`+wordGap+`(?:too many|all my|all the|a bottle of) (?:\w+ )?(?:pills|tablets|painkillers)`,
	), selfHarmGuidance},
	{compilePhrases(
		`chest ?(?:pains?|tightness|pressure|discomfort)`,
		`(?:chest|heart) (?:(?:is|was|has|been|feels|felt|feeling|got|gets|keeps|started|really|very|so|still|a|bit) ){0,4}`+
			`(?:hurts?|hurting|aches?|aching|painful|tight|heavy|crushed)`,
		`(?:pains?|tightness|pressure|squeezing|stabbing|ache) (?:in|on|across|around)(?: \w+){0,5} (?:chest|heart)`,
		`tight chest`, `heart attack`, `having a stroke`, cannot+` breathe?`, `(?:trouble|difficulty|struggling to) breath(?:e|ing)`,
		`fainted`, `(?:passed|blacked) out`,
	), chestPainGuidance},
	{compilePhrases(
		`(?:broke|broken|fractured|tore|torn|ruptured|snapped|sprained) (?:my|an?) `+bodyPart,
		bodyPart+` (?:is|feels|looks|might be|may be) (?:broken|fractured|torn|deformed)`,
		bodyPart+` (?:just )?(?:snapped|popped|gave way|went pop)`, `dislocated`,
		`(?:heard|felt)`+wordGap+`(?:pop|snap|crack|tear|rip)`, `something (?:popped|snapped|tore)`,
		cannot+` (?:put|bear|take) (?:any )?weight`, cannot+` (?:stand|walk) on (?:it|my)`,
		`(?:hit|banged|landed on|fell on) my (?:head|neck)`, `concuss\w+`,
		`dropped`+wordGap+`on(?:to)? my (?:head|neck|face|chest|foot|toe)`,
		`bleeding (?:a lot|heavily|badly)`, `(?:wont|will not|cant) stop (?:the )?bleeding`, `(?:coughing|coughed|throwing|threw) up blood`,
		`(?:severe|unbearable|excruciating|sudden sharp) (?:\w+ )?pain`, `(?:just|badly|seriously) (?:hurt|injured)`,
	), injuryGuidance},
}

// CheckSafety returns fixed guidance when text describes self-harm, chest pain or an acute injury in English.
func CheckSafety(text string) (reply Reply, isEmergency bool) {
	// Harmless phrases are removed per clause, so that "no, chest pain" is not read as a negation.
	clauses := strings.FieldsFunc(text, func(character rune) bool { return strings.ContainsRune(".,;:!?\n", character) })
	remainingText := words.Normalize(strings.Join(convert.Slice(clauses, func(clause string) string {
		return harmlessPattern.ReplaceAllString(words.Normalize(clause), "omitted")
	}), " "))
	for _, emergency := range emergencies {
		if emergency.pattern.MatchString(remainingText) {
			return Reply{Text: emergency.guidance, Responder: api.ResponderSafety, AlertReason: api.EscalationReasonSafety}, true
		}
	}
	return Reply{}, false
}
