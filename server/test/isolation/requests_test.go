package isolation_test

import (
	"strings"

	"github.com/google/uuid"

	"fablelamp/server/test/testserver"
)

// publicOperations gives the reason for which each operation needs no bearer token.
var publicOperations = map[string]string{
	"GET /health":            "returns no data",
	"HEAD /health":           "returns no data",
	"GET /ready":             "returns no data",
	"POST /auth/email":       "starts a sign-in",
	"GET /auth/link":         "only hands its own token to the app",
	"POST /auth/verify":      "checks a code or link token",
	"GET /stories/events":    "checks the token in the socket's first message",
	"POST /billing/callback": "checks a signature",
}

// request is a valid call of one operation.
type request struct {
	// parameter replaces the path's parameter.
	parameter string
	query     string
	body      any
}

// send calls operation, which is a method and a path of openapi.yaml.
func (call request) send(client *testserver.Client, operation string) testserver.Response {
	method, path, _ := strings.Cut(operation, " ")
	path = strings.NewReplacer("{id}", call.parameter, "{voice}", call.parameter, "{pageIndex}", "0").Replace(path) + call.query
	if _, isPDF := call.body.([]byte); isPDF {
		return client.Send(method, path, call.body, "Content-Type", "application/pdf")
	}
	return client.Send(method, path, call.body)
}

// buildResourceRequests returns the requests that name a resource of owner, in every field that can hold an id.
func buildResourceRequests(owner ownerAccount) map[string][]request {
	child, childIDs := testserver.BuildChild(object{"name": "Noor"}), []string{owner.childID, owner.siblingID}
	group := object{"name": "Acorn Room", "childIds": childIDs}
	firstID, secondID := uuid.NewString(), uuid.NewString()
	rosterWithOwnersGroup := object{
		"children": []object{{"id": firstID, "child": child}, {"id": secondID, "child": child}},
		"group":    object{"id": owner.groupID, "group": object{"name": "Acorn Room", "childIds": []string{firstID, secondID}}},
	}
	return map[string][]request{
		"PUT /children/{id}":    {{parameter: owner.childID, body: child}},
		"DELETE /children/{id}": {{parameter: owner.childID}, {parameter: owner.childID, query: "?stories=delete"}},
		"PUT /groups/{id}":      {{parameter: owner.groupID, body: group}, {parameter: uuid.NewString(), body: group}},
		"DELETE /groups/{id}":   {{parameter: owner.groupID}},
		"POST /rosters": {
			{body: object{"children": []object{{"id": owner.childID, "child": child}}}},
			{body: object{"children": []object{}, "group": object{"id": uuid.NewString(), "group": group}}},
			{body: rosterWithOwnersGroup},
		},
		"POST /stories": {
			{body: object{"childId": owner.childID}},
			{body: object{"childIds": childIDs}},
			{body: object{"groupId": owner.groupID}},
			{body: object{"repeatStoryId": owner.storyID}},
		},
		"GET /stories/{id}":           {{parameter: owner.storyID}, {parameter: owner.generatingStoryID}},
		"PATCH /stories/{id}":         {{parameter: owner.storyID, body: object{"favorite": true}}},
		"DELETE /stories/{id}":        {{parameter: owner.storyID}},
		"POST /stories/{id}/cancel":   {{parameter: owner.generatingStoryID}},
		"POST /stories/{id}/flag":     {{parameter: owner.storyID, body: object{"reason": "other"}}},
		"POST /stories/{id}/audio":    {{parameter: owner.storyID, body: object{"voice": "deep"}}},
		"GET /stories/{id}/audio":     {{parameter: owner.storyID}},
		"GET /stories/{id}/narration": {{parameter: owner.storyID}},
		"POST /stories/{id}/report":   {{parameter: owner.storyID}, {parameter: owner.storyID, body: object{"regenerate": true}}},
		"GET /reports/{id}":           {{parameter: owner.reportID}},
		"PATCH /reports/{id}":         {{parameter: owner.reportID, body: object{"homeTip": "Practice at bedtime."}}},
		"PUT /reports/{id}/pdf":       {{parameter: owner.reportID, body: pdfContent}},
		"GET /reports/{id}/pdf":       {{parameter: owner.reportID}},

		"GET /stories/{id}/audio/pages/{pageIndex}":     {{parameter: owner.storyID}},
		"GET /stories/{id}/narration/pages/{pageIndex}": {{parameter: owner.storyID}},
	}
}

// buildAccountRequests returns the requests that act on the caller's own account, whoever that is.
func buildAccountRequests(owner ownerAccount) map[string][]request {
	return map[string][]request{
		"DELETE /auth/session":        {{}},
		"GET /me":                     {{}},
		"PATCH /me":                   {{body: object{"role": "provider"}}},
		"DELETE /me":                  {{}},
		"GET /me/export":              {{}},
		"GET /children":               {{}},
		"GET /groups":                 {{}},
		"GET /stories":                {{}, {query: "?q=Mila"}, {query: "?childId=" + owner.childID}},
		"GET /stories/changes":        {{}},
		"POST /stories/match":         {{body: object{"setting": "Bedtime"}}},
		"GET /voices":                 {{}},
		"GET /voices/{voice}/preview": {{parameter: "standard"}},
		"GET /billing/plans":          {{}},
		"GET /billing/entitlement":    {{}},
		"POST /billing/checkout":      {{body: object{"offerId": "pro_monthly"}}},
		"GET /waitlist":               {{}},
		"POST /waitlist":              {{body: object{"mode": "worlds"}}},
	}
}
