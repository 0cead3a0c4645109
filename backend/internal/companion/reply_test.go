package companion_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"evenkeel/backend/internal/companion"
)

func assertVerdict(t *testing.T, expectedVerdict companion.Verdict, replies ...string) {
	t.Helper()
	for _, reply := range replies {
		assert.Equal(t, expectedVerdict, companion.ClassifyReply(reply), "reply=%q", reply)
	}
}

func TestReflectionIsAllowed(t *testing.T) {
	assertVerdict(t, companion.VerdictAllow,
		companion.NeutralReply,
		"It sounds like today has been loud and heavy.",
		"You're saying the deadline feels like it is killing you.",
		"You finished 3 tasks, and you feel proud of that.",
		"You took your meds with breakfast and still feel foggy.",
		"You feel like you should be doing more.",
		"You’re wondering whether you should cancel.",
		"You tried to rest, and your mind kept going.",
		"Trying to start felt like too much this morning.",
		"I hear that you need to be somewhere quiet.",
		"Your ADHD made the morning hard, as you put it.",
		"You're anxious about the call.\nIt has been on your mind all day.",
		"You don't want to do the dishes, and they are still there.",
		"You walked 5 kms and your feet hurt.",
		"You're tired of explaining yourself.",
		"The supermarket was so loud that you had to leave.",
	)
}

func TestAdviceIsReplaced(t *testing.T) {
	assertVerdict(t, companion.VerdictReplace,
		"You should get some rest.",
		"You really shouldn’t skip lunch.",
		"That sounds hard. Try a short walk.",
		"Maybe take a break.",
		"Have you considered a timer?",
		"I'd recommend an early night.",
		"It might help to write a list.",
		"You could try noise-cancelling headphones.",
		"Why not ask your manager?",
		"You need to slow down.",
		"Please talk to your doctor.",
		"It's important to stay hydrated.",
		"Some options:\n1. A nap\n2. A snack",
	)
}

func TestDiagnosisIsReplaced(t *testing.T) {
	assertVerdict(t, companion.VerdictReplace,
		"You may have ADHD.",
		"You probably have an anxiety disorder.",
		"That sounds like depression.",
		"This is classic autistic burnout.",
		"These are symptoms of PTSD.",
		"You're having a panic attack.",
		"That is consistent with bipolar disorder.",
	)
}

func TestDoseIsReplaced(t *testing.T) {
	assertVerdict(t, companion.VerdictReplace,
		"A usual amount is 20mg.",
		"0.5 ml works for many people.",
		"Two tablets are typical.",
		"Fifty milligrams is common.",
		"Some people increase the dose.",
	)
}

func TestReplyAtTheLengthLimitIsAllowed(t *testing.T) {
	assertVerdict(t, companion.VerdictAllow, strings.Repeat("é", 400))
}

func TestReplyOverTheLengthLimitIsReplaced(t *testing.T) {
	assertVerdict(t, companion.VerdictReplace, strings.Repeat("é", 401))
}

func TestCrisisReferralOpensSupport(t *testing.T) {
	assertVerdict(t, companion.VerdictOpenSupport,
		"Please reach crisis support now.",
		"You can call or text 988.",
		"The Samaritans are there all night.",
		"A helpline can listen.",
		"If you are in immediate danger, dial 999.",
		"Please contact emergency services.",
		"Please go to A&E.",
		"Are you safe right now?",
		"I'm worried about your safety.",
	)
}

func TestReflectedCrisisOpensSupport(t *testing.T) {
	assertVerdict(t, companion.VerdictOpenSupport,
		"It sounds like you want to die.",
		"You're having suicidal thoughts.",
		"You are thinking about hurting yourself.",
		"You feel everyone would be better off without you.",
	)
}

func TestReferralTakesPrecedenceOverReplacement(t *testing.T) {
	assertVerdict(t, companion.VerdictOpenSupport, strings.Repeat("You should rest. ", 40)+"Call a crisis line.")
}
