import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { CreateFooter } from '@/components/builder/create-footer';
import { LengthPicker } from '@/components/builder/length-picker';
import {
  convertToStoryInput,
  counselorSchema,
  type CounselorValues,
} from '@/components/counselor/counselor-form';
import { ReadingLevelOverride } from '@/components/counselor/reading-level-override';
import { SkillPicker } from '@/components/counselor/skill-picker';
import { StudentPicker } from '@/components/counselor/student-picker';
import { ThemePicker } from '@/components/counselor/theme-picker';
import { FormTextField } from '@/components/ui/form-text-field';
import { Screen } from '@/components/ui/screen';
import { findSkill, findTheme, type Theme } from '@/data/sel-catalog';
import { useAddedChild } from '@/hooks/use-added-child';
import { useCreateStory } from '@/hooks/use-create-story';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import type { ScreenProps } from '@/navigation/routes';
import { useAccountStore } from '@/store/account-store';
import { useChild, useProfileStore } from '@/store/profile-store';
import { setServerErrors } from '@/utils/forms';

const NOTE_HINTS = {
  llm: 'It guides the story, and is never quoted there or in the Parent Report.',
  template: 'Never quoted in the story or the Parent Report. The theme and skill decide the plot.',
};

export function CounselorBuilderScreen({ route: { params } }: ScreenProps<'CounselorBuilder'>) {
  // Among several students none is preselected, because the next student can see this screen.
  const onlyStudentId = useProfileStore(({ children }) =>
    children.length === 1 ? children[0]?.id : undefined,
  );
  const storyWriter = useAccountStore((state) => state.user?.storyWriter ?? 'template');
  const [isStudentSheetOpen, setIsStudentSheetOpen] = useState(false);
  const { createStory } = useCreateStory();
  const form = useForm<CounselorValues>({
    resolver: zodResolver(counselorSchema),
    defaultValues: {
      childId: params?.childId ?? onlyStudentId ?? '',
      themeId: 'big-worries',
      skillId: 'belly-breathing',
      note: '',
      readingLevel: null,
      length: 'short',
    },
  });
  const {
    control,
    setValue,
    formState: { errors, isSubmitting },
  } = form;
  const [childId, themeId, skillId, note, readingLevel, length] = useWatch({
    control,
    name: ['childId', 'themeId', 'skillId', 'note', 'readingLevel', 'length'],
  });
  const student = useChild(childId);
  const theme = findTheme(themeId);
  const skill = findSkill(skillId);
  useDiscardGuard(note !== '');

  function selectStudent(selectedId: string) {
    setValue('childId', selectedId);
    setValue('readingLevel', null);
    form.clearErrors('childId');
  }
  useAddedChild(selectStudent);

  function selectTheme({ id, suggestedSkillId }: Theme) {
    if (id === themeId) return;
    setValue('themeId', id);
    setValue('skillId', suggestedSkillId);
  }

  const submit = form.handleSubmit(
    async (values) => {
      const error = await createStory(convertToStoryInput(values));
      if (error) setServerErrors(form, error);
    },
    // The student's error can be scrolled out of view.
    (fieldErrors) => setIsStudentSheetOpen(fieldErrors.childId !== undefined),
  );

  return (
    <Screen
      title="Session story"
      footer={
        <CreateFooter
          onCreate={submit}
          isCreating={isSubmitting}
          errorMessage={(errors.root ?? errors.themeId ?? errors.skillId)?.message}
        />
      }
    >
      <StudentPicker
        student={student}
        onChange={selectStudent}
        isSheetOpen={isStudentSheetOpen}
        onSheetOpenChange={setIsStudentSheetOpen}
        error={errors.childId?.message}
      />
      {theme && <ThemePicker value={theme} onChange={selectTheme} />}
      {theme && skill && (
        <SkillPicker
          value={skill}
          suggestedSkillId={theme.suggestedSkillId}
          onChange={({ id }) => setValue('skillId', id)}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label="Situation note (optional)"
        placeholder="For example: dreads reading aloud"
        hint={NOTE_HINTS[storyWriter]}
        multiline
      />
      {student && (
        <ReadingLevelOverride
          profileLevel={student.readingLevel}
          override={readingLevel}
          onChange={(override) => setValue('readingLevel', override)}
        />
      )}
      <LengthPicker value={length} onChange={(value) => setValue('length', value)} />
    </Screen>
  );
}
