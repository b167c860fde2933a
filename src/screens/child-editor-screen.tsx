import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import {
  childSchema,
  convertToChildInput,
  convertToChildValues,
  needsPronunciation,
  type ChildValues,
} from '@/components/profile/child-form';
import { confirmChildDeletion } from '@/components/profile/confirm-child-deletion';
import { IdentityFields } from '@/components/profile/identity-fields';
import { LookEditor } from '@/components/profile/look-editor';
import { PronounField } from '@/components/profile/pronoun-field';
import { ReadingLevelPicker } from '@/components/profile/reading-level-picker';
import { SaveFooter } from '@/components/profile/save-footer';
import { StoryDetailFields } from '@/components/profile/story-detail-fields';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { Screen } from '@/components/ui/screen';
import { useEditorExit } from '@/hooks/use-editor-exit';
import { useRecordSave } from '@/hooks/use-record-save';
import type { ScreenProps } from '@/navigation/routes';
import { convertToApiError } from '@/services/api/api-error';
import type { Child, ReadingLevel } from '@/services/api/types';
import { queueEdit } from '@/services/sync/edit-queue';
import { selectMode, useAccountStore } from '@/store/account-store';
import { useChild } from '@/store/profile-store';
import { suggestReadingLevel } from '@/utils/children';
import { setServerErrors } from '@/utils/forms';
import { fitsHeadline } from '@/utils/text';

function getProfileTitle(name: string): string {
  return fitsHeadline(name) ? `${name}’s profile` : 'Profile';
}

export function ChildEditorScreen({ navigation, route: { params } }: ScreenProps<'ChildEditor'>) {
  const isCounselorMode = useAccountStore(selectMode) === 'counselor';
  // A snapshot, so that a sync cannot change the form while the user is typing.
  const [child] = useState(useChild(params?.childId));
  const initialChild = params?.draft ?? child;
  const [isLevelChosen, setIsLevelChosen] = useState(initialChild !== undefined);
  const { recordId, saveRecord } = useRecordSave(child?.id, params?.childId);
  const form = useForm<ChildValues>({
    resolver: zodResolver(childSchema),
    defaultValues: convertToChildValues(initialChild),
  });
  const {
    control,
    setValue,
    formState: { errors, isDirty, isSubmitting },
  } = form;
  const [age, appearance, readingLevel] = useWatch({
    control,
    name: ['age', 'appearance', 'readingLevel'],
  });
  const asksForPronunciation = useWatch({ control, name: 'name', compute: needsPronunciation });
  const exitEditor = useEditorExit(isDirty);

  function changeAge(newAge: number) {
    setValue('age', newAge, { shouldDirty: true });
    if (!isLevelChosen) setValue('readingLevel', suggestReadingLevel(newAge));
  }

  function chooseLevel(level: ReadingLevel) {
    setIsLevelChosen(true);
    setValue('readingLevel', level, { shouldDirty: true });
  }

  const saveChild = form.handleSubmit(async (values) => {
    try {
      await saveRecord({ type: 'saveChild', id: recordId, child: convertToChildInput(values) });
      exitEditor();
    } catch (error) {
      if (convertToApiError(error).code === 'safety_concern') navigation.navigate('Safety');
      else setServerErrors(form, error);
    }
  });

  async function deleteChild(deletedChild: Child) {
    const stories = await confirmChildDeletion(deletedChild);
    if (!stories) return;
    navigation.popToTop();
    await queueEdit({ type: 'deleteChild', id: deletedChild.id, stories });
  }

  const newTitle = isCounselorMode ? 'New student' : 'New child';
  const pronunciationField = (
    <FormTextField
      control={control}
      name="pronunciation"
      label="Say it like"
      placeholder="MEE-lah"
      hint={
        asksForPronunciation
          ? 'The narrator may not read this name well. Spell how it sounds in English letters.'
          : 'Optional. How the narrator should say the name.'
      }
      autoCapitalize="none"
      autoCorrect={false}
    />
  );

  return (
    <Screen
      title={child ? getProfileTitle(child.heroFirstName) : newTitle}
      footer={
        <SaveFooter
          onSave={saveChild}
          isSaving={isSubmitting}
          errorMessage={errors.root?.message}
        />
      }
    >
      <IdentityFields control={control} childId={recordId} onAgeChange={changeAge} />
      {asksForPronunciation && pronunciationField}
      <LookEditor
        appearance={appearance}
        age={age}
        onChange={(value) => setValue('appearance', value, { shouldDirty: true })}
      />
      {isCounselorMode && (
        <FormTextField
          control={control}
          name="studentRef"
          label="Student label"
          placeholder="2B"
          hint="Optional. Only you see it: never in a story or a report."
          autoCorrect={false}
        />
      )}
      <ReadingLevelPicker value={readingLevel} onChange={chooseLevel} />
      <StoryDetailFields control={control} />
      <PronounField control={control} />
      {!asksForPronunciation && pronunciationField}
      {child && (
        <Button
          variant="danger"
          icon="trash-outline"
          label="Delete profile"
          onPress={() => deleteChild(child)}
        />
      )}
    </Screen>
  );
}
