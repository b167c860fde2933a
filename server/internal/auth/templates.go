package auth

import (
	"embed"
	"fmt"
	htmltemplate "html/template"
	"strings"
	texttemplate "text/template"

	"fablelamp/server/internal/mailer"
)

var (
	//go:embed templates
	templateFiles embed.FS

	htmlTemplates = htmltemplate.Must(htmltemplate.ParseFS(templateFiles, "templates/*.html"))
	textTemplate  = texttemplate.Must(texttemplate.ParseFS(templateFiles, "templates/sign-in-email.txt"))
)

// RenderLinkPage returns the page behind the magic link. It hands token to the app and consumes nothing.
func RenderLinkPage(token string) (string, error) {
	var page strings.Builder
	if err := htmlTemplates.ExecuteTemplate(&page, "link-page.html", token); err != nil {
		return "", fmt.Errorf("render link page: %w", err)
	}
	return page.String(), nil
}

func composeSignInMessage(email, code, link string) (mailer.Message, error) {
	data := map[string]any{"Code": code, "Link": link, "Minutes": codeLifetime.Minutes()}
	var text, html strings.Builder
	if err := textTemplate.Execute(&text, data); err != nil {
		return mailer.Message{}, fmt.Errorf("render sign-in text: %w", err)
	}
	if err := htmlTemplates.ExecuteTemplate(&html, "sign-in-email.html", data); err != nil {
		return mailer.Message{}, fmt.Errorf("render sign-in HTML: %w", err)
	}
	return mailer.Message{To: email, Subject: code + " is your Fablelamp code", Text: text.String(), HTML: html.String()}, nil
}
