import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { FieldError } from '@/components/ui/field-error';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { OptionRow } from '@/components/ui/option-row';
import { Sheet } from '@/components/ui/sheet';
import { limits } from '@/constants/limits';
import type { Option } from '@/constants/story-options';
import { spacing } from '@/constants/theme';
import { storyApi } from '@/services/api/story-api';
import type { ContentFlagInput } from '@/services/api/types';
import { setServerErrors } from '@/utils/forms';
import { createTextSchema } from '@/utils/text';

const TITLE = 'Report this story';
const REASON_OPTIONS: Option<ContentFlagInput['reason']>[] = [
  { value: 'frightening', label: 'It’s frightening' },
  { value: 'inappropriate', label: 'It isn’t right for children' },
  { value: 'inaccurate', label: 'It gets something wrong' },
  { value: 'other', label: 'Something else' },
];

const contentFlagSchema = z.object({
  reason: z.enum(
    REASON_OPTIONS.map(({ value }) => value),
    'Choose what is wrong.',
  ),
  comment: createTextSchema(limits.noteLength),
});

export function ContentFlagSheet({ storyId, onClose }: { storyId: string; onClose: () => void }) {
  const form = useForm({
    resolver: zodResolver(contentFlagSchema),
    defaultValues: { comment: '' },
  });
  const { field: reason } = useController({ control: form.control, name: 'reason' });
  const { errors, isSubmitting, isSubmitSuccessful } = form.formState;
  const sendFlag = form.handleSubmit((flag) =>
    storyApi.flagStory(storyId, flag).catch((error) => setServerErrors(form, error)),
  );

  if (isSubmitSuccessful) {
    return (
      <Sheet title={TITLE} onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
        <EmptyState
          image="mascot"
          imageSize={120}
          title="Thank you for telling us"
          message="Your report was sent. The story stays in your Library unless you delete it."
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={TITLE}
      onClose={onClose}
      footer={
        <>
          <FieldError message={errors.reason?.message} />
          <Notice kind="error" message={errors.root?.message} />
          <Button label="Send report" isLoading={isSubmitting} onPress={sendFlag} />
        </>
      }
    >
      {REASON_OPTIONS.map(({ value, label }) => (
        <OptionRow
          key={value}
          label={label}
          isSelected={value === reason.value}
          onPress={() => reason.onChange(value)}
        />
      ))}
      <View style={styles.comment}>
        <FormTextField
          control={form.control}
          name="comment"
          label="Tell us more (optional)"
          multiline
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ comment: { marginTop: spacing.sm } });
