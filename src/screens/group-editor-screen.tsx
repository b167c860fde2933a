import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { AttendanceRow } from '@/components/groups/attendance-row';
import { groupSchema, type GroupValues } from '@/components/groups/group-form';
import { MemberList } from '@/components/groups/member-list';
import { SaveFooter } from '@/components/profile/save-footer';
import { FormTextField } from '@/components/ui/form-text-field';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { limits } from '@/constants/limits';
import { useAddedChild } from '@/hooks/use-added-child';
import { useEditorExit } from '@/hooks/use-editor-exit';
import { useRecordSave } from '@/hooks/use-record-save';
import type { ScreenProps } from '@/navigation/routes';
import type { Group } from '@/services/api/types';
import { queueEdit } from '@/services/sync/edit-queue';
import { showDialog } from '@/store/dialog-store';
import { useGroup, useProfileStore } from '@/store/profile-store';
import { setServerErrors } from '@/utils/forms';

export function GroupEditorScreen({ route: { params } }: ScreenProps<'GroupEditor'>) {
  // A snapshot, so that a sync cannot change the form while the user is typing.
  const [group] = useState(useGroup(params?.groupId));
  const children = useProfileStore((state) => state.children);
  const { name = '', childIds = [] } = params?.draft ?? group ?? {};
  const { recordId, saveRecord } = useRecordSave(group?.id, params?.groupId);
  const form = useForm<GroupValues>({
    resolver: zodResolver(groupSchema),
    defaultValues: {
      name,
      childIds: childIds.filter((childId) => children.some(({ id }) => id === childId)),
    },
  });
  const {
    control,
    formState: { errors, isDirty, isSubmitting },
  } = form;
  const { field: members } = useController({ control, name: 'childIds' });
  const exitEditor = useEditorExit(isDirty);
  useAddedChild((childId) => members.onChange([...members.value, childId]));

  const saveGroup = form.handleSubmit(async (values) => {
    try {
      await saveRecord({ type: 'saveGroup', id: recordId, group: values });
      exitEditor();
    } catch (error) {
      setServerErrors(form, error);
    }
  });

  async function deleteGroup(deletedGroup: Group) {
    const isConfirmed = await showDialog({
      title: `Delete “${deletedGroup.name}”?`,
      message: 'The children’s profiles and the group’s stories are kept.',
      actions: [{ id: 'delete', label: 'Delete', variant: 'danger' }],
    });
    if (!isConfirmed) return;
    await queueEdit({ type: 'deleteGroup', id: deletedGroup.id });
    exitEditor();
  }

  return (
    <Screen
      title={group ? 'Edit group' : 'New group'}
      hasOwnScroll
      headerAction={
        group && (
          <IconButton
            icon="trash-outline"
            label="Delete group"
            onPress={() => deleteGroup(group)}
          />
        )
      }
      footer={
        <SaveFooter
          onSave={saveGroup}
          isSaving={isSubmitting}
          errorMessage={errors.childIds?.message ?? errors.root?.message}
        />
      }
    >
      <MemberList
        childIds={members.value}
        onChange={members.onChange}
        header={
          <>
            <FormTextField
              control={control}
              name="name"
              label="Group name"
              placeholder="Your room or class"
              autoCapitalize="words"
            />
            {group && group.childIds.length >= limits.minGroupSize && (
              <AttendanceRow group={group} />
            )}
            {group && members.value.length < limits.minGroupSize && (
              <Notice message="This group needs another child before it can have a story." />
            )}
          </>
        }
      />
    </Screen>
  );
}
