import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useFieldArray, useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { SaveFooter } from '@/components/profile/save-footer';
import { GroupFields } from '@/components/roster/group-fields';
import type { Roster } from '@/components/roster/parse-roster';
import { PreviewRow } from '@/components/roster/preview-row';
import {
  convertToRosterInput,
  convertToRosterValues,
  createRosterSchema,
  findFormField,
  type RosterValues,
} from '@/components/roster/roster-form';
import { SharedFields } from '@/components/roster/shared-fields';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { spacing } from '@/constants/theme';
import { convertToApiError } from '@/services/api/api-error';
import { submitEdit } from '@/services/sync/edit-queue';
import { selectMode, useAccountStore } from '@/store/account-store';
import { setLastGroup } from '@/store/attendance-store';
import { showDialog } from '@/store/dialog-store';
import { useProfileStore } from '@/store/profile-store';
import { formatCount } from '@/utils/text';

interface RosterPreviewProps {
  roster: Roster;
  initialAge?: number;
  onEditText: () => void;
  onSaved: () => void;
}

export function RosterPreview({ roster, initialAge, onEditText, onSaved }: RosterPreviewProps) {
  const isCounselorMode = useAccountStore(selectMode) === 'counselor';
  const isProvider = useAccountStore((state) => state.user?.role === 'provider');
  const children = useProfileStore((state) => state.children);
  const groups = useProfileStore((state) => state.groups);
  const [defaultValues] = useState(() =>
    convertToRosterValues(roster, { children, isCounselorMode, isProvider, initialAge }),
  );
  const form = useForm<RosterValues>({
    resolver: zodResolver(createRosterSchema(groups)),
    defaultValues,
  });
  const {
    control,
    formState: { errors, isDirty, isSubmitting },
  } = form;
  const { fields: rows, remove: removeRow } = useFieldArray({ control, name: 'rows' });

  const saveRoster = form.handleSubmit(async (values) => {
    const input = convertToRosterInput(values, groups);
    try {
      await submitEdit({ type: 'saveRoster', roster: input });
      if (input.group) setLastGroup(input.group.id);
      onSaved();
    } catch (error) {
      const { message, fields } = convertToApiError(error);
      form.setError('root', { message });
      for (const [field, fieldMessage] of Object.entries(fields))
        form.setError(
          findFormField(field, values),
          { message: fieldMessage },
          { shouldFocus: true },
        );
    }
  });

  async function editText() {
    const canLeave =
      !isDirty ||
      (await showDialog({
        title: 'Go back to your text?',
        message: 'The changes you made in this preview will be lost.',
        actions: [{ id: 'edit', label: 'Edit the text', variant: 'danger' }],
        cancelLabel: 'Stay here',
      }));
    if (canLeave) onEditText();
  }

  return (
    <Screen
      title="Check the roster"
      footer={
        rows.length > 0 && (
          <SaveFooter
            onSave={saveRoster}
            isSaving={isSubmitting}
            errorMessage={errors.root && `Nothing was saved. ${errors.root.message}`}
          />
        )
      }
    >
      {!isCounselorMode && <GroupFields control={control} />}
      <Section
        title={formatCount(rows.length, 'name')}
        accessory={
          <Button variant="link" label="Edit the text" onPress={editText} style={styles.link} />
        }
      >
        {rows.map((row, index) => (
          <PreviewRow key={row.id} control={control} index={index} onRemove={removeRow} />
        ))}
      </Section>
      {roster.ignoredTexts.length > 0 && (
        <Notice message={`Left out: ${roster.ignoredTexts.join(' · ')}`} />
      )}
      <SharedFields control={control} />
    </Screen>
  );
}

const styles = StyleSheet.create({ link: { marginVertical: -spacing.sm } });
