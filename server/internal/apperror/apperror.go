// Package apperror defines the errors that the API shows to users. Any other error is internal.
package apperror

import (
	"fmt"
	"time"
)

// Code is a value of the ErrorCode schema in openapi.yaml.
type Code string

// The error codes.
const (
	InvalidInput        Code = "invalid_input"
	InvalidCode         Code = "invalid_code"
	Unauthorized        Code = "unauthorized"
	QuotaExceeded       Code = "quota_exceeded"
	PlanRequired        Code = "plan_required"
	ContentRejected     Code = "content_rejected"
	SafetyConcern       Code = "safety_concern"
	NotFound            Code = "not_found"
	Deleted             Code = "deleted"
	Conflict            Code = "conflict"
	CheckoutUnavailable Code = "checkout_unavailable"
	TooLarge            Code = "too_large"
	RateLimited         Code = "rate_limited"
	Unavailable         Code = "unavailable"
	Internal            Code = "internal"
)

// Error is a refusal or failure with text for the user.
type Error struct {
	Code    Code
	Message string
	// Fields holds text for the user by request field name.
	Fields map[string]string
	// RetryAfter becomes the Retry-After header when it is positive.
	RetryAfter time.Duration
	// Cause is logged and never sent.
	Cause error
}

func (err *Error) Error() string {
	if err.Cause != nil {
		return fmt.Sprintf("%s: %v", err.Code, err.Cause)
	}
	if len(err.Fields) > 0 {
		return fmt.Sprintf("%s: %v", err.Code, err.Fields)
	}
	return fmt.Sprintf("%s: %s", err.Code, err.Message)
}

func (err *Error) Unwrap() error { return err.Cause }

// New returns an error without field messages.
func New(code Code, message string) *Error {
	return &Error{Code: code, Message: message}
}

// NewInvalidFields returns an invalid_input error with a message for each field.
func NewInvalidFields(fields map[string]string) *Error {
	return &Error{Code: InvalidInput, Message: "Some details need another look.", Fields: fields}
}

// NewInvalidField returns an invalid_input error for one field.
func NewInvalidField(field, message string) *Error {
	return &Error{Code: InvalidInput, Message: message, Fields: map[string]string{field: message}}
}

// NewUnavailable returns an error for a failed dependency, which the user can retry.
func NewUnavailable(message string, cause error) *Error {
	return &Error{Code: Unavailable, Message: message, Cause: cause}
}
