import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

import { expect } from '@playwright/test';
import which from 'which';

import type { BrowserEngine } from './BrowserEngine';

const DRIVER_HOST = '127.0.0.1';

async function sendCommand(method: string, url: string, parameters?: object) {
  const response = await fetch(url, { method, body: parameters && JSON.stringify(parameters) });
  const { value } = await response.json();
  if (!response.ok) throw new Error(`WebDriver ${method} ${url} failed: ${JSON.stringify(value)}`);
  return value;
}

function createEngine(sessionUrl: string): BrowserEngine {
  return {
    loadPage: (url) => sendCommand('POST', `${sessionUrl}/url`, { url }),
    switchToChildFrame: () => sendCommand('POST', `${sessionUrl}/frame`, { id: 0 }),
    evaluateExpression: (expression) =>
      sendCommand('POST', `${sessionUrl}/execute/sync`, {
        script: `return ${expression}`,
        args: [],
      }),
    takeScreenshot: async () =>
      Buffer.from(await sendCommand('GET', `${sessionUrl}/screenshot`), 'base64'),
  };
}

async function withSession(driverUrl: string, run: (engine: BrowserEngine) => Promise<void>) {
  await expect(() => sendCommand('GET', `${driverUrl}/status`)).toPass();
  const { sessionId } = await sendCommand('POST', `${driverUrl}/session`, { capabilities: {} });
  const sessionUrl = `${driverUrl}/session/${sessionId}`;
  try {
    await run(createEngine(sessionUrl));
  } finally {
    await sendCommand('DELETE', sessionUrl);
  }
}

/** WebKitWebDriver cannot choose a port itself. */
async function findFreePort() {
  const server = createServer().listen(0, DRIVER_HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Runs WebKitGTK on a virtual display, through its WebDriver server. */
export async function withWebKitEngine(run: (engine: BrowserEngine) => Promise<void>) {
  const driverPath = await which('WebKitWebDriver');
  // Without -noreset, Xvfb refuses connections for a moment whenever its last client disconnects.
  const xvfb = spawn(await which('Xvfb'), ['-displayfd', '1', '-noreset'], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const [displayNumber] = await once(xvfb.stdout, 'data');
  const port = await findFreePort();
  const driver = spawn(driverPath, [`--port=${port}`], {
    env: { ...process.env, DISPLAY: `:${parseInt(displayNumber)}` },
    stdio: 'ignore',
  });
  try {
    await withSession(`http://${DRIVER_HOST}:${port}`, run);
  } finally {
    driver.kill();
    xvfb.kill();
  }
}
