import type { Services } from '../../src/services/services';
import { createInMemoryServer, type InMemoryServer } from '../api/inMemoryServer';
import { DEMO_LOGINS } from '../demo/logins';
import { launchServices, type LaunchOptions } from '../fakes/launchServices';
import type { PhoneState } from '../fakes/phoneState';
import { createScriptedPhone, type Credentials, type ScriptedPhone } from '../fakes/scriptedPhone';
import { addTestCleanup } from './testCleanup';

const SERVER_URL = 'https://doseline.test';

export interface TestOptions extends Omit<LaunchOptions, 'serverUrl'> {
  /** What the user enters on the hosted page; the technician by default. */
  login?: Credentials;
  isSignedIn?: boolean;
  phoneState?: Partial<PhoneState>;
  /** Lets two phones share one server. */
  server?: InMemoryServer;
  beforeLaunch?: (context: { phone: ScriptedPhone; server: InMemoryServer }) => unknown;
}

async function signInOrThrow({ sessionManager }: Services): Promise<void> {
  const result = await sessionManager.signIn();
  if (result !== 'signedIn') throw new Error(`signIn returned "${result}", expected "signedIn"`);
}

/** Starts the app's services, without React, on a new phone and the in-memory server. */
export async function startServices(options: TestOptions = {}) {
  const {
    login = DEMO_LOGINS.technician,
    isSignedIn = true,
    server = createInMemoryServer(),
  } = options;
  const phone = createScriptedPhone(request => server.fetch(request), options.phoneState);
  addTestCleanup(phone.terminateApp);
  phone.setCredentials(login);
  await options.beforeLaunch?.({ phone, server });

  /** Kills the running launch and starts another, which has its own services and session. */
  async function launchApp() {
    const services = launchServices(phone, { ...options, serverUrl: SERVER_URL });
    await services.sessionManager.restoreSession();
    return { services, session: services.sessionManager.getSession() };
  }

  const { services } = await launchApp();
  if (isSignedIn) await signInOrThrow(services);
  const session = services.sessionManager.getSession();
  return { phone, server, services, session, relaunchApp: launchApp };
}
