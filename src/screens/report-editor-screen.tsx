import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { reportSchema, type ReportValues } from '@/components/report/report-form';
import { cacheReport } from '@/components/report/use-report';
import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useEditorExit } from '@/hooks/use-editor-exit';
import type { ScreenProps } from '@/navigation/routes';
import { reportApi } from '@/services/api/report-api';
import { useIsOnline } from '@/store/connectivity-store';
import { setServerErrors } from '@/utils/forms';

export function ReportEditorScreen({ route: { params } }: ScreenProps<'ReportEditor'>) {
  const { id, summary, questions, homeTip } = params.report;
  const isOnline = useIsOnline();
  const form = useForm<ReportValues>({
    resolver: zodResolver(reportSchema),
    defaultValues: { summary, questions, homeTip },
  });
  const {
    control,
    formState: { errors, isDirty, isSubmitting },
  } = form;
  const exitEditor = useEditorExit(isDirty);

  const submit = form.handleSubmit(async (values) => {
    try {
      if (isDirty) await cacheReport(await reportApi.updateReport(id, values));
      exitEditor();
    } catch (error) {
      setServerErrors(form, error);
    }
  });

  return (
    <Screen
      title="Edit report"
      footer={
        <>
          <Notice kind="error" message={(errors.root ?? errors.questions)?.message} />
          <Button label="Save" isDisabled={!isOnline} isLoading={isSubmitting} onPress={submit} />
        </>
      }
    >
      <Notice
        icon="shield-checkmark"
        message="This goes home. Leave out last names, other students and diagnoses."
      />
      <FormTextField
        control={control}
        name="summary"
        label="Summary"
        multiline
        style={styles.paragraph}
      />
      {questions.map((_, index) => (
        <FormTextField
          key={index}
          control={control}
          name={`questions.${index}`}
          label={`Question ${index + 1}`}
          multiline
        />
      ))}
      <FormTextField
        control={control}
        name="homeTip"
        label="Tip to try at home"
        multiline
        style={styles.paragraph}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ paragraph: { minHeight: 200 } });
