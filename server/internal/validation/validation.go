// Package validation normalizes user text and checks the limits that the OpenAPI schema cannot express.
package validation

import (
	"errors"
	"fmt"
	"reflect"
	"regexp"
	"strconv"
	"strings"
	"unicode"
	"unicode/utf8"

	"github.com/go-playground/validator/v10"
	"github.com/rivo/uniseg"

	"fablelamp/server/internal/apperror"
)

// maxBytesPerCharacter bounds stacked combining marks. The longest emoji sequence has 35 bytes.
const maxBytesPerCharacter = 40

var (
	structValidator  = newValidator()
	listIndexPattern = regexp.MustCompile(`\[\d+\]$`)
)

// CheckStruct checks the `validate` tags of input and returns an invalid_input error keyed by `json` tag.
// The rule `text=N` allows N user-perceived characters and no control characters.
func CheckStruct(input any) error {
	err := structValidator.Struct(input)
	fieldErrors, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	fields := map[string]string{}
	for _, fieldError := range fieldErrors {
		_, path, _ := strings.Cut(fieldError.Namespace(), ".")
		fields[listIndexPattern.ReplaceAllString(path, "")] = describeFieldError(fieldError)
	}
	return apperror.NewInvalidFields(fields)
}

// IsPlainText reports whether text is valid UTF-8 with no control character other than whitespace.
func IsPlainText(text string) bool {
	return utf8.ValidString(text) && !strings.ContainsFunc(text, func(character rune) bool {
		return unicode.IsControl(character) && !unicode.IsSpace(character)
	})
}

func newValidator() *validator.Validate {
	instance := validator.New(validator.WithRequiredStructEnabled())
	instance.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	if err := instance.RegisterValidation("text", isTextWithinLimit); err != nil {
		panic(err)
	}
	return instance
}

func isTextWithinLimit(field validator.FieldLevel) bool {
	limit, err := strconv.Atoi(field.Param())
	if err != nil {
		panic(fmt.Sprintf("validation: text=%s is not an integer", field.Param()))
	}
	text := field.Field().String()
	return IsPlainText(text) && len(text) <= limit*maxBytesPerCharacter && uniseg.GraphemeClusterCount(text) <= limit
}

func describeFieldError(fieldError validator.FieldError) string {
	isListItem := listIndexPattern.MatchString(fieldError.Field())
	switch fieldError.Tag() {
	case "required", "min":
		if isListItem {
			return "Fill in or remove the empty entry."
		}
		return "This can't be empty."
	case "text":
		if text, _ := fieldError.Value().(string); !IsPlainText(text) {
			return "This has a hidden character we can't save. Try typing it again."
		}
		if isListItem {
			return fmt.Sprintf("Keep each one to %s characters or fewer.", fieldError.Param())
		}
		return fmt.Sprintf("Use %s characters or fewer.", fieldError.Param())
	case "email":
		return "Enter an email address like name@example.com."
	case "timezone":
		return "We don't recognize this time zone."
	default:
		return "This doesn't look right."
	}
}
