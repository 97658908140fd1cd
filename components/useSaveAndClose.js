import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/** Returns [isSaved, close]. close() goes back after a render, in which a DiscardGuard sees isSaved. */
export function useSaveAndClose() {
  const navigation = useNavigation();
  const [isSaved, setIsSaved] = useState(false);
  useEffect(() => {
    if (isSaved) navigation.goBack();
  }, [isSaved, navigation]);
  return [isSaved, () => setIsSaved(true)];
}
