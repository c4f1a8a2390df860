import {useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';

import {usePlatform} from '~/hooks/usePlatform';
import {t} from '~/localization';
import {isInRange} from '~/services/dateRange';
import {readDay} from '~/store/days/daysSlice';
import {showErrorToast} from '~/utils/toast';

import {EXPORT_FORMATS, getExportFileName} from './exportFormats';

/** A render of the dialog costs more than reading a day. */
const DAYS_PER_PROGRESS_UPDATE = 10;

/**
 * Returns {shareExport(format), progress}. `progress` is {format, dayCount, totalDayCount} while a file is being made.
 * Unmounting abandons the export.
 */
export const useExport = (source, dateRange) => {
  const dispatch = useDispatch();
  const platform = usePlatform();
  const [progress, setProgress] = useState(null);
  const controllerRef = useRef(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  const createAndShareFile = async (format, signal) => {
    const {mimeType, needsDay, createWriter} = EXPORT_FORMATS[format];
    const name = getExportFileName(format, source.child, dateRange);
    const writer = await createWriter({platform, source, dateRange, name});
    const aggregates = source.aggregates.filter(
      aggregate =>
        isInRange(aggregate.localDate, dateRange) && needsDay(aggregate),
    );
    for (const [index, {childId, localDate}] of aggregates.entries()) {
      if (index % DAYS_PER_PROGRESS_UPDATE === 0) {
        setProgress({
          format,
          dayCount: index + 1,
          totalDayCount: aggregates.length,
        });
      }
      await writer.addDay(await dispatch(readDay({childId, localDate})));
      if (signal.aborted) {
        return;
      }
    }
    await platform.sharing.shareFile({
      uri: await writer.finishFile(),
      name,
      mimeType,
    });
  };

  const shareExport = async format => {
    controllerRef.current = new AbortController();
    setProgress({format, dayCount: 0, totalDayCount: 0});
    try {
      await createAndShareFile(format, controllerRef.current.signal);
    } catch {
      showErrorToast(t('dataExport.failed'));
    } finally {
      setProgress(null);
    }
  };

  return {shareExport, progress};
};
