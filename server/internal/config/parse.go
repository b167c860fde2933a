package config

import (
	"errors"
	"fmt"
	"reflect"

	"github.com/caarlos0/env/v11"
)

// parseVariables parses variables into the struct T, and returns one line of error for each variable at fault.
func parseVariables[T any](variables map[string]string) (T, error) {
	parsed, err := env.ParseAsWithOptions[T](env.Options{Environment: variables})
	aggregate, ok := errors.AsType[env.AggregateError](err)
	if !ok {
		return parsed, err
	}
	problems := aggregate.Errors
	for index, problem := range problems {
		// A ParseError names the struct field, which an operator does not know.
		if parseError, ok := errors.AsType[env.ParseError](problem); ok {
			problems[index] = fmt.Errorf("%s: %w", findVariableName(reflect.TypeFor[T](), parseError.Name), parseError.Err)
		}
	}
	return parsed, errors.Join(problems...)
}

// findVariableName returns the variable of the field called fieldName in structType or a nested struct, or "".
func findVariableName(structType reflect.Type, fieldName string) string {
	for field := range structType.Fields() {
		if field.Name == fieldName {
			return field.Tag.Get("env")
		}
		if field.Type.Kind() == reflect.Struct {
			if name := findVariableName(field.Type, fieldName); name != "" {
				return name
			}
		}
	}
	return ""
}
