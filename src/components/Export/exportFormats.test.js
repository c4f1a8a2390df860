import {createFakeFiles} from '~testing/createFakeFiles';
import {createDay, createReinforcementEvent} from '~testing/factories';

import {EXPORT_FORMATS} from './exportFormats';

it('appends each day of a CSV to its file, after the header', async () => {
  const files = createFakeFiles();
  const writer = await EXPORT_FORMATS.csv.createWriter({
    platform: {files},
    source: {skills: [], cards: []},
    name: 'data.csv',
  });

  for (const reinforcer of ['Bubbles', 'Sticker']) {
    await writer.addDay(
      createDay({
        reinforcementEvents: [createReinforcementEvent({reinforcer})],
      }),
    );
  }

  const text = files.temporaryContents.get(await writer.finishFile());
  expect(text.split('\r\n')).toEqual([
    expect.stringContaining('Date,'),
    expect.stringContaining('Bubbles'),
    expect.stringContaining('Sticker'),
    '',
  ]);
});
