import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { useDiscardGuard } from '@/hooks/use-discard-guard';

/** Guards unsaved changes, and returns the function that leaves the screen once they are saved. */
export function useEditorExit(hasUnsavedChanges: boolean): () => void {
  const navigation = useNavigation();
  const [isExiting, setIsExiting] = useState(false);
  useDiscardGuard(hasUnsavedChanges && !isExiting);
  // An effect, because the guard is lifted only by the render that follows `setIsExiting`.
  useEffect(() => {
    if (isExiting) navigation.goBack();
  }, [isExiting, navigation]);
  return () => setIsExiting(true);
}
