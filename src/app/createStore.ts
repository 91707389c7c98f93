import { combineSlices, configureStore, type Store } from '@reduxjs/toolkit';

import { importSlice } from '@/src/components/library';
import { selectionSlice } from '@/src/components/selection';
import { type Services, settingsSlice, storedApi, workSlice } from '@/src/components/shared';
import type { Settings } from '@/src/libs/db';

export function createStore(services: Services, settings: Settings): Store {
  return configureStore({
    reducer: combineSlices(storedApi, settingsSlice, importSlice, selectionSlice, workSlice),
    preloadedState: { settings },
    middleware: (defaults) =>
      defaults({
        thunk: { extraArgument: services },
        // These two checks walk the whole state on every action, which a long Library makes slow.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(storedApi.middleware),
    devTools: false,
  });
}
