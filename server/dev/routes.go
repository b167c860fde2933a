package main

import (
	"io"
	"net"
	"net/http"
	"net/url"
	"time"

	"github.com/gin-contrib/cors"
	"github.com/gin-gonic/gin"

	"fablelamp/server/dev/fake"
	"fablelamp/server/dev/standin"
	"fablelamp/server/internal/account"
	"fablelamp/server/internal/apperror"
	"fablelamp/server/internal/httpapi"
)

const maxHTMLSize = 50 << 20

// devRoutes holds the /dev routes, which the production binary does not contain.
type devRoutes struct {
	api          *httpapi.Server
	mailbox      *standin.Mailbox
	writer       *fake.Writer
	chromiumPath string
}

// newCORSMiddleware admits the browser preview from this machine or the LAN, and no public site.
func newCORSMiddleware() gin.HandlerFunc {
	return cors.New(cors.Config{
		AllowOriginFunc: func(origin string) bool {
			originURL, err := url.Parse(origin)
			if err != nil {
				return false
			}
			address := net.ParseIP(originURL.Hostname())
			return originURL.Hostname() == "localhost" || address.IsLoopback() || address.IsPrivate()
		},
		AllowMethods:  []string{"GET", "HEAD", "POST", "PUT", "PATCH", "DELETE"},
		AllowHeaders:  []string{"Authorization", "Cache-Control", "Content-Type", "Idempotency-Key", "Range"},
		ExposeHeaders: []string{"Content-Disposition", "Content-Range", "Retry-After"},
		MaxAge:        time.Hour,
	})
}

func (routes devRoutes) register(router *gin.Engine) {
	router.GET("/dev/mailbox", routes.requireLoopback, routes.getMailbox)
	router.POST("/dev/writer", routes.requireLoopback, routes.requireUser(routes.setWriterMode))
	router.POST("/dev/billing/grant", routes.requireUser(routes.grantPlan))
	router.POST("/dev/pdf", routes.requireUser(routes.printPDF))
}

func (routes devRoutes) requireLoopback(c *gin.Context) {
	if !net.ParseIP(c.RemoteIP()).IsLoopback() {
		routes.api.WriteError(c, apperror.New(apperror.NotFound, "This route answers only on the server's own machine."))
	}
}

func (routes devRoutes) requireUser(handler func(c *gin.Context, user account.User) error) gin.HandlerFunc {
	return func(c *gin.Context) {
		user, err := routes.api.AuthenticateRequest(c)
		if err == nil {
			err = handler(c, user)
		}
		if err != nil {
			routes.api.WriteError(c, err)
		}
	}
}

func (routes devRoutes) getMailbox(c *gin.Context) {
	if routes.mailbox != nil {
		if received, ok := routes.mailbox.FindEmail(account.NormalizeEmail(c.Query("email"))); ok {
			c.JSON(http.StatusOK, received)
			return
		}
	}
	routes.api.WriteError(c, apperror.New(apperror.NotFound, "The SMTP stand-in has no email for this address."))
}

func (routes devRoutes) setWriterMode(c *gin.Context, user account.User) error {
	var body struct {
		Mode fake.WriterMode `json:"mode" binding:"oneof=default fixed slow failing flagged"`
	}
	if err := c.ShouldBindJSON(&body); err != nil {
		return apperror.NewInvalidField("mode", "mode must be default, fixed, slow, failing or flagged.")
	}
	if body.Mode == "default" {
		body.Mode = ""
	}
	routes.writer.SetMode(user.ID, body.Mode)
	c.Status(http.StatusNoContent)
	return nil
}

// grantPlan grants a month of the plan unless the body has endsAt. A past endsAt simulates a lapse.
func (routes devRoutes) grantPlan(c *gin.Context, user account.User) error {
	body := struct {
		Plan   account.Plan `json:"plan"`
		EndsAt time.Time    `json:"endsAt"`
	}{EndsAt: routes.api.Now().AddDate(0, 1, 0)}
	if err := c.ShouldBindJSON(&body); err != nil {
		return apperror.New(apperror.InvalidInput, "The body must be JSON with plan and an optional RFC 3339 endsAt.")
	}
	subscription := account.Subscription{Plan: body.Plan, EndsAt: &body.EndsAt, WillRenew: true}
	if err := routes.api.Billing.SetSubscription(c.Request.Context(), user.ID, subscription); err != nil {
		return err
	}
	c.Status(http.StatusNoContent)
	return nil
}

func (routes devRoutes) printPDF(c *gin.Context, _ account.User) error {
	html, err := io.ReadAll(http.MaxBytesReader(c.Writer, c.Request.Body, maxHTMLSize))
	if err != nil {
		return apperror.New(apperror.TooLarge, "That document is too large to print.")
	}
	pdf, err := printHTML(c.Request.Context(), routes.chromiumPath, html)
	if err != nil {
		return apperror.NewUnavailable("We couldn't make the PDF. Please try again.", err)
	}
	c.Data(http.StatusOK, "application/pdf", pdf)
	return nil
}
