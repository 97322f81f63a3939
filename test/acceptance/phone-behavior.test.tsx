import { fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, KeyboardAvoidingView, Modal, Platform, ScrollView } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import {
  expectNoText,
  expectText,
  fillField,
  getButton,
  launchApp,
  listEntryLabels,
  pressControl,
  simulateEvent,
  waitUntilIdle,
} from '@/test/support/app';
import { addDrink } from '@/test/support/services';
import { getStyle, sumAncestorStyle } from '@/test/support/styles';

function listHostElements(predicate) {
  return screen.UNSAFE_root.findAll(
    (element) => typeof element.type === 'string' && predicate(element),
  );
}

async function mountEveryTab() {
  await launchApp();
  for (const label of ['Log 250 ml', 'History', 'Trends', 'Settings', 'Today', 'Custom'])
    await pressControl(label);
}

describe('screen reader', () => {
  test('every control has a name and a role', async () => {
    await mountEveryTab();
    const controls = listHostElements((element) => element.props.onClick);

    expect(controls.length).toBeGreaterThan(30);
    expect(controls.filter(({ props }) => !props.accessibilityLabel || !props.role).length).toBe(0);
  });

  test('Delete works without swiping', async () => {
    await launchApp({ prepare: (services) => addDrink(services, 250) });
    fireEvent(getButton('250 ml, 3:41 PM'), 'accessibilityAction', {
      nativeEvent: { actionName: 'delete' },
    });
    await waitUntilIdle();
    expect(listEntryLabels()).toEqual([]);
  });

  test('each logged drink is announced', async () => {
    const { device } = await launchApp();
    await pressControl('Log 250 ml');
    await pressControl('Log 250 ml');
    expect(device.announcements).toEqual(['Logged 250 ml', 'Logged 250 ml']);
  });

  test('a field error is announced', async () => {
    const { device } = await launchApp();
    await pressControl('Custom');
    fillField('Amount', '0');
    await pressControl('Save');
    expect(device.announcements).toEqual(['Enter a whole number from 1 to 5,000 ml.']);
  });

  test('a sheet takes focus, and returns it to its opener', async () => {
    const { device } = await launchApp();
    await pressControl('Custom');
    await pressControl('Cancel');

    const focusedNames = device.focusedViews.map(
      ({ props }) => props.accessibilityLabel ?? props.children,
    );
    expect(focusedNames).toEqual(['Custom amount', 'Custom']);
  });
});

describe('safe areas', () => {
  test('content starts below the status bar', async () => {
    await launchApp();
    expect(
      sumAncestorStyle(screen.getByRole('heading', { name: 'Today' }), 'paddingTop'),
    ).toBeGreaterThanOrEqual(47);
  });

  test.each(['Settings', 'Save'])('"%s" stays above the home indicator', async (label) => {
    await launchApp();
    await pressControl('Custom');
    expect(sumAncestorStyle(screen.getByLabelText(label), 'paddingBottom')).toBeGreaterThanOrEqual(
      34,
    );
  });
});

describe('a sheet', () => {
  let modal;

  beforeEach(async () => {
    await launchApp();
    await pressControl('Custom');
    modal = screen.UNSAFE_getByType(Modal);
  });

  test('keeps Save above the keyboard, outside its scrolling content', () => {
    expect(within(modal.findByType(KeyboardAvoidingView)).getByLabelText('Save')).toBeOnTheScreen();
    expect(within(modal.findByType(ScrollView)).queryByLabelText('Save')).toBeNull();
  });

  test('has its own gesture root', () => {
    expect(modal.findAllByType(GestureHandlerRootView)).toHaveLength(1);
  });

  test("closes on Android's back button", async () => {
    await simulateEvent(modal.props.onRequestClose);
    expectNoText('Custom amount');
  });
});

if (Platform.OS === 'android') {
  test('the back button returns to the previous Setup step', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await launchApp({ isSetupDone: false });
    await pressControl('Continue');
    await simulateEvent(addEventListener.mock.lastCall[1]);

    expectText('Welcome to Mogeum');
  });
}

test('no Pretendard text sets fontWeight, which loses the font on Android', async () => {
  await mountEveryTab();
  const texts = listHostElements((element) =>
    getStyle(element).fontFamily?.startsWith('Pretendard'),
  );

  expect(texts.length).toBeGreaterThan(50);
  expect(texts.filter((text) => getStyle(text).fontWeight).length).toBe(0);
});
