import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { ApiError, convertToApiError } from '@/services/api/api-error';
import { submitEdit } from '@/services/sync/edit-queue';
import type { Edit } from '@/services/sync/edits';
import { dismissRejectedEditsOf } from '@/store/edit-queue-store';

/**
 * Saves a profile or a group under `existingId`, or under a new id without one. A deleted id is
 * never accepted again, so after that refusal the next save creates a new record.
 */
export function useRecordSave(existingId: string | undefined, requestedId: string | undefined) {
  const [recordId, setRecordId] = useState(() => existingId ?? randomUUID());

  async function saveRecord(edit: Edit): Promise<void> {
    try {
      await submitEdit(edit);
    } catch (error) {
      if (convertToApiError(error).code !== 'deleted') throw error;
      setRecordId(randomUUID());
      throw new ApiError(
        'deleted',
        'This was deleted on another device. Save again to add it as new.',
      );
    }
    if (requestedId) dismissRejectedEditsOf(requestedId);
  }

  return { recordId, saveRecord };
}
