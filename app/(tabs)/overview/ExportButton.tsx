import { useState } from 'react';

import { usesDecimalComma } from '@/app/config/locale';
import { useAppTheme } from '@/app/config/theme';
import { useScreenPlatform } from '@/app/store/appContext';
import { usePlaces } from '@/app/store/selectors';
import { AppDialog } from '@/components/AppDialog';
import { IconAction } from '@/components/IconAction';
import { PillButton } from '@/components/PillButton';
import { commonText } from '@/constants/text/common';
import { csvText } from '@/constants/text/csv';
import { overviewText } from '@/constants/text/overview';
import type { DayRecord } from '@/domain/counts';
import { createYearCsv } from '@/domain/csv';
import { useAsyncAction } from '@/hooks/useAsyncAction';

interface ExportButtonProps {
  year: number;
  dayRecords: readonly DayRecord[];
  isLoading: boolean;
  isIncomplete: boolean;
  isIconOnly: boolean;
}

export function ExportButton({
  year,
  dayRecords,
  isLoading,
  isIncomplete,
  isIconOnly,
}: ExportButtonProps) {
  const { colors } = useAppTheme();
  const { fileSharer } = useScreenPlatform();
  const places = usePlaces();
  const [isRefusalVisible, setIsRefusalVisible] = useState(false);
  const hideRefusal = () => setIsRefusalVisible(false);

  const [exportYear, isExporting] = useAsyncAction(async () => {
    if (isIncomplete) return setIsRefusalVisible(true);
    const content = createYearCsv({ year, places, dayRecords, usesDecimalComma });
    await fileSharer.shareCsv(csvText.formatFileName(year), content);
  }, overviewText.exportFailed);

  const buttonProps = {
    icon: 'export-variant',
    label: overviewText.export,
    disabled: isLoading || isExporting,
    onPress: exportYear,
  } as const;
  return (
    <>
      {isIconOnly ? (
        <IconAction {...buttonProps} color={colors.primary} />
      ) : (
        <PillButton {...buttonProps} variant="text" />
      )}
      {isRefusalVisible && (
        <AppDialog
          title={overviewText.formatExportRefusedTitle(year)}
          message={overviewText.exportRefusedMessage}
          onDismiss={hideRefusal}
        >
          <PillButton label={commonText.close} onPress={hideRefusal} />
        </AppDialog>
      )}
    </>
  );
}
