import { zodResolver } from '@hookform/resolvers/zod';
import { randomUUID } from 'expo-crypto';
import { useForm, useWatch } from 'react-hook-form';

import { builderSchema, OWN_IDEA, type BuilderValues } from '@/components/builder/builder-form';
import { BuilderPreview } from '@/components/builder/builder-preview';
import { CreateFooter } from '@/components/builder/create-footer';
import { FirstChildFields } from '@/components/builder/first-child-fields';
import { HeroPicker, type HeroSelection } from '@/components/builder/hero-picker';
import { LengthPicker } from '@/components/builder/length-picker';
import { MomentPicker } from '@/components/builder/moment-picker';
import { getPresentChildIds } from '@/components/groups/use-attendance';
import { DEFAULT_AGE } from '@/components/profile/child-form';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { parentMoments, providerMoments } from '@/constants/moment-options';
import { toneOptions } from '@/constants/story-options';
import { useAddedChild } from '@/hooks/use-added-child';
import { useCreateStory } from '@/hooks/use-create-story';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useLatestHero } from '@/hooks/use-latest-hero';
import { useLayout } from '@/hooks/use-layout';
import type { ScreenProps } from '@/navigation/routes';
import { submitEdit } from '@/services/sync/edit-queue';
import { useAccountStore } from '@/store/account-store';
import { suggestReadingLevel } from '@/utils/children';
import { setServerErrors } from '@/utils/forms';
import { normalizeText } from '@/utils/text';

async function saveFirstChild({
  name,
  age,
  appearance,
  interests,
}: BuilderValues): Promise<string> {
  const id = randomUUID();
  await submitEdit({
    type: 'saveChild',
    id,
    child: {
      name,
      age,
      appearance: appearance ?? undefined,
      interests,
      readingLevel: suggestReadingLevel(age),
    },
  });
  return id;
}

export function BuilderScreen({ route: { params } }: ScreenProps<'Builder'>) {
  const presets = useAccountStore((state) =>
    state.user?.role === 'provider' ? providerMoments : parentMoments,
  );
  const { isTablet } = useLayout();
  const latestHero = useLatestHero();
  const { createStory } = useCreateStory();
  const form = useForm<BuilderValues>({
    resolver: zodResolver(builderSchema),
    defaultValues: {
      childIds: latestHero ? [latestHero.id] : [],
      ...(params?.groupId && {
        groupId: params.groupId,
        childIds: getPresentChildIds(params.groupId),
      }),
      isFirstChild: !latestHero,
      name: '',
      age: DEFAULT_AGE,
      appearance: null,
      interests: [],
      moment: presets[0].label,
      setting: '',
      length: 'short',
      tone: 'calm',
    },
  });
  const {
    control,
    setValue,
    formState: { errors, isSubmitting },
  } = form;
  const [childIds, groupId, isFirstChild, name, setting, length, tone] = useWatch({
    control,
    name: ['childIds', 'groupId', 'isFirstChild', 'name', 'setting', 'length', 'tone'],
  });
  useDiscardGuard(setting !== '' || (isFirstChild && name !== ''));

  function selectHeroes(selection: HeroSelection) {
    setValue('isFirstChild', false);
    setValue('groupId', selection.groupId);
    setValue('childIds', selection.childIds);
    form.clearErrors(['childIds', 'groupId']);
  }
  useAddedChild((childId) => selectHeroes({ childIds: [childId] }));

  const submit = form.handleSubmit(async (values) => {
    try {
      const error = await createStory({
        childIds: values.isFirstChild ? [await saveFirstChild(values)] : values.childIds,
        groupId: values.groupId,
        setting: values.moment === OWN_IDEA ? normalizeText(values.setting) : values.moment,
        length: values.length,
        tone: values.tone,
      });
      if (error) setServerErrors(form, error);
    } catch (error) {
      setServerErrors(form, error);
    }
  });

  return (
    <Screen
      title="New story"
      footer={
        <CreateFooter
          onCreate={submit}
          isCreating={isSubmitting}
          errorMessage={errors.root?.message}
        />
      }
    >
      {isTablet && !isFirstChild && <BuilderPreview childIds={childIds} />}
      {isFirstChild ? (
        <FirstChildFields control={control} />
      ) : (
        <HeroPicker
          selection={{ childIds, groupId }}
          onChange={selectHeroes}
          error={errors.childIds?.message ?? errors.groupId?.message}
        />
      )}
      <MomentPicker control={control} presets={presets} />
      <LengthPicker value={length} onChange={(value) => setValue('length', value)} />
      <Section title="Tone">
        <ChipRow role="radiogroup" aria-label="Tone">
          {toneOptions.map(({ value, label }) => (
            <Chip
              key={value}
              label={label}
              isSelected={value === tone}
              onPress={() => setValue('tone', value)}
            />
          ))}
        </ChipRow>
      </Section>
    </Screen>
  );
}
