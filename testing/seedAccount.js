import {Database} from '~/store/persistence/Database';
import {openAccountStorage} from '~/store/persistence/deviceStorage';

import {TEST_CREDENTIALS} from './startApp';

/** Stores `recordsByEntity`, such as {child: [...], trial: [...]}, as local changes. Call it before the app starts. */
export const seedAccount = async (
  platform,
  recordsByEntity,
  accountId = TEST_CREDENTIALS.account.id,
) => {
  const database = await Database.open(
    openAccountStorage(platform, accountId),
    () => {},
  );
  await database.runTransaction(async transaction => {
    for (const [entity, records] of Object.entries(recordsByEntity)) {
      for (const record of records) {
        await transaction.save(entity, record);
      }
    }
  });
};
