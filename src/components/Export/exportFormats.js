import keyBy from 'lodash/keyBy';

import {t} from '~/localization';
import {computeProgressReport} from '~/services/progressReport';

import {createEventsCsv} from './eventsCsv';
import {renderProgressReport} from './renderProgressReport';

// Reserved in a file name, a file URI or the Android share provider's path.
const RESERVED_CHARACTERS = /[/\\:*?"<>|#%.]/g;

export const getExportFileName = (format, child, dateRange) =>
  t(`dataExport.fileNames.${format}`, {
    name: child.firstName.replace(RESERVED_CHARACTERS, ''),
    ...dateRange,
  }).trim();

/**
 * For each format: `needsDay(aggregate)` tells which days to read, and `createWriter(source, dateRange)`
 * returns {addDay(day), writeFile(platform, name)}, the latter resolving to the file's URI.
 */
export const EXPORT_FORMATS = {
  pdf: {
    mimeType: 'application/pdf',
    needsDay: aggregate => aggregate.behaviorCounts.length > 0,
    createWriter: (source, dateRange) => {
      const abcEvents = [];
      return {
        addDay: day => abcEvents.push(...day.abcEvents),
        writeFile: ({printing}, name) =>
          printing.printToPdf({
            name,
            html: renderProgressReport(
              computeProgressReport({dateRange, source, abcEvents}),
            ),
          }),
      };
    },
  },
  csv: {
    mimeType: 'text/csv',
    needsDay: () => true,
    createWriter: ({skills, cards}) => {
      const csv = createEventsCsv({
        skillsById: keyBy(skills, 'id'),
        cardsById: keyBy(cards, 'id'),
      });
      return {
        addDay: csv.addDay,
        writeFile: ({files}, name) =>
          files.writeTemporaryFile({name, text: csv.getText()}),
      };
    },
  },
};
