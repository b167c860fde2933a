import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { findPrivateTerms } from '@/components/report/private-terms';
import type { ReportContent } from '@/components/report/report-content';
import { ReportDocument } from '@/components/report/report-document';
import { useRegeneration } from '@/components/report/use-report';
import { useReportSharing } from '@/components/report/use-report-sharing';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { spacing } from '@/constants/theme';
import { useHasCounselorPro } from '@/hooks/use-counselor-pro';
import { getErrorMessage } from '@/services/api/api-error';
import type { ParentReport } from '@/services/api/types';
import { useIsOnline } from '@/store/connectivity-store';
import { showDialog } from '@/store/dialog-store';
import { useProfileStore } from '@/store/profile-store';
import { joinNames } from '@/utils/text';

async function confirmRegeneration(): Promise<boolean> {
  const actionId = await showDialog({
    title: 'Replace your edits?',
    message: 'Regenerate writes a new summary, new questions and a new tip. The story stays.',
    actions: [{ id: 'regenerate', label: 'Replace my edits', variant: 'danger' }],
    cancelLabel: 'Keep my edits',
  });
  return actionId !== null;
}

function PrivacyNotice({ content }: { content: ReportContent }) {
  const students = useProfileStore((state) => state.children);
  const quotedTerms = findPrivateTerms(content, students).map((term) => `“${term}”`);
  if (quotedTerms.length === 0) return null;
  return (
    <Notice
      icon="warning"
      message={`Check before you share: ${joinNames(quotedTerms)} may identify a student.`}
    />
  );
}

interface ReportPreviewProps {
  report: ParentReport;
  content: ReportContent;
}

export function ReportPreview({ report, content }: ReportPreviewProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const hasCounselorPro = useHasCounselorPro();
  const regeneration = useRegeneration(report.storyId);
  const { sharing, upload } = useReportSharing(report, content);
  // The server would store a PDF of the old text if the text changed before its upload ended.
  const canChangeText = isOnline && !sharing.isPending && !upload.isPending;
  const openPaywall = () => navigation.navigate('Paywall', { reason: 'reports' });

  function editReport() {
    upload.reset();
    regeneration.reset();
    navigation.navigate('ReportEditor', { report });
  }

  async function regenerateReport() {
    if (report.isEdited && !(await confirmRegeneration())) return;
    upload.reset();
    regeneration.mutate();
  }

  return (
    <Screen
      title="Parent Report"
      footer={
        <>
          <PrivacyNotice content={content} />
          <Notice
            kind="error"
            message={sharing.isError ? 'We couldn’t share the PDF. Please try again.' : null}
          />
          {upload.isError && (
            <Notice
              kind="error"
              message="The PDF was made, but its copy wasn’t saved to your account."
              action={{ label: 'Retry', onPress: () => upload.mutate(upload.variables) }}
            />
          )}
          <Button
            icon="share-outline"
            label="Share"
            isDisabled={!isOnline || regeneration.isPending}
            isLoading={sharing.isPending}
            onPress={() => sharing.mutate()}
          />
        </>
      }
    >
      <View style={styles.actions}>
        <Button
          variant="secondary"
          icon={hasCounselorPro ? 'pencil' : 'lock-closed'}
          label="Edit"
          accessibilityLabel={hasCounselorPro ? undefined : 'Edit, needs Counselor Pro'}
          isDisabled={!canChangeText || regeneration.isPending}
          onPress={hasCounselorPro ? editReport : openPaywall}
          style={styles.action}
        />
        <Button
          variant="secondary"
          icon={hasCounselorPro ? 'refresh' : 'lock-closed'}
          label="Regenerate"
          accessibilityLabel={hasCounselorPro ? undefined : 'Regenerate, needs Counselor Pro'}
          isDisabled={!canChangeText}
          isLoading={regeneration.isPending}
          onPress={hasCounselorPro ? regenerateReport : openPaywall}
          style={styles.action}
        />
      </View>
      <Notice kind="error" message={regeneration.error && getErrorMessage(regeneration.error)} />
      <Notice
        kind="success"
        message={regeneration.isSuccess ? 'New summary, questions and tip below.' : null}
      />
      <ReportDocument content={content} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1 },
});
