package llmwriter

import (
	"bytes"
	"encoding/json"
)

// schema is a JSON Schema.
type schema map[string]any

type property struct {
	name   string
	schema schema
}

// propertyList encodes in order, because a model generates properties in schema order
// and must write a page before it picks the picture.
type propertyList []property

func (properties propertyList) MarshalJSON() ([]byte, error) {
	members := make([][]byte, len(properties))
	for index, property := range properties {
		object, err := json.Marshal(map[string]schema{property.name: property.schema})
		if err != nil {
			return nil, err
		}
		members[index] = object[1 : len(object)-1]
	}
	return []byte("{" + string(bytes.Join(members, []byte(","))) + "}"), nil
}

func buildObjectSchema(properties ...property) schema {
	names := make([]string, len(properties))
	for index, property := range properties {
		names[index] = property.name
	}
	return schema{"type": "object", "properties": propertyList(properties), "required": names, "additionalProperties": false}
}

func buildArraySchema(item schema, itemCount int) schema {
	return schema{"type": "array", "items": item, "minItems": itemCount, "maxItems": itemCount}
}

// buildStringSchema needs a maxLength below 2000: at 2000, llama.cpp stops constraining the string.
func buildStringSchema(maxLength int) schema {
	return schema{"type": "string", "minLength": 1, "maxLength": maxLength}
}

func buildEnumSchema(values []string) schema {
	return schema{"type": "string", "enum": values}
}
