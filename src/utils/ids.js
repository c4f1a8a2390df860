import nativeUuid from 'react-native-uuid';
import {v5} from 'uuid';

// Stored ids are derived from this namespace, so it must never change.
const ID_NAMESPACE = '6f1c2b0e-5d57-4c0a-9a43-2f8e7b1d6c35';

/** Returns a random UUID. react-native-uuid defaults to Math.random(), so it is given secure bytes. */
export const createId = () =>
  nativeUuid.v4({
    random: Array.from(crypto.getRandomValues(new Uint8Array(16))),
  });

/** Returns the same UUID for the same `parts` on every device. */
export const deriveId = (...parts) => v5(parts.join('/'), ID_NAMESPACE);
