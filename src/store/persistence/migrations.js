const SCHEMA_VERSION_KEY = 'schemaVersion';

/** `MIGRATIONS[n]` upgrades a JsonStorage from version n + 1. Each must be safe to run again after a kill. */
const MIGRATIONS = [];

export class NewerSchemaError extends Error {
  name = 'NewerSchemaError';
}

/** Brings `storage` to the current format. A newer format is left untouched. */
export const migrateStorage = async (storage, migrations = MIGRATIONS) => {
  const currentVersion = migrations.length + 1;
  const writeVersion = version =>
    storage.writeAtomically(new Map([[SCHEMA_VERSION_KEY, version]]));

  const storedVersion = await storage.read(SCHEMA_VERSION_KEY);
  if (storedVersion === null) {
    await writeVersion(currentVersion);
    return;
  }
  if (storedVersion > currentVersion) {
    throw new NewerSchemaError(
      `Stored schemaVersion ${storedVersion} is newer than ${currentVersion}.`,
    );
  }
  for (let version = storedVersion; version < currentVersion; version += 1) {
    await migrations[version - 1](storage);
    await writeVersion(version + 1);
  }
};
