package story

import (
	"strconv"
	"strings"

	"github.com/google/uuid"

	"fablelamp/server/internal/apperror"
)

// cursorNumberBits keeps a cursor's number inside PostgreSQL's timestamp range when it is read as microseconds.
const cursorNumberBits = 56

// cursor is a keyset position: a creation time in microseconds or a change number, with the id to break ties.
type cursor struct {
	Number int64
	ID     uuid.UUID
}

func (position cursor) String() string {
	return strconv.FormatInt(position.Number, 10) + "_" + position.ID.String()
}

func parseCursor(encoded string) (cursor, error) {
	encodedNumber, encodedID, _ := strings.Cut(encoded, "_")
	number, numberErr := strconv.ParseInt(encodedNumber, 10, cursorNumberBits)
	id, idErr := uuid.Parse(encodedID)
	if numberErr != nil || idErr != nil {
		return cursor{}, apperror.NewInvalidField("cursor", "We lost our place in the list. Please refresh it.")
	}
	return cursor{Number: number, ID: id}, nil
}
