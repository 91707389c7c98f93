import { useRef, useState } from 'react';

import { useServices } from '@/src/components/shared';
import { type Failure, failureOf } from '@/src/libs/library';

export interface Outcome {
  tone: 'pass' | 'warn' | 'fail';
  title: string;
  message: string;
}

interface OutputAction {
  /** The name of the action under way. */
  running?: string;
  outcome?: Outcome;
  run(name: string, action: () => Promise<Outcome | undefined>): Promise<void>;
  share(pathOf: () => Promise<string>): Promise<void>;
}

export const nameIn = (path: string): string => path.slice(path.lastIndexOf('/') + 1);

const failed = ({ title, reason }: Failure): Outcome => ({ tone: 'fail', title, message: reason });

/** Runs one print or share at a time, since the system refuses a second, and keeps what came of it. */
export function useOutputAction(): OutputAction {
  const { platform } = useServices();
  const [state, setState] = useState<Pick<OutputAction, 'running' | 'outcome'>>({});
  const isRunning = useRef(false);

  const run: OutputAction['run'] = async (name, action) => {
    if (isRunning.current) return;
    isRunning.current = true;
    setState({ running: name });
    setState({
      outcome: await action().catch((error: unknown) => failed(failureOf(error, `${name} failed`))),
    });
    isRunning.current = false;
  };

  const share: OutputAction['share'] = (pathOf) =>
    run('Share', async () => {
      const path = await pathOf();
      if (await platform.share(path)) return undefined;
      return {
        tone: 'warn',
        title: 'Sharing is not available on this device',
        message: `${nameIn(path)} stays saved in the app.`,
      };
    });

  return { ...state, run, share };
}
