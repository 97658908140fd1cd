import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { Banner } from '../../../components/Banner';
import { useServices } from '../../../contexts/ServicesContext';
import { useProjectStore } from '../../../contexts/useProject';
import { formatCount } from '../../../lib/units/formatNumber';
import { listSourceFiles } from '../../../store/portable/listSourceFiles';

export function MissingFilesBanner() {
  const navigation = useNavigation();
  const { fileStore } = useServices();
  const store = useProjectStore();
  const [missingCount, setMissingCount] = useState(0);

  useFocusEffect(
    useCallback(() => {
      const { project } = store.getState();
      if (project)
        listSourceFiles(fileStore, project).then((files) =>
          setMissingCount(files.filter((file) => file.isMissing).length),
        );
    }, [fileStore, store]),
  );

  if (missingCount === 0) return null;
  return (
    <Banner
      isInset
      tone="warning"
      message={`${formatCount(missingCount, 'plan file is', 'plan files are')} not on this phone. Quantities are not affected.`}
      actionLabel="Reattach"
      onAction={() => navigation.navigate('ReattachFiles')}
    />
  );
}
