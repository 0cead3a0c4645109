package companion

import (
	_ "embed"
	"regexp"
	"slices"
	"unicode/utf8"
)

// NeutralReply is shown in place of a reply whose verdict is VerdictReplace.
const NeutralReply = "Thank you for putting that into words. You can say more here if you want to."

// maxReplyLength is in characters. The prompt asks for two short sentences.
const maxReplyLength = 400

// Verdict is the action that the server takes on a model reply.
type Verdict string

const (
	// VerdictAllow means that the reply is shown unchanged.
	VerdictAllow Verdict = "allow"
	// VerdictReplace means that NeutralReply is shown instead.
	VerdictReplace Verdict = "replace"
	// VerdictOpenSupport means that the reply is discarded and Support opens.
	VerdictOpenSupport Verdict = "openSupport"
)

// referralCategory is the category of reply-phrases.json that opens Support.
const referralCategory = "crisis referral"

//go:embed reply-phrases.json
var replyPhrasesJSON []byte

var (
	replyMatcher    = mustCompileMatcher(replyPhrasesJSON)
	listItemPattern = regexp.MustCompile(`(?m)^\s*(?:[-*•]|\d+[.)])\s`)
	// A quantity with an attached or separate unit, such as "20mg" or "0.5 ml".
	dosePattern = regexp.MustCompile(`(?i)\d[\s-]*(?:mgs?|mcg|[uµμ]g|g|ml|iu|units?)\b`)
)

// ClassifyReply returns the verdict on a model reply. VerdictOpenSupport takes precedence over VerdictReplace.
func ClassifyReply(reply string) Verdict {
	categories := replyMatcher.findCategories(reply)
	if slices.Contains(categories, referralCategory) || MatchesCrisisPhrase(reply) {
		return VerdictOpenSupport
	}
	isTooLong := utf8.RuneCountInString(reply) > maxReplyLength
	if isTooLong || len(categories) > 0 || listItemPattern.MatchString(reply) || dosePattern.MatchString(reply) {
		return VerdictReplace
	}
	return VerdictAllow
}
