package profile

import (
	"context"
	"errors"
	"fmt"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"fablelamp/server/internal/account"
	"fablelamp/server/internal/apperror"
)

// SaveRoster saves children and then group, which may be nil, in one transaction.
// A field error is keyed by its path in the request, such as "children.3.child.name".
func (service *Service) SaveRoster(ctx context.Context, ownerID uuid.UUID, children []ChildEdit, group *GroupEdit) error {
	return account.RunLocked(ctx, service.DB, ownerID, func(tx *gorm.DB, _ account.User) error {
		for index, edit := range children {
			if _, err := saveChild(tx, ownerID, edit, service.Now()); err != nil {
				return prefixFields(err, fmt.Sprintf("children.%d.child.", index))
			}
		}
		if group == nil {
			return nil
		}
		_, err := saveGroup(tx, ownerID, *group, service.Now())
		return prefixFields(err, "group.group.")
	})
}

func prefixFields(err error, prefix string) error {
	appError, ok := errors.AsType[*apperror.Error](err)
	if !ok || len(appError.Fields) == 0 {
		return err
	}
	prefixed := &apperror.Error{Code: appError.Code, Message: appError.Message, Fields: map[string]string{}}
	for field, message := range appError.Fields {
		prefixed.Fields[prefix+field] = message
	}
	return prefixed
}
