// expo-sqlite's file layer for browsers, mended. metro.config.js gives its worker this module in its place.
import { AccessHandlePoolVFS } from '../../../node_modules/expo-sqlite/web/wa-sqlite/AccessHandlePoolVFS';
import { SQLITE_FULL, SQLITE_IOERR } from '../../../node_modules/expo-sqlite/web/wa-sqlite/sqlite-constants';

// It lets the browser's exceptions fly through SQLite, which is then stuck in mid-statement and commits nothing
// more. Given an error code, SQLite rolls back and carries on.
for (const name of ['jRead', 'jWrite', 'jTruncate', 'jSync', 'jFileSize', 'jClose', 'jDelete']) {
  const step = AccessHandlePoolVFS.prototype[name];
  AccessHandlePoolVFS.prototype[name] = function (...parameters) {
    try {
      return step.apply(this, parameters);
    } catch (error) {
      return error.name === 'QuotaExceededError' ? SQLITE_FULL : SQLITE_IOERR;
    }
  };
}

export { AccessHandlePoolVFS };
