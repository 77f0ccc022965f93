import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { LOOPBACK_HOST, readVariable } from './environment';

/** Binds `port` and releases it. Port 0 yields a free one. */
async function probePort(port: number): Promise<number> {
  const server = createServer().listen(port, LOOPBACK_HOST);
  await once(server, 'listening');
  const address = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return address.port;
}

export function findFreePort(): Promise<number> {
  return probePort(0);
}

/** The port that `variableName` configures. Rejects unless it is free. */
export async function readFreePort(variableName: string, defaultPort: number): Promise<number> {
  const value = readVariable(variableName) ?? defaultPort;
  const port = Number(value);
  if (!Number.isInteger(port) || port < 0 || port > 65_535) {
    throw new Error(`${variableName} is "${value}", expected a port number`);
  }
  return probePort(port).catch(({ code }: NodeJS.ErrnoException) => {
    throw new Error(
      `Port ${port} is not available (${code}): stop the program that uses it, or set ${variableName}`,
    );
  });
}

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}
