package validation

import (
	"fablelamp/server/internal/apperror"
	"fablelamp/server/internal/moderation"
)

const rejectedFieldMessage = "That doesn't fit a children's story. Try a gentler idea."

var errSafetyConcern = apperror.New(apperror.SafetyConcern,
	"This sounds like it needs a person, not a story. Stay with the child and get help: "+
		"follow your school's protocol, call emergency services, or call or text 988 in the US.")

// ScreenFields runs input moderation on texts by field name. A safety concern in any field takes precedence;
// otherwise a content_rejected error names each refused field. Neither error contains the text.
func ScreenFields(textsByField map[string][]string) error {
	rejectedFields := map[string]string{}
	for field, texts := range textsByField {
		for _, text := range texts {
			switch moderation.ScreenInput(text) {
			case moderation.SafetyConcern:
				return errSafetyConcern
			case moderation.ContentRejected:
				rejectedFields[field] = rejectedFieldMessage
			case moderation.Allowed:
			}
		}
	}
	if len(rejectedFields) > 0 {
		return &apperror.Error{Code: apperror.ContentRejected, Message: "Let's try a different idea.", Fields: rejectedFields}
	}
	return nil
}
