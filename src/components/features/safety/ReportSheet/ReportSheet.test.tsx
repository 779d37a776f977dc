import {AppError} from '@sotto/domain/errors';
import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';

import {
  enterText,
  pressButton,
} from '../../../../../dev/testing/app/interactions';
import {renderInAccount} from '../../../../../dev/testing/app/renderInAccount';
import {serveFunctions} from '../../../../../dev/testing/app/serveFunctions';
import {ReportSheet} from './ReportSheet';

const TARGET = {kind: 'script', sessionId: 'draft'} as const;
const COMMENT = 'Line 4 upset me.';

async function sendReport() {
  const onClose = jest.fn();
  await renderInAccount(<ReportSheet target={TARGET} onClose={onClose} />);
  await fireEventAsync.press(screen.getByText('Harmful or unsafe'));
  await enterText(/Anything to add/, COMMENT);
  await fireEventAsync.press(screen.getByText('Send report'));
  return {onClose};
}

test('a report carries its target, reason and comment', async () => {
  const reportContent = jest.fn().mockReturnValue({});
  serveFunctions({reportContent});

  const {onClose} = await sendReport();

  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(reportContent).toHaveBeenCalledWith(
    expect.objectContaining({
      target: TARGET,
      reason: 'harmful',
      comment: COMMENT,
    }),
  );
});

test('a failed report shows the reason and keeps the comment', async () => {
  serveFunctions({reportContent: () => new AppError('internal', 'Test')});

  await sendReport();

  expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(COMMENT)).toBeOnTheScreen();
});

test('a report that changes after a failure gets a new reportId', async () => {
  const reportContent = jest
    .fn()
    .mockReturnValue(new AppError('timeout', 'Test'));
  serveFunctions({reportContent});
  await sendReport();

  await enterText(/Anything to add/, 'Line 5, I meant.');
  await pressButton('Send report');

  const [[firstRequest], [secondRequest]] = reportContent.mock.calls;
  expect(secondRequest.reportId).not.toBe(firstRequest.reportId);
});

test('a comment survives a restart', async () => {
  const sheet = <ReportSheet target={TARGET} onClose={jest.fn()} />;
  const {services} = await renderInAccount(sheet);
  await enterText(/Anything to add/, COMMENT);

  await screen.unmountAsync();
  await renderInAccount(sheet, {services});

  expect(screen.getByDisplayValue(COMMENT)).toBeOnTheScreen();
});
