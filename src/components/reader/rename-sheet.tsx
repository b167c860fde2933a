import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { limits } from '@/constants/limits';
import type { Story } from '@/services/api/types';
import { submitEdit } from '@/services/sync/edit-queue';
import { setServerErrors } from '@/utils/forms';
import { createTextSchema } from '@/utils/text';

const renameSchema = z.object({ title: createTextSchema(limits.titleLength, 'Enter a title.') });

export function RenameSheet({ story, onClose }: { story: Story; onClose: () => void }) {
  const form = useForm({
    resolver: zodResolver(renameSchema),
    defaultValues: { title: story.title },
  });
  const { errors, isSubmitting } = form.formState;
  const saveTitle = form.handleSubmit((patch) =>
    submitEdit({ type: 'updateStory', id: story.id, patch }).then(onClose, (error) =>
      setServerErrors(form, error),
    ),
  );

  return (
    <Sheet
      title="Rename story"
      onClose={onClose}
      footer={<Button label="Save" isLoading={isSubmitting} onPress={saveTitle} />}
    >
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        autoFocus
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => saveTitle()}
      />
      <Notice kind="error" message={errors.root?.message} />
    </Sheet>
  );
}
