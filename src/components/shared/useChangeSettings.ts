import { useState } from 'react';
import { useDispatch } from 'react-redux';

import type { Settings } from '@/src/libs/db';
import { type Failure, failureOf } from '@/src/libs/library';

import { useServices } from './services';
import { settingsSlice } from './settingsSlice';

/** Saves a change to the settings, and only then shows it. */
export function useChangeSettings(): { change(part: Partial<Settings>): Promise<void>; failure?: Failure } {
  const services = useServices();
  const dispatch = useDispatch();
  const [failure, setFailure] = useState<Failure>();

  async function change(part: Partial<Settings>): Promise<void> {
    try {
      dispatch(settingsSlice.actions.settingsSaved(await services.settings.save(part)));
      setFailure(undefined);
    } catch (error) {
      setFailure(failureOf(error, 'The setting was not saved'));
    }
  }
  return { change, failure };
}
