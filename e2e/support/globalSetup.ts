import { startStack } from './stack';

export default async function runGlobalSetup() {
  const { addresses, stopStack } = await startStack().catch((error: Error) => {
    // The message names the fix, and a stack trace would bury it.
    error.stack = error.message;
    throw error;
  });
  process.env.E2E_STACK = JSON.stringify(addresses);
  return stopStack;
}
