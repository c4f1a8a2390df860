import {useNavigation} from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';

import {Button} from '~/common/Button/Button';
import {EmptyState} from '~/common/EmptyState/EmptyState';
import {useChild} from '~/hooks/useChild';
import {t} from '~/localization';
import {TABS} from '~/navigation/routes';

import {formatDay} from './DayStepper';

/** `recordedDates` are the days with records, oldest first. */
export const EmptyDay = ({date, today, recordedDates, onDateChange}) => {
  const navigation = useNavigation();
  const child = useChild();
  const isToday = date === today;
  const suggestedDate =
    recordedDates.findLast(recordedDate => recordedDate < date) ??
    recordedDates.find(recordedDate => recordedDate > date);

  return (
    <EmptyState
      icon={FileText}
      title={t(isToday ? 'reports.empty.titleToday' : 'reports.empty.title')}
      message={t('reports.empty.message', {name: child.firstName})}>
      {(isToday || !suggestedDate) && (
        <Button
          label={t('reports.empty.startSession')}
          onPress={() => navigation.navigate(TABS.session)}
        />
      )}
      {suggestedDate && (
        <Button
          label={t('reports.empty.showDay', {
            date: formatDay(suggestedDate, today),
          })}
          onPress={() => onDateChange(suggestedDate)}
        />
      )}
    </EmptyState>
  );
};
