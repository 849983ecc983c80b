import {
  act as actSync,
  fireEvent as fireEventSync,
  render,
  screen,
} from '@testing-library/react-native/pure';
import { createElement } from 'react';
import { AppRegistry, Linking } from 'react-native';
import { createCompany } from './company.js';
import { advanceTime, waitFor, waitForIdle } from './eventLoop.js';
import { phone } from './phone.js';
import { instantiateModule } from './processModules.js';

// Drives the running app as a user would. Each action resolves once the app is idle.

// React Native's mock ends every native animation within one frame.
const ANIMATION_MS = 50;

export const act = callback => {
  actSync(() => {
    callback();
  });
  return waitForIdle();
};

export const fireEvent = (...args) => act(() => fireEventSync(...args));

const getTextContent = node =>
  node.children?.map(getTextContent).join('') ?? node;

// A sheet may repeat a name from the screen below it, and it renders last.
const findLastMatch = (description, queryAll) =>
  waitFor(() => {
    const element = queryAll().at(-1);
    if (!element) throw new Error(`No element matches ${description}`);
    return element;
  }).catch(({ message }) => {
    const texts = screen.queryAllByText(/\S/).map(getTextContent);
    throw new Error(`${message}. Visible text: ${texts.join(' | ')}`);
  });

export const findText = text =>
  findLastMatch(`text ${text}`, () => screen.queryAllByText(text));

export const findField = label =>
  findLastMatch(`label ${label}`, () => screen.queryAllByLabelText(label));

export const findRole = (role, name) =>
  findLastMatch(`${role} ${name}`, () => screen.queryAllByRole(role, { name }));

export const findNativeView = type =>
  findLastMatch(`type ${type}`, () => screen.UNSAFE_queryAllByType(type));

/** Waits until the screen with the heading `title` displays `text`. */
export const findScreen = async (title, text) => {
  await findRole('heading', title);
  await findText(text);
};

export const pressControl = async (name, role = 'button') =>
  fireEvent(await findRole(role, name), 'press');

export const typeText = async (label, text) =>
  fireEvent(await findField(label), 'changeText', text);

export const scanCode = async codeStringValue =>
  fireEvent(await findNativeView('CKCamera'), 'readCode', {
    nativeEvent: { codeStringValue, codeFormat: 'qr' },
  });

/** Android sends Back to the topmost Modal, and emits `hardwareBackPress` only if there is none. */
export const pressBackButton = () => {
  const modal = screen.UNSAFE_queryAllByType('Modal').at(-1);
  return act(modal?.props.onRequestClose ?? phone.pressBackButton);
};

export const openLink = async path => {
  await waitForIdle();
  const [, listener] = Linking.addEventListener.mock.lastCall;
  return act(() => listener({ url: `tidyround://app/${path}` }));
};

/** Resolves once the closed screens have unmounted. */
export const goHome = async () => {
  await openLink('');
  await advanceTime(ANIMATION_MS);
};

export const openSidebar = async () => {
  await pressControl('More', 'tab');
  await advanceTime(ANIMATION_MS);
  screen.getByText('Settings', { includeHiddenElements: true });
};

/** Runs `entryPath` in a new process without rendering, as a background task does. */
export const launchHeadless = async (entryPath = 'index.js') => {
  await phone.restartProcess();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  instantiateModule(require(`../../../${entryPath}`));
  const [appName, getRootComponent] = registerComponent.mock.lastCall;
  registerComponent.mockRestore();
  expect(appName).toBe('Tidyround');
  return getRootComponent();
};

/** `initialUrl` is the link that opens the app, delivered as each platform does. */
export const launchApp = async ({ entryPath, initialUrl } = {}) => {
  const Root = await launchHeadless(entryPath);
  Linking.getInitialURL.mockResolvedValue(phone.isIos ? null : initialUrl);
  const root = createElement(Root, phone.isIos ? { initialUrl } : {});
  phone.unmountApp = render(root).unmount;
  return waitForIdle();
};

/** Resolves once the app has finished the fetch, and is suspended. */
export const runBackgroundFetch = () => {
  phone.startBackgroundFetch();
  return waitFor(() => expect(phone.isFetchFinished).toBe(true));
};

const signIn = async (company, role) => {
  await typeText('Username or e-mail', company[role].login);
  await typeText('Password', company.password);
  await pressControl('Sign in');
};

export const signOut = async () => {
  await openLink('settings');
  await pressControl('Sign out');
  await findText('Sign out?');
  await pressControl('Sign out');
  await findField('Password');
};

/** Launches a new install and signs in to a new company, which it returns. */
export const installApp = async (role = 'agent') => {
  const company = await createCompany();
  await launchApp();
  await signIn(company, role);
  return company;
};
