import { Screen } from '@/components/ui/screen';

export function ReportScreen() {
  return <Screen title="Report" />;
}
