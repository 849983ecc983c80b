import { createElement } from 'react';
import { createCompany } from './company.js';

// Drives the running app as a user would.

export const SERVER_ORIGIN = 'https://rounds.brightside.test';

// Only ends a wait that would never succeed.
const WAIT_TIMEOUT_MS = 120_000;

// Each launch resets the module registry, so this cannot be a static import.
const getLibrary = () => require('@testing-library/react-native/pure');

export const getScreen = () => getLibrary().screen;

export const act = callback => getLibrary().act(callback);

export const fireEvent = (...args) => getLibrary().fireEvent(...args);

export const waitFor = (assertion, options) =>
  getLibrary().waitFor(assertion, { timeout: WAIT_TIMEOUT_MS, ...options });

const getTextContent = node =>
  node.children?.map(getTextContent).join('') ?? node;

// A sheet may repeat a name from the screen below it, and it renders last.
const findLastMatch = (description, queryAll) =>
  waitFor(
    () => {
      const element = queryAll(getScreen()).at(-1);
      if (!element) throw new Error(`No element matches ${description}`);
      return element;
    },
    {
      onTimeout: ({ message }) => {
        const texts = getScreen().queryAllByText(/\w/).map(getTextContent);
        return new Error(`${message}. Visible text: ${texts.join(' | ')}`);
      },
    },
  );

export const findText = text =>
  findLastMatch(`text ${text}`, screen => screen.queryAllByText(text));

export const findField = label =>
  findLastMatch(`label ${label}`, screen => screen.queryAllByLabelText(label));

export const findRole = (role, name) =>
  findLastMatch(`${role} ${name}`, screen =>
    screen.queryAllByRole(role, { name }),
  );

/** Waits until the screen with the heading `title` displays `text`. */
export const findScreen = async (title, text) => {
  await findRole('heading', title);
  await findText(text);
};

export const pressControl = async (name, role = 'button') =>
  fireEvent(await findRole(role, name), 'press');

export const typeText = async (label, text) =>
  fireEvent(await findField(label), 'changeText', text);

export const pressBackButton = phone => {
  getLibrary().act(phone.pressBackButton);
};

export const openLink = path => {
  const { Linking } = require('react-native');
  const [, listener] = Linking.addEventListener.mock.lastCall;
  getLibrary().act(() => listener({ url: `tidyround://app/${path}` }));
};

/** Runs `entryPath` in a new process without rendering, as a background task does. */
export const launchHeadless = (phone, entryPath = 'index.js') => {
  phone.restartProcess();
  const { AppRegistry } = require('react-native');
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  require(`../../../${entryPath}`);
  const [appName, getRootComponent] = registerComponent.mock.lastCall;
  expect(appName).toBe('Tidyround');
  return getRootComponent();
};

/** `initialUrl` is the link that opens the app, delivered as each platform does. */
export const launchApp = (phone, { entryPath, initialUrl } = {}) => {
  const Root = launchHeadless(phone, entryPath);
  const { Linking } = require('react-native');
  Linking.getInitialURL.mockResolvedValue(phone.isIos ? null : initialUrl);
  const root = createElement(Root, phone.isIos ? { initialUrl } : {});
  phone.unmountApp = getLibrary().render(root).unmount;
};

/** Signs in as `company[role]`, and waits for the first sync. */
export const signIn = async (phone, company, role) => {
  const requestCount = phone.notificationRequestCount;
  await typeText('Username or e-mail', company[role].login);
  await typeText('Password', company.password);
  await pressControl('Sign in');
  // The app requests the notification permission when the first sync completes.
  await waitFor(() =>
    expect(phone.notificationRequestCount).toBe(requestCount + 1),
  );
  await findRole('tab', 'Home');
};

export const openSignOutSheet = async () => {
  openLink('settings');
  await pressControl('Sign out');
  await findText('Sign out?');
};

export const signOut = async () => {
  await openSignOutSheet();
  await pressControl('Sign out');
  await findField('Password');
};

/** Launches a new install and signs in to a new company, which it returns. */
export const installApp = async (phone, role = 'agent') => {
  const company = await createCompany();
  phone.serverUrls[SERVER_ORIGIN] = company.url;
  launchApp(phone);
  await typeText('Server address', SERVER_ORIGIN);
  await pressControl('Use this server');
  await signIn(phone, company, role);
  return company;
};
