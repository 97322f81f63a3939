import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { Root } from '@/app/root';
import { createFakeAds } from '@/test/fakes/fake-ads';
import { createFakeTelemetry } from '@/test/fakes/fake-telemetry';

import { createTestServices, launchServices } from './services';
import { sumAncestorStyle } from './styles';

const SETTLE_STEP_MS = 50;
const SETTLE_STEP_COUNT = 10;

function TextDateTimePicker({ label, value, onChange }) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />;
}

export function advanceTime(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Lets writes, refetches and sheet animations finish. Takes 500 ms of fake time. */
export async function waitUntilIdle() {
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) await advanceTime(SETTLE_STEP_MS);
}

/** Renders the whole app. `prepare` receives the services before the first render. */
export async function launchApp({ prepare, ...options } = {}) {
  const services = await createTestServices(options);
  jest.useFakeTimers({ now: services.clock.getNowMs(), doNotFake: ['queueMicrotask', 'nextTick'] });
  services.clock.getNowMs = () => Date.now();
  return renderApp(services, prepare);
}

/** Unmounts the app, then starts it again on the same database and fakes. */
export function relaunchApp(services, prepare) {
  screen.unmount();
  return renderApp(services, prepare);
}

async function renderApp(adapters, prepare) {
  const coreServices = launchServices(adapters);
  const services = {
    ...coreServices,
    ads: createFakeAds(coreServices.consent),
    telemetry: createFakeTelemetry(),
    DateTimePicker: TextDateTimePicker,
  };
  await prepare?.(services);
  render(<Root services={services} />);
  await waitUntilIdle();
  return services;
}

/** Runs something that happens outside the screens, such as a notification tap. */
export async function simulateEvent(trigger) {
  await act(async () => trigger());
  await waitUntilIdle();
}

export function getButton(name) {
  return screen.getByRole('button', { name });
}

export async function pressElement(element) {
  fireEvent.press(element);
  await waitUntilIdle();
}

/** Presses the control whose accessible name is `label`. */
export function pressControl(label) {
  const controls = screen.getAllByLabelText(label).filter((element) => element.props.role);
  expect(controls).toHaveLength(1);
  return pressElement(controls[0]);
}

export function getField(label) {
  return screen.getAllByLabelText(label).find((element) => element.type === 'TextInput');
}

export function fillField(label, text) {
  fireEvent.changeText(getField(label), text);
}

export async function pickValue(label, value) {
  await pressControl(new RegExp(`^${label}, `));
  fillField(label, value);
}

export async function finishDefaultSetup() {
  await pressControl('Continue');
  await pressControl('Continue');
  await pressControl('Finish');
}

/** Returns labels from top to bottom. FlashList positions its cells regardless of tree order. */
export function listLabels(pattern) {
  return screen
    .queryAllByLabelText(pattern)
    .sort((first, second) => sumAncestorStyle(first, 'top') - sumAncestorStyle(second, 'top'))
    .map((element) => element.props.accessibilityLabel);
}

export function listEntryLabels() {
  return listLabels(/^[\d,]+ ?ml, /);
}

function queryTexts(text) {
  // Android renders Korean with word joiners.
  return screen.queryAllByText(text, {
    normalizer: (content) => content.replaceAll('\u2060', '').replace(/\s+/g, ' '),
  });
}

export function expectText(text) {
  expect(queryTexts(text)).not.toHaveLength(0);
}

export function expectNoText(text) {
  expect(queryTexts(text).length).toBe(0);
}
