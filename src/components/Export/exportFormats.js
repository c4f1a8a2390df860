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
 * For each format: `needsDay(aggregate)` tells which days to read, and `createWriter({platform, source, dateRange, name})`
 * resolves to {addDay(day), finishFile()}, the latter resolving to the file's URI.
 */
export const EXPORT_FORMATS = {
  pdf: {
    mimeType: 'application/pdf',
    needsDay: aggregate => aggregate.behaviorCounts.length > 0,
    createWriter: async ({platform, source, dateRange, name}) => {
      const abcEvents = [];
      return {
        addDay: day => abcEvents.push(...day.abcEvents),
        finishFile: () =>
          platform.printing.printToPdf({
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
    createWriter: async ({platform, source: {skills, cards}, name}) => {
      const csv = createEventsCsv({
        skillsById: keyBy(skills, 'id'),
        cardsById: keyBy(cards, 'id'),
      });
      // A year is over 10 MB, and encoding it in one write would freeze the screen.
      const file = await platform.files.createTemporaryFile(name);
      await file.appendText(csv.header);
      return {
        addDay: day => file.appendText(csv.formatDay(day)),
        finishFile: file.getUri,
      };
    },
  },
};
