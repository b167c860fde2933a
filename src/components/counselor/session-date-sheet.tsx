import { format } from 'date-fns';
import { useState } from 'react';

import { getStoryDate } from '@/components/library/story-filters';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { getServices } from '@/services/services';
import { queueEdit } from '@/services/sync/edit-queue';
import type { StorySummary } from '@/store/library-store';

interface SessionDateSheetProps {
  summary: StorySummary;
  onClose: () => void;
}

export function SessionDateSheet({ summary, onClose }: SessionDateSheetProps) {
  const { DatePicker } = getServices();
  const [date, setDate] = useState(() => getStoryDate(summary));

  function saveDate() {
    void queueEdit({
      type: 'updateStory',
      id: summary.id,
      patch: { sessionDate: format(date, 'yyyy-MM-dd') },
    });
    onClose();
  }

  return (
    <Sheet
      title="Session date"
      onClose={onClose}
      footer={<Button label="Save" onPress={saveDate} />}
    >
      <Text color="mutedText">The day you used “{summary.title}”.</Text>
      <DatePicker label="Date of the session" value={date} onChange={setDate} />
    </Sheet>
  );
}
