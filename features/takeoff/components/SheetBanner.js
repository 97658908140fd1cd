import { useNavigation } from '@react-navigation/native';
import { Banner } from '../../../components/Banner';
import { useProject } from '../../../contexts/useProject';
import { listActiveRecords } from '../../../store/records';

/** Says why the sheet cannot be measured, or what its dashed preview shapes are. */
export function SheetBanner({ sheet, isReadOnly, hasPreview, onOpenSheet }) {
  const navigation = useNavigation();
  const newerSheet = useProject((project) =>
    listActiveRecords(project.sheets).find((other) => other.supersedesSheetId === sheet.id),
  );

  if (isReadOnly) {
    return (
      <Banner
        tone="warning"
        message="Superseded. This revision is read-only and its takeoffs don’t count."
        actionLabel="Open newer"
        onAction={() => onOpenSheet({ sheetId: newerSheet.id })}
      />
    );
  }
  if (sheet.scaleFtPerPx === null) {
    return (
      <Banner
        tone="warning"
        message="Calibrate this sheet before measuring."
        actionLabel="Calibrate"
        onAction={() => navigation.navigate('Calibrate', { sheetId: sheet.id })}
      />
    );
  }
  return hasPreview && <Banner message="Dashed shapes are a preview. They are not saved." />;
}
