import {act, fireEvent, render, screen} from '@testing-library/react-native';
import type {PropsWithChildren} from 'react';
import {Modal} from 'react-native';

import {createTestServices} from '../../../../dev/testing/app/createTestServices';
import {DeviceServicesContext} from '../../../hooks/useDeviceServices';
import {motion} from '../../../theme';
import {BottomSheet} from './BottomSheet';
import type {SheetPanelProps} from './SheetPanel';

const services = createTestServices();

function Providers({children}: PropsWithChildren) {
  return (
    <DeviceServicesContext value={services}>{children}</DeviceServicesContext>
  );
}

function Sheet({children, ...props}: Partial<SheetPanelProps>) {
  return (
    <BottomSheet isVisible title="Sheet" onClose={jest.fn()} {...props}>
      {children}
    </BottomSheet>
  );
}

function SiblingSheets({visibleTitle}: {visibleTitle: string}) {
  return ['Confirm', 'Actions'].map(title => (
    <Sheet key={title} title={title} isVisible={title === visibleTitle} />
  ));
}

function getShownTitles() {
  return screen.queryAllByRole('heading').flatMap(heading => heading.children);
}

function advanceByExitDuration() {
  act(() => jest.advanceTimersByTime(motion.quickMs));
}

test('the Android back button calls onClose', () => {
  const onClose = jest.fn();
  render(<Sheet onClose={onClose} />, {wrapper: Providers});

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('a sheet keeps its last content while it exits', () => {
  render(<Sheet title="Morning ground" />, {wrapper: Providers});

  screen.rerender(<Sheet title="" isVisible={false} />);

  expect(getShownTitles()).toEqual(['Morning ground']);
});

test('a sheet reopened during its exit stays open', () => {
  render(<Sheet />, {wrapper: Providers});

  screen.rerender(<Sheet isVisible={false} />);
  screen.rerender(<Sheet />);
  advanceByExitDuration();

  expect(getShownTitles()).toEqual(['Sheet']);
});

test('a sheet is presented only after its sibling has been dismissed', () => {
  render(<SiblingSheets visibleTitle="Actions" />, {wrapper: Providers});

  screen.rerender(<SiblingSheets visibleTitle="Confirm" />);
  expect(getShownTitles()).toEqual(['Actions']);
  advanceByExitDuration();
  expect(getShownTitles()).toEqual([]);
  advanceByExitDuration();
  expect(getShownTitles()).toEqual(['Confirm']);
});

test('a nested sheet is presented over its parent', () => {
  render(
    <Sheet title="Outer">
      <Sheet title="Inner" />
    </Sheet>,
    {wrapper: Providers},
  );

  expect(getShownTitles()).toEqual(['Outer', 'Inner']);
});
