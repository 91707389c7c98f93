import type { Store } from '@reduxjs/toolkit';

import { type ImportDispatch, showChanges } from '@/src/components/library';
import { type Services, workSlice } from '@/src/components/shared';
import { settingsRepository } from '@/src/libs/db';
import { openLibrary } from '@/src/libs/library';
import { createPlatform } from '@/src/libs/platform/createPlatform';

import { createStore } from './createStore';
import { importArrivals } from './openWith';
import { preloadAssets } from './preloadAssets';

export interface Started {
  services: Services;
  store: Store;
}

async function start(): Promise<Started> {
  const platform = createPlatform();
  const services = {
    platform,
    library: await openLibrary(platform),
    settings: settingsRepository(platform.keyValues),
  };
  await preloadAssets(platform);
  const store = createStore(services, await services.settings.load());
  services.library.startWork({
    onChange: () => (store.dispatch as ImportDispatch)(showChanges()),
    onWork: (id, work) => store.dispatch(workSlice.actions.workReported({ id, work })),
  });
  importArrivals(store.dispatch);
  return { services, store };
}

let starting: Promise<Started> | undefined;

/** Starts once, however often the root is mounted: a second Library would sweep away an import under way. */
export function startServices(): Promise<Started> {
  return (starting ??= start().catch((error: unknown) => {
    starting = undefined;
    throw error;
  }));
}
