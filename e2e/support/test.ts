import { test as base, expect } from '@playwright/test';

/** Playwright's `test`, failing on any console error, uncaught exception or request that leaves the app. */
export const test = base.extend<{ faults: string[] }>({
  faults: [
    async ({ context, baseURL }, run) => {
      const faults: string[] = [];
      const app = new URL(baseURL!).host;
      const leaves = ({ protocol, host }: URL) => /^(http|ws)s?:$/.test(protocol) && host !== app;

      context.on('request', (request) => {
        if (leaves(new URL(request.url()))) faults.push(`Request to ${request.url()}`);
      });
      await context.route(leaves, (route) => route.abort());
      await context.routeWebSocket(leaves, (socket) => void faults.push(`Socket to ${socket.url()}`));
      context.on('console', (message) => {
        if (message.type() === 'error') faults.push(`Console error: ${message.text()}`);
      });
      context.on('weberror', (error) => faults.push(`Uncaught: ${error.error().stack}`));

      await run(faults);
      expect(faults).toEqual([]);
    },
    { auto: true },
  ],
});

export { expect };
