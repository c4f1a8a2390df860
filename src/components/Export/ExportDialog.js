import CalendarOff from 'lucide-react-native/icons/calendar-off';
import {useState} from 'react';
import {View} from 'react-native';

import {Button} from '~/common/Button/Button';
import {DateRangePicker} from '~/common/DateRangePicker/DateRangePicker';
import {Notice} from '~/common/Notice/Notice';
import {Dialog} from '~/common/Overlay/Dialog';
import {ProgressBar} from '~/common/ProgressBar/ProgressBar';
import {Text} from '~/common/Text/Text';
import {useToday} from '~/hooks/useToday';
import {t} from '~/localization';
import {isInRange, resolveRange} from '~/services/dateRange';

import {styles} from './styles';
import {useExport} from './useExport';

/** Shares a date range as a PDF or a CSV. It stays open meanwhile, since iOS cannot present a sheet over a closing modal. */
export const ExportDialog = ({source, initialRange, onClose}) => {
  const [range, setRange] = useState(initialRange);
  const dateRange = resolveRange(range, useToday());
  const {shareExport, progress} = useExport(source, dateRange);
  const isEmpty = !source.aggregates.some(({localDate}) =>
    isInRange(localDate, dateRange),
  );

  const getButtonProps = format => ({
    isLoading: progress?.format === format,
    disabled: isEmpty || progress !== null,
    style: styles.button,
    onPress: () => shareExport(format),
  });

  return (
    <Dialog
      title={t('dataExport.title')}
      maxWidth={480}
      onClose={onClose}
      footer={
        <>
          <Button label={t('dataExport.shareCsv')} {...getButtonProps('csv')} />
          <Button
            variant="primary"
            label={t('dataExport.sharePdf')}
            {...getButtonProps('pdf')}
          />
        </>
      }>
      <DateRangePicker range={range} onChange={setRange} />
      <View style={styles.lines}>
        <Text>{t('dataExport.pdfHint')}</Text>
        <Text>{t('dataExport.csvHint')}</Text>
        <Text variant="caption">{t('dataExport.intro')}</Text>
      </View>
      {isEmpty && <Notice icon={CalendarOff} message={t('dataExport.empty')} />}
      {progress?.totalDayCount > 0 && (
        <View style={styles.lines}>
          <ProgressBar value={progress.dayCount} max={progress.totalDayCount} />
          <Text variant="caption">{t('dataExport.preparing', progress)}</Text>
        </View>
      )}
    </Dialog>
  );
};
